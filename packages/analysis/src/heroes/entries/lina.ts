import type {HeroKnowledge} from '../types';

export const lina: HeroKnowledge = {
  jobs: ['nuker', 'carry'],
  supportJobs: ['nuker', 'controller'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'major', physical: 'minor'},
  spells: {
    lina_laguna_blade: {uses: ['kill', 'fight'], effects: ['burst']},
    lina_light_strike_array: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['stun'],
    },
    lina_dragon_slave: {uses: ['lane'], effects: ['damage']},
    lina_fiery_soul: {uses: ['lane', 'fight'], effects: ['attacks']},
  },
  defences: {},
  keyItems: ['black_king_bar', 'travel_boots', 'maelstrom'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'lina_laguna_blade',
      },
      {item: 'sphere', reason: 'spell_block', spell: 'lina_laguna_blade'},
      {item: 'pipe', reason: 'magic_barrier', spell: 'lina_laguna_blade'},
      {item: 'blink', reason: 'close_gap', spell: 'lina_light_strike_array'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'lina_laguna_blade',
      },
      {item: 'aeon_disk', reason: 'survive_burst', spell: 'lina_laguna_blade'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'lina_light_strike_array',
      },
    ],
  },
};
