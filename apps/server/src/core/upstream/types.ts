import type {Runtime} from '../runtime';

/** Who wants the answer: a waiting player goes before polls, and polls before backfill. */
export type Urgency = 'waiting' | 'poll' | 'backfill';

/** So many calls in each fixed window of time. */
export interface Limit {
  name: string;
  windowMs: number;
  calls: number;
}

/** The calls made in the current window of each limit, by the limit's name. After a 429, none may follow before `backOffUntil`. */
export type Spending = Record<
  string,
  {window: number; calls: number; backOffUntil?: number}
>;

/** Reads and changes one budget's spending, where every server process sees it. Changes to one budget take turns. */
export type UpdateSpending = <Outcome extends {spending?: Spending}>(
  budget: string,
  change: (spending: Spending) => Outcome,
) => Promise<Outcome>;

export interface UpstreamContext extends Pick<
  Runtime,
  'clock' | 'closing' | 'pause'
> {
  config: Pick<Runtime['config'], 'env'>;
  updateSpending: UpdateSpending;
}
