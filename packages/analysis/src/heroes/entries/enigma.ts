import type {HeroKnowledge} from '../types';

export const enigma: HeroKnowledge = {
  jobs: ['initiator', 'pusher'],
  peak: 'mid',
  traits: {summons: 'minor', magic: 'minor', clears_illusions: 'minor'},
  spells: {
    enigma_black_hole: {
      uses: ['fight', 'kill'],
      effects: ['stun', 'damage_over_time'],
    },
    enigma_midnight_pulse: {uses: ['fight'], effects: ['damage']},
    enigma_malefice: {uses: ['kill', 'lane'], effects: ['stun']},
    enigma_demonic_conversion: {uses: ['lane'], effects: ['summons']},
  },
  defences: {},
  keyItems: ['blink', 'black_king_bar', 'refresher'],
  answers: {
    core: [
      {item: 'abyssal_blade', reason: 'interrupt', spell: 'enigma_black_hole'},
      {item: 'aeon_disk', reason: 'survive_burst', spell: 'enigma_black_hole'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'enigma_demonic_conversion',
      },
    ],
    support: [
      {item: 'aeon_disk', reason: 'survive_burst', spell: 'enigma_black_hole'},
      {item: 'cyclone', reason: 'interrupt', spell: 'enigma_black_hole'},
    ],
  },
};
