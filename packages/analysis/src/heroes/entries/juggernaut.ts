import type {HeroKnowledge} from '../types';

export const juggernaut: HeroKnowledge = {
  jobs: ['carry', 'pusher'],
  peak: 'mid',
  traits: {physical: 'major', healing: 'minor'},
  spells: {
    juggernaut_omni_slash: {uses: ['fight', 'kill'], effects: ['attacks']},
    juggernaut_blade_fury: {
      uses: ['lane', 'kill', 'fight'],
      effects: ['damage'],
    },
    juggernaut_healing_ward: {uses: ['fight'], effects: ['heal']},
  },
  defences: {
    juggernaut_blade_fury: ['debuff_immunity', 'basic_dispel'],
    juggernaut_omni_slash: ['dodge'],
  },
  keyItems: ['bfury', 'manta', 'blink'],
  answers: {
    core: [
      {item: 'cyclone', reason: 'stall', spell: 'juggernaut_omni_slash'},
      {item: 'butterfly', reason: 'evasion', spell: 'juggernaut_omni_slash'},
      {item: 'assault', reason: 'armor', spell: 'juggernaut_omni_slash'},
      {
        item: 'abyssal_blade',
        reason: 'lockdown',
        spell: 'juggernaut_blade_fury',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'juggernaut_omni_slash',
      },
      {item: 'cyclone', reason: 'stall', spell: 'juggernaut_omni_slash'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'juggernaut_blade_fury',
      },
    ],
  },
};
