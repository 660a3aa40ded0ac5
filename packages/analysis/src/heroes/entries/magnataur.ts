import type {HeroKnowledge} from '../types';

export const magnataur: HeroKnowledge = {
  jobs: ['initiator', 'controller'],
  peak: 'mid',
  traits: {physical: 'minor', clears_illusions: 'minor'},
  spells: {
    magnataur_reverse_polarity: {uses: ['fight'], effects: ['stun']},
    magnataur_skewer: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['displace', 'mobility'],
    },
    magnataur_empower: {uses: ['fight'], effects: ['buff']},
    magnataur_shockwave: {uses: ['lane'], effects: ['damage', 'slow']},
  },
  defences: {magnataur_skewer: ['escape']},
  keyItems: ['blink', 'black_king_bar', 'harpoon'],
  answers: {
    core: [
      {
        item: 'sange_and_yasha',
        reason: 'status_resistance',
        spell: 'magnataur_reverse_polarity',
      },
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'magnataur_reverse_polarity',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'magnataur_skewer',
      },
      {item: 'nullifier', reason: 'purge', spell: 'magnataur_empower'},
    ],
    support: [
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'magnataur_reverse_polarity',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'magnataur_reverse_polarity',
      },
    ],
  },
};
