import type {NextItem, Position} from '@gma/contract';
import {answersTo, heroBuildsOf, ownsOrUpgraded} from '../builds';
import {isMadeFrom} from '../builds/itemKinds';
import {THREAT_WORDS} from '../builds/threats';
import {listed, percent, sentences} from '../format';
import {heroName, itemByKey, roleName} from '../game';
import {sumBy} from '../numbers';
import {dangersOf} from './dangers';
import type {FollowedGame} from './followGame';

const SHOWN = 3;
/** A hero has use for one upgrade of each. */
const ONE_OF_A_KIND = ['boots', 'blink'];
/** The share of games from which an item is part of the plan, not an option. */
const STAPLE = 0.33;
/** An option this long past its usual time was skipped on purpose. */
const SKIPPED_SEC = 600;

/** Staples and answers to the enemy in the order usually bought, then the options. */
export function nextItemsOf(
  game: Pick<FollowedGame, 'clockSec' | 'items' | 'everHeld'>,
  heroId: number,
  position: Position,
  enemies: number[],
): NextItem[] {
  const builds = heroBuildsOf(heroId);
  const build = builds.find(each => each.position === position) ?? builds[0];
  if (!build) {
    return [];
  }
  const planned = [...game.everHeld];
  // Buying a later item passes an option over too.
  const passedSec = Math.max(
    game.clockSec - SKIPPED_SEC,
    ...build.items
      .filter(({key}) => ownsOrUpgraded(planned, key))
      .map(({usualSec}) => usualSec),
  );
  return build.items
    .map(usual => {
      const answer = answerNote(usual.key, heroId, build.position, enemies);
      return {...usual, answer, isStaple: usual.share >= STAPLE || !!answer};
    })
    .filter(each => each.isStaple || each.usualSec > passedSec)
    .sort((a, b) => Number(b.isStaple) - Number(a.isStaple))
    .flatMap(({key, share, answer}) => {
      const item = itemByKey(key);
      if (
        !item ||
        ownsOrUpgraded(planned, key) ||
        planned.some(other => areRivals(key, other))
      ) {
        return [];
      }
      planned.push(key);
      return {
        key,
        name: item.name,
        imageUrl: item.imageUrl,
        goldLeft: Math.max(0, item.cost - heldWorth(key, [...game.items])),
        reason: sentences(
          answer,
          `Bought in ${percent(share)} of ${roleName(build.position)} ${heroName(heroId)} games.`,
        ),
      };
    })
    .slice(0, SHOWN);
}

/** Boots of Travel replace any other pair, so they rival none. */
function areRivals(key: string, other: string): boolean {
  return (
    !key.startsWith('travel_boots') &&
    !isMadeFrom(key, other) &&
    ONE_OF_A_KIND.some(base => isMadeFrom(key, base) && isMadeFrom(other, base))
  );
}

/** Takes the parts that it counts out of `held`, so that none counts twice. */
function heldWorth(key: string, held: string[]): number {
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
      sumBy(item?.parts ?? [], part => heldWorth(part, held))
  );
}

function answerNote(
  key: string,
  heroId: number,
  position: Position,
  enemies: number[],
): string | null {
  const danger = dangersOf(enemies).find(({threat, from}) =>
    from
      .flatMap(enemy => answersTo(enemy, heroId, position))
      .some(each => each.threat === threat.name && each.items.includes(key)),
  );
  return danger
    ? `For the ${THREAT_WORDS[danger.threat.name]} of ${listed(danger.from.map(heroName))}.`
    : null;
}
