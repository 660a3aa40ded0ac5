import type {Context} from '../context';

/** Background work. After a crash it can run twice, so `run` must be safe to repeat. */
export interface Job<Data> {
  name: string;
  /** How many run at once in one process. */
  concurrency: number;
  /** Jobs that are waiting under one key merge into one. */
  key?(data: Data): string;
  /** A throw is retried a few times, seconds apart. Longer waits belong in a table, found by a sweep. */
  run(ctx: Context, data: Data): Promise<void>;
  /** Called when the last retry has thrown too. */
  giveUp?(ctx: Context, data: Data): Promise<void>;
}

/**
 * Finds what is due by `ctx.clock` and enqueues jobs for it. It runs at start, every minute, and
 * when the local clock is set, which can be backwards. Two can run at once.
 */
export type Sweep = (ctx: Context) => Promise<void>;
