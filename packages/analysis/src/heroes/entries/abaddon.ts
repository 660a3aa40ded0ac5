import type {HeroKnowledge} from '../types';

export const abaddon: HeroKnowledge = {
  jobs: ['frontliner', 'save'],
  supportJobs: ['save', 'healer'],
  peak: 'mid',
  traits: {healing: 'minor'},
  spells: {
    abaddon_aphotic_shield: {uses: ['fight', 'lane'], effects: ['save']},
    abaddon_borrowed_time: {uses: ['fight'], effects: ['heal']},
    abaddon_death_coil: {uses: ['lane', 'fight'], effects: ['heal', 'damage']},
    abaddon_frostmourne: {uses: ['lane', 'kill'], effects: ['slow', 'attacks']},
  },
  defences: {
    abaddon_aphotic_shield: ['strong_dispel'],
    abaddon_borrowed_time: ['strong_dispel', 'cheats_death'],
  },
  keyItems: ['radiance', 'manta', 'blink'],
  answers: {
    core: [
      {item: 'nullifier', reason: 'purge', spell: 'abaddon_aphotic_shield'},
      {item: 'orchid', reason: 'lockdown', spell: 'abaddon_aphotic_shield'},
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'abaddon_death_coil'},
    ],
    support: [
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'abaddon_death_coil'},
    ],
  },
};
