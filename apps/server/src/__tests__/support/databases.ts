import {createHash, randomUUID} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {PGlite} from '@electric-sql/pglite';
import pg from 'pg';
import PgBoss from 'pg-boss';
import {databaseOn} from '../../core/database/embedded';

const SERVER = join(import.meta.dirname, '../../..');
export const MIGRATIONS = join(SERVER, 'migrations');
const CACHE = join(SERVER, 'node_modules/.cache');

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Emptied databases of this process. Emptying one is many times as fast as loading another. */
const spares: PGlite[] = [];

const EMPTY_ALL = `do $$ begin execute (
  select 'truncate pgboss.job, pgboss.archive, ' || string_agg(quote_ident(tablename), ', ') || ' restart identity'
  from pg_tables where schemaname = 'public'); end $$`;

/** A database without tables that outlives its servers: on PostgreSQL if TEST_DATABASE_URL is set, else PGlite in memory. */
export async function blankDatabase() {
  if (!POSTGRES_URL) {
    const client = await PGlite.create();
    return embedded(client, () => client.close());
  }
  const name = `gma_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  await administer(`create database ${name}`);
  return {
    env: {DATABASE_URL: url.href},
    open: () => undefined,
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}

/** Like `blankDatabase`, but it may have its tables already. They are empty. */
export async function freshDatabase() {
  if (POSTGRES_URL) {
    return blankDatabase();
  }
  const client =
    spares.pop() ?? (await PGlite.create({loadDataDir: await migratedDump()}));
  let dropped: Promise<unknown> | undefined;
  return embedded(
    client,
    () => (dropped ??= client.exec(EMPTY_ALL).then(() => spares.push(client))),
  );
}

function embedded(client: PGlite, drop: () => Promise<unknown>) {
  return {env: {}, open: () => inMemory(client), drop};
}

/** Closing it leaves the client open, for the next server. */
function inMemory(client: PGlite) {
  const unlisteners: (() => Promise<void>)[] = [];
  return databaseOn({
    query: client.query.bind(client),
    transaction: client.transaction.bind(client),
    async listen(channel, {onMessage}) {
      unlisteners.push(await client.listen(channel, onMessage));
    },
    async close() {
      await Promise.all(unlisteners.map(unlisten => unlisten()));
    },
  });
}

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Loading a dump is five times as fast as creating a database. */
async function migratedDump() {
  const hash = createHash('sha256').update(
    readFileSync(join(SERVER, 'package.json')),
  );
  hash.update(readFileSync(join(MIGRATIONS, 'meta/_journal.json')));
  for (const name of readdirSync(MIGRATIONS).filter(n => n.endsWith('.sql'))) {
    hash.update(readFileSync(join(MIGRATIONS, name)));
  }
  const path = join(CACHE, `tables-${hash.digest('hex').slice(0, 16)}.tar`);
  if (!existsSync(path)) {
    const client = await PGlite.create();
    await inMemory(client).migrate(MIGRATIONS);
    await client.exec(PgBoss.getConstructionPlans());
    const dump = await client.dumpDataDir('none');
    await client.close();
    const unfinished = `${path}.${randomUUID()}`;
    mkdirSync(CACHE, {recursive: true});
    writeFileSync(unfinished, Buffer.from(await dump.arrayBuffer()));
    renameSync(unfinished, path);
  }
  return new Blob([readFileSync(path)]);
}
