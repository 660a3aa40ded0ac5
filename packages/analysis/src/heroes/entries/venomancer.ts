import type {HeroKnowledge} from '../types';

export const venomancer: HeroKnowledge = {
  jobs: ['nuker', 'pusher'],
  peak: 'early',
  traits: {magic: 'minor', summons: 'minor'},
  spells: {
    venomancer_noxious_plague: {
      uses: ['fight'],
      effects: ['damage_over_time', 'slow'],
    },
    venomancer_venomous_gale: {
      uses: ['lane', 'kill', 'fight'],
      effects: ['slow', 'damage_over_time'],
    },
    venomancer_plague_ward: {uses: ['lane', 'fight'], effects: ['summons']},
    venomancer_snakebite: {uses: ['lane'], effects: ['damage_over_time']},
  },
  defences: {},
  keyItems: ['spirit_vessel', 'force_staff', 'guardian_greaves'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'venomancer_venomous_gale',
      },
      {item: 'manta', reason: 'dispel', spell: 'venomancer_venomous_gale'},
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'venomancer_noxious_plague',
      },
    ],
    support: [
      {
        item: 'guardian_greaves',
        reason: 'dispel',
        spell: 'venomancer_venomous_gale',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'venomancer_venomous_gale'},
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'venomancer_noxious_plague',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'venomancer_noxious_plague',
      },
    ],
  },
};
