import type {HeroKnowledge} from '../types';

export const tiny: HeroKnowledge = {
  jobs: ['nuker', 'initiator', 'carry'],
  supportJobs: ['initiator', 'nuker'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', physical: 'minor'},
  spells: {
    tiny_avalanche: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['stun', 'burst'],
    },
    tiny_toss: {uses: ['kill', 'lane'], effects: ['displace', 'burst']},
    tiny_tree_grab: {uses: ['lane', 'fight'], effects: ['attacks']},
  },
  defences: {},
  keyItems: ['blink', 'echo_sabre', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'tiny_avalanche',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'tiny_avalanche'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'tiny_tree_grab'},
    ],
    support: [
      {item: 'glimmer_cape', reason: 'magic_barrier', spell: 'tiny_avalanche'},
      {item: 'aeon_disk', reason: 'survive_burst', spell: 'tiny_avalanche'},
      {item: 'force_staff', reason: 'reposition', spell: 'tiny_tree_grab'},
    ],
  },
};
