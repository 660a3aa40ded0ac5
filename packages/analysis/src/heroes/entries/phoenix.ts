import type {HeroKnowledge} from '../types';

export const phoenix: HeroKnowledge = {
  jobs: ['controller', 'healer', 'nuker'],
  peak: 'mid',
  traits: {magic: 'minor', healing: 'minor'},
  spells: {
    phoenix_supernova: {uses: ['fight'], effects: ['stun', 'damage']},
    phoenix_sun_ray: {uses: ['fight'], effects: ['heal', 'damage']},
    phoenix_fire_spirits: {
      uses: ['lane', 'fight'],
      effects: ['damage_over_time', 'slow'],
    },
    phoenix_icarus_dive: {uses: ['kill'], effects: ['mobility', 'slow']},
  },
  defences: {
    phoenix_icarus_dive: ['escape'],
    phoenix_supernova: ['cheats_death'],
  },
  keyItems: ['spirit_vessel', 'shivas_guard', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'phoenix_supernova'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'phoenix_supernova'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'phoenix_fire_spirits',
      },
      {item: 'manta', reason: 'dispel', spell: 'phoenix_fire_spirits'},
      {item: 'pipe', reason: 'magic_barrier', spell: 'phoenix_sun_ray'},
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'phoenix_sun_ray'},
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'phoenix_fire_spirits'},
      {item: 'glimmer_cape', reason: 'magic_barrier', spell: 'phoenix_sun_ray'},
    ],
  },
};
