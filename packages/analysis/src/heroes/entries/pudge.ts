import type {HeroKnowledge} from '../types';

export const pudge: HeroKnowledge = {
  jobs: ['controller', 'frontliner'],
  peak: 'mid',
  traits: {magic: 'minor'},
  spells: {
    pudge_meat_hook: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['displace', 'burst'],
    },
    pudge_dismember: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'damage_over_time'],
    },
    pudge_rot: {uses: ['lane'], effects: ['slow', 'damage']},
  },
  defences: {pudge_flesh_heap: ['damage_reduction']},
  keyItems: ['blink', 'aether_lens', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'pudge_dismember'},
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'pudge_dismember'},
      {
        item: 'sange_and_yasha',
        reason: 'status_resistance',
        spell: 'pudge_dismember',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'pudge_rot'},
    ],
    support: [
      {item: 'cyclone', reason: 'interrupt', spell: 'pudge_dismember'},
      {item: 'glimmer_cape', reason: 'magic_barrier', spell: 'pudge_dismember'},
      {item: 'force_staff', reason: 'reposition', spell: 'pudge_rot'},
    ],
  },
};
