import type {HeroKnowledge} from '../types';

export const oracle: HeroKnowledge = {
  jobs: ['save', 'healer'],
  peak: 'mid',
  traits: {healing: 'minor', magic: 'minor'},
  spells: {
    oracle_false_promise: {uses: ['fight'], effects: ['save']},
    oracle_fates_edict: {uses: ['fight'], effects: ['save', 'disarm']},
    oracle_fortunes_end: {uses: ['lane', 'kill'], effects: ['root', 'purge']},
    oracle_purifying_flames: {
      uses: ['lane', 'fight'],
      effects: ['burst', 'heal'],
    },
  },
  defences: {oracle_false_promise: ['strong_dispel', 'cheats_death']},
  keyItems: ['aether_lens', 'blink', 'aeon_disk'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'oracle_false_promise'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'oracle_false_promise'},
      {item: 'blink', reason: 'close_gap', spell: 'oracle_false_promise'},
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'oracle_purifying_flames',
      },
      {item: 'skadi', reason: 'anti_heal', spell: 'oracle_purifying_flames'},
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'oracle_purifying_flames',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'oracle_purifying_flames',
      },
    ],
  },
};
