import type {HeroKnowledge} from '../types';

export const drowRanger: HeroKnowledge = {
  jobs: ['carry', 'pusher'],
  peak: 'late',
  traits: {physical: 'major', passives: 'minor'},
  spells: {
    drow_ranger_marksmanship: {uses: ['fight'], effects: ['attacks']},
    drow_ranger_wave_of_silence: {
      uses: ['fight', 'kill'],
      effects: ['silence', 'displace'],
    },
    drow_ranger_multishot: {
      uses: ['fight', 'lane'],
      effects: ['attacks', 'slow'],
    },
    drow_ranger_frost_arrows: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'attacks'],
    },
  },
  defences: {},
  keyItems: ['hurricane_pike', 'manta', 'black_king_bar'],
  answers: {
    core: [
      {item: 'blink', reason: 'close_gap', spell: 'drow_ranger_marksmanship'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'drow_ranger_marksmanship',
      },
      {item: 'butterfly', reason: 'evasion', spell: 'drow_ranger_marksmanship'},
      {item: 'manta', reason: 'dispel', spell: 'drow_ranger_wave_of_silence'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'drow_ranger_wave_of_silence',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'drow_ranger_marksmanship',
      },
      {item: 'solar_crest', reason: 'armor', spell: 'drow_ranger_marksmanship'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'drow_ranger_wave_of_silence',
      },
    ],
  },
};
