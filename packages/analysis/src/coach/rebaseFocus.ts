import {firstFocus} from './focus';
import {focusGapsOf, gapOfPlan} from './focusChoice';
import {planFor, type FocusPlan} from './focusPlan';
import {playedBetween, type CoachGame} from './games';

/**
 * The open focus after the games were studied again under new definitions, so that its target and
 * the games it judges are measured the same way. It keeps its habit, start and week. If the games
 * no longer show the habit, a new focus starts `now`. Doing it twice changes nothing more.
 */
export function rebaseFocus(
  plan: FocusPlan,
  games: readonly CoachGame[],
  now: number,
): FocusPlan | null {
  // The week's own games must not move the target that judges them, unless there are no others.
  for (const basis of [playedBetween(games, -Infinity, plan.from), games]) {
    const gap = gapOfPlan(plan, focusGapsOf(basis));
    if (gap) {
      const {baseline, peers} = planFor(gap, basis, plan.from);
      // With the same figures, a target that the player has earned by meeting the last one stands.
      const isUnchanged = baseline === plan.baseline && peers === plan.peers;
      return {
        ...planFor(
          gap,
          basis,
          plan.from,
          isUnchanged ? plan.target : undefined,
        ),
        week: plan.week,
        drill: plan.drill,
        past: plan.past,
        lastAverage: isUnchanged ? plan.lastAverage : undefined,
      };
    }
  }
  return firstFocus(games, now);
}
