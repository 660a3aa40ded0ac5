import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {HOUR_MS} from '../core/clock';
import {deleteUser} from '../features/account/deleteUser';
import {goals} from '../features/goals/tables';
import {games} from '../features/matches/tables';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer} from './support/testServer';

const DEATHS = {metric: 'deaths', comparator: 'lte', target: 5, windowGames: 5};
const SCROLL = {metric: 'custom', label: 'Carry a scroll', windowGames: 5};
const source = new ScriptedSource();
let server;
let lastAccount = 500;

beforeAll(async () => {
  server = await sharedServer({source});
});
afterAll(() => server.close());

const times = (count, deaths) => Array(count).fill(deaths);

async function newPlayer() {
  const account = ++lastAccount;
  const player = await server.player(account);
  onTestFinished(() => deleteUser(server.ctx, player.user.id));
  return {
    ...player,
    points: async () => (await player.get('/coach')).parts.goals,
    /** One game an hour, with these deaths. Returns their IDs. */
    async play(deaths: number[]) {
      const ids = deaths.map((own, hour) => {
        const startedAt = server.ctx.clock.after((hour + 1) * HOUR_MS);
        const match = source.add([account], startedAt);
        match.startedAt = Math.floor(startedAt.getTime() / 1000);
        match.players[0].deaths = own;
        return match.id;
      });
      server.ctx.clock.set(server.ctx.clock.after((ids.length + 3) * HOUR_MS));
      await player.refresh();
      await server.settle();
      return ids;
    },
  };
}

test('a met goal keeps its run through misses, a new name, and archiving, until its rule changes', async () => {
  const player = await newPlayer();
  const {id} = await player.post('/goals', DEATHS);
  const run = await player.play(times(5, 3));
  await player.play(times(5, 12));
  const met = {
    status: 'met',
    progress: 1,
    games: run.map(matchId => ({matchId, passed: true})),
  };
  const goal = await player.get(`/goals/${id}`);
  expect(goal).toMatchObject({...met, metAt: goal.games[4].startedAt});
  expect(goal.note).toMatch(/for at least 10 more games/);

  const change = body => player.ok('PATCH', `/goals/${id}`, body);
  expect(await change({...DEATHS, label: 'Stay alive'})).toMatchObject(met);
  expect((await change({status: 'archived'})).status).toBe('archived');
  expect(await player.points()).toBe(0);
  expect(await change({...DEATHS, status: 'active'})).toMatchObject(met);
  expect(await player.points()).toBe(1);
  expect(await change({target: 4})).toMatchObject({
    status: 'active',
    metAt: null,
  });
});

test('its points stay while it holds, and the card says when they have gone', async () => {
  const player = await newPlayer();
  const {id} = await player.post('/goals', DEATHS);
  await player.play(times(26, 3));
  expect((await player.get(`/goals/${id}`)).status).toBe('met');
  expect(await player.points()).toBe(1);
  await player.play(times(16, 9));
  expect(await player.get(`/goals/${id}`)).toMatchObject({
    status: 'met',
    note: expect.stringContaining('no longer counts'),
  });
  expect(await player.points()).toBe(0);
});

test('a target is read as people type it, and a save sent twice is one goal', async () => {
  const player = await newPlayer();
  const saved = await Promise.all(
    ['5,5', ' 5.5 ', 5.5].map(target =>
      player.post('/goals', {...DEATHS, target}),
    ),
  );
  expect((await player.get('/goals')).goals).toEqual([saved[0]]);
  expect(saved).toEqual(times(3, saved[0]));
  expect(saved[0].target).toBe(5.5);
});

