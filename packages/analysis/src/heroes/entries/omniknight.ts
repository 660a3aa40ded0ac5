import type {HeroKnowledge} from '../types';

export const omniknight: HeroKnowledge = {
  jobs: ['save', 'frontliner', 'healer'],
  supportJobs: ['save', 'healer'],
  peak: 'mid',
  traits: {healing: 'minor'},
  spells: {
    omniknight_guardian_angel: {uses: ['fight'], effects: ['save']},
    omniknight_martyr: {uses: ['fight'], effects: ['save', 'buff']},
    omniknight_purification: {
      uses: ['fight', 'lane'],
      effects: ['heal', 'burst'],
    },
    omniknight_hammer_of_purity: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'damage'],
    },
  },
  defences: {
    omniknight_martyr: ['debuff_immunity'],
    omniknight_guardian_angel: ['physical_immunity'],
  },
  keyItems: ['echo_sabre', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'omniknight_guardian_angel'},
      {
        item: 'sheepstick',
        reason: 'lockdown',
        spell: 'omniknight_guardian_angel',
      },
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'omniknight_purification',
      },
      {item: 'skadi', reason: 'anti_heal', spell: 'omniknight_purification'},
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'omniknight_purification',
      },
    ],
  },
};
