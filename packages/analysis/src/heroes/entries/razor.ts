import type {HeroKnowledge} from '../types';

export const razor: HeroKnowledge = {
  jobs: ['frontliner', 'carry'],
  peak: 'mid',
  traits: {physical: 'minor'},
  spells: {
    razor_static_link: {uses: ['fight', 'lane'], effects: ['weaken']},
    razor_eye_of_the_storm: {uses: ['fight'], effects: ['damage', 'weaken']},
    razor_plasma_field: {uses: ['lane', 'kill'], effects: ['damage', 'slow']},
  },
  defences: {},
  keyItems: ['black_king_bar', 'sange_and_yasha', 'maelstrom'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'razor_static_link'},
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'razor_static_link',
      },
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'razor_static_link'},
      {item: 'assault', reason: 'armor', spell: 'razor_eye_of_the_storm'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'razor_eye_of_the_storm',
      },
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'razor_static_link'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'razor_eye_of_the_storm',
      },
    ],
  },
};
