import type {HeroKnowledge} from '../types';

export const chen: HeroKnowledge = {
  jobs: ['pusher', 'healer', 'global'],
  peak: 'early',
  traits: {summons: 'major', healing: 'minor'},
  spells: {
    chen_hand_of_god: {uses: ['fight'], effects: ['heal']},
    chen_holy_persuasion: {uses: ['lane', 'kill'], effects: ['summons']},
    chen_penitence: {uses: ['kill', 'lane'], effects: ['slow']},
    chen_divine_favor: {uses: ['fight'], effects: ['buff']},
  },
  defences: {},
  keyItems: ['mekansm', 'solar_crest', 'vladmir'],
  answers: {
    core: [
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'chen_hand_of_god'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'chen_holy_persuasion',
      },
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'chen_holy_persuasion',
      },
      {item: 'mjollnir', reason: 'area_damage', spell: 'chen_holy_persuasion'},
    ],
    support: [
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'chen_hand_of_god'},
    ],
  },
};
