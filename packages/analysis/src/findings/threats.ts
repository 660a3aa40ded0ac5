import {
  HARD_DISABLES,
  heroKnowledgeOf,
  ITEM_PROTECTIONS,
  itemAgainstSpell,
  coreOrSupport,
  ownDefencesAgainst,
  spellDoesAny,
  spellMechanicsOf,
  type DefenceResult,
  type ItemAnswer,
  type SpellEffect,
  type SpellUse,
} from '../heroes';
import {isFightUltimate} from '../heroes/spellWeight';
import {memoised} from '../memo';
import type {StudiedFight} from '../study/fights';
import type {ReplayView} from '../study/playerView';
import {wasLeftUnused} from '../study/recorded';
import {hasCast, type Kit} from './kits';

/** The worst that a spell does to its victim. `hold` is any disable under which nothing can be pressed. */
export type Danger =
  | 'hold'
  | 'silence'
  | 'root'
  | 'displace'
  | 'burst'
  | 'attacks'
  | 'slow'
  | 'damage';

/** One of the player's spells or items, and how it fares against an enemy's spell. */
export interface Counter extends DefenceResult {
  isItem: boolean;
  /** In that fight; null where no fight logged it. */
  wasUsed: boolean | null;
}

/** An enemy's spell that can kill the player. The logs never prove that it hit them. */
export interface SpellThreat {
  player: number;
  spell: string;
  danger: Danger;
  isUltimate: boolean;
  isPassive: boolean;
  /** In that fight. */
  wasCast: boolean;
  counter: Counter | null;
  /** Another item of the player's that answers it. */
  answer: ItemAnswer | null;
}

/** The player's side of a moment. `own.items` are those certainly held. */
export interface Standoff {
  view: ReplayView;
  own: Kit;
  fight: StudiedFight | null;
  /** Where the moment is the player's death. */
  deathSec?: number;
}

const DANGERS: [Danger, readonly SpellEffect[]][] = [
  ['hold', HARD_DISABLES],
  ['silence', ['silence']],
  ['root', ['root', 'leash']],
  ['displace', ['displace']],
  ['burst', ['burst']],
  ['attacks', ['attacks']],
  ['damage', ['damage', 'damage_over_time', 'returned_damage']],
  ['slow', ['slow']],
];
/** Black King Bar's, rounded up. */
const ITEM_COOLDOWN_SEC = 100;
const DISABLING: readonly Danger[] = ['hold', 'silence', 'root', 'displace'];

export const dangerOf = memoised((spell: string): Danger | undefined => {
  // Nobody dies to an invisibility, whatever comes with it.
  const onlyHides =
    spellDoesAny(spell, ['invisibility']) && !spellDoesAny(spell, ['burst']);
  return onlyHides
    ? undefined
    : DANGERS.find(([, effects]) => spellDoesAny(spell, effects))?.[0];
});

/** The enemy's learnt spells that hurt or hold, most decisive first. Where a fight logged the casts, only those cast, and passives. */
export function dangerousSpellsOf(
  enemy: Kit,
  uses: readonly SpellUse[],
  fight: StudiedFight | null,
): string[] {
  const known = heroKnowledgeOf(enemy.heroId)?.spells ?? {};
  return Object.keys(known).filter(
    spell =>
      enemy.spells.includes(spell) &&
      known[spell]?.uses.some(use => uses.includes(use)) &&
      dangerOf(spell) !== undefined &&
      (!fight ||
        hasCast(fight, enemy.player, spell) ||
        spellMechanicsOf(spell)?.isPassive),
  );
}

export function threatOf(
  standoff: Standoff,
  enemy: Kit,
  spell: string,
): SpellThreat {
  const {view, own, fight} = standoff;
  const {isUltimate = false, isPassive = false} = spellMechanicsOf(spell) ?? {};
  const danger = dangerOf(spell) ?? 'damage';
  return {
    player: enemy.player,
    spell,
    danger,
    isUltimate,
    isPassive,
    wasCast: hasCast(fight, enemy.player, spell),
    counter:
      !isPassive &&
      (DISABLING.includes(danger) ||
        (isFightUltimate(spell) && danger !== 'slow'))
        ? counterTo(standoff, spell, danger)
        : null,
    answer:
      heroKnowledgeOf(enemy.heroId)?.answers[coreOrSupport(view.position)].find(
        answer => answer.spell === spell && own.items.includes(answer.item),
      ) ?? null,
  };
}

/** Null where the fight has no log, or where a use in the fight before may have left it on cooldown. */
function wasItemUsed(
  {replay}: ReplayView,
  fight: StudiedFight,
  player: number,
  item: string,
): boolean | null {
  const usedIn = ({parts}: StudiedFight): boolean | null =>
    parts?.[player]?.itemsUsed.includes(item) ?? null;
  const mayBeCoolingDown = replay.fights.some(
    earlier =>
      earlier.startSec < fight.startSec &&
      earlier.endSec >= fight.startSec - ITEM_COOLDOWN_SEC &&
      usedIn(earlier),
  );
  return usedIn(fight) || (mayBeCoolingDown ? null : usedIn(fight));
}

/** What the player most needs to know: a defence that works and went unused, else one that fails, else one that works. */
function counterTo(
  {view, own, fight, deathSec}: Standoff,
  spell: string,
  danger: Danger,
): Counter | null {
  const part = fight?.parts?.[own.player];
  const spells = (ownDefencesAgainst(own.heroId, spell) ?? [])
    .filter(
      ({defence}) =>
        own.spells.includes(defence) && !spellMechanicsOf(defence)?.isPassive,
    )
    .map(result => ({
      isItem: false,
      wasUsed: part ? result.defence in part.spellsCast : null,
      ...result,
    }));
  const items = own.items
    .filter(item => item in ITEM_PROTECTIONS)
    .flatMap(item => itemAgainstSpell(item, spell) ?? [])
    .map(result => ({
      isItem: true,
      // Linken's Sphere works without being pressed.
      wasUsed:
        fight && result.protection !== 'spell_block'
          ? wasItemUsed(view, fight, own.player, result.defence)
          : null,
      ...result,
    }));
  // The log shows only that it was not pressed. A recording shows whether it could have been.
  const counters = [...spells, ...items].map(counter => {
    const wasLeft =
      deathSec === undefined
        ? null
        : wasLeftUnused(view.recorded, deathSec, counter.defence);
    return wasLeft === null
      ? counter
      : {...counter, wasUsed: wasLeft ? false : counter.wasUsed || null};
  });
  // Dispelling the slow that comes with a nuke saves nobody.
  const isWorthDispelling = danger === 'silence' || danger === 'root';
  const working = counters.filter(
    ({result}) =>
      result !== 'fails' && (result !== 'removes' || isWorthDispelling),
  );
  return (
    working.find(({wasUsed}) => wasUsed === false) ??
    counters.find(
      ({result, protection}) =>
        result === 'fails' && protection === 'debuff_immunity',
    ) ??
    working[0] ??
    null
  );
}
