import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, onTestFinished, test, vi} from 'vitest';
import {startApnsStandIn} from '../../../../tools/faults/apnsStandIn';
import {MINUTE_MS, SECOND_MS} from '../core/clock';
import {readConfig} from '../core/config';
import {isOutage} from '../core/database';
import {PUBLIC} from '../core/http';
import {startServer} from '../server';
import {clientOf, PATIENCE, signInAt} from './support/client';
import {freshDatabase, POSTGRES_URL} from './support/databases';
import {ScriptedSource} from './support/ScriptedSource';
import {sourcedServer} from './support/sourcedServer';
import {testServer} from './support/testServer';

const PRODUCTION = {
  PUBLIC_URL: 'https://coach.example.test',
  HOST: '127.0.0.1',
};
const METRICS_TOKEN = 'a-token-for-the-scraper';
const source = new ScriptedSource();
const [match] = source.addHistory([1], 1);

async function reading(client, series: string) {
  const lines = (await client.get('/metrics')).split('\n');
  return Number(
    lines.find(line => line.startsWith(`${series} `))?.slice(series.length),
  );
}

test('metrics show how long jobs wait, and what requests took', async () => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  const job = {name: 'held', concurrency: 1, run: () => held};
  const server = await testServer({features: [{name: 'test', jobs: [job]}]});
  onTestFinished(() => release());
  await server.ctx.jobs.enqueue(server.ctx.db, job, [{}, {}, {}]);
  await vi.waitFor(
    async () =>
      expect(
        await reading(server, 'gma_queue_waiting_jobs{queue="held"}'),
      ).toBe(2),
    PATIENCE,
  );
  expect(
    await reading(server, 'gma_queue_age_seconds{queue="held"}'),
  ).toBeGreaterThan(0);
  release();
  await server.settle();
  expect(await reading(server, 'gma_queue_age_seconds{queue="held"}')).toBe(0);
  expect(
    await reading(
      server,
      'gma_job_duration_seconds_count{queue="held",outcome="done"}',
    ),
  ).toBe(3);

  await server.send('GET', '/matches/123');
  expect(
    await reading(
      server,
      'gma_request_duration_seconds_count{method="GET",route="/matches/:id",status="401"}',
    ),
  ).toBe(1);
});

test("metrics show what is spent of an upstream's budget", async () => {
  const server = await sourcedServer('server', {
    MATCH_DATA_CALLS_PER_DAY: '1000',
  });
  await server.signIn(1);
  await vi.waitFor(async () => {
    const share = await reading(
      server,
      'gma_upstream_budget_used_ratio{upstream="match_data",window="day"}',
    );
    expect(share).toBeGreaterThan(0);
    expect(share).toBe(server.data.calls.length / 1000);
  }, PATIENCE);
});

test('metrics show how late a new game is noticed, and its push accepted', async () => {
  const apns = await startApnsStandIn();
  onTestFinished(apns.close);
  const own = new ScriptedSource();
  const server = await testServer({source: own, env: apns.env});
  const player = await server.player(1);
  await player.post('/local/plan', {plan: 'pro'});
  await player.ok('PUT', '/notifications/device', {token: 'ab'.repeat(32)});
  await server.advance(MINUTE_MS);
  own.add([1], server.ctx.clock.after(-20 * SECOND_MS));
  await player.refresh();
  await server.settle();
  expect(await reading(server, 'gma_new_game_delay_seconds_count')).toBe(1);
  expect(
    await reading(server, 'gma_new_game_delay_seconds_sum'),
  ).toBeGreaterThanOrEqual(20);
  expect(
    await reading(
      server,
      'gma_notification_delay_seconds_count{kind="review_ready"}',
    ),
  ).toBe(1);
});

test('in production, metrics need their token, and without one do not exist', async () => {
  const closed = await testServer({source, env: PRODUCTION});
  expect((await closed.send('GET', '/metrics')).status).toBe(404);
  await closed.close();

  const server = await testServer({
    source,
    env: {...PRODUCTION, METRICS_TOKEN},
  });
  const status = async token =>
    (await clientOf(() => server.url, token).send('GET', '/metrics')).status;
  expect(await status(undefined)).toBe(401);
  expect(await status(`${METRICS_TOKEN}x`)).toBe(401);
  expect(await status(METRICS_TOKEN)).toBe(200);
});

test('the request limit counts each user apart, and spares the probes', async () => {
  const server = await testServer({source, env: {REQUESTS_PER_MINUTE: '3'}});
  const [eager, calm] = [await server.signIn(1), await server.signIn(2)];
  for (let call = 0; call < 3; call++) {
    await eager.get('/me');
  }
  const refusal = await eager.send('GET', '/goals');
  expect(refusal).toMatchObject({
    status: 429,
    body: {error: {code: 'too_many_requests'}},
  });
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);

  expect((await server.send('GET', '/me')).status).toBe(401);
  expect((await server.send('GET', '/me')).status).toBe(429);
  await calm.get('/me');
  await server.get('/health');
  await server.get('/ready');
  expect(readConfig({}).requestsPerMinute).toBeUndefined();
  expect(readConfig(PRODUCTION).requestsPerMinute).toBe(6000);
});

