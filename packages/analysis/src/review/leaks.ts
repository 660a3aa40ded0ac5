import type {HabitEvidence, HabitKind} from '../habits';
import {habitByKind, overlaps} from '../habits/habits';
import type {ObservedHabit} from '../habits/readings';
import {hasAbandon} from '../match/sides';
import {maxBy} from '../numbers';
import type {PlayerView} from '../study/playerView';
import {isBelied, wasWellAhead} from './habitChoice';
import {evidenceOf} from './habitPlan';
import {weightOf} from './habitWeight';

export type LeakFacts = HabitEvidence & {
  /** Of win chance. Null without a replay, where the review has no win chance. */
  estimatedPoints: number | null;
};

const MIN_POINTS = 3;

/** The largest cost with no single moment, other than the habit itself. An abandon skews the figures that it rests on. */
export function leaksOf(
  view: PlayerView,
  observed: ObservedHabit[],
  habitKind: HabitKind,
): LeakFacts[] {
  if (hasAbandon(view.match) || (!view.replay && wasWellAhead(view))) {
    return [];
  }
  const leak = maxBy(
    observed
      .filter(seen => !isBelied(view, seen))
      .filter(
        ({habit, reading}) =>
          reading.present &&
          reading.cost >= MIN_POINTS &&
          // The case for a missing item has counted the deaths.
          !(habitKind === 'missing_answer' && habit.kind === 'dying_often') &&
          !overlaps(habit, habitByKind(habitKind)) &&
          (view.replay
            ? habit.shape === 'amount' && habit.tier !== 'scoreboard'
            : habit.tier === 'scoreboard'),
      ),
    seen => weightOf(view, seen),
  );
  return leak
    ? [
        {
          estimatedPoints: view.replay && Math.round(leak.reading.cost),
          ...evidenceOf(leak),
        },
      ]
    : [];
}
