import type {HeroKnowledge} from '../types';

export const earthSpirit: HeroKnowledge = {
  jobs: ['initiator', 'controller'],
  peak: 'early',
  traits: {disables: 'minor', magic: 'minor', mobility: 'minor'},
  spells: {
    earth_spirit_rolling_boulder: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['stun', 'mobility'],
    },
    earth_spirit_geomagnetic_grip: {
      uses: ['fight', 'kill'],
      effects: ['silence'],
    },
    earth_spirit_magnetize: {uses: ['fight'], effects: ['damage_over_time']},
    earth_spirit_boulder_smash: {
      uses: ['lane', 'kill'],
      effects: ['displace', 'slow'],
    },
  },
  defences: {earth_spirit_rolling_boulder: ['escape']},
  keyItems: ['spirit_vessel', 'black_king_bar', 'blade_mail'],
  answers: {
    core: [
      {item: 'manta', reason: 'dispel', spell: 'earth_spirit_magnetize'},
      {item: 'pipe', reason: 'magic_barrier', spell: 'earth_spirit_magnetize'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'earth_spirit_rolling_boulder',
      },
      {
        item: 'orchid',
        reason: 'lockdown',
        spell: 'earth_spirit_rolling_boulder',
      },
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'earth_spirit_magnetize'},
      {
        item: 'guardian_greaves',
        reason: 'dispel',
        spell: 'earth_spirit_magnetize',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'earth_spirit_rolling_boulder',
      },
    ],
  },
};
