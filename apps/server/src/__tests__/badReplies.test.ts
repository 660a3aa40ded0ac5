import {eq} from 'drizzle-orm';
import {expect, test, vi} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../core/clock';
import {setAsideGames} from '../features/import/tables';
import {games, matches} from '../features/matches/tables';
import {NOW, sourcedServer} from './support/sourcedServer';
import {DATA_KEY} from './support/upstreams';
import {HUGE_REPLIES} from './support/upstreams/hugeReplies';

const LAST_MONTH = new Date(+NOW - 30 * DAY_MS);
const idsOf = (rows: {id: number}[]) => rows.map(row => row.id);
const matchAsked = ({url}) =>
  Number(/^\/api\/matches\/(\d+)/.exec(url.pathname)?.[1]);
const UNDELIVERED = [
  ['404', () => ({status: 404})],
  ['no players', match_id => ({body: {match_id, players: []}})],
  [
    'empty players',
    match_id => ({body: {match_id, players: Array(10).fill({})}}),
  ],
] as const;

test('a huge reply is refused, and not asked for again', async () => {
  const {data, ctx} = await sourcedServer('server');
  for (const reply of Object.values(HUGE_REPLIES)) {
    data.calls.length = 0;
    data.fault = reply;
    await expect(ctx().source.match({matchId: 1}, 'waiting')).rejects.toThrow(
      'the reply is too large',
    );
    expect(data.callsTo('/matches/')).toHaveLength(1);
  }
});

test.each(UNDELIVERED)(
  'listed games that give %s for days are an outage, and then arrive',
  async (_name, reply) => {
    const server = await sourcedServer('server');
    const history = server.world.playHistory([1], 6, LAST_MONTH);
    server.data.fault = call =>
      matchAsked(call) ? reply(matchAsked(call)) : undefined;
    const player = await server.player(1);
    for (let round = 0; round < 9; round++) {
      expect(await player.get('/import')).toMatchObject({
        imported: 0,
        sourceDown: true,
      });
      await server.advance(18 * HOUR_MS);
    }
    server.data.fault = () => undefined;
    expect(await player.refresh()).toMatchObject({
      imported: 6,
      sourceDown: false,
    });
    expect(idsOf(await player.allMatches())).toEqual(idsOf(history));
  },
);

test('a game that was missing for weeks arrives unasked, even if it had been given up', async () => {
  const server = await sourcedServer('server');
  const [missing] = server.world.playHistory([1], 2, LAST_MONTH);
  server.data.fault = call =>
    matchAsked(call) === missing.id ? {status: 404} : undefined;
  const player = await server.player(1);
  for (let round = 0; round < 10; round++) {
    await server.advance(2 * DAY_MS);
  }
  expect(await player.get('/import')).toMatchObject({
    imported: 1,
    sourceDown: false,
  });
  // As 0.2.0 left it.
  await server.ctx().db.update(setAsideGames).set({retryAt: null});
  server.data.fault = () => undefined;
  await server.advance(MINUTE_MS);
  expect(await player.get('/import')).toMatchObject({imported: 2});
});

test('a history of nothing but duels is empty, not an outage', async () => {
  const server = await sourcedServer('server');
  const {players} = server.world.play([], LAST_MONTH).payload();
  server.world.play([1], NOW, {
    players: [{...players[0], account_id: 1}, players[5]],
  });
  const player = await server.player(1);
  expect(await player.refresh()).toMatchObject({
    imported: 0,
    sourceDown: false,
  });
});

test.each(['steam', 'server'] as const)(
  'from %s, a game dated 2099 is not listed, and a name is short and shows as it is stored',
  async sources => {
    const server = await sourcedServer(sources);
    const real = server.world.play([1], LAST_MONTH);
    server.world.play([1], new Date('2099-01-01'));
    server.world.names.set(1, `\u202eNa\u200bme${'!'.repeat(5000)}`);
    const player = await server.player(1);
    expect(idsOf(await player.allMatches())).toEqual([real.id]);
    expect((await player.get('/me')).displayName).toMatch(/^Name!{60}$/);
  },
);

test.each([
  ['server', 'offset'],
  ['steam', 'start_at_match_id'],
] as const)(
  'a history ends although %s ignores %s',
  async (sources, ignored) => {
    const server = await sourcedServer(sources, {MATCH_DATA_KEY: DATA_KEY});
    server.world.playHistory([1], 120, LAST_MONTH);
    server.data.fault = server.steam.fault = ({url}) =>
      void url.searchParams.delete(ignored);
    const {source} = server.ctx();
    const first = await source.history(1, null, 'waiting');
    expect(await source.history(1, first.nextCursor, 'waiting')).toMatchObject({
      nextCursor: null,
    });
  },
);

test.each([
  ['history', 'connect ECONNREFUSED'],
  ['match', 'No space left on device'],
] as const)(
  "the database failing during a %s call is not the source's outage",
  async (call, message) => {
    const server = await sourcedServer('server', {LOG_LEVEL: 'silent'});
    server.world.playHistory([1], 2, LAST_MONTH);
    // The budget is kept in the database, so any call to the source can end so.
    const failing = vi
      .spyOn(server.ctx().source, call)
      .mockRejectedValue(new Error(message));
    const player = await server.player(1);
    expect(await player.get('/import')).toMatchObject({
      running: true,
      sourceDown: false,
    });
    expect(await server.ctx().db.$count(setAsideGames)).toBe(0);
    failing.mockRestore();
    await server.advance(2 * MINUTE_MS);
    expect(await player.get('/import')).toMatchObject({
      running: false,
      imported: 2,
    });
  },
);

test('a game dated 2099 that an earlier release stored is dropped, with its review', async () => {
  const server = await sourcedServer('server');
  const [real, misdated] = [1, 2].map(() => server.world.play([1], LAST_MONTH));
  const player = await server.player(1);
  await player.post('/reviews', {matchId: misdated.id});
  await server.settle();
  await player.get('/stats');
  const {db} = server.ctx();
  const at = new Date('2099-01-01');
  await db
    .update(matches)
    .set({endedAt: at})
    .where(eq(matches.id, misdated.id));
  await db
    .update(games)
    .set({startedAt: at})
    .where(eq(games.matchId, misdated.id));

  await server.advance(60_000);
  expect(idsOf(await player.allMatches())).toEqual([real.id]);
  expect((await player.get('/stats')).games).toBe(1);
  expect((await player.get('/import')).imported).toBe(1);
});
