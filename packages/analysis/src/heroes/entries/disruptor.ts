import type {HeroKnowledge} from '../types';

export const disruptor: HeroKnowledge = {
  jobs: ['controller'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    disruptor_static_storm: {
      uses: ['fight', 'kill'],
      effects: ['silence', 'damage'],
    },
    disruptor_glimpse: {uses: ['kill', 'fight'], effects: ['displace']},
    disruptor_kinetic_field: {uses: ['fight', 'kill'], effects: ['wall']},
    disruptor_thunder_strike: {uses: ['lane'], effects: ['damage']},
  },
  defences: {},
  keyItems: ['ultimate_scepter', 'blink', 'glimmer_cape'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'disruptor_static_storm',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'disruptor_static_storm'},
      {item: 'sphere', reason: 'spell_block', spell: 'disruptor_glimpse'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'disruptor_static_storm',
      },
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'disruptor_static_storm',
      },
      {item: 'cyclone', reason: 'dodge', spell: 'disruptor_glimpse'},
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'disruptor_glimpse'},
    ],
  },
};
