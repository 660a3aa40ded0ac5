import type {HeroKnowledge} from '../types';

export const darkWillow: HeroKnowledge = {
  jobs: ['controller', 'nuker'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    dark_willow_terrorize: {uses: ['fight'], effects: ['fear']},
    dark_willow_bramble_maze: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['root'],
    },
    dark_willow_cursed_crown: {uses: ['kill', 'fight'], effects: ['stun']},
    dark_willow_bedlam: {uses: ['kill'], effects: ['burst']},
    dark_willow_shadow_realm: {uses: ['lane'], effects: ['burst']},
  },
  defences: {dark_willow_shadow_realm: ['dodge']},
  keyItems: ['cyclone', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'dark_willow_bramble_maze',
      },
      {item: 'manta', reason: 'dispel', spell: 'dark_willow_bramble_maze'},
      {item: 'pipe', reason: 'magic_barrier', spell: 'dark_willow_bedlam'},
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'dark_willow_bramble_maze'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'dark_willow_bedlam',
      },
      {item: 'force_staff', reason: 'reposition', spell: 'dark_willow_bedlam'},
    ],
  },
};
