import type {HeroKnowledge} from '../types';

export const lion: HeroKnowledge = {
  jobs: ['controller', 'nuker'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', mana_burn: 'minor'},
  spells: {
    lion_voodoo: {uses: ['fight', 'kill'], effects: ['hex']},
    lion_impale: {uses: ['fight', 'kill', 'lane'], effects: ['stun']},
    lion_finger_of_death: {uses: ['kill', 'fight'], effects: ['burst']},
    lion_mana_drain: {uses: ['lane'], effects: ['mana_burn', 'slow']},
  },
  defences: {},
  keyItems: ['blink', 'aether_lens', 'force_staff'],
  answers: {
    core: [
      {item: 'black_king_bar', reason: 'debuff_immunity', spell: 'lion_voodoo'},
      {item: 'sphere', reason: 'spell_block', spell: 'lion_voodoo'},
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'lion_voodoo'},
      {item: 'pipe', reason: 'magic_barrier', spell: 'lion_finger_of_death'},
    ],
    support: [
      {item: 'aeon_disk', reason: 'survive_burst', spell: 'lion_voodoo'},
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'lion_voodoo'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'lion_finger_of_death',
      },
    ],
  },
};
