import type {HeroKnowledge} from '../types';

export const elderTitan: HeroKnowledge = {
  jobs: ['controller', 'initiator'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', physical: 'minor'},
  spells: {
    elder_titan_echo_stomp: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['sleep'],
    },
    elder_titan_earth_splitter: {uses: ['fight'], effects: ['burst', 'slow']},
    elder_titan_ancestral_spirit: {uses: ['lane'], effects: ['buff', 'damage']},
    elder_titan_natural_order: {uses: ['fight'], effects: ['weaken']},
  },
  defences: {},
  keyItems: ['force_staff', 'ultimate_scepter', 'solar_crest'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'elder_titan_echo_stomp',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'elder_titan_ancestral_spirit',
      },
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'elder_titan_echo_stomp',
      },
      {item: 'cyclone', reason: 'dodge', spell: 'elder_titan_echo_stomp'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'elder_titan_ancestral_spirit',
      },
    ],
  },
};
