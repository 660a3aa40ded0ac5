import type {HeroKnowledge} from '../types';

export const arcWarden: HeroKnowledge = {
  jobs: ['carry', 'split_pusher'],
  peak: 'late',
  traits: {physical: 'minor', magic: 'minor', evasion: 'minor'},
  spells: {
    arc_warden_tempest_double: {uses: ['fight', 'kill'], effects: ['summons']},
    arc_warden_flux: {
      uses: ['kill', 'lane'],
      effects: ['slow', 'damage_over_time'],
    },
    arc_warden_magnetic_field: {uses: ['fight'], effects: ['buff', 'save']},
    arc_warden_spark_wraith: {uses: ['lane'], effects: ['damage', 'slow']},
  },
  defences: {arc_warden_magnetic_field: ['evasion']},
  keyItems: ['maelstrom', 'travel_boots', 'sheepstick'],
  answers: {
    core: [
      {item: 'blink', reason: 'close_gap', spell: 'arc_warden_magnetic_field'},
      {
        item: 'monkey_king_bar',
        reason: 'true_strike',
        spell: 'arc_warden_magnetic_field',
      },
      {item: 'manta', reason: 'dispel', spell: 'arc_warden_flux'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'arc_warden_flux',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'arc_warden_flux'},
    ],
    support: [
      {item: 'glimmer_cape', reason: 'magic_barrier', spell: 'arc_warden_flux'},
      {item: 'cyclone', reason: 'dispel', spell: 'arc_warden_flux'},
    ],
  },
};
