import type {HeroKnowledge} from '../types';

export const earthshaker: HeroKnowledge = {
  jobs: ['initiator', 'controller'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', clears_illusions: 'major'},
  spells: {
    earthshaker_echo_slam: {uses: ['fight'], effects: ['burst']},
    earthshaker_fissure: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['stun', 'wall'],
    },
    earthshaker_enchant_totem: {uses: ['kill'], effects: ['attacks']},
    earthshaker_aftershock: {uses: ['fight', 'lane'], effects: ['stun']},
  },
  defences: {},
  keyItems: ['blink', 'ultimate_scepter', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'earthshaker_aftershock',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'earthshaker_echo_slam'},
    ],
    support: [
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'earthshaker_aftershock',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'earthshaker_echo_slam',
      },
      {item: 'force_staff', reason: 'reposition', spell: 'earthshaker_fissure'},
    ],
  },
};
