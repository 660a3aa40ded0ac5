import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {HEROES, sumBy} from '@gma/analysis';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {HAS_REAL_DATA, REAL_DATA_DIR} from '../../../../tools/data/realMatches';
import {DAY_MS, MINUTE_MS} from '../core/clock';
import {users} from '../features/auth/tables';
import {heroRates} from '../features/meta';
import {cannedServer} from './support/cannedServer';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer, TEST_NOW, testServer} from './support/testServer';

const KINDS = ['league', 'team', 'player', 'liveGame'];

test('local mode has labelled samples, and the server keeps the locks', async () => {
  const server = await testServer();
  const player = await server.signIn(1001);
  const free = await player.get('/meta');
  expect(free).toMatchObject({
    source: 'sample',
    bracket: 4,
    lockedHeroes: HEROES.length - 10,
  });
  expect(await player.get('/heroes/1')).toMatchObject({
    name: 'Anti-Mage',
    locked: true,
    builds: [],
    matchups: [],
    kitMatchups: {best: [], worst: []},
  });
  for (const kind of KINDS) {
    expect((await player.send('GET', `/pro/${kind}`)).status).toBe(403);
  }

  await player.post('/local/plan', {plan: 'pro'});
  const {heroes} = await player.get('/meta');
  expect(heroes).toHaveLength(HEROES.length);
  expect(heroes.slice(0, 10)).toEqual(free.heroes);
  const rates = heroes.map(hero => hero.winRate);
  expect(rates).toEqual(rates.toSorted((a, b) => b - a));
  const undescribed = [];
  for (const {id, name} of HEROES) {
    const hero = await player.get(`/heroes/${id}`);
    const {best, worst} = hero.kitMatchups;
    const measured = sign =>
      hero.matchups.filter(({advantage}) => sign * advantage > 0).length;
    expect(measured(1) + best.length, name).toBeGreaterThan(0);
    expect(measured(-1) + worst.length, name).toBeGreaterThan(0);
    const enemies = [...hero.matchups, ...best, ...worst].map(m => m.heroId);
    expect(new Set([id, ...enemies]).size, name).toBe(enemies.length + 1);
    for (const {reason} of [...best, ...worst]) {
      expect(reason).not.toMatch(/\d|undefined|_/);
    }
    undescribed.push(...hero.abilities.filter(each => !each.description));
  }
  expect(undescribed.map(({name}) => name)).toEqual([
    'Witchcraft',
    'Heel, Armageddon',
  ]);
  const {builds, matchups} = await player.get('/heroes/1');
  expect(builds[0]).toMatchObject({
    name: 'Carry',
    items: expect.arrayContaining([145]),
  });
  expect(matchups[0].advantage).toBeGreaterThan(matchups.at(-1).advantage);
  for (const kind of KINDS) {
    const {source, entities} = await player.get(`/pro/${kind}`);
    expect([source, entities[0].kind]).toEqual(['sample', kind]);
    entities.forEach(({name}) => expect(name).toMatch(/^Sample /));
  }
  expect((await heroRates(server.ctx, 4)).size).toBe(0);

  for (const [path, status] of [
    ['/meta?bracket=9', 400],
    ['/meta?bracket=herald', 400],
    ['/heroes/9999', 404],
    ['/heroes/axe', 400],
    ['/pro/casters', 400],
    ['/pro/live', 200],
  ]) {
    expect((await player.send('GET', path)).status, path).toBe(status);
  }

  server.ctx.config.isLocal = false;
  expect(await player.get('/meta')).toMatchObject({source: 'none', heroes: []});
  expect(await player.get('/pro/team')).toMatchObject({
    source: 'none',
    entities: [],
  });
});

