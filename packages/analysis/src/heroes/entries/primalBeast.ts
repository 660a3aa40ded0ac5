import type {HeroKnowledge} from '../types';

export const primalBeast: HeroKnowledge = {
  jobs: ['initiator', 'frontliner'],
  peak: 'mid',
  traits: {magic: 'minor'},
  spells: {
    primal_beast_pulverize: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'damage'],
    },
    primal_beast_trample: {
      uses: ['lane', 'fight', 'kill'],
      effects: ['damage'],
    },
    primal_beast_onslaught: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'mobility'],
    },
    primal_beast_uproar: {uses: ['fight'], effects: ['buff', 'slow']},
  },
  defences: {primal_beast_onslaught: ['escape']},
  keyItems: ['black_king_bar', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'primal_beast_pulverize'},
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'primal_beast_pulverize',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'primal_beast_trample'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'primal_beast_trample',
      },
    ],
    support: [
      {item: 'cyclone', reason: 'interrupt', spell: 'primal_beast_pulverize'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'primal_beast_trample',
      },
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'primal_beast_trample'},
    ],
  },
};
