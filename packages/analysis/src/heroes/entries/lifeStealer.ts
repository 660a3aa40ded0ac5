import type {HeroKnowledge} from '../types';

export const lifeStealer: HeroKnowledge = {
  jobs: ['carry', 'frontliner'],
  peak: 'mid',
  traits: {physical: 'major', healing: 'minor', passives: 'minor'},
  spells: {
    life_stealer_rage: {uses: ['fight'], effects: ['buff']},
    life_stealer_open_wounds: {uses: ['kill', 'fight'], effects: ['slow']},
    life_stealer_infest: {uses: ['fight', 'kill'], effects: ['save', 'burst']},
    life_stealer_feast: {uses: ['lane'], effects: ['attacks', 'heal']},
  },
  defences: {
    life_stealer_rage: ['debuff_immunity', 'basic_dispel'],
    life_stealer_infest: ['escape'],
  },
  keyItems: ['armlet', 'radiance', 'basher'],
  answers: {
    core: [
      {item: 'heavens_halberd', reason: 'disarm', spell: 'life_stealer_feast'},
      {item: 'assault', reason: 'armor', spell: 'life_stealer_feast'},
      {item: 'skadi', reason: 'anti_heal', spell: 'life_stealer_feast'},
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'life_stealer_feast',
      },
      {item: 'abyssal_blade', reason: 'lockdown', spell: 'life_stealer_rage'},
    ],
    support: [
      {item: 'ghost', reason: 'physical_immunity', spell: 'life_stealer_feast'},
      {item: 'force_staff', reason: 'reposition', spell: 'life_stealer_feast'},
      {item: 'solar_crest', reason: 'armor', spell: 'life_stealer_feast'},
    ],
  },
};
