import type {HeroKnowledge} from '../types';

export const tusk: HeroKnowledge = {
  jobs: ['initiator', 'save'],
  peak: 'early',
  traits: {disables: 'minor', physical: 'minor'},
  spells: {
    tusk_snowball: {uses: ['fight', 'kill'], effects: ['stun', 'save']},
    tusk_walrus_punch: {uses: ['kill', 'fight'], effects: ['stun', 'burst']},
    tusk_ice_shards: {uses: ['kill', 'lane'], effects: ['wall']},
    tusk_tag_team: {uses: ['lane', 'kill'], effects: ['attacks', 'slow']},
  },
  defences: {tusk_snowball: ['dodge']},
  keyItems: ['blink', 'force_staff', 'solar_crest'],
  answers: {
    core: [
      {item: 'hurricane_pike', reason: 'reposition', spell: 'tusk_ice_shards'},
      {item: 'assault', reason: 'armor', spell: 'tusk_walrus_punch'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'tusk_snowball',
      },
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'tusk_ice_shards'},
      {item: 'ghost', reason: 'physical_immunity', spell: 'tusk_walrus_punch'},
      {item: 'glimmer_cape', reason: 'hide', spell: 'tusk_walrus_punch'},
    ],
  },
};
