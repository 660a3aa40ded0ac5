import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'drizzle-orm';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {expect, test} from 'vitest';
import {checkMigrationHistory} from '../core/database';
import {MIGRATIONS} from './support/databases';
import {testServer} from './support/testServer';

/** Add a release's migrations when it is made, and never change a line. */
const RELEASED = [
  [
    1799220322112,
    '75119ca0d813fafd62577a7c85c812e40dcd5e9f18e4f25752eb20ef75f8b8d7',
  ],
  [
    1799232885543,
    '023cec4bcfd348f9ddebbb856b4bf387a57e72d5c0453e899a64730634266297',
  ],
];

const migrations = readMigrationFiles({migrationsFolder: MIGRATIONS});

test('no released migration has changed', () => {
  expect(
    migrations
      .slice(0, RELEASED.length)
      .map(each => [each.folderMillis, each.hash]),
  ).toEqual(RELEASED);
});

test("every release's migrations are in that list", () => {
  const fixtures = join(import.meta.dirname, 'fixtures');
  for (const release of readdirSync(fixtures).filter(name =>
    /^\d/.test(name),
  )) {
    const manifest = readFileSync(
      join(fixtures, release, 'manifest.json'),
      'utf8',
    );
    expect(parseInt(JSON.parse(manifest).lastMigration, 10)).toBeLessThan(
      RELEASED.length,
    );
  }
});

test('migrations are dated in order, since one dated before the last would be skipped', () => {
  const dates = migrations.map(each => each.folderMillis);
  expect(dates).toEqual([...new Set(dates)].sort((a, b) => a - b));
});

test.each([
  [
    'migration 0001 differs',
    `update drizzle.__drizzle_migrations set hash = 'other' where id = 2`,
  ],
  [
    'a newer release',
    `insert into drizzle.__drizzle_migrations (hash) values ('next')`,
  ],
])('an unknown history is named as the cause: %s', async (cause, change) => {
  const {ctx} = await testServer();
  // The failure rolls the change back, for the next test's sake.
  const opening = ctx.db.transaction(async tx => {
    await tx.execute(sql.raw(change));
    await checkMigrationHistory(tx, MIGRATIONS);
  });
  await expect(opening).rejects.toThrow(
    new RegExp(`unknown migration history.*${cause}`),
  );
});
