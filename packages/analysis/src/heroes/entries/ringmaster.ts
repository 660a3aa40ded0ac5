import type {HeroKnowledge} from '../types';

export const ringmaster: HeroKnowledge = {
  jobs: ['save', 'controller', 'nuker'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    ringmaster_the_box: {uses: ['fight'], effects: ['save']},
    ringmaster_tame_the_beasts: {
      uses: ['lane', 'fight', 'kill'],
      effects: ['fear', 'burst'],
    },
    ringmaster_wheel: {uses: ['fight'], effects: ['taunt', 'damage']},
    ringmaster_impalement: {
      uses: ['lane'],
      effects: ['damage_over_time', 'slow'],
    },
  },
  defences: {ringmaster_the_box: ['dodge']},
  keyItems: ['aether_lens', 'blink', 'glimmer_cape'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'ringmaster_tame_the_beasts',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'ringmaster_tame_the_beasts',
      },
      {item: 'orchid', reason: 'lockdown', spell: 'ringmaster_the_box'},
      {item: 'blink', reason: 'close_gap', spell: 'ringmaster_the_box'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'ringmaster_tame_the_beasts',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'ringmaster_tame_the_beasts',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'ringmaster_impalement'},
    ],
  },
};
