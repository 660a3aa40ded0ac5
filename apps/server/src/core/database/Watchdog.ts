import pg from 'pg';
import type {Log} from '../log';
import {WatchedClient} from './WatchedClient';

const CHECK_EVERY_MS = 500;
/** Silence is counted in checks, not seconds, so that a stall of this process is not taken for the database's. */
const SILENT_CHECKS = 3;
const UNANSWERED_CHECKS = 4;
const PROBE_TIMEOUT_MS = 2500;

const BACKEND = `pid || ' ' || extract(epoch from backend_start)`;
/** Keepalives let PostgreSQL free the locks of a process that it can no longer reach. */
const INTRODUCE = `
  select ${BACKEND} as backend,
    set_config('tcp_keepalives_idle', '20', false), set_config('tcp_keepalives_interval', '5', false)
  from pg_stat_activity where pid = pg_backend_pid()`;
/** Those at work or waiting for a lock, and those whose answer may still be on its way. */
const BUSY_BACKENDS = `
  select ${BACKEND} as backend from pg_stat_activity
  where state in ('active', 'disabled') and wait_event_type is distinct from 'Client'
    or state_change > now() - interval '1 second'`;
const END_BACKENDS = `select pg_terminate_backend(pid) from pg_stat_activity where ${BACKEND} = any($1)`;

/**
 * Drops connections that stay open but no longer answer. A time limit would also cut a long migration
 * or a wait for a lock, so it asks PostgreSQL, on a new connection, whether the silent ones are at work.
 */
export class Watchdog {
  private readonly clients = new Set<WatchedClient>();
  /** PostgreSQL may not know that these were dropped, and would keep their locks. */
  private readonly abandoned = new Set<string>();
  private unansweredChecks = 0;
  private probe: WatchedClient | undefined;
  private readonly timer = setInterval(
    () => this.check(),
    CHECK_EVERY_MS,
  ).unref();

  constructor(
    private readonly url: string,
    private readonly log: Log,
  ) {}

  /** For a client that has just connected. */
  async watch(client: WatchedClient): Promise<void> {
    this.clients.add(client);
    client.once('end', () => this.clients.delete(client));
    client.backend = (await client.query(INTRODUCE)).rows[0].backend;
  }

  stop(): void {
    clearInterval(this.timer);
    this.clients.clear();
    this.probe?.drop();
  }

  private check(): void {
    const silent = [...this.clients].filter(isSilent);
    this.unansweredChecks = silent.length > 0 ? this.unansweredChecks + 1 : 0;
    if (!this.probe && (silent.length > 0 || this.abandoned.size > 0)) {
      void this.dropUnlessBusy(silent);
    }
  }

  private async dropUnlessBusy(silent: WatchedClient[]): Promise<void> {
    const probe = (this.probe = new WatchedClient({
      connectionString: this.url,
      query_timeout: PROBE_TIMEOUT_MS,
    }));
    try {
      const busy = await this.askWhoIsBusy(probe);
      this.unansweredChecks = 0;
      this.drop(silent.filter(client => !busy.has(client.backend)));
    } catch (error) {
      if (error instanceof pg.DatabaseError) {
        // A refusal, such as too many connections, comes from a database that is there.
        this.unansweredChecks = 0;
      } else if (this.unansweredChecks >= UNANSWERED_CHECKS) {
        this.drop([...this.clients]);
      }
    } finally {
      void probe.end();
      this.probe = undefined;
    }
  }

  private async askWhoIsBusy(probe: WatchedClient): Promise<Set<unknown>> {
    await probe.connect();
    if (this.abandoned.size > 0) {
      await probe.query(END_BACKENDS, [[...this.abandoned]]);
      this.abandoned.clear();
    }
    const {rows} = await probe.query(BUSY_BACKENDS);
    return new Set(rows.map(row => row.backend));
  }

  private drop(suspects: WatchedClient[]): void {
    const dead = suspects.filter(isSilent);
    if (dead.length === 0) {
      return;
    }
    this.log.warn(
      {connections: dead.length},
      'Dropped database connections that no longer answer',
    );
    // The pool's idle connections have most likely met the same fate.
    for (const client of this.clients) {
      if (dead.includes(client) || client.isIdleInPool) {
        client.drop();
        this.abandoned.add(client.backend ?? '');
      }
    }
  }
}

function isSilent(client: WatchedClient): boolean {
  return client.checkSilence() >= SILENT_CHECKS;
}
