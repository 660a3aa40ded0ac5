import type {HeroKnowledge} from '../types';

export const nagaSiren: HeroKnowledge = {
  jobs: ['carry', 'split_pusher'],
  supportJobs: ['controller', 'save'],
  peak: 'late',
  traits: {illusions: 'major', physical: 'minor'},
  spells: {
    naga_siren_song_of_the_siren: {uses: ['fight'], effects: ['sleep', 'save']},
    naga_siren_mirror_image: {
      uses: ['fight', 'lane', 'kill'],
      effects: ['illusions'],
    },
    naga_siren_ensnare: {uses: ['kill', 'fight'], effects: ['root']},
    naga_siren_rip_tide: {uses: ['lane'], effects: ['damage', 'weaken']},
  },
  defences: {
    naga_siren_mirror_image: ['basic_dispel'],
    naga_siren_song_of_the_siren: ['escape'],
  },
  keyItems: ['manta', 'orchid', 'heart'],
  answers: {
    core: [
      {
        item: 'mjollnir',
        reason: 'area_damage',
        spell: 'naga_siren_mirror_image',
      },
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'naga_siren_mirror_image',
      },
      {item: 'bfury', reason: 'area_damage', spell: 'naga_siren_mirror_image'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'naga_siren_mirror_image',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'naga_siren_song_of_the_siren',
      },
      {item: 'manta', reason: 'dispel', spell: 'naga_siren_ensnare'},
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'naga_siren_mirror_image',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'naga_siren_ensnare'},
    ],
  },
};
