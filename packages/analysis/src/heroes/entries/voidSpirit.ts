import type {HeroKnowledge} from '../types';

export const voidSpirit: HeroKnowledge = {
  jobs: ['assassin', 'initiator'],
  peak: 'mid',
  traits: {disables: 'minor', mobility: 'major', magic: 'minor'},
  spells: {
    void_spirit_astral_step: {
      uses: ['kill', 'fight'],
      effects: ['mobility', 'damage'],
    },
    void_spirit_aether_remnant: {
      uses: ['kill', 'fight'],
      effects: ['taunt', 'displace'],
    },
    void_spirit_dissimilate: {uses: ['fight', 'kill'], effects: ['burst']},
    void_spirit_resonant_pulse: {uses: ['lane'], effects: ['damage']},
  },
  defences: {
    void_spirit_astral_step: ['escape'],
    void_spirit_dissimilate: ['dodge'],
  },
  keyItems: ['ultimate_scepter', 'manta', 'spirit_vessel'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'void_spirit_astral_step'},
      {
        item: 'sheepstick',
        reason: 'lockdown',
        spell: 'void_spirit_astral_step',
      },
      {
        item: 'abyssal_blade',
        reason: 'lockdown',
        spell: 'void_spirit_astral_step',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'void_spirit_aether_remnant',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'void_spirit_resonant_pulse',
      },
    ],
    support: [
      {
        item: 'rod_of_atos',
        reason: 'lockdown',
        spell: 'void_spirit_astral_step',
      },
      {item: 'cyclone', reason: 'dodge', spell: 'void_spirit_aether_remnant'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'void_spirit_resonant_pulse',
      },
    ],
  },
};
