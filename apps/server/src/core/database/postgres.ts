import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {SetupError} from '../config';
import type {Log} from '../log';
import {keepListening} from './keepListening';
import type {Database} from './types';
import {Watchdog} from './Watchdog';
import {WatchedClient} from './WatchedClient';

const POOL_SIZE = 20;
/** How long a query waits for one of the pool's connections. */
const POOL_WAIT_MS = 10_000;
const SET_UP_LOCK = 570_001;

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const watchdog = new Watchdog(url, log);
  const pool = watchedPool(url, watchdog, log);
  await pool.query('select 1').catch(async (cause: NodeJS.ErrnoException) => {
    await pool.end();
    watchdog.stop();
    throw new SetupError(
      `Cannot reach the database in DATABASE_URL: ${cause.message || cause.code}`,
    );
  });

  const db = drizzle(pool, {casing: 'snake_case'});
  // drizzle's own never gives a connection back if BEGIN fails, so outages would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client, {casing: 'snake_case'})
      .transaction(work, config)
      .finally(() => client.release());
  };
  const unlisteners: (() => Promise<void>)[] = [];
  return {
    db,
    executeSql: (text, values) => pool.query(text, values),
    migrate: migrationsFolder => migrate(db, {migrationsFolder}),
    async exclusively(work) {
      const holder = await pool.connect();
      try {
        await holder.query('select pg_advisory_lock($1)', [SET_UP_LOCK]);
        await work();
      } finally {
        // Ending the connection frees the lock.
        holder.release(true);
      }
    },
    async listen(channel, listener) {
      unlisteners.push(
        await keepListening(url, watchdog, channel, listener, log),
      );
    },
    async close() {
      await Promise.all(unlisteners.map(unlisten => unlisten()));
      await pool.end();
      watchdog.stop();
    },
  };
}

function watchedPool(url: string, watchdog: Watchdog, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: POOL_WAIT_MS,
    Client: WatchedClient,
    onConnect: client => watchdog.watch(client as WatchedClient),
  });
  // Without a listener, a database restart would end this process.
  pool.on('error', err => log.warn({err}, 'Lost a database connection'));
  pool.on('acquire', client => setIdle(client, false));
  pool.on('release', (_error, client) => setIdle(client, true));
  return pool;
}

function setIdle(client: pg.ClientBase, isIdle: boolean): void {
  (client as WatchedClient).isIdleInPool = isIdle;
}
