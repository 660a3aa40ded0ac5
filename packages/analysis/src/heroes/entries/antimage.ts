import type {HeroKnowledge} from '../types';

export const antimage: HeroKnowledge = {
  jobs: ['carry', 'split_pusher'],
  peak: 'late',
  traits: {
    physical: 'major',
    mobility: 'major',
    mana_burn: 'major',
    needs_mana: 'minor',
  },
  spells: {
    antimage_mana_void: {uses: ['fight', 'kill'], effects: ['burst']},
    antimage_mana_break: {
      uses: ['lane', 'kill'],
      effects: ['mana_burn', 'attacks'],
    },
    antimage_blink: {uses: ['kill'], effects: ['mobility']},
  },
  defences: {
    antimage_blink: ['escape'],
    antimage_counterspell: ['spell_block'],
  },
  keyItems: ['bfury', 'manta', 'abyssal_blade'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'antimage_blink'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'antimage_blink'},
      {item: 'abyssal_blade', reason: 'lockdown', spell: 'antimage_blink'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'antimage_mana_break'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'antimage_mana_void',
      },
      {item: 'sphere', reason: 'spell_block', spell: 'antimage_mana_void'},
    ],
    support: [
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'antimage_blink'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'antimage_mana_break',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'antimage_mana_void',
      },
    ],
  },
};
