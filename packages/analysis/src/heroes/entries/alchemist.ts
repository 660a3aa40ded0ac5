import type {HeroKnowledge} from '../types';

export const alchemist: HeroKnowledge = {
  jobs: ['carry'],
  supportJobs: ['controller'],
  peak: 'mid',
  traits: {healing: 'major', physical: 'minor'},
  spells: {
    alchemist_chemical_rage: {uses: ['fight'], effects: ['heal', 'attacks']},
    alchemist_unstable_concoction: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['stun'],
    },
    alchemist_acid_spray: {
      uses: ['lane', 'fight'],
      effects: ['weaken', 'damage'],
    },
  },
  defences: {alchemist_chemical_rage: ['basic_dispel']},
  keyItems: ['radiance', 'blink', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'alchemist_chemical_rage',
      },
      {item: 'skadi', reason: 'anti_heal', spell: 'alchemist_chemical_rage'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'alchemist_chemical_rage',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'alchemist_unstable_concoction',
      },
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'alchemist_chemical_rage',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'alchemist_unstable_concoction',
      },
    ],
  },
};
