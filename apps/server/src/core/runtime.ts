import type {Clock} from './clock';
import type {Config} from './config';
import type {Db} from './database';
import type {Log} from './log';

/** The first parts of a `Context`, from which the match source and the job queue are built. */
export interface Runtime {
  config: Config;
  /** Never use it inside a transaction: the embedded database has one connection, and would hang. */
  db: Db;
  clock: Clock;
  log: Log;
  /** Aborted when the server starts to close. Long work checks it. */
  closing: AbortSignal;
  /** Waits, and throws if the server closes meanwhile. */
  pause(ms: number): Promise<void>;
}
