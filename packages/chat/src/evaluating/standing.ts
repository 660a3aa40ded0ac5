import {
  chanceFor,
  LANING_ENDS_SEC,
  maxBy,
  teamLeadAt,
  type ReplayView,
} from '@gma/analysis';
import type {Standing} from '@gma/wording';
import type {Asking} from './answer';

/** With a chance this high after the lanes, a game could have been won. */
export const WINNABLE = 0.35;
export function standingAt(me: ReplayView, timeSec: number): Standing {
  return {
    timeSec,
    chance: chanceFor(me.side, me.replay.chance.at(timeSec)),
    goldLead: teamLeadAt(me, timeSec),
  };
}

/** After the lanes. The end is left out where it only repeats the result. */
export function extremesOf({
  me,
  review,
}: Asking): {high: Standing; low: Standing} | null {
  const curve = review.winProbability.filter(
    ({timeSec}) => timeSec >= LANING_ENDS_SEC,
  );
  const [high, low] = [maxBy(curve, ({p}) => p), maxBy(curve, ({p}) => -p)];
  return me.replay && high && low
    ? {high: standingAt(me, high.timeSec), low: standingAt(me, low.timeSec)}
    : null;
}
