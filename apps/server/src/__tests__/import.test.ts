import {studyMatch, summaryOf} from '@gma/analysis';
import {expect, test} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../core/clock';
import {gamesImported} from '../features/import/hooks';
import {takeTimeline} from '../features/import/replays';
import {imports} from '../features/import/tables';
import {isGame} from '../features/matches/queries';
import {games} from '../features/matches/tables';
import {ScriptedSource} from './support/ScriptedSource';
import {recorder, TEST_NOW, testServer} from './support/testServer';

async function setUp() {
  const source = new ScriptedSource();
  const imported = recorder(gamesImported);
  const server = await testServer({source, features: [imported]});
  /** The arrivals since the last call. */
  const arrivals = () =>
    imported.events
      .splice(0)
      .flatMap(event => event.games.map(game => game.arrival));
  return {source, server, arrivals};
}

test('a first import takes the newest 100, then fills in the rest, once', async () => {
  const {source, server, arrivals} = await setUp();
  const history = [
    ...source.addHistory([1], 129),
    source.add([1], '2020-01-01', {winner: null}),
  ];
  const player = await server.signIn(1);
  await server.advance(20 * MINUTE_MS);
  expect(await player.get('/import')).toMatchObject({running: false, total: 0});

  await Promise.all([player.refresh(), player.refresh()]);
  await server.settle();
  expect(await player.refresh()).toMatchObject({total: 130, imported: 130});
  expect((await player.allMatches()).map(row => row.id)).toEqual(
    history.map(match => match.id),
  );
  expect(arrivals()).toEqual([
    ...Array(100).fill('first'),
    ...Array(30).fill('backfill'),
  ]);
  expect(source.fetched).toHaveLength(130);
});

test('the poll finds new and late games, also after the clock was set back', async () => {
  const {source, server, arrivals} = await setUp();
  const player = await server.player(1);
  source.add([1], TEST_NOW);
  source.add([1], '2026-03-01');
  await server.advance(10 * MINUTE_MS);
  expect(arrivals()).toEqual(['new', 'late']);

  await server.setClock('2025-06-01T00:00:00Z');
  source.add([1], '2025-06-01T00:05:00Z');
  await server.advance(10 * MINUTE_MS);
  expect(arrivals()).toEqual(['new']);
  expect(await player.allMatches()).toHaveLength(3);
});

test('a gap of more than a page is filled', async () => {
  const {source, server} = await setUp();
  await server.setClock('2025-01-01T00:00:00Z');
  await server.player(1);
  source.addHistory([1], 105);
  await server.setClock(TEST_NOW);
  const player = await server.signIn(1);
  expect((await player.get('/import')).imported).toBe(105);
});

test('past 500 games, a metered source gives a page every four hours', async () => {
  const {source, server} = await setUp();
  const player = await server.player(1);
  const entries = source
    .addHistory([1], 3)
    .map(({id, startedAt}) => ({matchId: id, startedAt}));
  Object.assign(source, {
    callsPerDay: 100_000,
    history: async (_account, cursor) => ({
      games: [entries[Number(cursor)]],
      nextCursor: cursor === '2' ? null : String(Number(cursor) + 1),
    }),
  });
  await server.ctx.db.update(imports).set({imported: 498});
  expect(await player.refresh()).toMatchObject({imported: 500});
  await server.advance(3 * HOUR_MS);
  expect(await player.get('/import')).toMatchObject({
    imported: 500,
    backfilling: false,
  });
  await server.advance(HOUR_MS);
  expect(await player.get('/import')).toMatchObject({imported: 501});
});

test('polls spread over the ten minutes, and one fetch serves every user in a match', async () => {
  const {source, server, arrivals} = await setUp();
  const accounts = Array.from({length: 30}, (_, index) => index + 1);
  await Promise.all(accounts.map(id => server.player(id)));
  const match = source.add(accounts.slice(0, 10), TEST_NOW);
  await server.advance(DAY_MS);
  expect(source.fetched).toEqual([match.id]);
  expect(arrivals()).toEqual(Array(10).fill('new'));

  const now = server.ctx.clock.now().getTime();
  const minutes = (await server.ctx.db.select().from(imports)).map(row =>
    Math.floor((row.nextPollAt.getTime() - now) / MINUTE_MS),
  );
  expect(Math.max(...minutes)).toBeLessThan(10);
  expect(new Set(minutes).size).toBeGreaterThan(4);
});

test('a private profile is a state: old games stay, and no teammate brings new ones', async () => {
  const {source, server} = await setUp();
  source.addHistory([1], 2);
  const [player, teammate] = [await server.player(1), await server.player(2)];
  source.privateAccounts.add(1);
  expect(await player.refresh()).toMatchObject({
    private: true,
    sourceDown: false,
  });
  source.add([1, 2], TEST_NOW);
  await teammate.refresh();
  const page = await player.get('/matches');
  expect([page.private, page.matches.length]).toEqual([true, 2]);

  source.privateAccounts.clear();
  expect(await player.refresh()).toMatchObject({private: false, imported: 3});
});

test('an outage is never "private", keeps what it got, and mends itself', async () => {
  const {source, server} = await setUp();
  const history = source.addHistory([1], 5);
  source.isDown = true;
  const player = await server.player(1);
  expect(await player.get('/import')).toMatchObject({
    sourceDown: true,
    private: false,
  });

  source.isDown = false;
  source.failingMatches.add(history[2].id);
  await server.advance(MINUTE_MS);
  expect(await player.get('/import')).toMatchObject({
    sourceDown: true,
    imported: 4,
  });
  source.failingMatches.clear();
  await server.advance(MINUTE_MS);
  expect(await player.get('/import')).toMatchObject({
    sourceDown: false,
    imported: 5,
  });
});

test('an import goes on after a restart', async () => {
  const {source, server, arrivals} = await setUp();
  source.addHistory([1], 80);
  const fetchMatch = source.match.bind(source);
  const restarted = new Promise(resolve => {
    source.match = ref => {
      if (source.fetched.length === 30) {
        resolve(server.restart());
      }
      return fetchMatch(ref);
    };
  });
  const player = await server.signIn(1);
  await player.post('/import/refresh');
  await restarted;
  expect(await player.importDone()).toMatchObject({imported: 80, total: 80});
  expect(arrivals()).toHaveLength(80);
});

test("a timeline that arrives during a teammate's import reaches their game too", async () => {
  const {source, server} = await setUp();
  const [shared] = source.addHistory([1, 2], 1);
  const slow = source.add([2], '2026-03-01');
  const parse = source.withholdTimeline(shared);
  await server.player(1);
  const fetchMatch = source.match.bind(source);
  source.match = async ref => {
    if (ref.matchId === slow.id) {
      parse();
      await takeTimeline(server.ctx, shared);
    }
    return fetchMatch(ref);
  };
  const teammate = await server.player(2);
  await server.advance(MINUTE_MS);
  const [game] = await server.ctx.db
    .select()
    .from(games)
    .where(isGame(teammate.user.id, shared.id));
  expect(Object.keys(game.summary.habits).sort()).toEqual(
    Object.keys(summaryOf(studyMatch(shared), 1).habits).sort(),
  );
});
