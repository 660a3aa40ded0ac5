import type {HeroKnowledge} from '../types';

export const puck: HeroKnowledge = {
  jobs: ['initiator', 'nuker'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', mobility: 'major'},
  spells: {
    puck_dream_coil: {uses: ['fight', 'kill'], effects: ['leash']},
    puck_waning_rift: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['silence', 'damage'],
    },
    puck_illusory_orb: {uses: ['lane'], effects: ['damage', 'mobility']},
  },
  defences: {puck_phase_shift: ['dodge'], puck_illusory_orb: ['escape']},
  keyItems: ['witch_blade', 'blink', 'devastator'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'puck_phase_shift'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'puck_phase_shift'},
      {item: 'abyssal_blade', reason: 'lockdown', spell: 'puck_phase_shift'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'puck_dream_coil',
      },
      {item: 'manta', reason: 'dispel', spell: 'puck_waning_rift'},
    ],
    support: [
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'puck_illusory_orb'},
      {item: 'cyclone', reason: 'dispel', spell: 'puck_waning_rift'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'puck_waning_rift',
      },
    ],
  },
};
