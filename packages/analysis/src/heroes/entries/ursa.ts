import type {HeroKnowledge} from '../types';

export const ursa: HeroKnowledge = {
  jobs: ['carry', 'assassin'],
  peak: 'mid',
  traits: {physical: 'major', passives: 'minor'},
  spells: {
    ursa_fury_swipes: {uses: ['lane', 'kill', 'fight'], effects: ['attacks']},
    ursa_overpower: {uses: ['kill', 'fight'], effects: ['attacks']},
    ursa_enrage: {uses: ['fight'], effects: ['buff']},
    ursa_earthshock: {uses: ['kill'], effects: ['slow', 'mobility']},
  },
  defences: {ursa_enrage: ['strong_dispel', 'damage_reduction']},
  keyItems: ['bfury', 'blink', 'basher'],
  answers: {
    core: [
      {item: 'heavens_halberd', reason: 'disarm', spell: 'ursa_fury_swipes'},
      {item: 'hurricane_pike', reason: 'reposition', spell: 'ursa_fury_swipes'},
      {item: 'butterfly', reason: 'evasion', spell: 'ursa_fury_swipes'},
    ],
    support: [
      {item: 'ghost', reason: 'physical_immunity', spell: 'ursa_fury_swipes'},
      {item: 'force_staff', reason: 'reposition', spell: 'ursa_fury_swipes'},
      {item: 'cyclone', reason: 'purge', spell: 'ursa_overpower'},
    ],
  },
};
