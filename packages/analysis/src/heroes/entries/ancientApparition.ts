import type {HeroKnowledge} from '../types';

export const ancientApparition: HeroKnowledge = {
  jobs: ['nuker', 'global'],
  peak: 'mid',
  traits: {magic: 'minor'},
  spells: {
    ancient_apparition_ice_blast: {
      uses: ['fight', 'kill'],
      effects: ['anti_heal', 'damage_over_time'],
    },
    ancient_apparition_cold_feet: {
      uses: ['lane', 'kill'],
      effects: ['stun', 'damage_over_time'],
    },
    ancient_apparition_ice_vortex: {
      uses: ['fight'],
      effects: ['slow', 'weaken'],
    },
    ancient_apparition_chilling_touch: {uses: ['lane'], effects: ['damage']},
  },
  defences: {},
  keyItems: ['force_staff', 'glimmer_cape', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'ancient_apparition_ice_blast',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'ancient_apparition_cold_feet',
      },
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'ancient_apparition_ice_blast',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'ancient_apparition_cold_feet',
      },
    ],
  },
};
