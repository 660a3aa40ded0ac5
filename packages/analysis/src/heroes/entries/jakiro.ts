import type {HeroKnowledge} from '../types';

export const jakiro: HeroKnowledge = {
  jobs: ['controller', 'nuker', 'pusher'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', clears_illusions: 'minor'},
  spells: {
    jakiro_ice_path: {uses: ['fight', 'kill'], effects: ['stun']},
    jakiro_macropyre: {uses: ['fight'], effects: ['damage']},
    jakiro_dual_breath: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'damage_over_time'],
    },
    jakiro_liquid_fire: {uses: ['lane'], effects: ['damage_over_time']},
  },
  defences: {},
  keyItems: ['cyclone', 'force_staff', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'jakiro_ice_path',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'jakiro_macropyre'},
      {item: 'manta', reason: 'dispel', spell: 'jakiro_dual_breath'},
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'jakiro_ice_path'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'jakiro_macropyre',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'jakiro_dual_breath'},
    ],
  },
};
