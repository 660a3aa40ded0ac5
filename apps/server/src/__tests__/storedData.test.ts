import {cpSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {Coach, Review, Stats} from '@gma/contract';
import {expect, onTestFinished, test, vi} from 'vitest';
import {Clock} from '../core/clock';
import {openPostgres} from '../core/database/postgres';
import {STORED_MATCH} from '../features/matches/storedMatch';
import {matches} from '../features/matches/tables';
import {startServer} from '../server';
import {clientOf, PATIENCE} from './support/client';
import {blankDatabase, MIGRATIONS} from './support/databases';
import {storedFacts} from './support/everyFeature';
import {ScriptedSource} from './support/ScriptedSource';
import {tempFolder} from './support/tempFolder';
import {testServer} from './support/testServer';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const RELEASES = readdirSync(FIXTURES).filter(name => /^\d/.test(name));

/** Today's migrations, up to and including the named one. */
function migrationsUpTo(tag: string) {
  const folder = tempFolder();
  cpSync(MIGRATIONS, folder, {recursive: true});
  const path = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(path, 'utf8'));
  const last = journal.entries.findIndex(entry => entry.tag === tag);
  expect(last, `the migration ${tag}`).not.toBe(-1);
  journal.entries.length = last + 1;
  writeFileSync(path, JSON.stringify(journal));
  return folder;
}

test.each(RELEASES)(
  'a database of release %s opens, with all that it held',
  async release => {
    const read = (name: string) => readFileSync(join(FIXTURES, release, name));
    const {lastMigration, now, token, pages, facts} = JSON.parse(
      String(read('manifest.json')),
    );
    const {env, open, drop} = await blankDatabase();
    onTestFinished(drop);
    const old = open() ?? (await openPostgres(env.DATABASE_URL, console));
    await old.migrate(migrationsUpTo(lastMigration));
    await old.executeSql(String(gunzipSync(read('data.sql.gz'))));
    // So that only studying them again can make them right.
    await old.executeSql('update games set imp = 100');
    await old.close();

    const clock = new Clock();
    clock.set(new Date(now));
    // Its source knows no match, so all that shows comes from the database.
    const server = await startServer(
      {port: 0, dataDir: '', env},
      {clock, database: open(), source: new ScriptedSource()},
    );
    onTestFinished(server.close);
    const owner = clientOf(() => server.url, token);
    const reviewsUsed = (await owner.get('/me')).reviewsUsedThisMonth;
    expect(Object.keys(facts).length).toBeGreaterThan(100);
    // A review is rewritten by today's analysis, so only its record stays.
    const kept = Object.entries(facts).filter(
      ([place]) =>
        !/^\/reviews\/[^/.]+\.(?!(id|matchId|status|result)$)/.test(place),
    );
    expect(await storedFacts(owner, pages)).toMatchObject(
      Object.fromEntries(kept),
    );

    // These are sent as they were stored, so today's app must still understand them.
    const review = pages.find(page => /^\/reviews\/[^/]+$/.test(page));
    expect(Review.parse(await owner.get(review)).status).toBe('ready');
    expect(Coach.parse(await owner.get('/coach')).focus).not.toBeNull();
    expect(Stats.parse(await owner.get('/stats')).games).toBeGreaterThan(0);

    const source = new ScriptedSource();
    for (const {match} of await server.ctx.db
      .select({match: STORED_MATCH})
      .from(matches)) {
      source.matches.set(match.id, match);
    }
    const fresh = await testServer({source, now});
    const importer = await fresh.player((await owner.get('/me')).playerId);
    const impsOf = async client =>
      (await client.get('/matches')).matches.map(({id, imp}) => [id, imp]);
    const imps = await impsOf(importer);
    expect(imps.length).toBeGreaterThan(5);
    await vi.waitFor(
      async () => expect(await impsOf(owner)).toEqual(imps),
      PATIENCE,
    );
    expect((await owner.get('/me')).reviewsUsedThisMonth).toBe(reviewsUsed);
    const {notifications} = await owner.get('/notifications');
    expect(Object.values(facts)).toEqual(
      expect.arrayContaining(notifications.map(({id}) => id)),
    );

    // It also takes new records beside the old.
    const chat = pages.find(page => page.endsWith('/chat'));
    const before = await owner.get(chat);
    await owner.post(chat, {text: 'How was my lane?'});
    expect((await owner.get(chat)).messages).toHaveLength(
      before.messages.length + 2,
    );
  },
);
