import type {HeroKnowledge} from '../types';

export const monkeyKing: HeroKnowledge = {
  jobs: ['carry', 'assassin'],
  supportJobs: ['controller', 'initiator'],
  peak: 'mid',
  traits: {disables: 'minor', physical: 'major', mobility: 'minor'},
  spells: {
    monkey_king_wukongs_command: {uses: ['fight'], effects: ['attacks']},
    monkey_king_boundless_strike: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['stun'],
    },
    monkey_king_jingu_mastery: {uses: ['lane'], effects: ['attacks', 'heal']},
    monkey_king_primal_spring: {uses: ['kill'], effects: ['slow', 'damage']},
  },
  defences: {
    monkey_king_tree_dance: ['escape'],
    monkey_king_mischief: ['dodge'],
  },
  keyItems: ['echo_sabre', 'black_king_bar', 'desolator'],
  answers: {
    core: [
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'monkey_king_wukongs_command',
      },
      {item: 'assault', reason: 'armor', spell: 'monkey_king_wukongs_command'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'monkey_king_wukongs_command',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'monkey_king_jingu_mastery',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'monkey_king_boundless_strike',
      },
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'monkey_king_wukongs_command',
      },
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'monkey_king_wukongs_command',
      },
    ],
  },
};
