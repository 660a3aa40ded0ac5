import type {HeroKnowledge} from '../types';

export const facelessVoid: HeroKnowledge = {
  jobs: ['carry', 'initiator'],
  peak: 'late',
  traits: {physical: 'major', mobility: 'minor'},
  spells: {
    faceless_void_chronosphere: {uses: ['fight', 'kill'], effects: ['stun']},
    faceless_void_time_lock: {
      uses: ['kill', 'lane'],
      effects: ['stun', 'attacks'],
    },
    faceless_void_time_dilation: {uses: ['fight'], effects: ['slow']},
  },
  defences: {faceless_void_time_walk: ['escape']},
  keyItems: ['maelstrom', 'black_king_bar', 'manta'],
  answers: {
    core: [
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'faceless_void_chronosphere',
      },
      {
        item: 'butterfly',
        reason: 'evasion',
        spell: 'faceless_void_chronosphere',
      },
      {item: 'orchid', reason: 'lockdown', spell: 'faceless_void_time_walk'},
      {
        item: 'sheepstick',
        reason: 'lockdown',
        spell: 'faceless_void_time_walk',
      },
    ],
    support: [
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'faceless_void_chronosphere',
      },
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'faceless_void_chronosphere',
      },
    ],
  },
};
