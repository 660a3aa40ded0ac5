import {once} from 'node:events';
import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {WebSocket} from 'ws';
import {gamePost} from '../../../companion/src/__tests__/gamePosts';
import {digestOf} from '../../../companion/src/digest';
import {MINUTE_MS} from '../core/clock';
import {deleteUser} from '../features/account/deleteUser';
import {awaitedMatches} from '../features/live/tables';
import {startServer} from '../server';
import {clientOf, PATIENCE} from './support/client';
import {POSTGRES_URL} from './support/databases';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer} from './support/testServer';

const source = new ScriptedSource();
let server;
let nextAccount = 500;
beforeAll(async () => {
  server = await sharedServer({source});
});
afterAll(() => server.close());

const DRAFT = digestOf(gamePost('HERO_SELECTION'));
const playing = (more = {}, map = {}) =>
  digestOf(gamePost('GAME_IN_PROGRESS', {hero: {id: 8}, ...more}, map));
const claim = (code, url = server.url) =>
  clientOf(() => url).send('POST', '/live/companion', {code});

async function ultimate() {
  const player = await server.player(++nextAccount);
  await player.post('/local/plan', {plan: 'ultimate'});
  return player;
}

async function paired(player?) {
  player ??= await ultimate();
  const {pairCode: code} = await player.post('/live/pair');
  const {token} = (await claim(`${code.slice(0, 3)} ${code.slice(3)}`)).body;
  const companion = clientOf(() => server.url, token);
  const feed = async digest =>
    (await companion.send('POST', '/live/feed', digest)).status;
  return {player, code, token, companion, feed};
}

