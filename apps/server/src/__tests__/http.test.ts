import {writeFileSync} from 'node:fs';
import {get} from 'node:http';
import {join} from 'node:path';
import {ErrorReply} from '@gma/contract';
import fc from 'fast-check';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {readConfig} from '../core/config';
import {ScriptedSource} from './support/ScriptedSource';
import {tempFolder} from './support/tempFolder';
import {sharedServer, testServer} from './support/testServer';

const source = new ScriptedSource();
const [own] = source.addHistory([1], 1);
const [shared] = source.addHistory([1, 2], 1);
let server;
beforeAll(async () => {
  server = await sharedServer({source});
});
afterAll(() => server.close());

/** `fetch` does not let a caller set `Host`. */
const statusWith = (url, headers) =>
  new Promise(resolve =>
    get(`${url}/health`, {headers}, reply =>
      resolve(reply.resume().statusCode),
    ),
  );

describe('access', () => {
  test('the API document and its page are served', async () => {
    expect((await server.get('/openapi.json')).paths).toHaveProperty([
      '/matches',
    ]);
    expect(await server.get('/docs')).toContain('swagger');
  });

  test("one user can never read another's records", async () => {
    const [owner, other] = [await server.player(1), await server.player(2)];
    const review = await owner.review(shared.id);
    expect((await other.send('GET', `/reviews/${review.id}`)).status).toBe(404);
    expect((await other.send('GET', `/matches/${own.id}`)).status).toBe(404);
    expect(
      (await other.send('POST', '/reviews', {matchId: own.id})).status,
    ).toBe(404);
    expect((await other.allMatches()).map(row => row.id)).toEqual([shared.id]);
    expect(await other.get(`/matches/${shared.id}`)).toMatchObject({
      slot: 1,
      review: null,
    });
    expect((await other.get('/me')).reviewsUsedThisMonth).toBe(0);
  });

  test('local mode refuses foreign hosts and origins', async () => {
    const {port} = new URL(server.url);
    const status = headers => statusWith(server.url, headers);
    expect(await status({host: `localhost:${port}`, origin: server.url})).toBe(
      200,
    );
    for (const host of ['example.test', `localhost.example.test:${port}`]) {
      expect(await status({host})).toBe(403);
    }
    for (const origin of [
      'https://example.test',
      'null',
      'http://localhost:1',
    ]) {
      expect(await status({origin})).toBe(403);
    }
    expect(readConfig({HOST: '0.0.0.0'}).host).toBe('127.0.0.1');
  });
});

describe('production', () => {
  const env = {PUBLIC_URL: 'https://coach.example.test', HOST: '127.0.0.1'};

  test('has no stand-ins', async () => {
    const production = await testServer({source, env});
    expect(
      (await production.send('POST', '/session', {playerId: '1'})).status,
    ).toBe(400);
    expect(
      (await production.send('POST', '/local/clock', {now: '2026-01-01'}))
        .status,
    ).toBe(404);
    expect(
      (await production.send('POST', '/local/plan', {plan: 'pro'})).status,
    ).toBe(404);
    expect((await production.send('GET', '/local/sign-in')).status).toBe(404);
    expect(await statusWith(production.url, {host: 'coach.example.test'})).toBe(
      200,
    );
  });

  test('stops without a match source, and a bad setting is named', async () => {
    await expect(testServer({env})).rejects.toThrow(
      'STEAM_API_KEY or MATCH_DATA_URL',
    );
    expect(() => readConfig({PUBLIC_URL: 'coach'})).toThrow('PUBLIC_URL');
    expect(readConfig({PUBLIC_URL: ' '}).isLocal).toBe(true);
  });
});

describe('bad input', () => {
  test.each([
    ['GET', '/nowhere', undefined, 404],
    ['GET', '/matches/%E0%A4%A', undefined, 400],
    ['GET', '/matches?limit=201', undefined, 400],
    ['GET', '/matches?cursor=abc', undefined, 400],
    ['GET', '/matches?cursor=%00', undefined, 400],
    ['GET', '/matches/99999999999999999999', undefined, 400],
    ['GET', '/matches/9007199254740991', undefined, 404],
    ['GET', '/reviews/not-an-id', undefined, 400],
    ['POST', '/reviews', undefined, 400],
    ['POST', '/reviews', {matchId: 1e300}, 400],
    ['POST', '/session', {playerId: '1\0'}, 400],
    ['POST', '/session', {code: 'x'.repeat(100_000)}, 413],
    ['POST', '/local/clock', {now: 'tomorrow'}, 400],
    ['POST', '/local/clock', {now: '0000-01-01T00:00:00Z'}, 400],
  ])(
    '%s %s is refused in the one error shape',
    async (method, path, body, status) => {
      const reply = await (await server.signIn(1)).send(method, path, body);
      expect(reply.status).toBe(status);
      expect(ErrorReply.safeParse(reply.body).success).toBe(true);
    },
  );

  test('an address past the limit is refused in that shape too', async () => {
    const reply = await server.send('GET', `/matches?${'x'.repeat(20_000)}`);
    expect([reply.status, reply.body.error.code]).toEqual([
      431,
      'headers_too_large',
    ]);
  });

  test('never causes a 500', async () => {
    const player = await server.signIn(3);
    const text = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.stringMatching(/^\d{1,20}(-\d{1,20})?$/),
    );
    await fc.assert(
      fc.asyncProperty(
        text,
        fc.oneof(text, fc.jsonValue()),
        async (typed, value) => {
          const part = encodeURIComponent(typed);
          const replies = await Promise.all([
            player.send('GET', `/matches/${part}`),
            player.send('GET', `/matches?cursor=${part}`),
            player.send('GET', `/reviews/${part}`),
            player.send('POST', '/reviews', {matchId: value}),
            player.send('POST', '/session', {playerId: value, timeZone: typed}),
            player.send('POST', '/session', {code: typed, verifier: value}),
            player.send('PATCH', '/me', {timeZone: value}),
          ]);
          expect(Math.max(...replies.map(reply => reply.status))).toBeLessThan(
            500,
          );
        },
      ),
      {seed: 1, numRuns: 60},
    );
  });
});

test('the web build is served at the root and where sign-in returns', async () => {
  const webRoot = tempFolder();
  writeFileSync(join(webRoot, 'index.html'), 'the app');
  const web = await testServer({webRoot});
  expect(await web.get('/')).toBe('the app');
  expect(await web.get('/signed-in?code=1')).toBe('the app');
  expect((await web.send('GET', '/missing.js')).body.error.code).toBe(
    'not_found',
  );
});
