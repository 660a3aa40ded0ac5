import {DAY_MS} from '../clock';
import type {Limit, Spending, Urgency} from './types';

/** The share of a limit that an urgency may fill. It grows from `first` to `last`, reached at `by` of the window. */
type Shares = Record<Urgency, {first: number; last: number; by: number}>;

/** What nobody more urgent has taken is handed down as the window runs out. */
const SHORT_SHARES: Shares = {
  waiting: {first: 1, last: 1, by: 1},
  poll: {first: 0.2, last: 1, by: 0.5},
  backfill: {first: 0.1, last: 1, by: 0.9},
};

/** Nobody can wait for tomorrow, so part of a day is never handed down. */
const DAY_SHARES: Shares = {
  waiting: {first: 1, last: 1, by: 1},
  poll: {first: 0.5, last: 0.9, by: 1},
  backfill: {first: 0.15, last: 0.6, by: 1},
};

export interface Charge {
  limits: readonly Limit[];
  cost: number;
  urgency: Urgency;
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
    waitMs = Math.max(waitMs, opensAt - now);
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
): Spending {
  const window = windowOf(limit, now);
  return {...spending, [limit.name]: {window, calls: limit.calls}};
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
