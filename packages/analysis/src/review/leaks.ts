import {itemDelayOf} from '../builds';
import type {HabitEvidence} from '../habits';
import {worthOfGold} from '../habits/observe';
import type {ObservedHabit} from '../habits/readings';
import {hasAbandon} from '../match/sides';
import type {PlayerView} from '../study/playerView';
import {evidenceOf} from './habitPlan';

export type LeakFacts = (
  | HabitEvidence
  | {kind: 'late_item'; item: string; boughtSec: number; usualSec: number}
) & {
  /** Of win chance. */
  estimatedPoints: number;
};

const MIN_POINTS = 2;
const MAX_LEAKS = 2;
const LATE_SEC = 180;
/** An assumption: each minute that an item is late is worth this much gold. */
const IDLE_GOLD_PER_MINUTE = 150;

/** Costs that have no single moment, other than the habit itself. An abandon skews the figures that they rest on. */
export function leaksOf(
  view: PlayerView,
  observed: ObservedHabit[],
  habitKind: string,
): LeakFacts[] {
  if (hasAbandon(view.match)) {
    return [];
  }
  const gradual = observed.filter(
    ({habit, reading}) =>
      reading.present &&
      (!view.replay ||
        (habit.shape === 'amount' && habit.tier !== 'scoreboard')),
  );
  const leaks = gradual
    .filter(({habit}) => habit.kind !== habitKind)
    .map(seen => ({
      ...evidenceOf(seen),
      estimatedPoints: Math.round(seen.reading.cost),
    }));
  // With slow farm on the list, a late item would count the same cost twice.
  return [...leaks, ...(gradual.length === 0 ? lateItem(view) : [])]
    .filter(leak => leak.estimatedPoints >= MIN_POINTS)
    .sort((a, b) => b.estimatedPoints - a.estimatedPoints)
    .slice(0, MAX_LEAKS);
}

function lateItem(view: PlayerView): LeakFacts[] {
  const delay = view.support ? null : itemDelayOf(view.facts, view.player);
  if (!delay || delay.boughtSec - delay.usualSec < LATE_SEC) {
    return [];
  }
  const {item, boughtSec, usualSec} = delay;
  return [
    {
      kind: 'late_item',
      item,
      boughtSec,
      usualSec,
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
