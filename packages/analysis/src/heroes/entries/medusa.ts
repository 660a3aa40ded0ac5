import type {HeroKnowledge} from '../types';

export const medusa: HeroKnowledge = {
  jobs: ['carry', 'frontliner'],
  peak: 'late',
  traits: {physical: 'major', needs_mana: 'major', clears_illusions: 'major'},
  spells: {
    medusa_stone_gaze: {uses: ['fight'], effects: ['stun', 'slow']},
    medusa_split_shot: {uses: ['fight'], effects: ['attacks']},
    medusa_gorgon_grasp: {uses: ['kill', 'fight'], effects: ['root']},
    medusa_mystic_snake: {uses: ['lane'], effects: ['damage']},
  },
  defences: {},
  keyItems: ['manta', 'butterfly', 'skadi'],
  answers: {
    core: [
      {item: 'diffusal_blade', reason: 'mana_burn', spell: 'medusa_split_shot'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'medusa_split_shot'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'medusa_split_shot',
      },
      {item: 'assault', reason: 'armor', spell: 'medusa_split_shot'},
    ],
    support: [
      {item: 'ghost', reason: 'physical_immunity', spell: 'medusa_split_shot'},
      {item: 'solar_crest', reason: 'armor', spell: 'medusa_split_shot'},
    ],
  },
};
