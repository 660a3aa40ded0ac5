import type {HeroKnowledge} from '../types';

export const bane: HeroKnowledge = {
  jobs: ['controller'],
  peak: 'mid',
  traits: {},
  spells: {
    bane_fiends_grip: {
      uses: ['fight', 'kill'],
      effects: ['stun', 'damage_over_time'],
    },
    bane_nightmare: {uses: ['fight', 'kill', 'lane'], effects: ['sleep']},
    bane_brain_sap: {uses: ['lane'], effects: ['burst', 'heal']},
    bane_enfeeble: {uses: ['fight'], effects: ['weaken', 'damage_over_time']},
  },
  defences: {},
  keyItems: ['aether_lens', 'glimmer_cape', 'blink'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'bane_fiends_grip'},
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'bane_fiends_grip'},
      {
        item: 'sange_and_yasha',
        reason: 'status_resistance',
        spell: 'bane_fiends_grip',
      },
      {item: 'manta', reason: 'dispel', spell: 'bane_enfeeble'},
    ],
    support: [
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'bane_fiends_grip'},
      {item: 'cyclone', reason: 'interrupt', spell: 'bane_fiends_grip'},
    ],
  },
};
