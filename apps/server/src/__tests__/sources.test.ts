import {readdirSync} from 'node:fs';
import {expect, onTestFinished, test, vi} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../core/clock';
import {startServer} from '../server';
import {PATIENCE} from './support/client';
import {NOW, sourcedServer} from './support/sourcedServer';
import {tempFolder} from './support/tempFolder';
import {DATA_KEY, startUpstreams} from './support/upstreams';
import {FAULTS} from './support/upstreams/loopback';
import {STEAM_KEY} from './support/upstreams/steamApi';

const LAST_MONTH = new Date(+NOW - 30 * DAY_MS);
const idsOf = (rows: {id: number}[]) => rows.map(row => row.id);

test.each([
  {sources: 'steam', depth: 'scoreboard', bracket: null},
  {sources: 'server', depth: 'full', bracket: 6},
  {sources: 'both', depth: 'full', bracket: 6},
] as const)(
  'with $sources: a profile, Turbo, privacy, an outage, and a $depth review',
  async ({sources, depth, bracket}) => {
    const server = await sourcedServer(sources, {MATCH_DATA_KEY: DATA_KEY});
    const {world, steam, data} = server;
    const older = world.playHistory([1], 3, LAST_MONTH);
    const turbo = world.play([1], new Date(+NOW - DAY_MS), {game_mode: 23});
    world.ranks.set(1, 63);
    const player = await server.player(1);
    expect(idsOf(await player.allMatches())).toEqual(idsOf([turbo, ...older]));
    expect(await player.get('/me')).toMatchObject({
      displayName: 'Name 1',
      bracket,
    });

    const fresh = world.play([1], server.clock.now());
    await server.advance(10 * MINUTE_MS);
    await server.advance(MINUTE_MS);
    expect(await player.review(fresh.id)).toMatchObject({
      status: 'ready',
      depth,
    });
    expect(data.callsTo('/request/')).toHaveLength(depth === 'full' ? 2 : 0);

    world.privateAccounts.add(2);
    const hidden = await server.player(2);
    expect(await hidden.get('/import')).toMatchObject({
      private: true,
      sourceDown: false,
    });

    const warn = vi.spyOn(server.ctx().log, 'warn');
    for (const fault of FAULTS) {
      steam.fault = data.fault = () => fault;
      expect(await player.refresh()).toMatchObject({
        private: false,
        sourceDown: true,
        imported: 5,
      });
    }
    const logged = warn.mock.calls.map(([{err}]) => err.stack).join();
    expect(logged).toContain('HTTP 502');
    expect(logged).not.toMatch(new RegExp(`${STEAM_KEY}|${DATA_KEY}`));

    steam.fault = data.fault = () => undefined;
    world.names.set(1, 'Renamed');
    world.ranks.set(1, 71);
    await server.advance(DAY_MS + HOUR_MS);
    expect(await player.get('/import')).toMatchObject({sourceDown: false});
    expect(await player.get('/me')).toMatchObject({
      displayName: 'Renamed',
      bracket: bracket && 7,
    });
  },
);

test('a failed parse is asked for again, and a lost replay is given up', async () => {
  const server = await sourcedServer('server');
  const [slow, lost] = server.world.playHistory([1], 2, NOW);
  slow.hasReplay = lost.hasReplay = false;
  const player = await server.player(1);
  const {id} = await player.post('/reviews', {matchId: slow.id});
  await server.settle();
  await server.advance(31 * MINUTE_MS);
  const depthBecomes = (depth: string) =>
    vi.waitFor(
      async () =>
        expect(await player.get(`/reviews/${id}`)).toMatchObject({
          status: 'ready',
          depth,
        }),
      PATIENCE,
    );
  await depthBecomes('scoreboard');

  slow.hasReplay = true;
  for (let halfDay = 0; halfDay < 3; halfDay++) {
    await server.advance(12 * HOUR_MS);
  }
  await depthBecomes('full');
  await server.advance(10 * DAY_MS);
  const calls = server.data.callsTo(String(lost.id)).length;
  await server.advance(5 * DAY_MS);
  expect(server.data.callsTo(String(lost.id))).toHaveLength(calls);
});

