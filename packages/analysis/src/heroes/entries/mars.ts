import type {HeroKnowledge} from '../types';

export const mars: HeroKnowledge = {
  jobs: ['initiator', 'controller', 'frontliner'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', physical: 'minor'},
  spells: {
    mars_arena_of_blood: {
      uses: ['fight', 'kill'],
      effects: ['wall', 'displace'],
    },
    mars_spear: {uses: ['fight', 'kill', 'lane'], effects: ['stun']},
    mars_gods_rebuke: {uses: ['lane', 'fight'], effects: ['burst']},
  },
  defences: {mars_bulwark: ['damage_reduction']},
  keyItems: ['blink', 'black_king_bar', 'cyclone'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'mars_arena_of_blood',
      },
    ],
    support: [
      {item: 'cyclone', reason: 'dodge', spell: 'mars_arena_of_blood'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'mars_arena_of_blood',
      },
      {item: 'ghost', reason: 'physical_immunity', spell: 'mars_gods_rebuke'},
    ],
  },
};
