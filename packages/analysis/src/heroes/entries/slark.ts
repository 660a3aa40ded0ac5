import type {HeroKnowledge} from '../types';

export const slark: HeroKnowledge = {
  jobs: ['carry', 'assassin'],
  peak: 'mid',
  traits: {physical: 'minor', healing: 'minor', mobility: 'minor'},
  spells: {
    slark_shadow_dance: {uses: ['fight', 'kill'], effects: ['heal', 'save']},
    slark_pounce: {uses: ['kill', 'lane'], effects: ['leash', 'mobility']},
    slark_dark_pact: {uses: ['lane', 'fight'], effects: ['damage']},
    slark_saltwater_shiv: {uses: ['lane'], effects: ['weaken', 'attacks']},
  },
  defences: {
    slark_dark_pact: ['strong_dispel'],
    slark_pounce: ['escape'],
    slark_shadow_dance: ['escape'],
  },
  keyItems: ['diffusal_blade', 'ultimate_scepter', 'black_king_bar'],
  answers: {
    core: [
      {item: 'sheepstick', reason: 'lockdown', spell: 'slark_shadow_dance'},
      {item: 'orchid', reason: 'lockdown', spell: 'slark_shadow_dance'},
      {item: 'skadi', reason: 'anti_heal', spell: 'slark_shadow_dance'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'slark_pounce',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'slark_saltwater_shiv',
      },
    ],
    support: [
      {item: 'cyclone', reason: 'dodge', spell: 'slark_pounce'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'slark_saltwater_shiv',
      },
    ],
  },
};
