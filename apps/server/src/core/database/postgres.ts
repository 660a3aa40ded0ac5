import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {SetupError} from '../config';
import type {Log} from '../log';
import type {ChannelListener, Database} from './types';

const POOL_SIZE = 20;
const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_MS = 500;
const SET_UP_LOCK = 570_001;

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const pool = new pg.Pool({...connection, max: POOL_SIZE});
  // Without both listeners, a database restart would end this process.
  pool.on('error', err => log.warn({err}, 'Lost a database connection'));
  pool.on('connect', client => client.on('error', () => {}));
  await pool.query('select 1').catch(async (cause: NodeJS.ErrnoException) => {
    await pool.end();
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
      unlisteners.push(await keepListening(connection, channel, listener, log));
    },
    async close() {
      await Promise.all(unlisteners.map(unlisten => unlisten()));
      await pool.end();
    },
  };
}

async function keepListening(
  connection: pg.ClientConfig,
  channel: string,
  listener: ChannelListener,
  log: Log,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const attempt = (client = new pg.Client(connection));
    attempt.on('error', err => log.warn({err}, 'Lost the bus connection'));
    attempt.on('notification', ({payload}) =>
      listener.onMessage(payload ?? ''),
    );
    try {
      await attempt.connect();
      await attempt.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await attempt.end();
      throw error;
    }
    attempt.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (!stopped) {
      retry = setTimeout(
        () => connect().then(listener.onReconnect, reconnectSoon),
        RECONNECT_MS,
      );
    }
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
