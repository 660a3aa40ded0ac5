import type {HeroKnowledge} from '../types';

export const crystalMaiden: HeroKnowledge = {
  jobs: ['controller', 'nuker'],
  peak: 'early',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    crystal_maiden_freezing_field: {
      uses: ['fight'],
      effects: ['damage', 'slow'],
    },
    crystal_maiden_frostbite: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['root', 'disarm', 'damage_over_time'],
    },
    crystal_maiden_crystal_nova: {
      uses: ['lane', 'fight'],
      effects: ['slow', 'damage'],
    },
  },
  defences: {},
  keyItems: ['glimmer_cape', 'black_king_bar', 'blink'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'crystal_maiden_frostbite',
      },
      {item: 'manta', reason: 'dispel', spell: 'crystal_maiden_frostbite'},
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'crystal_maiden_freezing_field',
      },
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'crystal_maiden_frostbite'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'crystal_maiden_freezing_field',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'crystal_maiden_freezing_field',
      },
    ],
  },
};
