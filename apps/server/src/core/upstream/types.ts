import type {Runtime} from '../runtime';

/** Who wants the answer: a waiting player goes before polls, and polls before backfill. */
export type Urgency = 'waiting' | 'poll' | 'backfill';

/** So many calls in each fixed window of time. */
export interface Limit {
  name: string;
  windowMs: number;
  calls: number;
}

/** What one upstream has spent in the current window of each limit, by the limit's name. */
export type Spending = Record<string, {window: number; calls: number}>;

/** Keeps the spending where every server process sees it. Changes for one upstream take turns. */
export type Ledger = <Outcome extends {spending?: Spending}>(
  upstream: string,
  change: (spending: Spending) => Outcome,
) => Promise<Outcome>;

export interface UpstreamContext extends Omit<Runtime, 'db' | 'log'> {
  ledger: Ledger;
}
