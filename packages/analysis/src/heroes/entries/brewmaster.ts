import type {HeroKnowledge} from '../types';

export const brewmaster: HeroKnowledge = {
  jobs: ['initiator', 'controller', 'frontliner'],
  peak: 'mid',
  traits: {summons: 'minor', magic: 'minor'},
  spells: {
    brewmaster_primal_split: {uses: ['fight'], effects: ['summons', 'stun']},
    brewmaster_thunder_clap: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'burst'],
    },
    brewmaster_cinder_brew: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'damage_over_time'],
    },
  },
  defences: {brewmaster_primal_split: ['dodge']},
  keyItems: ['radiance', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'brewmaster_primal_split'},
      {
        item: 'sheepstick',
        reason: 'lockdown',
        spell: 'brewmaster_primal_split',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'brewmaster_cinder_brew'},
      {item: 'manta', reason: 'dispel', spell: 'brewmaster_cinder_brew'},
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'brewmaster_cinder_brew'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'brewmaster_cinder_brew',
      },
    ],
  },
};
