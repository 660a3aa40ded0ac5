import {ANALYSIS_VERSION, MATCH_FORMAT} from '@gma/analysis';
import {eq, sql} from 'drizzle-orm';
import omit from 'lodash/omit.js';
import {expect, test} from 'vitest';
import {DAY_MS, MINUTE_MS} from '../core/clock';
import {gamesRestudied} from '../features/matches/hooks';
import {STORED_MATCH} from '../features/matches/storedMatch';
import {games, matches} from '../features/matches/tables';
import {ScriptedSource} from './support/ScriptedSource';
import {recorder, testServer} from './support/testServer';

async function setUp() {
  const source = new ScriptedSource();
  const restudied = recorder(gamesRestudied);
  const server = await testServer({source, features: [restudied]});
  const stored = async () => {
    const rows = await server.ctx.db
      .select({match: STORED_MATCH})
      .from(matches)
      .orderBy(matches.id);
    return rows.map(row => row.match);
  };
  /** Puts every row back as 0.2.0 would have stored it, with wrong figures, and starts the new release. */
  async function upgrade() {
    const {db} = server.ctx;
    for (const match of await stored()) {
      const json = {
        ...omit(
          match,
          'format',
          'lobbyType',
          'hasBots',
          'patch',
          'score',
          'draft',
          'replayFault',
        ),
        timeline: match.timeline && {
          ...omit(match.timeline, 'dataKinds', 'wards'),
          hasLogs: true,
        },
      };
      await db
        .update(matches)
        .set({json, packed: null, analysisVersion: 1, fetchedFormat: 1})
        .where(eq(matches.id, match.id));
    }
    await db.delete(games).where(eq(games.kind, 'unscored'));
    await db.update(games).set({analysisVersion: 1, imp: 99, kind: 'normal'});
    await db.execute(
      sql`update reviews set analysis_version = null, content = '{"depth": "full", "habit": "old"}'`,
    );
    await db.execute(sql`delete from stats_views`);
    source.fetched.length = 0;
    await server.restart();
    await server.advance(MINUTE_MS);
    await server.advance(MINUTE_MS);
  }
  return {source, server, restudied, stored, upgrade};
}

test('an upgrade restores every figure, fetches each match once, and costs and tells nothing', async () => {
  const {source, server, restudied, stored, upgrade} = await setUp();
  const played = source.addHistory([1, 2], 6);
  played[1].hasBots = true;
  played[2].winner = null;
  const player = await server.player(1);
  await server.player(2);
  const {id} = await player.post('/reviews', {matchId: played[0].id});
  await server.settle();
  const pages = [
    '/matches',
    '/stats',
    '/notifications',
    `/matches/${played[0].id}`,
    `/reviews/${id}`,
  ];
  const shown = () => Promise.all(pages.map(page => player.get(page)));
  const before = await shown();

  await upgrade();
  expect(await shown()).toEqual(before);
  expect(before.at(-1).analysisVersion).toBe(ANALYSIS_VERSION);
  expect((await player.get('/me')).reviewsUsedThisMonth).toBe(1);
  expect(source.fetched).toEqual(played.map(match => match.id));
  expect((await stored()).map(match => match.format)).toEqual(
    Array(6).fill(MATCH_FORMAT),
  );
  expect(restudied.events).toHaveLength(2);

  await server.restart();
  await server.advance(MINUTE_MS);
  expect([source.fetched.length, restudied.events.length]).toEqual([6, 2]);
});

test('fetching again loses no timeline, names no deleted player, and gets past a match that fails', async () => {
  const {source, server, stored, upgrade} = await setUp();
  const [failing, expired, stripped, gone, whole] = source.addHistory(
    [1, 2],
    5,
  );
  await server.player(1);
  await (await server.player(2)).ok('DELETE', '/me');
  source.failingMatches.add(failing.id);
  source.withholdTimeline(expired);
  stripped.timeline = {...stripped.timeline, dataKinds: ['fights'], deaths: []};
  source.matches.delete(gone.id);

  await upgrade();
  await server.advance(MINUTE_MS);
  const after = await stored();
  expect(after.map(match => match.format)).toEqual([1, 1, 1, 1, MATCH_FORMAT]);
  expect(after.at(-1).timeline.wards).toEqual(whole.timeline.wards);
  for (const {timeline, players} of after) {
    expect(timeline.deaths.length).toBeGreaterThan(0);
    expect(players[1]).toMatchObject({accountId: null, name: null});
  }

  source.failingMatches.clear();
  source.fetched.length = 0;
  await server.advance(DAY_MS);
  expect(source.fetched).toEqual([failing.id]);
});

test('chat rewrites an outdated review before it answers', async () => {
  const {source, server, upgrade} = await setUp();
  const [match] = source.addHistory([1], 1);
  const player = await server.player(1);
  const {id} = await player.post('/reviews', {matchId: match.id});
  await server.settle();
  await upgrade();

  await player.post(`/reviews/${id}/chat`, {text: 'What lost the game?'});
  const {rows} = await server.ctx.db.execute(
    sql`select analysis_version from reviews`,
  );
  expect(rows).toEqual([{analysis_version: ANALYSIS_VERSION}]);
});
