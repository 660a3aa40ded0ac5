import {BKB} from '../game/items';
// Model-labelled, as the hero entries are.
import type {AnswerReason, ItemAnswer} from '../heroes';

/** What an answer is for. Those for a damage type only count where that type did the harm. */
export type Purpose = 'magical' | 'physical' | 'survival' | 'attack';

export const PURPOSES: Record<AnswerReason, Purpose> = {
  magic_barrier: 'magical',
  physical_immunity: 'physical',
  armor: 'physical',
  damage_block: 'physical',
  disarm: 'physical',
  evasion: 'physical',
  debuff_immunity: 'survival',
  spell_block: 'survival',
  spell_reflect: 'survival',
  dispel: 'survival',
  hide: 'survival',
  reposition: 'survival',
  dodge: 'survival',
  stall: 'survival',
  status_resistance: 'survival',
  survive_burst: 'survival',
  purge: 'attack',
  break: 'attack',
  true_strike: 'attack',
  anti_heal: 'attack',
  detection: 'attack',
  area_damage: 'attack',
  interrupt: 'attack',
  lockdown: 'attack',
  mana_burn: 'attack',
  close_gap: 'attack',
};

/** Answers to the enemy's items, whose key stands in `spell`. */
export const ANSWERS_TO_ITEMS: readonly ItemAnswer[] = [
  {item: 'monkey_king_bar', reason: 'true_strike', spell: 'butterfly'},
  {item: 'manta', reason: 'dispel', spell: 'orchid'},
  {item: 'cyclone', reason: 'dispel', spell: 'orchid'},
  {item: 'lotus_orb', reason: 'dispel', spell: 'orchid'},
  {item: 'sphere', reason: 'spell_block', spell: 'sheepstick'},
  {item: 'sphere', reason: 'spell_block', spell: 'abyssal_blade'},
  {item: 'nullifier', reason: 'purge', spell: 'ghost'},
  {item: 'nullifier', reason: 'purge', spell: 'aeon_disk'},
];

/** By item: the enemy item that undoes it. */
export const COUNTERS: Record<string, string | undefined> = {
  butterfly: 'monkey_king_bar',
  ghost: 'nullifier',
  glimmer_cape: 'nullifier',
  cyclone: 'nullifier',
  force_staff: 'nullifier',
  aeon_disk: 'nullifier',
};

/** Whoever has one of these has dealt with it, whichever item a hero's entry names. */
export const SERVES_AS_WELL: Partial<Record<AnswerReason, readonly string[]>> =
  {
    magic_barrier: [
      BKB,
      'pipe',
      'glimmer_cape',
      'mage_slayer',
      'eternal_shroud',
      'consecrated_wraps',
    ],
    armor: ['assault', 'shivas_guard', 'crimson_guard'],
    true_strike: [
      'monkey_king_bar',
      'bloodthorn',
      'witch_blade',
      'silver_edge',
    ],
    lockdown: ['orchid', 'sheepstick', 'basher', 'rod_of_atos'],
    dispel: [
      BKB,
      'manta',
      'cyclone',
      'lotus_orb',
      'guardian_greaves',
      'satanic',
      'disperser',
    ],
    reposition: ['force_staff', 'blink'],
    close_gap: ['blink', 'harpoon', 'invis_sword'],
  };

/** One of these serves the whole team, by the line-up threat that it answers. */
export const TEAM_THREATS: Partial<Record<AnswerReason, string>> = {
  anti_heal: 'healing',
  detection: 'invisibility',
  area_damage: 'illusions',
  break: 'passives',
};

/** These did another job in patches older than the tables, so they are not judged there. */
export const REWORKED: readonly string[] = [
  'skadi',
  'angels_demise',
  'sange_and_yasha',
  'solar_crest',
  'nullifier',
];

/** Only these can be advised in such a patch: the shop has always had them. */
export const LONG_LIVED: readonly string[] = [
  BKB,
  'monkey_king_bar',
  'ghost',
  'force_staff',
  'pipe',
  'assault',
  'sheepstick',
  'orchid',
  'sphere',
  'manta',
  'cyclone',
];
