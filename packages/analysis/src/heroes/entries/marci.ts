import type {HeroKnowledge} from '../types';

export const marci: HeroKnowledge = {
  jobs: ['carry', 'assassin'],
  supportJobs: ['initiator', 'save'],
  peak: 'mid',
  traits: {disables: 'minor', physical: 'major'},
  spells: {
    marci_unleash: {uses: ['fight', 'kill'], effects: ['attacks']},
    marci_companion_run: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['stun', 'mobility'],
    },
    marci_grapple: {uses: ['kill', 'lane'], effects: ['displace', 'slow']},
    marci_bodyguard: {uses: ['fight'], effects: ['buff']},
  },
  defences: {marci_companion_run: ['escape']},
  keyItems: ['black_king_bar', 'basher', 'blink'],
  answers: {
    core: [
      {item: 'heavens_halberd', reason: 'disarm', spell: 'marci_unleash'},
      {item: 'hurricane_pike', reason: 'reposition', spell: 'marci_unleash'},
      {item: 'assault', reason: 'armor', spell: 'marci_unleash'},
    ],
    support: [
      {item: 'ghost', reason: 'physical_immunity', spell: 'marci_unleash'},
      {item: 'force_staff', reason: 'reposition', spell: 'marci_unleash'},
      {item: 'cyclone', reason: 'stall', spell: 'marci_unleash'},
    ],
  },
};
