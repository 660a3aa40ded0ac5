import type {Leak} from '@gma/contract';
import {itemDelayOf, itemName} from '../builds';
import {clock} from '../format';
import {worthOfGold} from '../habits/observe';
import type {ObservedHabit} from '../habits/readings';
import {hasAbandon} from '../match/sides';
import type {PlayerView} from '../study/playerView';
import {evidenceOf} from './habitPlan';

const MIN_POINTS = 2;
const MAX_LEAKS = 2;
const LATE_SEC = 180;
/** Waiting for an item idles about this much gold for each minute of the wait. An assumption. */
const IDLE_GOLD_PER_MINUTE = 150;

/** Costs that have no single moment, other than the habit itself. An abandon skews the figures that they rest on. */
export function leaksOf(
  view: PlayerView,
  observed: ObservedHabit[],
  habitKind: string,
): Leak[] {
  if (hasAbandon(view.match)) {
    return [];
  }
  const slow = observed.filter(
    ({habit, reading}) =>
      reading.present &&
      (!view.replay ||
        (habit.shape === 'amount' && habit.tier !== 'scoreboard')),
  );
  const leaks = slow
    .filter(({habit}) => habit.kind !== habitKind)
    .map(seen => ({
      kind: seen.habit.kind,
      title: seen.habit.title,
      text: evidenceOf(seen, view),
      estimatedPoints: Math.round(seen.reading.cost),
    }));
  // With slow farm on the list, a late item is the same cost told twice.
  return [...leaks, ...(slow.length === 0 ? lateItem(view) : [])]
    .filter(leak => leak.estimatedPoints >= MIN_POINTS)
    .sort((a, b) => b.estimatedPoints - a.estimatedPoints)
    .slice(0, MAX_LEAKS);
}

function lateItem(view: PlayerView): Leak[] {
  const delay = view.support ? null : itemDelayOf(view.facts, view.player);
  if (!delay || delay.boughtSec - delay.usualSec < LATE_SEC) {
    return [];
  }
  const {item, boughtSec, usualSec} = delay;
  return [
    {
      kind: 'late_item',
      title: 'Finish your first big item sooner',
      text: `Your ${itemName(item)} came at ${clock(boughtSec)}; ${clock(usualSec)} is usual.`,
      estimatedPoints: Math.round(
        100 *
          worthOfGold(
            view,
            (IDLE_GOLD_PER_MINUTE * (boughtSec - usualSec)) / 60,
            usualSec,
          ),
      ),
    },
  ];
}
