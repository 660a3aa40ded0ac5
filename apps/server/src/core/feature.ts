import type {Context, Job, Subscription, Sweep} from './context';
import type {Api} from './http';

export interface Feature {
  /** Also its tag in the OpenAPI document. */
  name: string;
  /** Routes need a session unless their options hold `config: PUBLIC`. */
  routes?(api: Api, ctx: Context): void | Promise<void>;
  jobs?: Job<unknown>[];
  sweeps?: Sweep[];
  hooks?: Subscription[];
  /** Runs before any request or job. A `SetupError` thrown here stops the server. */
  start?(ctx: Context): void | Promise<void>;
  /** Runs after the last request and job, while the database is still open. */
  stop?(ctx: Context): void | Promise<void>;
}
