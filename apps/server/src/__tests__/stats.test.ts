import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {FITTED_BENCHMARKS, FITTED_UNTIL, sumBy} from '@gma/analysis';
import {sampleHistory} from '@gma/sample-matches';
import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {HAS_REAL_DATA, REAL_DATA_DIR} from '../../../../tools/data/realMatches';
import {DAY_MS, HOUR_MS} from '../core/clock';
import {users} from '../features/auth/tables';
import {currentBenchmarks} from '../features/matches/benchmarks';
import {benchmarks} from '../features/matches/tables';
import {statsViews} from '../features/stats/tables';
import {PATIENCE} from './support/client';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer} from './support/testServer';

const NOW = FITTED_UNTIL.getTime() + 10 * DAY_MS;
const daysAgo = days => new Date(NOW - days * DAY_MS);
const source = new ScriptedSource();
let server;

beforeAll(async () => {
  server = await sharedServer({source, now: daysAgo(0).toISOString()});
});
afterAll(() => server.close());

const playersIn = ({norms}) =>
  sumBy(norms.gpm.positions, ({groups}) =>
    sumBy(groups, group => group.samples),
  );
const matchesLearnt = () =>
  (playersIn(currentBenchmarks(server.ctx).tables) -
    playersIn(FITTED_BENCHMARKS)) /
  10;
const expectLearnt = count =>
  vi.waitFor(() => expect(matchesLearnt()).toBe(count), PATIENCE);

test('a window holds the newest games, and a longer one all of them', async () => {
  for (let game = 0; game < 30; game++) {
    source.add([1], daysAgo(11 + game));
  }
  const player = await server.player(1);
  const rows = await player.allMatches();
  for (const [window, games] of [
    [25, 25],
    [50, 30],
  ]) {
    const total = value => sumBy(rows.slice(0, games), value);
    const stats = await player.get(`/stats?window=${window}`);
    expect(stats).toMatchObject({
      window,
      games,
      winRate: total(row => Number(row.result === 'win')) / games,
      kda: total(row => row.kills + row.assists) / total(row => row.deaths),
      gpm: total(row => row.gpm) / games,
      deaths: total(row => row.deaths) / games,
      peers: {bracket: 4, basis: 'bracket'},
    });
    expect(stats.form.at(-1)).toBe(
      rows.slice(0, 5).filter(row => row.result === 'win').length / 5,
    );
  }

  await server.ctx.db.update(users).set({bracket: null});
  expect((await player.get('/stats')).peers).toMatchObject({
    bracket: null,
    basis: 'lobby',
    samples: 25 * 9,
  });
});

test('a read that was stored follows a new game, and its replay', async () => {
  const player = await server.player(5);
  const read = async () => {
    const [first, again] = [
      await player.get('/stats'),
      await player.get('/stats'),
    ];
    expect(again).toEqual(first);
    return first;
  };
  const newestImp = async () => (await player.allMatches())[0].imp;
  expect((await read()).games).toBe(0);

  const release = source.withholdTimeline(source.add([5], daysAgo(0)));
  await player.refresh();
  await server.settle();
  expect(await read()).toMatchObject({games: 1, imp: await newestImp()});

  await server.ctx.db.update(statsViews).set({view: '{"games":-1}'});
  release();
  await server.advance(HOUR_MS);
  expect(await read()).toMatchObject({games: 1, imp: await newestImp()});
  await player.ok('DELETE', '/me');
});

test('no games give no figures, and a bad window a reason', async () => {
  const player = await server.signIn(2);
  expect(await player.get('/stats')).toMatchObject({
    games: 0,
    kda: null,
    peers: null,
  });
  for (const window of ['7', 'all', '']) {
    const {status, body} = await player.send('GET', `/stats?window=${window}`);
    expect([status, body.error.message]).toEqual([
      400,
      expect.stringContaining('window'),
    ]);
  }
});

test('each night learns once from real matches that the tables have not seen', async () => {
  [1, 2, 3].forEach(days => source.add([3], daysAgo(days)));
  const releaseTimeline = source.withholdTimeline(
    source.add([3], daysAgo(1.5)),
  );
  source.add([4], daysAgo(1));
  const [sample] = sampleHistory(1001, NOW / 1000);
  source.add([3], daysAgo(2.5), {id: sample.matchId});
  const player = await server.player(3);
  const medianGpm = async () =>
    (await player.get('/stats')).peers.comparisons.gpm.median;
  const fittedGpm = await medianGpm();
  await server.player(4);
  await server.ctx.db
    .update(users)
    .set({simulated: true})
    .where(eq(users.accountId, 4));
  vi.spyOn(source, 'profile').mockResolvedValue(null);
  expect(matchesLearnt()).toBe(0);

  await server.advance(DAY_MS);
  await expectLearnt(3);
  expect(await medianGpm()).not.toBe(fittedGpm);

  releaseTimeline();
  await server.advance(DAY_MS);
  await server.advance(DAY_MS);
  await expectLearnt(4);
  await server.restart();
  expect(matchesLearnt()).toBe(4);

  await server.ctx.db.update(benchmarks).set({fit: 'an earlier release'});
  await server.restart();
  expect(matchesLearnt()).toBe(0);
});

test.skipIf(!HAS_REAL_DATA)(
  'no match of the fitting data is later than FITTED_UNTIL (needs the real data)',
  () => {
    const days = readFileSync(join(REAL_DATA_DIR, 'index.csv'), 'utf8').match(
      /\d{4}-\d\d-\d\d/g,
    );
    const lastDay = Date.parse(days.sort().at(-1));
    expect(FITTED_UNTIL.getTime() - lastDay).toBe(2 * DAY_MS);
  },
);
