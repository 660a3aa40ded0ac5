import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {FeedDigest} from '@gma/contract';
import fc from 'fast-check';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {REAL_DATA_DIR} from '../../../../tools/data/realMatches';
import {BackendError} from '../backend';
import {demoOf} from '../demo';
import {digestOf} from '../digest';
import {listenToGame} from '../listener';
import {Relay} from '../Relay';
import {gamePost} from './gamePosts';

const SAMPLES = join(REAL_DATA_DIR, 'samples/gsi');

async function listening() {
  const digests = [];
  const {url, close} = await listenToGame(0, 'ours', d => digests.push(d));
  onTestFinished(close);
  const postText = (body: string) =>
    fetch(url, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body,
    }).then(reply => reply.status);
  const post = (body: object, token = 'ours') =>
    postText(JSON.stringify({...body, auth: {token}}));
  return {url, digests, post, postText};
}

describe.skipIf(!existsSync(SAMPLES))('real posts (need the real data)', () => {
  const posts = (name: string) => {
    const bytes = readFileSync(join(SAMPLES, name));
    const text = String(name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
    return (name.includes('.jsonl') ? text.trim().split('\n') : [text]).map(
      each => JSON.parse(each),
    );
  };
  const game = (name: string) => digestOf(posts(name)[0]).game;

  test('each is accepted, and its digest is small and names nobody', async () => {
    const {post, digests} = await listening();
    for (const body of readdirSync(SAMPLES).flatMap(posts)) {
      expect(await post(body)).toBe(200);
      const sent = JSON.stringify(digests.at(-1));
      expect(sent.length).toBeLessThan(1000);
      expect(sent).not.toMatch(/Player|7656|40000000/);
    }
  });

  test('each is read as what it is', () => {
    expect(game('player-menu-2026.json')).toBeNull();
    expect(game('spectator-hero-selection.json')).toBeNull();
    expect(game('player-in-game-2026.json')).toMatchObject({
      heroId: 2,
      clockSec: 54,
      allies: [48, 42, 47, 26],
      enemies: [29, 27, 50, 15, 16],
      items: expect.arrayContaining(['black_king_bar', 'ultimate_scepter']),
    });
    expect(game('player-strategy-time-minimap.json')).toMatchObject({
      phase: 'draft',
      heroId: 86,
      allies: [],
      enemies: [],
    });
    expect(game('player-in-game-lobby.json').events).toEqual([
      {kind: 'aegisTaken', stamp: 121, clockSec: 20},
      {kind: 'roshanKilled', stamp: 117, clockSec: 16},
    ]);
    const phases = posts('player-sequence-2023.jsonl').map(
      body => digestOf(body).game?.phase,
    );
    expect([...new Set(phases)]).toEqual([
      undefined,
      'draft',
      'in_game',
      'ended',
    ]);
  });
});

test('takes sides from the team name, and forwards no chat or name', () => {
  const digest = digestOf(
    gamePost('HERO_SELECTION', {
      draft: {
        activeteam: 3,
        team2: {pick0_id: 26, pick0_class: 'lion', pick1_id: 0, ban0_id: 14},
        team3: {home_team: true, pick0_id: 5},
      },
      events: [
        {event_type: 'chat_message', game_time: 1, message: 'secret words'},
        {event_type: 'generic_event', game_time: 2, data: '{broken'},
        {
          event_type: 'generic_event',
          game_time: 690,
          data: '{"type":"CHAT_MESSAGE_MINIBOSS_KILL"}',
        },
      ],
    }),
  );
  expect(digest.game).toMatchObject({
    allies: [5],
    enemies: [26],
    bans: [14],
    heroId: null,
    events: [{kind: 'tormentorKilled', clockSec: 590}],
  });
  expect(JSON.stringify(digest)).not.toMatch(/secret/i);
  expect(
    digestOf(gamePost('POST_GAME', {}, {win_team: 'radiant'})).game.result,
  ).toBe('loss');
});

test('an odd block costs only itself', () => {
  const block = fc.constantFrom('hero', 'items', 'draft', 'minimap', 'events');
  fc.assert(
    fc.property(block, fc.jsonValue(), (name, value) => {
      const {game} = digestOf(gamePost('GAME_IN_PROGRESS', {[name]: value}));
      expect(game.clockSec).toBe(600);
    }),
    {seed: 8},
  );
});

test('refuses bad posts, and goes on listening', async () => {
  const {url, post, postText, digests} = await listening();
  const good = gamePost('GAME_IN_PROGRESS');
  expect(await post(good, 'theirs')).toBe(401);
  expect(await postText('{"map":')).toBe(400);
  expect(await post({map: {game_state: 7}})).toBe(400);
  expect(await post(gamePost('PRE_GAME', {}, {clock_time: 1e9}))).toBe(400);
  expect(await post({...good, padding: 'x'.repeat(1_050_000)})).toBe(413);
  expect(digests).toEqual([]);
  expect(await post(good)).toBe(200);
  expect(digests).toHaveLength(1);
  await expect(
    listenToGame(Number(new URL(url).port), 'ours', () => {}),
  ).rejects.toThrow(/is in use/);
});

test("an outage loses neither a Roshan kill nor the game's end", async () => {
  const relay = new Relay();
  const roshan = {events: [{event_type: 'roshan_killed', game_time: 700}]};
  relay.offer(digestOf(gamePost('GAME_IN_PROGRESS', roshan)));
  const send = vi.fn().mockRejectedValueOnce(new BackendError(0, 'Away.'));
  const running = relay.run(
    send,
    () => {},
    ({game}) => game === null,
  );
  relay.offer(digestOf(gamePost('GAME_IN_PROGRESS', {}, {clock_time: 700})));
  relay.offer(digestOf(gamePost('POST_GAME')));
  relay.offer(digestOf({}));
  await running;
  expect(send.mock.calls.slice(1).map(([{game}]) => game)).toMatchObject([
    {clockSec: 700, events: [{kind: 'roshanKilled', clockSec: 600}]},
    {phase: 'ended'},
    null,
  ]);
});

test('the demo is valid, labelled, and names no match to import', () => {
  const games = demoOf(null).digests.map(each => FeedDigest.parse(each).game);
  expect(games.every(game => game.simulated && !game.matchId)).toBe(true);
  expect([...new Set(games.map(game => game.phase))]).toEqual([
    'draft',
    'in_game',
    'ended',
  ]);
});

test('an Arcade game is no game, but Demo Hero is', () => {
  const gameIn = customgamename =>
    digestOf(gamePost('GAME_IN_PROGRESS', {}, {customgamename})).game;
  expect(gameIn('1613886175')).toBeNull();
  expect(gameIn('')).not.toBeNull();
  expect(gameIn('game/dota_addons/hero_demo')).not.toBeNull();
});