test('a game that does not come is set aside, costs polls nothing, and can still arrive', async () => {
  const server = await sourcedServer('server');
  const {world, data} = server;
  const [broken, unlisted, fine] = world.playHistory([1], 3, LAST_MONTH);
  const duel = world.play([1], new Date(0.9 * +NOW), {
    players: [{account_id: 1, player_slot: 0, kills: 2}],
  });
  // The server's copy dates from when the player was private.
  const payload = fine.payload();
  fine.payload = () => ({
    ...payload,
    players: payload.players.map(each => ({...each, account_id: undefined})),
  });
  data.fault = ({url}) =>
    ({[broken.id]: {status: 500}, [unlisted.id]: {status: 404}})[
      url.pathname.split('/').at(-1)
    ];
  const player = await server.player(1);
  for (const minutes of [2, 5, 20, 70, 300]) {
    await server.advance(minutes * MINUTE_MS);
  }
  expect(await player.get('/import')).toMatchObject({
    imported: 1,
    sourceDown: false,
  });
  data.calls.length = 0;
  await server.advance(10 * MINUTE_MS);
  expect(data.calls.map(call => call.url.pathname)).toContain(
    '/api/players/1/matches',
  );
  expect(data.callsTo('/api/matches/')).toEqual([]);

  data.fault = () => undefined;
  await server.advance(DAY_MS);
  expect(idsOf(await player.allMatches())).toEqual(
    idsOf([broken, unlisted, fine]),
  );
  await server.advance(DAY_MS);
  data.calls.length = 0;
  await server.advance(DAY_MS);
  expect(data.callsTo(String(duel.id))).toEqual([]);
});

test('a failed refresh hides no known games, and is never read as having none', async () => {
  const server = await sourcedServer('server');
  server.world.playHistory([1, 2], 2, LAST_MONTH);
  const known = await server.player(1);
  server.data.fault = ({method}) =>
    method === 'POST' ? {status: 500} : undefined;
  expect(await known.refresh()).toMatchObject({imported: 2, sourceDown: false});
  const unknown = await server.player(2);
  expect(await unknown.get('/import')).toMatchObject({
    imported: 0,
    sourceDown: true,
  });

  server.data.fault = () => undefined;
  await server.advance(2 * MINUTE_MS);
  await server.advance(10 * MINUTE_MS);
  expect(await unknown.get('/import')).toMatchObject({
    imported: 2,
    sourceDown: false,
  });
});

test('a history whose every game fails stays an outage', async () => {
  const server = await sourcedServer('server');
  server.world.playHistory([1], 2, LAST_MONTH);
  server.data.fault = ({url}) =>
    url.pathname.startsWith('/api/matches') ? {status: 500} : undefined;
  const player = await server.player(1);
  for (let round = 0; round < 5; round++) {
    await server.advance(10 * MINUTE_MS);
    expect(await player.get('/import')).toMatchObject({sourceDown: true});
  }
  server.data.fault = () => undefined;
  expect(await player.refresh()).toMatchObject({
    imported: 2,
    sourceDown: false,
  });
});

test('with 30% of calls failing, each game arrives once', async () => {
  const server = await sourcedServer('both', {MATCH_DATA_KEY: DATA_KEY});
  const {world, steam, data} = server;
  const history = world.playHistory([1], 40, LAST_MONTH);
  let seed = 7;
  const roll = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  steam.fault = data.fault = () =>
    roll() < 0.3 ? FAULTS[Math.floor(roll() * FAULTS.length)] : undefined;
  const player = await server.signIn(1);
  await player.post('/import/refresh');
  await vi.waitFor(async () => {
    await server.advance(MINUTE_MS);
    expect((await player.get('/import')).imported).toBe(history.length);
  }, PATIENCE);
  expect(idsOf(await player.allMatches())).toEqual(idsOf(history));
});

test("past Steam's 500 games, a history goes on at the match-data server", async () => {
  const server = await sourcedServer('both', {MATCH_DATA_KEY: DATA_KEY});
  const {source} = server.ctx();
  const history = server.world.playHistory([1], 520, LAST_MONTH);
  await source.profile(1, 'waiting');
  const listed = new Set();
  let cursor = null;
  do {
    const page = await source.history(1, cursor, 'waiting');
    page.games.forEach(game => listed.add(game.matchId));
    cursor = page.nextCursor;
  } while (cursor);
  expect([...listed]).toEqual(idsOf(history));
});

test('real players get an embedded database of their own', async () => {
  const upstreams = await startUpstreams();
  onTestFinished(upstreams.close);
  const dataDir = tempFolder();
  const env = upstreams.env('steam');
  await (await startServer({port: 0, dataDir, env})).close();
  expect(readdirSync(dataDir)).toEqual(['local-real']);
});

test('a database of sample players is never used with a real source, nor a local one in production', async () => {
  const samples = await sourcedServer('none');
  await samples.player(1005);
  await expect(samples.restart(samples.env('both'))).rejects.toThrow(
    'made for sample or folder players',
  );
  expect([...samples.steam.calls, ...samples.data.calls]).toEqual([]);

  const real = await sourcedServer('steam');
  await expect(real.restart({STEAM_API_KEY: ''})).rejects.toThrow(
    'cannot serve sample or folder players',
  );
  await expect(
    real.restart({PUBLIC_URL: 'https://coach.example.test'}),
  ).rejects.toThrow('cannot serve production');
});
