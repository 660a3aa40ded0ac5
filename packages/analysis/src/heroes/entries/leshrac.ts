import type {HeroKnowledge} from '../types';

export const leshrac: HeroKnowledge = {
  jobs: ['nuker', 'pusher'],
  supportJobs: ['nuker', 'controller'],
  peak: 'mid',
  traits: {
    disables: 'minor',
    magic: 'major',
    needs_mana: 'major',
    clears_illusions: 'major',
  },
  spells: {
    leshrac_pulse_nova: {uses: ['fight'], effects: ['damage']},
    leshrac_split_earth: {uses: ['fight', 'kill', 'lane'], effects: ['stun']},
    leshrac_diabolic_edict: {uses: ['fight', 'kill'], effects: ['damage']},
    leshrac_lightning_storm: {uses: ['lane'], effects: ['slow', 'damage']},
  },
  defences: {},
  keyItems: ['bloodstone', 'kaya_and_sange', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'leshrac_pulse_nova',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'leshrac_pulse_nova'},
      {
        item: 'diffusal_blade',
        reason: 'mana_burn',
        spell: 'leshrac_pulse_nova',
      },
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'leshrac_pulse_nova',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'leshrac_pulse_nova'},
      {item: 'force_staff', reason: 'reposition', spell: 'leshrac_split_earth'},
    ],
  },
};
