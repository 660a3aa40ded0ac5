import {at, maxBy} from '../../numbers';
import type {Curve} from '../../study/curve';
import {LANING_ENDS_SEC} from '../../study/lanes';

export type ChancePoint = Curve[number];

/** A stretch over which a team's chance fell. */
export interface Decline {
  /** `turn`: a sharp drop within four minutes. `slide`: a slow fall. `finish`: the last minutes of a game that ended while still open. */
  pace: 'turn' | 'slide' | 'finish';
  from: ChancePoint;
  to: ChancePoint;
}

const MIN_TURN_SEC = 20;
const MAX_TURN_SEC = 240;
/** Makes a shorter stretch win over a longer one with nearly the same drop. */
const PENALTY_PER_SEC = 0.0002;
const MIN_TURN = 0.2;
/** Below this, the game had already gone before the drop. */
export const STILL_IN_IT = 0.33;
export const LEVEL = 0.45;
const GONE = 0.12;

/** How a lost game was lost: the steepest drop that was never recovered from, or else its last minutes or the slow slide. */
export function fatalDecline(curve: Curve): Decline {
  let ceiling = 0;
  const highestLater = curve.map(() => 0);
  for (let index = curve.length - 1; index >= 0; index--) {
    highestLater[index] = ceiling;
    ceiling = Math.max(ceiling, at(curve, index).p);
  }
  const turn = steepest(
    curve,
    (from, toIndex) =>
      from.p >= STILL_IN_IT &&
      at(curve, toIndex).p < STILL_IN_IT &&
      at(highestLater, toIndex) < Math.min(from.p, 0.6),
  );
  if (turn && turn.from.p - turn.to.p >= MIN_TURN) {
    return turn;
  }
  const last = at(curve, curve.length - 1);
  if (last.p >= STILL_IN_IT) {
    const from = curve.find(
      point => point.timeSec >= last.timeSec - MAX_TURN_SEC,
    );
    return {pace: 'finish', from: from ?? last, to: last};
  }
  const from =
    curve.findLast(point => point.p >= Math.min(LEVEL, ceiling)) ??
    at(curve, 0);
  const gone = curve.find(
    (point, index) =>
      point.timeSec > from.timeSec &&
      Math.max(point.p, at(highestLater, index)) < GONE,
  );
  return {pace: 'slide', from, to: gone ?? last};
}

/** The lowest chance after laning: no game is nearly lost before that. */
export function lowPoint(curve: Curve): ChancePoint | undefined {
  return maxBy(curve, point =>
    point.timeSec < LANING_ENDS_SEC ? -Infinity : -point.p,
  );
}

/** What came nearest to losing a won game: the way down to its lowest point if that was low, else its steepest drop. */
export function worstScare(curve: Curve): Decline | null {
  const low = lowPoint(curve);
  if (!low || low.p >= STILL_IN_IT) {
    return steepest(curve, () => true);
  }
  const descent = curve.filter(point => point.timeSec <= low.timeSec);
  const from = descent.findLast(point => point.p >= LEVEL) ?? at(descent, 0);
  const turn = steepest(
    descent,
    (_, toIndex) => at(descent, toIndex).timeSec > from.timeSec,
  );
  return turn && turn.from.p - turn.to.p >= MIN_TURN
    ? turn
    : {pace: 'slide', from, to: low};
}

function steepest(
  curve: Curve,
  allowed: (from: ChancePoint, toIndex: number) => boolean,
): Decline | null {
  let best: Decline | null = null;
  let bestScore = 0;
  curve.forEach((from, fromIndex) => {
    for (let toIndex = fromIndex + 1; toIndex < curve.length; toIndex++) {
      const to = at(curve, toIndex);
      const seconds = to.timeSec - from.timeSec;
      if (seconds > MAX_TURN_SEC) {
        break;
      }
      const score = from.p - to.p - PENALTY_PER_SEC * seconds;
      // A drop within laning is the start of a slide, never the moment that decides a game.
      if (
        score > bestScore &&
        seconds >= MIN_TURN_SEC &&
        to.timeSec > LANING_ENDS_SEC &&
        allowed(from, toIndex)
      ) {
        best = {pace: 'turn', from, to};
        bestScore = score;
      }
    }
  });
  return best;
}
