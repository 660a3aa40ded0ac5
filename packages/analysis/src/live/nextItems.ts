import type {Position} from '@gma/contract';
import {answersTo, heroBuildsOf, ownsOrUpgraded} from '../builds';
import {bigItem, isMadeFrom} from '../builds/itemKinds';
import {isSupport, itemByKey} from '../game';
import {sumBy} from '../numbers';
import {lineupThreatsOf} from '../heroes/threats';
import {type LineupThreat} from './threats';
import type {FollowedGame} from './followGame';

export interface NextItemFacts {
  key: string;
  /** Its price, less the parts that the player holds. */
  goldLeft: number;
  /** The share of games of this hero and position in which it is bought. */
  share: number;
  heroId: number;
  position: Position;
  answers: LineupThreat | null;
}

const SHOWN = 3;
/** A hero has use for one upgrade of each. */
const ONE_OF_A_KIND = ['boots', 'blink'];
/** The share of games from which an item is a core item, not an option. */
const CORE_ITEM_SHARE = 0.33;
/** An option this long past its usual time was skipped on purpose. */
const SKIPPED_SEC = 600;
/** These pay for themselves only when bought early, however many games have them. */
const FARMING_ITEMS = ['hand_of_midas', 'bfury', 'radiance', 'maelstrom'];
/** So do cheap items, but for these, which are as useful at any time. */
const ALWAYS_USEFUL = [
  'blink',
  'force_staff',
  'glimmer_cape',
  'cyclone',
  'aghanims_shard',
];
const CHEAP_GOLD = 3000;
const SLOTS = 6;
/** With every slot full, only an item this dear is worth selling another for. */
const LATE_ITEM_GOLD = 5000;
const NEEDS_NO_SLOT = ['aghanims_shard', 'ultimate_scepter_2', 'moon_shard'];

/** Core items and answers to the enemy in the order usually bought, then the options. */
export function nextItemsOf(
  game: Pick<FollowedGame, 'clockSec' | 'items' | 'everHeld'>,
  heroId: number,
  position: Position,
  enemies: number[],
): NextItemFacts[] {
  const builds = heroBuildsOf(heroId);
  const build = builds.find(each => each.position === position) ?? builds[0];
  if (!build) {
    return [];
  }
  const planned = [...game.everHeld];
  // An option also counts as skipped once a later item is bought.
  const passedSec = Math.max(
    game.clockSec - SKIPPED_SEC,
    ...build.items
      .filter(({key}) => ownsOrUpgraded(planned, key))
      .map(({usualSec}) => usualSec),
  );
  return build.items
    .map(usual => {
      const answer = threatAnsweredBy(
        usual.key,
        heroId,
        build.position,
        enemies,
      );
      return {
        ...usual,
        answer,
        isCore: usual.share >= CORE_ITEM_SHARE || !!answer,
      };
    })
    .filter(
      ({key, usualSec, isCore, answer}) =>
        usualSec > passedSec ||
        !!answer ||
        (isCore && !isOutgrown(key, position)),
    )
    .filter(({key}) => hasRoomFor(key, game.items))
    .sort((a, b) => Number(b.isCore) - Number(a.isCore))
    .flatMap(({key, share, answer}) => {
      const item = itemByKey(key);
      if (
        !item ||
        ownsOrUpgraded(planned, key) ||
        planned.some(other => areAlternatives(key, other))
      ) {
        return [];
      }
      planned.push(key);
      return {
        key,
        goldLeft: Math.max(
          0,
          item.cost - valueOfHeldParts(key, [...game.items]),
        ),
        share,
        heroId,
        position: build.position,
        answers: answer,
      };
    })
    .slice(0, SHOWN);
}

/** A support's items are all cheap, and come whenever the gold does. */
function isOutgrown(key: string, position: Position): boolean {
  return (
    FARMING_ITEMS.includes(key) ||
    (!isSupport(position) &&
      (itemByKey(key)?.cost ?? 0) < CHEAP_GOLD &&
      !ALWAYS_USEFUL.includes(key))
  );
}

function hasRoomFor(key: string, held: readonly string[]): boolean {
  const slotted = held.filter(
    own =>
      !NEEDS_NO_SLOT.includes(own) &&
      (bigItem(own) ?? isMadeFrom(own, 'boots')),
  );
  return (
    slotted.length < SLOTS ||
    NEEDS_NO_SLOT.includes(key) ||
    (itemByKey(key)?.cost ?? 0) >= LATE_ITEM_GOLD ||
    slotted.some(
      own =>
        isMadeFrom(key, own) ||
        (isMadeFrom(key, 'boots') && isMadeFrom(own, 'boots')),
    )
  );
}

/** Boots of Travel replace any other pair, so they can follow any. */
function areAlternatives(key: string, other: string): boolean {
  return (
    !key.startsWith('travel_boots') &&
    !isMadeFrom(key, other) &&
    ONE_OF_A_KIND.some(base => isMadeFrom(key, base) && isMadeFrom(other, base))
  );
}

/** Takes the parts that it counts out of `held`, so that none counts twice. */
function valueOfHeldParts(key: string, held: string[]): number {
  const item = itemByKey(key);
  const take = (name: string): number => {
    const index = held.indexOf(name);
    return index < 0
      ? 0
      : sumBy(held.splice(index, 1), found => itemByKey(found)?.cost ?? 0);
  };
  return (
    take(key) ||
    take(`recipe_${key}`) +
      sumBy(item?.parts ?? [], part => valueOfHeldParts(part, held))
  );
}

function threatAnsweredBy(
  key: string,
  heroId: number,
  position: Position,
  enemies: number[],
): LineupThreat | null {
  const found = lineupThreatsOf(enemies).find(({threat, from}) =>
    from
      .flatMap(enemy => answersTo(enemy, heroId, position))
      .some(each => each.threat === threat.name && each.items.includes(key)),
  );
  return found ? {threat: found.threat.name, enemies: found.from} : null;
}
