import type {HeroKnowledge} from '../types';

export const abyssalUnderlord: HeroKnowledge = {
  jobs: ['frontliner', 'controller', 'global'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', clears_illusions: 'minor'},
  spells: {
    abyssal_underlord_pit_of_malice: {
      uses: ['fight', 'kill'],
      effects: ['root'],
    },
    abyssal_underlord_firestorm: {uses: ['lane', 'fight'], effects: ['damage']},
    abyssal_underlord_atrophy_aura: {
      uses: ['lane', 'fight'],
      effects: ['weaken'],
    },
    abyssal_underlord_dark_portal: {uses: ['fight'], effects: ['mobility']},
  },
  defences: {},
  keyItems: ['pipe', 'crimson_guard', 'guardian_greaves'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'abyssal_underlord_pit_of_malice',
      },
      {
        item: 'manta',
        reason: 'dispel',
        spell: 'abyssal_underlord_pit_of_malice',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'abyssal_underlord_firestorm',
      },
    ],
    support: [
      {
        item: 'cyclone',
        reason: 'dispel',
        spell: 'abyssal_underlord_pit_of_malice',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'abyssal_underlord_firestorm',
      },
    ],
  },
};
