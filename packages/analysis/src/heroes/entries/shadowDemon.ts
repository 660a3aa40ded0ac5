import type {HeroKnowledge} from '../types';

export const shadowDemon: HeroKnowledge = {
  jobs: ['save', 'controller'],
  peak: 'mid',
  traits: {magic: 'minor', illusions: 'minor'},
  spells: {
    shadow_demon_disruption: {
      uses: ['fight', 'kill'],
      effects: ['banish', 'save', 'illusions'],
    },
    shadow_demon_demonic_purge: {
      uses: ['fight', 'kill'],
      effects: ['slow', 'purge'],
    },
    shadow_demon_shadow_poison: {uses: ['lane'], effects: ['damage_over_time']},
    shadow_demon_disseminate: {uses: ['fight'], effects: ['weaken']},
  },
  defences: {shadow_demon_disruption: ['dodge']},
  keyItems: ['aether_lens', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'shadow_demon_demonic_purge',
      },
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'shadow_demon_demonic_purge',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'shadow_demon_shadow_poison',
      },
      {item: 'orchid', reason: 'lockdown', spell: 'shadow_demon_disruption'},
      {item: 'blink', reason: 'close_gap', spell: 'shadow_demon_disruption'},
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'shadow_demon_demonic_purge',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'shadow_demon_shadow_poison',
      },
    ],
  },
};
