import {gt, lte, sql, type Column, type SQL} from 'drizzle-orm';
import type {Clock} from '../clock';

/** For sweeps. A time further ahead than the longest wait means that the clock was set back, and is due too. */
export function isDue(dueAt: Column, clock: Clock, longestWaitMs: number): SQL {
  return sql`(${lte(dueAt, clock.now())} or ${gt(dueAt, clock.after(longestWaitMs))})`;
}
