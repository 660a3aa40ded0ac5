import type {HeroKnowledge} from '../types';

export const emberSpirit: HeroKnowledge = {
  jobs: ['assassin', 'nuker'],
  peak: 'mid',
  traits: {mobility: 'major', magic: 'minor', physical: 'minor'},
  spells: {
    ember_spirit_sleight_of_fist: {
      uses: ['fight', 'lane', 'kill'],
      effects: ['attacks'],
    },
    ember_spirit_searing_chains: {
      uses: ['kill', 'fight'],
      effects: ['root', 'damage_over_time'],
    },
    ember_spirit_fire_remnant: {
      uses: ['kill', 'fight'],
      effects: ['mobility', 'burst'],
    },
    ember_spirit_flame_guard: {uses: ['lane'], effects: ['damage']},
  },
  defences: {
    ember_spirit_fire_remnant: ['escape'],
    ember_spirit_sleight_of_fist: ['dodge'],
  },
  keyItems: ['mage_slayer', 'black_king_bar', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'ember_spirit_fire_remnant'},
      {
        item: 'sheepstick',
        reason: 'lockdown',
        spell: 'ember_spirit_fire_remnant',
      },
      {
        item: 'abyssal_blade',
        reason: 'lockdown',
        spell: 'ember_spirit_fire_remnant',
      },
      {item: 'manta', reason: 'dispel', spell: 'ember_spirit_searing_chains'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'ember_spirit_searing_chains',
      },
    ],
    support: [
      {
        item: 'rod_of_atos',
        reason: 'lockdown',
        spell: 'ember_spirit_fire_remnant',
      },
      {item: 'cyclone', reason: 'purge', spell: 'ember_spirit_flame_guard'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'ember_spirit_searing_chains',
      },
    ],
  },
};
