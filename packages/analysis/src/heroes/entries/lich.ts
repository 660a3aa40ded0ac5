import type {HeroKnowledge} from '../types';

export const lich: HeroKnowledge = {
  jobs: ['nuker', 'save'],
  peak: 'mid',
  traits: {magic: 'minor'},
  spells: {
    lich_chain_frost: {uses: ['fight'], effects: ['burst', 'slow']},
    lich_frost_shield: {uses: ['fight', 'lane'], effects: ['save', 'slow']},
    lich_sinister_gaze: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'displace'],
    },
    lich_frost_nova: {uses: ['lane'], effects: ['burst', 'slow']},
  },
  defences: {},
  keyItems: ['glimmer_cape', 'blink', 'force_staff'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'lich_chain_frost',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'lich_chain_frost'},
      {item: 'nullifier', reason: 'purge', spell: 'lich_frost_shield'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'lich_chain_frost',
      },
      {item: 'force_staff', reason: 'reposition', spell: 'lich_chain_frost'},
    ],
  },
};
