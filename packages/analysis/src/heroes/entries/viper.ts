import type {HeroKnowledge} from '../types';

export const viper: HeroKnowledge = {
  jobs: ['frontliner', 'carry'],
  peak: 'early',
  traits: {magic: 'minor', returned_damage: 'minor', passives: 'minor'},
  spells: {
    viper_viper_strike: {
      uses: ['kill', 'fight'],
      effects: ['break', 'slow', 'damage_over_time'],
    },
    viper_poison_attack: {
      uses: ['lane', 'kill'],
      effects: ['damage_over_time', 'slow'],
    },
    viper_nethertoxin: {uses: ['lane', 'fight'], effects: ['damage']},
    viper_corrosive_skin: {uses: ['lane'], effects: ['returned_damage']},
  },
  defences: {},
  keyItems: ['hurricane_pike', 'black_king_bar', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'viper_viper_strike'},
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'viper_viper_strike'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'viper_poison_attack',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'viper_poison_attack'},
      {item: 'manta', reason: 'dispel', spell: 'viper_poison_attack'},
    ],
    support: [
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'viper_viper_strike'},
      {item: 'force_staff', reason: 'reposition', spell: 'viper_viper_strike'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'viper_poison_attack',
      },
    ],
  },
};
