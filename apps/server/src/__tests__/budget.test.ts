import fc from 'fast-check';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../core/clock';
import {matchDataServer} from '../core/upstream';
import {spend} from '../core/upstream/spend';
import {spendingIn} from '../features/import/spending';
import {sourcedServer} from './support/sourcedServer';

const URGENCIES = ['waiting', 'poll', 'backfill'] as const;
const limits = [
  {name: 'minute', windowMs: MINUTE_MS, calls: 60},
  {name: 'day', windowMs: DAY_MS, calls: 300},
];

test('no mix of calls passes a limit, and the more urgent never waits longer', () => {
  const call = fc.record({
    afterMs: fc.oneof(fc.nat(500), fc.nat(500), fc.nat(MINUTE_MS)),
    cost: fc.constantFrom(1, 10),
    urgency: fc.constantFrom(...URGENCIES),
  });
  fc.assert(
    fc.property(
      fc.nat(DAY_MS),
      fc.array(call, {minLength: 150, maxLength: 300}),
      (now, calls) => {
        let spending = {};
        const totals = new Map();
        for (const {afterMs, cost, urgency} of calls) {
          now += afterMs;
          const waits = URGENCIES.map(
            each => spend(spending, {limits, cost, urgency: each}, now).waitMs,
          );
          expect(waits).toEqual(waits.toSorted((a, b) => a - b));
          const after = spend(spending, {limits, cost, urgency}, now).spending;
          for (const {name, windowMs, calls: most} of after ? limits : []) {
            const key = name + Math.floor(now / windowMs);
            totals.set(key, (totals.get(key) ?? 0) + cost);
            expect(totals.get(key)).toBeLessThanOrEqual(most);
          }
          spending = after ?? spending;
        }
      },
    ),
    {seed: 1, numRuns: 30},
  );
});

test.each([
  ['backfill', 0.6],
  ['poll', 0.9],
] as const)('endless %s calls leave part of the day', (urgency, share) => {
  let [spending, calls] = [{}, 0];
  for (let now = 0; now < DAY_MS;) {
    const outcome = spend(spending, {limits, cost: 1, urgency}, now);
    spending = outcome.spending ?? spending;
    calls += outcome.spending ? 1 : 0;
    now += outcome.waitMs;
  }
  expect(calls / 300).toBeCloseTo(share, 1);
  expect(calls / 300).toBeLessThanOrEqual(share);
});

test("processes share one day's budget, and an upstream's own refusal ends it", async () => {
  const server = await sourcedServer('none');
  const ctx = server.ctx();
  const env = {...server.env('server'), MATCH_DATA_CALLS_PER_DAY: '20'};
  const [one, other] = [1, 2].map(() =>
    matchDataServer({
      ...ctx,
      config: {...ctx.config, env},
      updateSpending: spendingIn(ctx.db),
    }),
  );
  const ask = (upstream, urgency = 'waiting') =>
    upstream.get('/players/1/matches', {schema: z.array(z.unknown()), urgency});
  await Promise.allSettled(
    Array.from({length: 30}, (_, index) => ask(index % 2 ? one : other)),
  );
  expect(server.data.calls).toHaveLength(20);

  server.clock.set(server.clock.after(13 * HOUR_MS));
  await ask(one);
  server.data.fault = () => ({
    status: 429,
    body: {error: 'daily api limit exceeded'},
  });
  await expect(ask(one)).rejects.toThrow('budget');
  await expect(ask(other)).rejects.toThrow('budget');
  expect(server.data.calls).toHaveLength(22);
});

test('in an outage background calls rest, a waiting player is still tried, and no redirect is followed', async () => {
  const server = await sourcedServer('none');
  const ctx = server.ctx();
  const env = {...server.env('server'), MATCH_DATA_CALLS_PER_MINUTE: '9000'};
  const upstream = matchDataServer({...ctx, config: {...ctx.config, env}});
  const ask = urgency =>
    upstream.get('/players/1/matches', {schema: z.unknown(), urgency});
  server.data.fault = () => ({status: 503});
  for (let poll = 0; poll < 12; poll++) {
    await expect(ask('poll')).rejects.toThrow(/503|down/);
  }
  expect(server.data.calls).toHaveLength(25);

  server.data.fault = () => ({
    status: 302,
    headers: {location: server.steam.url},
  });
  await expect(ask('waiting')).rejects.toThrow(
    '/players/{id}/matches: HTTP 302',
  );
  expect(server.steam.calls).toEqual([]);
});

test("one player's refreshes cannot spend everybody's budget", async () => {
  const server = await sourcedServer('steam');
  const [eager, calm] = [await server.signIn(1), await server.signIn(2)];
  for (let pull = 0; pull < 20; pull++) {
    await eager.post('/import/refresh');
  }
  expect((await eager.send('POST', '/import/refresh')).status).toBe(429);
  await calm.post('/import/refresh');
});

test("one player's day of refreshes takes a tenth of the calls, and everyone's games still arrive", async () => {
  const server = await sourcedServer('server', {
    MATCH_DATA_CALLS_PER_DAY: '2000',
    MATCH_DATA_CALLS_PER_MINUTE: '9000',
  });
  const {world, data, clock} = server;
  const lastMonth = clock.after(-30 * DAY_MS);
  world.playHistory([1], 2, lastMonth);
  world.playHistory([2], 100, clock.after(-40 * DAY_MS));
  const eager = await server.player(1);
  for (let pull = 0; pull < 110; pull++) {
    await server
      .ctx()
      .source.history(1, null, 'waiting')
      .catch(() => {});
  }
  expect([
    ...data.callsTo('/players/'),
    ...data.callsTo('/api/matches/'),
  ]).toHaveLength(200);
  expect(await eager.refresh()).toMatchObject({sourceDown: false});
  expect(data.callsTo('/refresh').length).toBeLessThan(105);

  const newcomer = await server.player(2);
  expect(await newcomer.get('/import')).toMatchObject({
    imported: 100,
    sourceDown: false,
  });
  world.play([1], clock.now());
  await server.advance(10 * MINUTE_MS);
  expect(await eager.get('/import')).toMatchObject({imported: 3});
});
