import type {HeroKnowledge} from '../types';

export const techies: HeroKnowledge = {
  jobs: ['nuker', 'controller'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'major'},
  spells: {
    techies_suicide: {uses: ['fight', 'kill'], effects: ['stun', 'burst']},
    techies_land_mines: {uses: ['fight', 'kill'], effects: ['burst', 'weaken']},
    techies_sticky_bomb: {uses: ['lane'], effects: ['slow', 'burst']},
    techies_reactive_tazer: {uses: ['fight'], effects: ['disarm', 'save']},
  },
  defences: {},
  keyItems: ['aether_lens', 'glimmer_cape', 'force_staff'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'techies_land_mines',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'techies_land_mines'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'techies_land_mines',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'techies_land_mines'},
      {item: 'force_staff', reason: 'reposition', spell: 'techies_suicide'},
      {item: 'cyclone', reason: 'dodge', spell: 'techies_suicide'},
    ],
  },
};
