import type {HeroKnowledge} from '../types';

export const pangolier: HeroKnowledge = {
  jobs: ['initiator', 'controller'],
  peak: 'mid',
  traits: {disables: 'minor', mobility: 'major', physical: 'minor'},
  spells: {
    pangolier_gyroshell: {uses: ['fight', 'kill'], effects: ['stun', 'damage']},
    pangolier_swashbuckle: {
      uses: ['lane', 'kill'],
      effects: ['attacks', 'mobility'],
    },
    pangolier_shield_crash: {uses: ['lane', 'fight'], effects: ['damage']},
  },
  defences: {
    pangolier_gyroshell: ['debuff_immunity'],
    pangolier_swashbuckle: ['escape'],
  },
  keyItems: ['diffusal_blade', 'blink', 'basher'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'pangolier_gyroshell',
      },
      {item: 'orchid', reason: 'lockdown', spell: 'pangolier_gyroshell'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'pangolier_gyroshell'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'pangolier_swashbuckle',
      },
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'pangolier_gyroshell'},
      {item: 'cyclone', reason: 'dodge', spell: 'pangolier_gyroshell'},
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'pangolier_gyroshell'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'pangolier_swashbuckle',
      },
    ],
  },
};
