import type {HeroKnowledge} from '../types';

export const meepo: HeroKnowledge = {
  jobs: ['carry', 'assassin', 'split_pusher'],
  peak: 'mid',
  traits: {
    disables: 'minor',
    physical: 'minor',
    healing: 'minor',
    mobility: 'minor',
  },
  spells: {
    meepo_earthbind: {uses: ['kill', 'fight'], effects: ['root']},
    meepo_poof: {
      uses: ['lane', 'kill', 'fight'],
      effects: ['burst', 'mobility'],
    },
    meepo_ransack: {uses: ['lane', 'fight'], effects: ['attacks', 'heal']},
  },
  defences: {meepo_poof: ['escape']},
  keyItems: ['blink', 'ultimate_scepter', 'diffusal_blade'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'meepo_earthbind',
      },
      {item: 'manta', reason: 'dispel', spell: 'meepo_earthbind'},
      {item: 'skadi', reason: 'anti_heal', spell: 'meepo_ransack'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'meepo_ransack'},
      {item: 'pipe', reason: 'magic_barrier', spell: 'meepo_poof'},
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'meepo_earthbind'},
      {item: 'force_staff', reason: 'reposition', spell: 'meepo_earthbind'},
      {item: 'ghost', reason: 'physical_immunity', spell: 'meepo_ransack'},
      {item: 'glimmer_cape', reason: 'magic_barrier', spell: 'meepo_poof'},
    ],
  },
};
