// A context holds jobs and hooks, and those are given the context, so their types are declared together.
import type {Bus} from './bus';
import type {Db, Tx} from './database';
import type {MatchSource, SourceContext} from './matchSource';

/** All that one running server offers its features. */
export interface Context extends SourceContext {
  bus: Bus;
  jobs: Jobs;
  /** In the order of the list of features. */
  hooks: readonly Subscription[];
  source: MatchSource;
}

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

export interface Jobs {
  /** Adds one job for each entry of `data`. Given a transaction, they exist only if it commits. A higher priority goes first. */
  enqueue<Data>(
    db: Db,
    job: Job<Data>,
    data: readonly NoInfer<Data>[],
    priority?: number,
  ): Promise<void>;
  /** Runs every sweep. One that fails does not stop the others, and runs again within a minute. */
  sweep(ctx: Context): Promise<void>;
}

/** What `Hook.subscribe` returns, for a feature to list. */
export interface Subscription {
  hook: object;
  run(ctx: Context, tx: Tx, event: unknown): Promise<void>;
}

/** State that a feature builds once for each server: settings, a client, a cache. */
export function perServer<State extends object>(
  create: (ctx: Context) => State,
): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return ctx => {
    const state = states.get(ctx) ?? create(ctx);
    states.set(ctx, state);
    return state;
  };
}
