import type {HeroKnowledge} from '../types';

export const spiritBreaker: HeroKnowledge = {
  jobs: ['initiator', 'global', 'controller'],
  peak: 'mid',
  traits: {magic: 'minor', mobility: 'minor'},
  spells: {
    spirit_breaker_charge_of_darkness: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'mobility'],
    },
    spirit_breaker_nether_strike: {uses: ['kill', 'fight'], effects: ['stun']},
    spirit_breaker_greater_bash: {uses: ['lane', 'fight'], effects: ['stun']},
    spirit_breaker_bulldoze: {uses: ['fight'], effects: ['buff']},
  },
  defences: {spirit_breaker_charge_of_darkness: ['escape']},
  keyItems: ['invis_sword', 'black_king_bar', 'octarine_core'],
  answers: {
    core: [
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'spirit_breaker_nether_strike',
      },
      {
        item: 'sange_and_yasha',
        reason: 'status_resistance',
        spell: 'spirit_breaker_nether_strike',
      },
      {
        item: 'orchid',
        reason: 'lockdown',
        spell: 'spirit_breaker_charge_of_darkness',
      },
      {
        item: 'sheepstick',
        reason: 'lockdown',
        spell: 'spirit_breaker_charge_of_darkness',
      },
      {item: 'nullifier', reason: 'purge', spell: 'spirit_breaker_bulldoze'},
    ],
    support: [
      {item: 'cyclone', reason: 'dodge', spell: 'spirit_breaker_nether_strike'},
      {
        item: 'rod_of_atos',
        reason: 'lockdown',
        spell: 'spirit_breaker_charge_of_darkness',
      },
    ],
  },
};
