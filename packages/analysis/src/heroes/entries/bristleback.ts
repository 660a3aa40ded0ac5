import type {HeroKnowledge} from '../types';

export const bristleback: HeroKnowledge = {
  jobs: ['frontliner', 'carry'],
  peak: 'mid',
  traits: {
    passives: 'major',
    physical: 'minor',
    healing: 'minor',
    needs_mana: 'minor',
  },
  spells: {
    bristleback_quill_spray: {uses: ['lane', 'fight'], effects: ['damage']},
    bristleback_bristleback: {uses: ['fight'], effects: ['returned_damage']},
    bristleback_viscous_nasal_goo: {
      uses: ['kill', 'lane'],
      effects: ['slow', 'weaken'],
    },
    bristleback_warpath: {uses: ['fight'], effects: ['attacks']},
  },
  defences: {bristleback_bristleback: ['damage_reduction']},
  keyItems: ['ultimate_scepter', 'black_king_bar', 'bloodstone'],
  answers: {
    core: [
      {item: 'silver_edge', reason: 'break', spell: 'bristleback_bristleback'},
      {
        item: 'angels_demise',
        reason: 'break',
        spell: 'bristleback_bristleback',
      },
      {item: 'assault', reason: 'armor', spell: 'bristleback_quill_spray'},
      {
        item: 'diffusal_blade',
        reason: 'mana_burn',
        spell: 'bristleback_quill_spray',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'bristleback_quill_spray',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'bristleback_viscous_nasal_goo',
      },
      {
        item: 'cyclone',
        reason: 'dispel',
        spell: 'bristleback_viscous_nasal_goo',
      },
    ],
  },
};
