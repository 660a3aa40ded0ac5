import {at, maxBy} from '../../numbers';
import type {Curve} from '../../study/curve';

type Point = Curve[number];

/** A stretch over which a team's chance fell. */
export interface Decline {
  /** `turn`: a few minutes decided it. `slide`: no few minutes did. */
  pace: 'turn' | 'slide';
  from: Point;
  to: Point;
}

const MAX_TURN_SEC = 240;
/** Makes a shorter stretch win over a longer one with nearly the same drop. */
const PENALTY_PER_SEC = 0.0002;
const MIN_TURN = 0.2;
/** Below this, the game had already gone before the drop. */
const STILL_IN_IT = 0.33;
const LEVEL = 0.45;
const GONE = 0.12;

/** How a lost game was lost: the steepest drop that was never made good, or else the slow slide. */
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
      at(highestLater, toIndex) < Math.min(from.p, 0.6),
  );
  if (turn && turn.from.p - turn.to.p >= MIN_TURN) {
    return turn;
  }
  const lastLevel =
    curve.findLast(point => point.p >= Math.min(LEVEL, ceiling)) ??
    at(curve, 0);
  const fromPeak =
    curve.findLast(
      point =>
        point.timeSec <= lastLevel.timeSec &&
        point.timeSec % 60 === 0 &&
        point.p >= lastLevel.p,
    ) ?? lastLevel;
  const gone = curve.find(
    (point, index) =>
      point.timeSec > lastLevel.timeSec &&
      Math.max(point.p, at(highestLater, index)) < GONE,
  );
  return {
    pace: 'slide',
    from: lastLevel.timeSec - fromPeak.timeSec <= 60 ? fromPeak : lastLevel,
    to: gone ?? at(curve, curve.length - 1),
  };
}

/** What came nearest to losing a won game: the steepest drop, or the slide to the lowest point if that went further. */
export function worstScare(curve: Curve): Decline | null {
  const turn = steepest(curve, () => true);
  const low = maxBy(curve, point => -point.p);
  const high =
    low &&
    maxBy(
      curve.filter(point => point.timeSec < low.timeSec),
      point => point.p,
    );
  if (
    low &&
    high &&
    low.p < STILL_IN_IT &&
    (!turn || turn.from.p - turn.to.p < MIN_TURN || turn.to.p > LEVEL)
  ) {
    return {pace: 'slide', from: high, to: low};
  }
  return turn;
}

function steepest(
  curve: Curve,
  allowed: (from: Point, toIndex: number) => boolean,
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
      if (score > bestScore && allowed(from, toIndex)) {
        best = {pace: 'turn', from, to};
        bestScore = score;
      }
    }
  });
  return best;
}
