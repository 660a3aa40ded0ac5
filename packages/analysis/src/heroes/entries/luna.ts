import type {HeroKnowledge} from '../types';

export const luna: HeroKnowledge = {
  jobs: ['carry', 'pusher'],
  peak: 'mid',
  traits: {physical: 'major', magic: 'minor', clears_illusions: 'major'},
  spells: {
    luna_eclipse: {uses: ['fight', 'kill'], effects: ['burst']},
    luna_moon_glaive: {uses: ['fight'], effects: ['attacks']},
    luna_lucent_beam: {uses: ['lane', 'kill'], effects: ['stun', 'burst']},
  },
  defences: {},
  keyItems: ['manta', 'black_king_bar', 'butterfly'],
  answers: {
    core: [
      {item: 'heavens_halberd', reason: 'disarm', spell: 'luna_moon_glaive'},
      {item: 'assault', reason: 'armor', spell: 'luna_moon_glaive'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'luna_moon_glaive',
      },
      {item: 'blink', reason: 'close_gap', spell: 'luna_moon_glaive'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'luna_eclipse',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'luna_eclipse'},
    ],
    support: [
      {item: 'ghost', reason: 'physical_immunity', spell: 'luna_moon_glaive'},
      {item: 'glimmer_cape', reason: 'magic_barrier', spell: 'luna_eclipse'},
    ],
  },
};
