import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {readMatch, UnusableMatchError} from '@gma/analysis';
import {listMatchFiles} from '@gma/match-files';
import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {HAS_REAL_DATA, REAL_DATA_DIR} from '../../../../tools/data/realMatches';
import {GAME_PATTERNS} from '../../../../tools/faults/gamePatterns';
import {DAY_MS, HOUR_MS} from '../core/clock';
import {tempFolder} from './support/tempFolder';
import {TEST_NOW, testServer} from './support/testServer';

const PLAYER = 4001;
const MATCHES = Number(process.env.DAMAGED_MATCHES ?? 16);
const VALUES = [
  undefined,
  null,
  0,
  -1,
  0.5,
  131,
  99_999,
  2 ** 31,
  1e308,
  '',
  'constructor',
  'a\0',
  '\ud800',
  [],
  {},
];
const DAMAGES = fc.array(
  fc.record({
    /** The player's own line, another's, or anywhere. */
    seat: fc.constantFrom(0, 0, 7, null),
    path: fc.array(fc.nat(), {minLength: 1, maxLength: 4, size: 'max'}),
    value: fc.constantFrom(...VALUES),
  }),
  {minLength: 30, maxLength: 30},
);

/** Keeps only damage that the reader lets through, so that it reaches the analysis. */
function damage(payload, {seat, path, value}) {
  let parent = payload.players?.[seat] ?? payload;
  for (const [depth, step] of path.entries()) {
    const keys = Object.keys(parent);
    const key = keys[step % keys.length];
    const child = parent[key];
    if (depth === path.length - 1 || typeof child !== 'object' || !child) {
      parent[key] = structuredClone(value);
      if (!isReadable(payload)) {
        parent[key] = child;
      }
      return;
    }
    parent = child;
  }
}

function isReadable(payload) {
  try {
    return Boolean(readMatch(payload));
  } catch (error) {
    expect(error).toBeInstanceOf(UnusableMatchError);
    return false;
  }
}

function realPayloads() {
  return listMatchFiles(join(REAL_DATA_DIR, 'matches'))
    .slice(0, MATCHES)
    .map(path => JSON.parse(String(gunzipSync(readFileSync(path)))));
}

async function reviewDamaged(payloads) {
  const matchesDir = tempFolder();
  fc.sample(DAMAGES, {seed: 1, numRuns: MATCHES, unbiased: true}).forEach(
    (damages, n) => {
      const payload = structuredClone(payloads[n % payloads.length]);
      payload.match_id = 7_000_000_000 + n;
      payload.start_time = (Date.parse(TEST_NOW) - (n + 2) * HOUR_MS) / 1000;
      payload.players[0].account_id = PLAYER;
      damages.forEach(each => damage(payload, each));
      writeFileSync(join(matchesDir, `${n}.json`), JSON.stringify(payload));
    },
  );
  writeFileSync(join(matchesDir, 'cut.json'), '{"match_id": 1, "players": [');
  const server = await testServer({matchesDir});
  const logged = vi.spyOn(server.ctx.log, 'error');
  const player = await server.player(PLAYER);
  await player.post('/local/plan', {plan: 'pro'});
  const games = await player.allMatches();
  expect(games.length).toBeGreaterThan(MATCHES / 3);

  const reviews = [];
  for (const {id: matchId} of games) {
    await player.get(`/matches/${matchId}`);
    await player.get(`/coach/games/${matchId}`);
    reviews.push(await player.post('/reviews', {matchId}));
  }
  // Ends every wait for a replay, and closes the week.
  await server.advance(7 * DAY_MS);
  for (const {id} of reviews) {
    const review = await player.get(`/reviews/${id}`);
    expect(review.status).toBe('ready');
    const answer = await player.post(`/reviews/${id}/chat`, {
      text: 'How was my farm?',
    });
    expect(JSON.stringify([review, answer])).not.toMatch(
      /NaN|undefined|Infinity|\[object/,
    );
  }
  await player.get('/stats');
  await player.get('/coach');
  expect((await player.get('/reports')).reports).not.toEqual([]);
  expect(logged.mock.calls).toEqual([]);
}

test('damaged sample matches are skipped, or imported and reviewed', () =>
  reviewDamaged(GAME_PATTERNS));

test.skipIf(!HAS_REAL_DATA)(
  'damaged real matches are skipped, or imported and reviewed (needs the real matches)',
  () => reviewDamaged(realPayloads()),
);
