import {
  itemName,
  type CounteredItem,
  type ItemCase,
  type LateAnswer,
  type MissingAnswer,
  type RightAnswer,
} from '@gma/analysis';
import {clock, counted, percent, sentences, times} from '../format';
import {sayAnswer, sayDanger, sayHarm} from './answers';
import {sayHeroRole} from './role';

/** Below this, the share of games that have an item is no argument for it. */
const COMMON_SHARE = 0.3;

/** `protects you from Lion's Hex, and 58% of their damage to you was magical`. */
function sayCase(found: ItemCase): string {
  return `${sayAnswer(found)}${found.harm ? `, and ${sayHarm(found.harm)}` : ''}`;
}

export function sayMissing(missing: MissingAnswer, isCaseTold = false): string {
  const {share, deaths, forTeam, hasLog, inPlaceOf} = missing;
  const item = itemName(missing.item);
  const lack = forTeam
    ? `Nobody on your team ${hasLog ? 'bought' : 'ended with'} ${item}.`
    : deaths === null
      ? `${item} was the missing item.`
      : `You died ${times(deaths)} and ${hasLog ? 'never bought' : 'ended without'} ${item}.`;
  return sentences(
    isCaseTold
      ? `${item} was the missing item.`
      : `${lack} It ${sayCase(missing)}.`,
    inPlaceOf
      ? sayInPlaceOf(inPlaceOf)
      : share !== null &&
          share >= COMMON_SHARE &&
          `It is in ${percent(share)} of ${sayHeroRole(missing)} games.`,
  );
}

function sayInPlaceOf({
  item,
  timeSec,
  deathsAfter,
}: NonNullable<MissingAnswer['inPlaceOf']>): string {
  return timeSec === null || deathsAfter === null
    ? `Buy it ahead of ${itemName(item)}, which is rare on this hero.`
    : `Buy it in place of ${itemName(item)} (${clock(timeSec)}): ${counted(deathsAfter, 'death')} came after that.`;
}

export function sayNextAnswer(next: ItemCase): string {
  return `${itemName(next.item)} was the item to aim for: it ${sayCase(next)}.`;
}

export function sayLateAnswer(late: LateAnswer): string {
  return `${itemName(late.item)} at ${clock(late.boughtSec)} was late: you died ${times(late.deaths)} between the usual ${clock(late.usualSec)} and then. It ${sayAnswer(late)}.`;
}

export function sayRightAnswer(right: RightAnswer): string {
  const when = right.boughtSec === null ? '' : ` at ${clock(right.boughtSec)}`;
  // The deaths may have come after the item, and then they are no case for it.
  const effect =
    right.harm?.kind === 'kills' ? sayAnswer(right) : sayCase(right);
  return `${itemName(right.item)}${when} was right: it ${effect}.`;
}

export function sayCountered(wrong: CounteredItem): string {
  return sentences(
    `${itemName(wrong.item)} at ${clock(wrong.boughtSec)} was wrong: ${sayDanger(wrong.counter)}, bought at ${clock(wrong.counterSec)}, already pierced most of its evasion.`,
    wrong.instead !== null && `${itemName(wrong.instead)} was the better buy.`,
  );
}
