import type {HeroKnowledge} from '../types';

export const witchDoctor: HeroKnowledge = {
  jobs: ['nuker', 'controller'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    witch_doctor_death_ward: {uses: ['fight', 'kill'], effects: ['damage']},
    witch_doctor_paralyzing_cask: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['stun'],
    },
    witch_doctor_maledict: {
      uses: ['kill', 'lane', 'fight'],
      effects: ['damage_over_time'],
    },
    witch_doctor_voodoo_restoration: {uses: ['fight'], effects: ['heal']},
  },
  defences: {},
  keyItems: ['glimmer_cape', 'ultimate_scepter', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'witch_doctor_paralyzing_cask',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'witch_doctor_maledict'},
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'witch_doctor_paralyzing_cask',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'witch_doctor_maledict',
      },
      {item: 'cyclone', reason: 'interrupt', spell: 'witch_doctor_death_ward'},
    ],
  },
};
