import type {HeroKnowledge} from '../types';

export const slardar: HeroKnowledge = {
  jobs: ['initiator', 'frontliner'],
  peak: 'mid',
  traits: {disables: 'minor', physical: 'minor'},
  spells: {
    slardar_slithereen_crush: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['stun'],
    },
    slardar_amplify_damage: {
      uses: ['kill', 'fight'],
      effects: ['weaken', 'detection'],
    },
    slardar_bash: {uses: ['lane', 'kill'], effects: ['stun']},
  },
  defences: {slardar_sprint: ['escape']},
  keyItems: ['blink', 'black_king_bar', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'manta', reason: 'dispel', spell: 'slardar_amplify_damage'},
      {item: 'lotus_orb', reason: 'dispel', spell: 'slardar_amplify_damage'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'slardar_slithereen_crush',
      },
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'slardar_slithereen_crush',
      },
      {item: 'heavens_halberd', reason: 'disarm', spell: 'slardar_bash'},
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'slardar_amplify_damage'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'slardar_slithereen_crush',
      },
      {item: 'ghost', reason: 'physical_immunity', spell: 'slardar_bash'},
    ],
  },
};