test('every field at fault is named, and so is a rule that no game could fail or pass', async () => {
  const player = await newPlayer();
  const {id} = await player.post('/goals', DEATHS);
  const habit = habitKind => ({metric: 'custom', habitKind});
  for (const [change, message] of [
    ...['', 'five', '1,200', '1e1', null].map(target => [{target}, /^target/]),
    ...[4, 21, '5.5'].map(windowGames => [{windowGames}, /^windowGames/]),
    [{habitKind: 'constructor'}, /^habitKind/],
    [{target: '0.0000001'}, /^target: Use at most two decimals/],
    ...[
      {comparator: 'gte', target: 0},
      {target: 50},
      {metric: 'imp', comparator: 'gte', target: -100},
      {metric: 'imp', target: 100},
      {metric: 'gpm', comparator: 'gte', target: 1},
      {...habit('caught_alone'), target: 99_999},
      {...habit('low_involvement'), target: 500},
      {...habit('playing_on'), target: 1},
      {...habit('lane_last_hits'), comparator: 'gte', target: 0},
    ].map(rule => [rule, /^target: No game could fail/]),
    ...[
      {target: -1},
      {metric: 'gpm', target: 0},
      {...habit('low_involvement'), comparator: 'gte', target: 500},
    ].map(rule => [rule, /^target: No game could pass/]),
  ]) {
    for (const [method, path] of [
      ['POST', '/goals'],
      ['PATCH', `/goals/${id}`],
    ]) {
      const reply = await player.send(method, path, {...DEATHS, ...change});
      expect(reply, JSON.stringify(change)).toMatchObject({
        status: 400,
        body: {error: {message: expect.stringMatching(message)}},
      });
    }
  }
  const twice = {...DEATHS, target: 99, windowGames: 'x'};
  const {body} = await player.send('POST', '/goals', twice);
  expect(body.error.message).toMatch(/windowGames: .*target: /);
});

test('a yes or no is answered by its player alone, for older games too, and stays met', async () => {
  const [player, other] = [await newPlayer(), await newPlayer()];
  const {id} = await player.post('/goals', SCROLL);
  const ids = await player.play(times(7, 3));
  const tick = (matchId, passed = true, who = player) =>
    who.send('PUT', `/goals/${id}/games/${matchId}`, {passed});
  const open = async () =>
    (await player.get(`/goals/${id}`)).answers.map(game => game.matchId);
  expect(await open()).toEqual(ids.toReversed());
  expect((await tick(ids[0], true, other)).status).toBe(404);
  expect((await other.send('DELETE', `/goals/${id}`)).status).toBe(404);

  await Promise.all(ids.slice(0, 5).map(matchId => tick(matchId)));
  expect(await open()).toEqual([ids[6], ids[5]]);
  await tick(ids[6]);
  expect((await tick(ids[6], false)).body).toMatchObject({
    status: 'met',
    answers: [{passed: false}, {passed: null}],
  });
  expect((await tick(ids[2], false)).status).toBe(409);
  expect((await tick(ids[2])).status).toBe(200);
  expect(await player.points()).toBe(1);
});

test('a goal as 0.2.0 stored it gets back the run that met it, and an empty rule can be archived', async () => {
  const player = await newPlayer();
  const {db} = server.ctx;
  const {id} = await player.post('/goals', DEATHS);
  const run = await player.play(times(5, 3));
  await player.play(times(5, 12));
  const missed = await player.post('/goals', {...DEATHS, target: 1});
  const store = (goalId, change) =>
    db.update(goals).set(change).where(eq(goals.id, goalId));
  await store(id, {games: missed.games, judgement: null});
  await store(missed.id, {target: 1e-7, judgement: null});
  expect(await player.get(`/goals/${id}`)).toMatchObject({
    status: 'met',
    progress: 1,
    games: [],
  });

  await db.update(games).set({analysisVersion: 1});
  await server.advance(HOUR_MS);
  expect((await player.get(`/goals/${id}`)).games).toMatchObject(
    run.map(matchId => ({matchId, passed: true})),
  );
  expect(
    await player.ok('PATCH', `/goals/${missed.id}`, {status: 'archived'}),
  ).toMatchObject({status: 'archived', label: 'Deaths: at most 0.0000001'});
});
