import {parsePlayerId} from '@gma/contract';
import fc from 'fast-check';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {MINUTE_MS} from '../core/clock';
import {hashOf} from '../core/secrets';
import {sessions} from '../features/auth/tables';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer} from './support/testServer';

const VERIFIER = 'known only to the app';
const START = `challenge=${hashOf(VERIFIER)}`;

const source = Object.assign(new ScriptedSource(), {
  players: async () =>
    Array.from({length: 99}, (_, index) => ({
      accountId: index + 1,
      name: '<script>alert("x")</script>',
      bracket: 6,
      games: 100 - index,
    })),
});
let server;
beforeAll(async () => {
  server = await sharedServer({source});
});
afterAll(() => server.close());

async function codeFor(player: string) {
  const {headers} = await server.send(
    'GET',
    `/local/sign-in?${START}&client=phone&player=${player}`,
  );
  expect(headers.get('location')).toMatch(/^gma:\/\/sign-in\?code=/);
  return new URL(headers.get('location')).searchParams.get('code');
}

describe('signing in', () => {
  test('the page lists players as text, caps the list, and can be cancelled', async () => {
    const page = await server.get(`/auth/start?${START}&client=web`);
    expect(page).not.toContain('<script>');
    expect(page).toContain('1 · Ancient · 100 games');
    expect(page.match(/<li>/g)).toHaveLength(30);
    expect(page).toContain('href="/signed-in?error=cancelled"');
  });

  test('a mistyped ID stays in its field, with the reason', async () => {
    const reply = await server.send(
      'GET',
      `/local/sign-in?${START}&client=web&player=%22%3Eabc`,
    );
    expect(reply.status).toBe(400);
    expect(reply.body).toContain('value="&quot;&gt;abc"');
    expect(reply.body).toContain(
      '&quot;&quot;&gt;abc&quot; is not a player ID',
    );
  });

  test('a code works once, and only with its verifier', async () => {
    const code = await codeFor('42');
    const redeem = verifier =>
      server.send('POST', '/session', {code, verifier});
    expect((await redeem('another app')).status).toBe(401);
    expect((await redeem(undefined)).status).toBe(401);
    expect((await redeem(VERIFIER)).body.user).toMatchObject({
      playerId: '42',
      displayName: 'Name 42',
      plan: 'free',
    });
    expect((await redeem(VERIFIER)).status).toBe(401);
  });

  test('a code expires', async () => {
    const code = await codeFor('42');
    server.ctx.clock.set(server.ctx.clock.after(6 * MINUTE_MS));
    const reply = await server.send('POST', '/session', {
      code,
      verifier: VERIFIER,
    });
    expect(reply.body.error.code).toBe('bad_code');
  });

  test('simultaneous first sign-ins make one user, and no token is stored', async () => {
    const devices = await Promise.all([1, 2, 3].map(() => server.signIn(43)));
    expect(new Set(devices.map(device => device.user.id)).size).toBe(1);
    const stored = JSON.stringify(await server.ctx.db.select().from(sessions));
    expect(stored).not.toContain(devices[0].token);
  });

  test('signing out ends that session alone', async () => {
    const [phone, tablet] = [await server.signIn(44), await server.signIn(44)];
    await phone.ok('DELETE', '/session');
    expect((await phone.send('GET', '/me')).status).toBe(401);
    expect((await tablet.send('GET', '/me')).status).toBe(200);
  });

  test('an outage neither blocks a sign-in nor forgets the profile', async () => {
    await server.signIn(45);
    source.isDown = true;
    const [known, unknown] = [await server.signIn(45), await server.signIn(46)];
    source.isDown = false;
    expect(known.user.displayName).toBe('Name 45');
    expect(unknown.user.displayName).toBe('Player 46');
  });

  test('the time zone is kept, and only a real one replaces it', async () => {
    const player = await server.signIn(47, 'Asia/Kolkata');
    expect((await server.signIn(47, 'Mars/Base')).user.timeZone).toBe(
      'Asia/Kolkata',
    );
    const change = timeZone => player.send('PATCH', '/me', {timeZone});
    expect((await change(' pacific/auckland ')).body.timeZone).toBe(
      'Pacific/Auckland',
    );
    expect((await change('constructor')).status).toBe(400);
  });
});

describe('player IDs', () => {
  test('every way of writing an account gives that account', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 2 ** 32 - 2}), id => {
        const steamId = BigInt(id) + 76561197960265728n;
        for (const typed of [
          id,
          ` ${id}\n`,
          id.toLocaleString('fr'),
          `\uFEFF${steamId}`,
          `[U:1:${id}]`,
          `https://steamcommunity.com/profiles/${steamId}/`,
          `www.dotabuff.com/players/${id}/matches?x=1`,
        ]) {
          expect(parsePlayerId(typed)).toBe(id);
        }
      }),
      {seed: 1},
    );
  });

  test.each([
    '',
    '0',
    '-5',
    '1.5',
    '1e3',
    'abc',
    '4294967295',
    '76561197960265728',
    '9'.repeat(30),
  ])('%j is refused', typed =>
    expect(() => parsePlayerId(typed)).toThrow('not a player ID'),
  );

  test('a custom profile link says what to use instead', () => {
    expect(() => parsePlayerId('https://steamcommunity.com/id/123')).toThrow(
      'custom name',
    );
  });
});
