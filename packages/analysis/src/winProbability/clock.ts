import type {Queue} from '@gma/contract';

/** Every fitted weight is a straight line between these minutes, and flat outside them. */
export const KNOT_MINUTES: readonly number[] = [0, 5, 10, 17, 25, 35, 45, 60];

/** A Turbo minute does the work of this many normal ones. */
const TURBO_PACE = 1.6;
/** At the same stage of the game, Turbo heroes have this much more gold and XP. */
const TURBO_GOLD_SCALE = 1.35;
/** Added to XP too, so that the first minute's ratios stay small. */
export const STARTING_GOLD = 600;

/** The minute of a normal game that is at the same stage; 0 before the horn. */
export function normalMinute(timeSec: number, queue: Queue): number {
  return timeSec > 0
    ? (timeSec / 60) * (queue === 'turbo' ? TURBO_PACE : 1)
    : 0;
}

export function goldScaleOf(queue: Queue): number {
  return queue === 'turbo' ? TURBO_GOLD_SCALE : 1;
}

/** What an average hero has by a minute. Only a unit to measure by: the fitted weights absorb its error. */
export function usualGold(minute: number): number {
  return STARTING_GOLD + minute * (270 + 5 * minute);
}

export function usualXp(minute: number): number {
  return STARTING_GOLD + minute * (260 + 8.5 * minute);
}

/** Where a minute lies among the knots: 2.5 is halfway from the third to the fourth. */
export function knotPosition(minute: number): number {
  let from = 0;
  for (let knot = 1; knot < KNOT_MINUTES.length; knot++) {
    const to = KNOT_MINUTES[knot] ?? 0;
    if (minute < to) {
      return knot - 1 + (minute - from) / (to - from);
    }
    from = to;
  }
  return KNOT_MINUTES.length - 1;
}

/** Reads a curve that is given by its value at each knot. */
export function curveAt(curve: readonly number[], position: number): number {
  const knot = Math.floor(position);
  const low = curve[knot] ?? 0;
  return position === knot
    ? low
    : low + ((curve[knot + 1] ?? 0) - low) * (position - knot);
}

/** From -1 at the horn, through 0 at minute 20, to 1 from minute 45. */
export function lateGameWeight(minute: number): number {
  return minute < 20 ? minute / 20 - 1 : Math.min(1, (minute - 20) / 25);
}

/** 1 at minute 20, down to 0 at the horn and from minute 45: the mid-game power spike. */
export function midGameWeight(minute: number): number {
  return 1 - Math.abs(lateGameWeight(minute));
}

/** What is left of an early advantage: 1 at the horn, half at minute 6. */
export function earlyGameWeight(minute: number): number {
  return 1 / (1 + minute / 6);
}