describe('with a match-data server', () => {
  const heroStats = winsOfFirst =>
    HEROES.slice(0, 20).map(({id}, index) => ({
      id,
      '7_pick': 1000,
      '7_win': index === 0 ? winsOfFirst : 500,
      '8_pick': 0,
      '8_win': 0,
    }));
  const liveRow = change => ({
    match_id: '1',
    league_id: 5,
    deactivate_time: 0,
    last_update_time: server.ctx.clock.now().getTime() / 1000,
    team_name_radiant: 'North',
    team_name_dire: '',
    radiant_score: 3,
    dire_score: 4,
    game_time: 600,
    ...change,
  });
  let upstream, server, player, answer;

  beforeAll(async () => {
    upstream = await cannedServer({
      '/heroStats': new Promise(resolve => (answer = resolve)),
      '/constants/patch': [
        {name: '9.00', date: '2026-01-01T00:00:00Z'},
        {name: '9.01', date: '2026-03-14T00:00:00.000Z'},
      ],
    });
    server = await sharedServer({
      source: new ScriptedSource(),
      env: {MATCH_DATA_URL: upstream.url},
    });
    player = await server.signIn(1);
    await server.ctx.db.update(users).set({plan: 'pro'});
  });
  afterAll(async () => {
    await server.close();
    upstream.close();
  });

  test('a request never waits for it, and Divine stands in for Immortal', async () => {
    expect(await player.get('/meta?bracket=8')).toMatchObject({
      source: 'pending',
      heroes: [],
    });
    answer([null, ...heroStats(550)]);
    await server.setClock(TEST_NOW);
    const meta = await player.get('/meta?bracket=8');
    expect(meta).toMatchObject({
      source: 'server',
      patch: '9.00',
      previousPatch: null,
      bracket: 8,
    });
    expect(meta.heroes[0]).toEqual({
      heroId: 1,
      bracket: 7,
      patch: '9.00',
      winRate: 0.55,
      pickRate: 0.5,
      winRateDelta: null,
      pickRateDelta: null,
    });
    expect((await heroRates(server.ctx, 8)).get(1)).toEqual({
      winRate: 0.55,
      pickRate: 0.5,
    });
    expect(upstream.callsTo('/heroStats')).toBe(1);
  });

  test('a new patch is compared with the last snapshot of the old one', async () => {
    upstream.replies['/heroStats'] = heroStats(580);
    await server.advance(4 * DAY_MS);
    const meta = await player.get('/meta?bracket=7');
    expect(meta).toMatchObject({
      patch: '9.01',
      previousPatch: '9.00',
      patchIsNew: true,
    });
    expect(meta.heroes[0].winRateDelta).toBeCloseTo(0.03);
  });

  test('a bad reply keeps the last good one, and is tried again in ten minutes', async () => {
    const before = await player.get('/meta?bracket=7');
    upstream.replies['/heroStats'] = [{id: 1}];
    await server.advance(DAY_MS);
    expect(await player.get('/meta?bracket=7')).toEqual(before);
    upstream.replies['/heroStats'] = heroStats(600);
    await server.advance(11 * MINUTE_MS);
    expect((await player.get('/meta?bracket=7')).heroes[0].winRate).toBe(0.6);
  });

  test('live games are running league games, read every 30 s while watched', async () => {
    upstream.replies['/live'] = [
      null,
      liveRow({}),
      liveRow({match_id: '2', league_id: 0}),
      liveRow({match_id: '3', deactivate_time: 1}),
      liveRow({match_id: '4', last_update_time: 1}),
    ];
    const calls = upstream.callsTo('/live');
    await server.advance(2 * MINUTE_MS);
    expect(upstream.callsTo('/live')).toBe(calls);
    await Promise.all([1, 2, 3].map(() => player.get('/pro/liveGame')));
    await server.settle();
    expect((await player.get('/pro/liveGame')).entities).toEqual([
      {
        id: '1',
        kind: 'liveGame',
        name: 'North vs Dire',
        data: {
          radiant: 'North',
          dire: 'Dire',
          radiantScore: 3,
          direScore: 4,
          gameTimeSec: 600,
        },
      },
    ]);
    expect(upstream.callsTo('/live')).toBe(calls + 1);

    for (const radiant_score of [4, 5]) {
      upstream.replies['/live'] = [liveRow({radiant_score})];
      server.ctx.clock.set(server.ctx.clock.after(30_000));
      await player.get('/pro/liveGame');
      await server.settle();
      expect((await player.get('/pro/liveGame')).entities).toMatchObject([
        {data: {radiantScore: radiant_score}},
      ]);
    }

    delete upstream.replies['/live'];
    await server.advance(20 * MINUTE_MS);
    expect(await player.get('/pro/liveGame')).toMatchObject({
      source: 'pending',
      entities: [],
    });
  });

  test('a team that registered twice is listed once, as it last played', async () => {
    const team = (team_id, name, rating, last_match_time) => ({
      ...{team_id, name, rating, last_match_time},
      ...{wins: 1, losses: 1, logo_url: null},
    });
    upstream.replies['/teams'] = [
      team(1, 'North', 1500, 1000),
      team(2, 'South', 1400, 2000),
      team(3, 'NORTH', 1300, 3000),
    ];
    await server.advance(DAY_MS);
    const {entities} = await player.get('/pro/team');
    expect(entities.map(({id}) => id)).toEqual(['2', '3']);
  });

  test.skipIf(!HAS_REAL_DATA)(
    'real replies are read (needs the real data)',
    async () => {
      for (const name of [
        'heroStats_2026-07-29',
        'leagues_2026-05-03',
        'live_2026-02-07',
        'proMatches_2025-03-19',
        'proPlayers_2026-05-09',
        'teams_2025-05-14',
      ]) {
        const file = readFileSync(
          join(REAL_DATA_DIR, 'api', `${name}.json.gz`),
        );
        upstream.replies[`/${name.split('_')[0]}`] = JSON.parse(
          gunzipSync(file).toString(),
        );
      }
      await server.advance(DAY_MS);
      const {heroes} = await player.get('/meta?bracket=8');
      expect(heroes).toHaveLength(127);
      expect(sumBy(heroes, hero => hero.pickRate)).toBeCloseTo(10);
      const names = async kind =>
        (await player.get(`/pro/${kind}`)).entities.map(({name}) => name);
      expect(await names('team')).toContain('Team Spirit');
      expect(await names('team')).not.toContain('VGJ Storm');
      expect(await names('player')).toContain('Yatoro');
      expect((await names('league')).length).toBeGreaterThan(3);
      expect(await player.get('/pro/liveGame')).toMatchObject({
        source: 'server',
        entities: [],
      });
    },
  );
});
