import type {HeroKnowledge} from '../types';

export const silencer: HeroKnowledge = {
  jobs: ['controller', 'global'],
  peak: 'mid',
  traits: {magic: 'minor'},
  spells: {
    silencer_global_silence: {uses: ['fight'], effects: ['silence']},
    silencer_last_word: {
      uses: ['kill', 'lane'],
      effects: ['silence', 'damage'],
    },
    silencer_curse_of_the_silent: {
      uses: ['lane'],
      effects: ['damage_over_time', 'slow'],
    },
    silencer_glaives_of_wisdom: {uses: ['lane'], effects: ['attacks']},
  },
  defences: {},
  keyItems: ['force_staff', 'ultimate_scepter', 'refresher'],
  answers: {
    core: [
      {item: 'manta', reason: 'dispel', spell: 'silencer_global_silence'},
      {
        item: 'black_king_bar',
        reason: 'dispel',
        spell: 'silencer_global_silence',
      },
      {item: 'lotus_orb', reason: 'dispel', spell: 'silencer_global_silence'},
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'silencer_global_silence'},
      {
        item: 'guardian_greaves',
        reason: 'dispel',
        spell: 'silencer_global_silence',
      },
    ],
  },
};
