import {
  heroName,
  itemName,
  spellNameOf,
  type AnswerReason,
  type EnemyDanger,
  type HarmDone,
  type ItemCase,
} from '@gma/analysis';
import {listed, percent, times} from '../format';

/** What an item does, given the enemy's spells by name, and the enemies alone. */
const EFFECTS: Record<
  AnswerReason,
  (spells: string, heroes: string) => string
> = {
  // It stops a disable, but only reduces magic damage.
  debuff_immunity: spells => `protects you from ${spells}`,
  spell_block: spells => `can block ${spells}`,
  spell_reflect: spells => `sends back ${spells}`,
  dispel: spells => `dispels ${spells}`,
  purge: spells => `strips off ${spells}`,
  break: spells => `turns off ${spells}`,
  true_strike: spells => `lands attacks through ${spells}`,
  anti_heal: spells => `cuts the healing of ${spells}`,
  detection: (_, heroes) => `reveals ${heroes}`,
  area_damage: spells => `clears the units from ${spells}`,
  interrupt: spells => `can interrupt ${spells}`,
  lockdown: spells => `holds off ${spells} long enough for a kill`,
  mana_burn: spells => `burns the mana behind ${spells}`,
  physical_immunity: (_, heroes) => `stops the physical damage of ${heroes}`,
  armor: (_, heroes) => `adds armor against ${heroes}`,
  damage_block: (_, heroes) => `blocks attack damage from ${heroes}`,
  disarm: (_, heroes) => `can disarm ${heroes}`,
  evasion: (_, heroes) => `evades attacks from ${heroes}`,
  magic_barrier: spells => `softens ${spells}`,
  hide: spells => `hides an ally caught by ${spells}`,
  reposition: (_, heroes) => `gets you away from ${heroes}`,
  dodge: spells => `dodges ${spells}`,
  stall: spells => `wastes some seconds of ${spells}`,
  status_resistance: spells => `shortens ${spells}`,
  survive_burst: spells => `buys time against ${spells}`,
  close_gap: (_, heroes) => `gets you onto ${heroes}`,
};

/** `Lion's Hex`. */
export function sayDanger({heroId, key, isItem}: EnemyDanger): string {
  const name = isItem ? itemName(key) : (spellNameOf(key) ?? 'spells');
  return `${heroName(heroId)}'s ${name}`;
}

/** What the item does in this game, as a predicate: `protects you from Lion's Hex and Puck's Dream Coil`. */
export function sayAnswer({
  reason,
  dangers,
}: Pick<ItemCase, 'reason' | 'dangers'>): string {
  return EFFECTS[reason](
    listed(dangers.map(sayDanger)),
    listed(dangers.map(({heroId}) => heroName(heroId))),
  );
}

/** As a clause, with no full stop. */
export function sayHarm(harm: HarmDone): string {
  switch (harm.kind) {
    case 'magical':
    case 'physical':
      return `${percent(harm.share)} of their damage to you was ${harm.kind}`;
    case 'damage':
      return `${heroName(harm.heroId)} dealt ${percent(harm.share)} of their damage to you`;
    case 'kills':
      return `${heroName(harm.heroId)} killed you ${times(harm.kills)}`;
    case 'score':
      return `${heroName(harm.heroId)} went ${harm.kills}/${harm.deaths}`;
  }
}
