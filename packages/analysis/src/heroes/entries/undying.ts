import type {HeroKnowledge} from '../types';

export const undying: HeroKnowledge = {
  jobs: ['frontliner', 'healer'],
  peak: 'early',
  traits: {summons: 'minor', healing: 'minor'},
  spells: {
    undying_tombstone: {uses: ['fight'], effects: ['summons', 'slow']},
    undying_decay: {uses: ['lane', 'fight'], effects: ['weaken', 'damage']},
    undying_soul_rip: {uses: ['fight', 'kill'], effects: ['heal', 'burst']},
    undying_flesh_golem: {uses: ['fight'], effects: ['slow', 'weaken']},
  },
  defences: {},
  keyItems: ['mekansm', 'glimmer_cape', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'undying_tombstone',
      },
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'undying_tombstone',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'undying_decay',
      },
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'undying_tombstone'},
      {item: 'ghost', reason: 'physical_immunity', spell: 'undying_tombstone'},
    ],
  },
};