test.each([
  [undefined, [401, 401, 429]],
  ['10.0.0.0/8, 192.0.2.1', [401, 429, 429]],
  ['None', [401, 429, 429]],
])(
  'with TRUSTED_PROXIES=%s, only a trusted proxy names the client',
  async (TRUSTED_PROXIES, expected) => {
    const server = await testServer({
      source,
      env: {...PRODUCTION, REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES},
    });
    const statuses = [];
    // A client can put anything before the address that the proxy adds.
    for (const chain of ['192.0.2.7', '192.0.2.8', '192.0.2.9, 192.0.2.8']) {
      const reply = await fetch(`${server.url}/me`, {
        headers: {'x-forwarded-for': chain},
      });
      statuses.push(reply.status);
    }
    expect(statuses).toEqual(expected);
  },
);

test('the log holds no token, sign-in code or query', async () => {
  const written = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => written.mockRestore());
  const server = await testServer({source, env: {LOG_LEVEL: 'debug'}});
  const player = await server.player(1);
  await player.send('GET', '/nowhere?code=secret-code');
  await server.send('POST', '/session', {code: 'secret-code'});
  await server.close();

  const lines = written.mock.calls.map(([line]) => String(line));
  expect(lines.map(line => JSON.parse(line).req?.url)).toContain('/nowhere');
  expect(lines.join()).not.toContain('secret-code');
  expect(lines.join()).not.toContain(player.token);
});

test('open goals stop at 20, however many are sent at once', async () => {
  const player = await (await testServer({source})).signIn(1);
  const goal = {metric: 'custom', windowGames: 5};
  const replies = await Promise.all(
    Array.from({length: 22}, (_, n) =>
      player.send('POST', '/goals', {...goal, label: `Buy ${n} wards`}),
    ),
  );
  expect(replies.flatMap(({body}) => body.error?.code ?? [])).toEqual([
    'too_many_goals',
    'too_many_goals',
  ]);
  expect((await player.get('/goals')).goals).toHaveLength(20);
});

test('closing lets a request finish, and hands an interrupted job to the next process', async () => {
  const seen = [];
  const job = {
    name: 'slow',
    concurrency: 1,
    async run(ctx) {
      seen.push('job');
      if (seen.length < 3) {
        await ctx.pause(MINUTE_MS);
      }
    },
  };
  const routes = (api, ctx) =>
    void api.get('/slow', {config: PUBLIC}, async () => {
      seen.push('request');
      await once(ctx.closing, 'abort');
      return sleep(100, 'finished');
    });
  const server = await testServer({
    features: [{name: 'test', jobs: [job], routes}],
  });
  await server.ctx.jobs.enqueue(server.ctx.db, job, [{}]);
  const reply = server.get('/slow');
  await vi.waitFor(() => expect(seen).toHaveLength(2), PATIENCE);
  await server.restart();
  expect(await reply).toBe('finished');
  await server.settle();
  expect(seen.toSorted()).toEqual(['job', 'job', 'request']);
});

test('a lost or full database is an outage, and a bad query or a lost upstream is not', () => {
  const coded = code =>
    new Error('', {cause: Object.assign(new Error(), {code})});
  expect(
    ['53100', '57P01', '23505', 'ECONNREFUSED'].map(coded).map(isOutage),
  ).toEqual([true, true, false, false]);
  expect(isOutage(new Error('Connection terminated unexpectedly'))).toBe(true);
});

test('a worker needs PostgreSQL', async () => {
  await expect(
    startServer({role: 'worker', port: 0, dataDir: '', env: {}}),
  ).rejects.toThrow('DATABASE_URL');
});

test.skipIf(!POSTGRES_URL)(
  'an API process leaves its jobs to a worker, which serves no API (needs TEST_DATABASE_URL)',
  async () => {
    const {env, drop} = await freshDatabase();
    onTestFinished(drop);
    async function start(role) {
      const running = await startServer(
        {role, port: 0, dataDir: '', env},
        {source},
      );
      onTestFinished(running.close);
      return {...running, ...clientOf(() => running.url)};
    }
    const api = await start('api');
    const player = await signInAt(() => api.url, 1);
    await player.post('/import/refresh');
    await vi.waitFor(
      async () =>
        expect(
          await reading(api, 'gma_queue_age_seconds{queue="import.look"}'),
        ).toBeGreaterThan(1),
      PATIENCE,
    );

    const worker = await start('worker');
    await player.importDone();
    expect((await player.review(match.id)).status).toBe('ready');
    await worker.get('/ready');
    for (const path of ['/me', '/docs', '/openapi.json']) {
      expect((await worker.send('GET', path)).status).toBe(404);
    }
  },
);
