import type {HeroKnowledge} from '../types';

export const queenofpain: HeroKnowledge = {
  jobs: ['assassin', 'nuker'],
  peak: 'mid',
  traits: {magic: 'major', mobility: 'major'},
  spells: {
    queenofpain_sonic_wave: {
      uses: ['fight', 'kill'],
      effects: ['burst', 'displace'],
    },
    queenofpain_scream_of_pain: {
      uses: ['lane', 'fight', 'kill'],
      effects: ['burst'],
    },
    queenofpain_shadow_strike: {
      uses: ['lane', 'kill'],
      effects: ['damage_over_time', 'slow'],
    },
    queenofpain_blink: {uses: ['kill'], effects: ['mobility']},
  },
  defences: {queenofpain_blink: ['escape']},
  keyItems: ['kaya_and_sange', 'black_king_bar', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'queenofpain_blink'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'queenofpain_blink'},
      {item: 'abyssal_blade', reason: 'lockdown', spell: 'queenofpain_blink'},
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'queenofpain_scream_of_pain',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'queenofpain_scream_of_pain',
      },
    ],
    support: [
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'queenofpain_blink'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'queenofpain_scream_of_pain',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'queenofpain_shadow_strike'},
    ],
  },
};
