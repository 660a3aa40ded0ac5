import {DAY_MS, MINUTE_MS} from '../clock';
import type {Limit, Spending, Urgency} from './types';

/** The share of a limit that an urgency may fill. It grows from `first` to `last`, reached at `by` of the window. */
type Shares = Record<Urgency, {first: number; last: number; by: number}>;

/** As the window runs out, less urgent calls may use what more urgent ones have left. */
const SHORT_SHARES: Shares = {
  waiting: {first: 1, last: 1, by: 1},
  poll: {first: 0.2, last: 1, by: 0.5},
  backfill: {first: 0.1, last: 1, by: 0.9},
};

/** A player cannot wait for tomorrow, so part of each day stays reserved for them. */
const DAY_SHARES: Shares = {
  waiting: {first: 1, last: 1, by: 1},
  poll: {first: 0.5, last: 0.9, by: 1},
  backfill: {first: 0.15, last: 0.6, by: 1},
};

export const LONGEST_BACK_OFF_MS = MINUTE_MS;

export interface Charge {
  limits: readonly Limit[];
  cost: number;
  urgency: Urgency;
  /** The player whose share of the day it also draws on. */
  accountId?: number;
}

/** Books a call against every limit, or says how long it must wait. */
export function spend(
  spending: Spending,
  charge: Charge,
  now: number,
): {spending?: Spending; waitMs: number} {
  const after = {...spending};
  let waitMs = 0;
  for (const limit of charge.limits) {
    const window = windowOf(limit, now);
    const calls =
      callsSpent(spending, limit, now) + Math.min(charge.cost, limit.calls);
    const opensAt = window + opening(limit, calls, charge.urgency);
    const backOffMs = (spending[limit.name]?.backOffUntil ?? 0) - now;
    // A longer one is from before the clock was set back.
    waitMs = Math.max(
      waitMs,
      opensAt - now,
      backOffMs <= LONGEST_BACK_OFF_MS ? backOffMs : 0,
    );
    after[limit.name] = {window, calls};
  }
  return waitMs > 0 ? {waitMs} : {spending: after, waitMs};
}

export function callsSpent(
  spending: Spending,
  limit: Limit,
  now: number,
): number {
  const spent = spending[limit.name];
  return spent?.window === windowOf(limit, now) ? spent.calls : 0;
}

/** For when the upstream says that a limit is reached, whatever our own count. */
export function exhaust(
  spending: Spending,
  limit: Limit,
  now: number,
  backOffMs: number,
): Spending {
  const window = windowOf(limit, now);
  const backOffUntil = now + backOffMs;
  return {
    ...spending,
    [limit.name]: {window, calls: limit.calls, backOffUntil},
  };
}

function windowOf({windowMs}: Limit, now: number): number {
  return now - (now % windowMs);
}

/** How far into its window a limit allows this many calls; the whole window if it never does. */
function opening(limit: Limit, calls: number, urgency: Urgency): number {
  const shares = limit.windowMs < DAY_MS ? SHORT_SHARES : DAY_SHARES;
  const {first, last, by} = shares[urgency];
  const share = calls / limit.calls;
  if (share <= first) {
    return 0;
  }
  return share > last
    ? limit.windowMs
    : Math.ceil((limit.windowMs * by * (share - first)) / (last - first));
}
