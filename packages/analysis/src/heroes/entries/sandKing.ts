import type {HeroKnowledge} from '../types';

export const sandKing: HeroKnowledge = {
  jobs: ['initiator', 'nuker'],
  peak: 'mid',
  traits: {
    disables: 'minor',
    magic: 'minor',
    invisibility: 'minor',
    clears_illusions: 'major',
  },
  spells: {
    sandking_burrowstrike: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['stun', 'mobility'],
    },
    sandking_epicenter: {uses: ['fight'], effects: ['damage', 'slow']},
    sandking_sand_storm: {uses: ['lane'], effects: ['damage', 'invisibility']},
    sandking_scorpion_strike: {uses: ['lane'], effects: ['damage', 'slow']},
  },
  defences: {sandking_burrowstrike: ['escape']},
  keyItems: ['blink', 'ultimate_scepter', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'sandking_burrowstrike',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'sandking_epicenter'},
      {item: 'dust', reason: 'detection', spell: 'sandking_sand_storm'},
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'sandking_burrowstrike',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'sandking_epicenter',
      },
      {item: 'ward_sentry', reason: 'detection', spell: 'sandking_sand_storm'},
    ],
  },
};
