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
import {databaseOn} from '../../core/database/embedded';

const SERVER = join(import.meta.dirname, '../../..');
const MIGRATIONS = join(SERVER, 'migrations');
const CACHE = join(SERVER, 'node_modules/.cache');

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** A fresh database that outlives its servers: on PostgreSQL if TEST_DATABASE_URL is set, else PGlite in memory. */
export async function freshDatabase() {
  if (POSTGRES_URL) {
    const name = `gma_test_${randomUUID().replaceAll('-', '')}`;
    const url = new URL(POSTGRES_URL);
    url.pathname = name;
    await administer(`create database ${name}`);
    return {
      env: {DATABASE_URL: url.href},
      open: () => undefined,
      drop: () => administer(`drop database ${name} with (force)`),
    };
  }
  const client = await PGlite.create({loadDataDir: await migratedDump()});
  return {
    env: {},
    open: () => databaseOn(client, async () => {}),
    drop: () => client.close(),
  };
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
  const path = join(CACHE, `database-${hash.digest('hex').slice(0, 16)}.tar`);
  if (!existsSync(path)) {
    const client = await PGlite.create();
    await databaseOn(client, async () => {}).migrate(MIGRATIONS);
    const dump = await client.dumpDataDir('none');
    await client.close();
    const unfinished = `${path}.${randomUUID()}`;
    mkdirSync(CACHE, {recursive: true});
    writeFileSync(unfinished, Buffer.from(await dump.arrayBuffer()));
    renameSync(unfinished, path);
  }
  return new Blob([readFileSync(path)]);
}