async function phone(token, code, url = server.url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live/socket`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(data)));
  const closed = once(socket, 'close').then(([status]) => status);
  await once(socket, 'open');
  socket.send(JSON.stringify({token, code}));
  /** Waits until the latest event of a type holds the given payload. */
  const hears = (type, payload = {}) =>
    vi.waitFor(() => {
      const last = frames.findLast(frame => frame.type === type);
      expect(last).toMatchObject({payload});
      return last.payload;
    }, PATIENCE);
  return {frames, closed, hears};
}

test('pairing is for Ultimate, and a code works once, for five minutes', async () => {
  const player = await ultimate();
  await player.post('/local/plan', {plan: 'pro'});
  expect((await player.send('POST', '/live/pair')).status).toBe(403);
  await player.post('/local/plan', {plan: 'ultimate'});
  const stale = await player.post('/live/pair');
  expect(stale).toMatchObject({state: 'unpaired'});
  await server.advance(5 * MINUTE_MS + 1000);
  expect((await claim(stale.pairCode)).status).toBe(404);
  expect((await claim('12345')).status).toBe(400);

  const {pairCode} = await player.post('/live/pair');
  const tries = await Promise.all([claim(pairCode), claim(pairCode)]);
  expect(tries.map(each => each.status).sort()).toEqual([200, 404]);
  expect((await player.get('/live')).session.state).toBe('waiting');
});

test('a game reaches the phone, and again after a reconnect', async () => {
  const {player, code, feed} = await paired();
  const app = await phone(player.token, code);
  await app.hears('state', {session: {state: 'waiting'}, silentMs: null});
  await feed(DRAFT);
  const {suggestions} = await app.hears('draft');
  const choices = {position: 1, turbo: false, allies: [], bans: []};
  const enemies = [suggestions[0].heroId];
  await player.ok('PUT', '/live/choices', {...choices, enemies});
  const after = await app.hears('draft', {choices: {enemies}});
  expect(after.suggestions.map(each => each.heroId)).not.toContain(enemies[0]);

  await feed(
    playing({events: [{event_type: 'roshan_killed', game_time: 690}]}),
  );
  await feed(playing({}, {clock_time: 601, paused: true}));
  await app.hears('heartbeat', {clockSec: 601, paused: true});
  for (const each of [app, await phone(player.token, code)]) {
    await each.hears('state', {session: {state: 'in_game'}});
    await each.hears('tip', {id: 'teleport'});
    expect((await each.hears('items'))[0].key).toBe('bfury');
    expect(await each.hears('timer')).toContainEqual(
      expect.objectContaining({kind: 'roshan', atSec: 1010}),
    );
    expect(each.frames.filter(({type}) => type === 'tip')).toHaveLength(1);
  }

  await feed(digestOf(gamePost('POST_GAME', {}, {win_team: 'dire'})));
  await app.hears('end', {result: 'win'});
  await feed({game: null});
  expect((await player.get('/live')).session.state).toBe('ended');
  await feed(digestOf(gamePost('HERO_SELECTION', {}, {matchid: '9'})));
  await app.hears('draft', {heroId: null, choices: {enemies: []}});
});

test('Turbo is for one game', async () => {
  const {player, code, feed} = await paired();
  const app = await phone(player.token, code);
  await feed(playing());
  const {choices} = await app.hears('draft');
  await player.ok('PUT', '/live/choices', {...choices, turbo: true});
  await app.hears('draft', {choices: {turbo: true}});
  await feed(playing({}, {matchid: '9'}));
  await app.hears('draft', {choices: {turbo: false}});
});

test('after 31 silent minutes an open phone is told that the game is off, and the feed can resume it', async () => {
  const {player, code, feed} = await paired();
  const app = await phone(player.token, code);
  await feed(playing());
  await server.advance(29 * MINUTE_MS);
  await app.hears('state', {session: {state: 'in_game'}});
  await server.advance(2 * MINUTE_MS);
  await app.hears('state', {session: {state: 'waiting'}, silentMs: null});
  await feed(playing());
  await app.hears('state', {session: {state: 'in_game'}});
});

test("neither a code nor the companion's token reads a session", async () => {
  const {player, code, token, companion} = await paired();
  const other = await paired();
  for (const [bearer, status] of [
    ['', 4401],
    [token, 4401],
    [other.player.token, 4404],
  ]) {
    const app = await phone(bearer, code);
    expect(await app.closed).toBe(status);
    expect(app.frames).toEqual([]);
  }
  expect((await companion.send('GET', '/live')).status).toBe(401);
  expect((await player.send('POST', '/live/feed', DRAFT)).status).toBe(401);
});

test('a malformed or oversized digest is refused, and the session goes on', async () => {
  const {player, feed} = await paired();
  expect(await feed(DRAFT)).toBe(204);
  expect(await feed({game: {phase: 'draft'}})).toBe(400);
  expect(await feed({...DRAFT, padding: 'x'.repeat(9000)})).toBe(413);
  expect((await player.get('/live')).session.state).toBe('draft');
  const unknown = {hero: {id: 999}, items: {slot0: {name: 'item_constructor'}}};
  expect(await feed(playing(unknown))).toBe(204);
});

test.each([
  ['unpairs', player => player.ok('DELETE', '/live/pair'), [4404]],
  [
    'deletes their data',
    player => deleteUser(server.ctx, player.user.id),
    null,
  ],
  ['pairs another computer', paired, null],
  [
    'loses Ultimate for a while',
    async player => {
      await player.post('/local/plan', {plan: 'pro'});
      await server.advance(MINUTE_MS);
      await player.post('/local/plan', {plan: 'ultimate'});
    },
    [4403, 4404],
  ],
])('the token dies when the user %s', async (_name, act, closesWith) => {
  const {player, code, feed} = await paired();
  const app = await phone(player.token, code);
  await app.hears('state');
  expect(await feed(DRAFT)).toBe(204);
  await act(player);
  expect(await feed(DRAFT)).toBe(401);
  if (closesWith) {
    expect(closesWith).toContain(await app.closed);
  }
});

test("a game's end brings its match at once, or with backoff", async () => {
  const {player, feed} = await paired();
  const end = async matchId => {
    await feed(digestOf(gamePost('POST_GAME', {}, {matchid: String(matchId)})));
    await server.settle();
  };
  const awaited = () =>
    server.ctx.db
      .select()
      .from(awaitedMatches)
      .where(eq(awaitedMatches.userId, player.user.id));
  const add = () => source.add([nextAccount], server.ctx.clock.now());

  await end(add().id);
  expect(await player.allMatches()).toHaveLength(1);
  await server.advance(MINUTE_MS);
  expect(await awaited()).toEqual([]);

  const late = add();
  source.matches.delete(late.id);
  await end(late.id);
  await server.advance(MINUTE_MS);
  expect(await awaited()).toMatchObject([{matchId: late.id, checks: 2}]);
  source.matches.set(late.id, late);
  await server.advance(MINUTE_MS);
  expect(await player.allMatches()).toHaveLength(2);
});

async function exhaustGuesses(urls: string[]) {
  await server.advance(
    5 * MINUTE_MS - (server.ctx.clock.now() % (5 * MINUTE_MS)) + 1000,
  );
  const player = await ultimate();
  const {pairCode} = await player.post('/live/pair');
  const wrong = pairCode === '000000' ? '000001' : '000000';
  const replies = await Promise.all(
    Array.from({length: 14}, (_, n) => claim(wrong, urls[n % urls.length])),
  );
  expect(replies.filter(({status}) => status === 404)).toHaveLength(10);
  expect((await claim(pairCode)).status).toBe(429);
  await server.advance(5 * MINUTE_MS);
  expect(await (await paired(player)).feed(DRAFT)).toBe(204);
}

test('guessing is limited', () => exhaustGuesses([server.url]));

test.skipIf(!POSTGRES_URL)(
  'events and the guessing limit span servers (needs TEST_DATABASE_URL)',
  async () => {
    const {env} = server.ctx.config;
    const second = await startServer(
      {port: 0, dataDir: '', env},
      {source, clock: server.ctx.clock},
    );
    onTestFinished(second.close);
    const {player, code, feed} = await paired();
    const app = await phone(player.token, code, second.url);
    await app.hears('state');
    await feed(DRAFT);
    expect((await app.hears('draft')).suggestions).toHaveLength(5);
    await exhaustGuesses([server.url, second.url]);
  },
);
