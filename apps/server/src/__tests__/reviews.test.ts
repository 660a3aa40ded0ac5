import {MatchDetail, ReadyReview} from '@gma/contract';
import {expect, test} from 'vitest';
import {DAY_MS, MINUTE_MS} from '../core/clock';
import {reviewFailed, reviewReady} from '../features/reviews/hooks';
import {ScriptedSource} from './support/ScriptedSource';
import {recorder, TEST_NOW, testServer} from './support/testServer';

const used = async player => (await player.get('/me')).reviewsUsedThisMonth;

test('a sample player gets a list, a detail and a review', async () => {
  const server = await testServer();
  const [{accountId}] = await server.ctx.source.players();
  const player = await server.player(accountId);
  expect(player.user.simulated).toBe(true);
  const [{replay, reviewed, ...row}] = await player.allMatches();
  expect({replay, reviewed}).toEqual({replay: 'parsed', reviewed: false});
  const review = ReadyReview.parse(await player.review(row.id));
  const detail = MatchDetail.parse(await player.get(`/matches/${row.id}`));
  expect(detail).toMatchObject({
    ...row,
    review: {id: review.id, status: 'ready'},
  });
  expect((await player.allMatches())[0].reviewed).toBe(true);
  expect(detail.scoreboard).toHaveLength(10);
  expect(detail.items.length).toBeGreaterThan(0);
  expect(review).toMatchObject({
    heroId: row.hero,
    imp: row.imp,
    position: row.position,
  });
  const heroes = (await player.get('/heroes')).heroes;
  expect(heroes.find(hero => hero.id === row.hero).name).toBe(review.heroName);
});

test('ten simultaneous requests from a free player yield three reviews, until the 1st', async () => {
  const source = new ScriptedSource();
  const history = source.addHistory([1], 10);
  const server = await testServer({source});
  const player = await server.player(1);
  const ask = match => player.send('POST', '/reviews', {matchId: match.id});
  const replies = await Promise.all(history.map(ask));
  expect(replies.map(reply => reply.status).sort()).toEqual([
    200,
    200,
    200,
    ...Array(7).fill(403),
  ]);

  const granted = replies.findIndex(reply => reply.status === 200);
  const refused = history[replies.findIndex(reply => reply.status === 403)];
  expect((await ask(history[granted])).body.id).toBe(replies[granted].body.id);
  await server.setClock('2026-03-31T23:58:00Z');
  expect((await ask(refused)).body.error.code).toBe('quota_exceeded');
  await server.setClock('2026-04-01T00:00:00Z');
  const again = await Promise.all([refused, refused, refused].map(ask));
  expect(new Set(again.map(reply => reply.body.id)).size).toBe(1);
  expect(await player.get('/me')).toMatchObject({
    reviewsUsedThisMonth: 1,
    quotaResetAt: '2026-05-01T00:00:00.000Z',
  });
});

test("only a subscriber's new game is reviewed unasked, and they have no limit", async () => {
  const source = new ScriptedSource();
  const history = source.addHistory([1, 2], 4);
  const ready = recorder(reviewReady);
  const server = await testServer({source, features: [ready]});
  const subscriber = await server.signIn(1);
  await subscriber.post('/local/plan', {plan: 'pro'});
  await subscriber.refresh();
  await server.player(2);
  const match = source.add([1, 2], TEST_NOW);
  source.add([1, 2], '2026-01-01');
  await server.advance(10 * MINUTE_MS);
  expect(ready.events).toMatchObject([
    {user: {accountId: 1}, matchId: match.id},
  ]);

  for (const {id} of history) {
    expect((await subscriber.review(id)).status).toBe('ready');
  }
  await subscriber.post('/local/plan', {plan: 'free'});
  expect((await subscriber.review(match.id)).status).toBe('ready');
  expect(await used(subscriber)).toBe(0);
});

test('a review waits 30 minutes for a replay, and a later timeline upgrades it free', async () => {
  const source = new ScriptedSource();
  const [soon, late, expired] = [TEST_NOW, TEST_NOW, '2026-02-01'].map(end =>
    source.add([1], end),
  );
  const [parseSoon, parseLate] = [soon, late, expired].map(match =>
    source.withholdTimeline(match),
  );
  const ready = recorder(reviewReady);
  const server = await testServer({source, features: [ready]});
  const player = await server.player(1);
  expect(new Set(source.parsesRequested)).toEqual(new Set([soon.id, late.id]));
  expect((await player.review(expired.id)).depth).toBe('scoreboard');

  const first = await player.post('/reviews', {matchId: soon.id});
  const second = await player.post('/reviews', {matchId: late.id});
  const read = ({id}) => player.get(`/reviews/${id}`);
  await server.settle();
  expect(await read(first)).toMatchObject({
    status: 'pending',
    waitingForReplay: true,
  });
  parseSoon();
  await server.advance(28 * MINUTE_MS);
  expect(await read(first)).toMatchObject({status: 'ready', depth: 'full'});
  expect((await read(second)).status).toBe('pending');
  await server.advance(2 * MINUTE_MS);
  expect(await read(second)).toMatchObject({
    status: 'ready',
    depth: 'scoreboard',
  });
  expect((await player.get(`/matches/${late.id}`)).replayExpected).toBe(true);

  parseLate();
  await server.advance(DAY_MS);
  const upgraded = await read(second);
  expect(upgraded.depth).toBe('full');
  expect(await player.get(`/matches/${late.id}`)).toMatchObject({
    depth: 'full',
    imp: upgraded.imp,
  });
  expect(ready.events.map(event => event.isUpgrade)).toEqual([
    false,
    false,
    false,
    true,
  ]);
  expect(await used(player)).toBe(3);
});

test('a failed review frees its place, and asking again retries it', async () => {
  const source = new ScriptedSource();
  const [match] = source.addHistory([1], 1);
  let isBroken = true;
  const failed = recorder(reviewFailed);
  const fault = {
    name: 'fault',
    hooks: [
      reviewReady.subscribe(async () => {
        if (isBroken) {
          throw new Error('A fault for the test');
        }
      }),
    ],
  };
  const server = await testServer({
    source,
    features: [fault, failed],
    env: {LOG_LEVEL: 'silent'},
  });
  const player = await server.player(1);
  const review = await player.review(match.id);
  expect(review).toMatchObject({status: 'failed', mistakes: []});
  expect([await used(player), failed.events.length]).toEqual([0, 1]);

  isBroken = false;
  expect(await player.review(match.id)).toMatchObject({
    id: review.id,
    status: 'ready',
    error: null,
  });
  expect(await used(player)).toBe(1);
});
