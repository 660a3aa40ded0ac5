import type {FastifyBaseLogger} from 'fastify';
import type {Bus} from './bus';
import type {Clock} from './clock';
import type {Config} from './config';
import type {Db} from './database';
import type {Hooks} from './hooks';
import type {JobQueue} from './jobs';
import type {MatchSource} from './matchSource';
import type {Ledger} from './upstream';

export type Log = FastifyBaseLogger;

/** All that one running server offers its features. */
export interface Context {
  config: Config;
  /** Never use it inside a transaction: the embedded database has one connection, and would hang. */
  db: Db;
  clock: Clock;
  log: Log;
  bus: Bus;
  jobs: JobQueue;
  hooks: Hooks;
  source: MatchSource;
  /** Aborted when the server starts to close. Long work checks it. */
  closing: AbortSignal;
  /** Waits, and throws if the server closes meanwhile. */
  pause(ms: number): Promise<void>;
  ledger: Ledger;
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
