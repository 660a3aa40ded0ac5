import type {HeroKnowledge} from '../types';

export const trollWarlord: HeroKnowledge = {
  jobs: ['carry', 'pusher'],
  peak: 'mid',
  traits: {physical: 'major'},
  spells: {
    troll_warlord_battle_trance: {
      uses: ['fight', 'kill'],
      effects: ['attacks'],
    },
    troll_warlord_fervor: {uses: ['fight', 'kill'], effects: ['attacks']},
    troll_warlord_whirling_axes_melee: {
      uses: ['lane', 'fight'],
      effects: ['blind', 'damage'],
    },
    troll_warlord_whirling_axes_ranged: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'damage'],
    },
    troll_warlord_berserkers_rage: {
      uses: ['kill'],
      effects: ['root', 'attacks'],
    },
  },
  defences: {troll_warlord_battle_trance: ['cheats_death']},
  keyItems: ['bfury', 'sange_and_yasha', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'troll_warlord_battle_trance',
      },
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'troll_warlord_battle_trance',
      },
      {
        item: 'monkey_king_bar',
        reason: 'true_strike',
        spell: 'troll_warlord_whirling_axes_melee',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'troll_warlord_battle_trance',
      },
      {item: 'cyclone', reason: 'stall', spell: 'troll_warlord_battle_trance'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'troll_warlord_battle_trance',
      },
    ],
  },
};
