import type {HeroKnowledge} from '../types';

export const enchantress: HeroKnowledge = {
  jobs: ['pusher', 'nuker'],
  peak: 'early',
  traits: {healing: 'minor', summons: 'minor', passives: 'minor'},
  spells: {
    enchantress_impetus: {uses: ['fight', 'lane', 'kill'], effects: ['damage']},
    enchantress_enchant: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'purge', 'summons'],
    },
    enchantress_natures_attendants: {
      uses: ['lane', 'fight'],
      effects: ['heal'],
    },
  },
  defences: {enchantress_untouchable: ['damage_reduction']},
  keyItems: ['hurricane_pike', 'ultimate_scepter', 'mage_slayer'],
  answers: {
    core: [
      {item: 'silver_edge', reason: 'break', spell: 'enchantress_untouchable'},
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'enchantress_natures_attendants',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'enchantress_impetus',
      },
      {item: 'blink', reason: 'close_gap', spell: 'enchantress_impetus'},
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'enchantress_natures_attendants',
      },
      {item: 'glimmer_cape', reason: 'hide', spell: 'enchantress_impetus'},
    ],
  },
};
