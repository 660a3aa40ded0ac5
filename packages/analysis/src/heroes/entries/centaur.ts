import type {HeroKnowledge} from '../types';

export const centaur: HeroKnowledge = {
  jobs: ['initiator', 'frontliner'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', returned_damage: 'minor'},
  spells: {
    centaur_hoof_stomp: {uses: ['fight', 'kill', 'lane'], effects: ['stun']},
    centaur_stampede: {uses: ['fight'], effects: ['save', 'mobility']},
    centaur_double_edge: {uses: ['lane', 'kill'], effects: ['burst']},
    centaur_return: {uses: ['lane'], effects: ['returned_damage']},
  },
  defences: {centaur_stampede: ['escape']},
  keyItems: ['blink', 'pipe', 'crimson_guard'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'centaur_hoof_stomp',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'centaur_double_edge'},
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'centaur_hoof_stomp'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'centaur_double_edge',
      },
    ],
  },
};
