import {recordingsOf} from '@gma/analysis';
import {sampleMatch, samplePosts} from '@gma/sample-matches';
import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {DAY_MS} from '../core/clock';
import {deleteUser} from '../features/account/deleteUser';
import {games} from '../features/matches/tables';
import {recordings} from '../features/recordings/tables';
import {clientOf} from './support/client';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer, testServer} from './support/testServer';

const SIMULATED = sampleMatch(99_000_416_040);
const [RECORDING] = recordingsOf(samplePosts(SIMULATED, 6));

const source = new ScriptedSource();
let server;
let nextAccount = 700;
beforeAll(async () => {
  server = await sharedServer({source});
});
afterAll(() => server.close());

async function paired(on = server, accountId = ++nextAccount) {
  const player = await on.player(accountId);
  await player.post('/local/plan', {plan: 'ultimate'});
  const {pairCode: code} = await player.post('/live/pair');
  const {token} = await on.post('/live/companion', {code});
  return {player, accountId, companion: clientOf(() => on.url, token)};
}

const recordingIn = (match, accountId) => ({
  ...RECORDING,
  matchId: match.id,
  heroId: match.players.find(line => line.accountId === accountId).heroId,
});
const played = (...accounts) =>
  source.add(accounts, server.ctx.clock.after(-DAY_MS));
const storedBy = ({user}) =>
  server.ctx.db.$count(recordings, eq(recordings.userId, user.id));
const summariesOf = ({user}) =>
  server.ctx.db
    .select({summary: games.summary})
    .from(games)
    .where(eq(games.userId, user.id));

test('a recording that comes after the review upgrades it in place, for its user alone', async () => {
  const [own, mate] = [++nextAccount, ++nextAccount];
  const match = played(own, mate);
  const {player, companion} = await paired(server, own);
  const teammate = await server.player(mate);
  const before = await player.review(match.id);
  const theirs = await teammate.review(match.id);
  const theirSummaries = await summariesOf(teammate);
  expect(before.recaps).toEqual([]);

  const whole = recordingIn(match, own);
  const [first, ...rest] = whole.deaths;
  for (const deaths of [[first], rest, rest]) {
    await companion.post('/recordings', {...whole, deaths});
  }
  await server.settle();
  expect((await player.get(`/reviews/${before.id}`)).recaps).toHaveLength(
    whole.deaths.length,
  );
  expect((await player.get('/notifications')).notifications).toHaveLength(1);
  expect(await teammate.get(`/reviews/${theirs.id}`)).toEqual(theirs);
  expect(await summariesOf(teammate)).toEqual(theirSummaries);

  await deleteUser(server.ctx, player.user.id);
  expect(await storedBy(player)).toBe(0);
  expect((await companion.send('POST', '/recordings', whole)).status).toBe(401);
});

test('one that comes before its match is in the first review', async () => {
  const {player, accountId, companion} = await paired();
  const match = played(accountId);
  await companion.post('/recordings', recordingIn(match, accountId));
  await player.refresh();
  await server.settle();
  expect((await player.review(match.id)).recaps).toHaveLength(
    RECORDING.deaths.length,
  );
});

test("another hero's is not kept, a bad one is refused, and those without a match are bounded", async () => {
  const accountId = ++nextAccount;
  const match = played(accountId);
  const {player, companion} = await paired(server, accountId);
  const own = recordingIn(match, accountId);
  const status = async (body, client = companion) =>
    (await client.send('POST', '/recordings', body)).status;

  expect(await status({...own, heroId: own.heroId + 1})).toBe(204);
  expect(await status({...own, deaths: [{...own.deaths[0], health: []}]})).toBe(
    400,
  );
  expect(await status({...own, padding: 'x'.repeat(30_000)})).toBe(413);
  expect(await status(own, player)).toBe(401);
  expect(await storedBy(player)).toBe(0);

  await status(own);
  for (let matchId = 1; matchId <= 22; matchId++) {
    await status({...own, matchId, deaths: [], path: []});
  }
  expect(await storedBy(player)).toBe(21);
  expect(await companion.get('/recordings/demo')).toEqual({game: null});
});

test('a sample player has a recorded game, and the demo records and reviews another', async () => {
  const local = await testServer();
  const {player, companion} = await paired(local, 1001);
  const [sample] = await local.ctx.db.select().from(recordings);
  expect((await player.review(sample.matchId)).recaps.length).toBeGreaterThan(
    2,
  );

  const {game} = await companion.get('/recordings/demo');
  expect(game.matchId).not.toBe(sample.matchId);
  const [recording] = recordingsOf(
    samplePosts(sampleMatch(game.matchId), game.player),
  );
  await companion.post('/recordings', recording);
  await local.settle();
  const {review} = await player.get(`/matches/${game.matchId}`);
  expect((await player.get(`/reviews/${review.id}`)).recaps).toHaveLength(
    recording.deaths.length,
  );
});
