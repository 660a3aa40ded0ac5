import type {HeroKnowledge} from '../types';

export const treant: HeroKnowledge = {
  jobs: ['controller', 'healer', 'global'],
  peak: 'mid',
  traits: {invisibility: 'minor', healing: 'minor'},
  spells: {
    treant_overgrowth: {uses: ['fight'], effects: ['root', 'disarm']},
    treant_living_armor: {uses: ['lane', 'fight'], effects: ['heal', 'save']},
    treant_natures_grasp: {uses: ['lane', 'kill'], effects: ['slow', 'damage']},
    treant_leech_seed: {uses: ['lane', 'kill'], effects: ['root', 'heal']},
  },
  defences: {},
  keyItems: ['blink', 'solar_crest', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'manta', reason: 'dispel', spell: 'treant_overgrowth'},
      {item: 'black_king_bar', reason: 'dispel', spell: 'treant_overgrowth'},
      {item: 'lotus_orb', reason: 'dispel', spell: 'treant_overgrowth'},
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'treant_overgrowth'},
      {item: 'guardian_greaves', reason: 'dispel', spell: 'treant_overgrowth'},
    ],
  },
};
