import type {HeroKnowledge} from '../types';

export const bountyHunter: HeroKnowledge = {
  jobs: ['assassin'],
  peak: 'early',
  traits: {invisibility: 'major'},
  spells: {
    bounty_hunter_track: {
      uses: ['kill', 'fight'],
      effects: ['detection', 'weaken'],
    },
    bounty_hunter_wind_walk: {
      uses: ['kill'],
      effects: ['invisibility', 'stun'],
    },
    bounty_hunter_shuriken_toss: {
      uses: ['kill', 'fight'],
      effects: ['burst', 'slow'],
    },
    bounty_hunter_jinada: {uses: ['lane'], effects: ['attacks']},
  },
  defences: {bounty_hunter_wind_walk: ['escape']},
  keyItems: ['force_staff', 'phylactery', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'dust', reason: 'detection', spell: 'bounty_hunter_wind_walk'},
      {item: 'gem', reason: 'detection', spell: 'bounty_hunter_wind_walk'},
      {item: 'manta', reason: 'dispel', spell: 'bounty_hunter_track'},
      {item: 'lotus_orb', reason: 'dispel', spell: 'bounty_hunter_track'},
    ],
    support: [
      {
        item: 'ward_sentry',
        reason: 'detection',
        spell: 'bounty_hunter_wind_walk',
      },
      {item: 'dust', reason: 'detection', spell: 'bounty_hunter_wind_walk'},
      {item: 'cyclone', reason: 'dispel', spell: 'bounty_hunter_track'},
      {
        item: 'guardian_greaves',
        reason: 'dispel',
        spell: 'bounty_hunter_track',
      },
    ],
  },
};
