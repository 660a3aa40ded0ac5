import {randomBytes} from 'node:crypto';
import fc from 'fast-check';
import {decodeJwt, decodeProtectedHeader} from 'jose';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  startApnsStandIn,
  wasDelivered,
} from '../../../../tools/faults/apnsStandIn';
import {HOUR_MS, MINUTE_MS} from '../core/clock';
import {choosePushGateway} from '../core/push';
import {deleteUser} from '../features/account/deleteUser';
import {isQuietHour} from '../features/notifications/prefs';
import {friendContent} from '../features/notifications/content';
import {notifyingServer} from './support/notifyingServer';
import {openApp} from './support/openApp';

const apns = await startApnsStandIn();
afterAll(() => apns.close());
beforeEach(() => void (apns.answer = () => 200));
const world = notifyingServer(async () => ({
  env: {...apns.env, LOG_LEVEL: 'silent'},
}));

async function iPhone(client, token = randomBytes(32).toString('hex')) {
  await client.ok('PUT', '/notifications/device', {token});
  const seen = () => apns.seen.filter(push => push.token === token);
  return {token, seen, got: () => seen().filter(wasDelivered)};
}

async function fire(player, kind = 'review_ready') {
  await player.post('/local/notifications', {kind});
  await world.server.settle();
}

it("sends Apple's request to each of a player's phones", async () => {
  const player = await world.player();
  const phones = [
    await iPhone(player),
    await iPhone(await world.server.signIn(player.id)),
  ];
  await fire(player);
  const [{id, title, body}] = await player.items();
  for (const phone of phones) {
    expect(phone.seen()).toMatchObject([
      {
        headers: {
          'apns-topic': 'app.matchcoach',
          'apns-push-type': 'alert',
          'apns-collapse-id': id,
        },
        payload: {
          aps: {alert: {title, body}, sound: 'default'},
          body: {id, userId: player.user.id},
        },
      },
    ]);
  }
  const [{headers}] = phones[0].seen();
  const jwt = headers.authorization.replace('bearer ', '');
  expect(decodeProtectedHeader(jwt)).toEqual({alg: 'ES256', kid: 'STANDINKEY'});
  expect(decodeJwt(jwt).iss).toBe('STANDINTEAM');
  expect(headers['apns-expiration'] - Date.now() / 1000).toBeCloseTo(3600, -2);
  expect(phones[1].seen()[0].headers.authorization).toBe(headers.authorization);
  expect((await openApp(world.server.url, player)).frames[0].wasPushed).toBe(
    true,
  );
});

it('sounds once for a burst, and then replaces it silently', async () => {
  const player = await world.player();
  const phone = await iPhone(player);
  for (let count = 0; count < 4; count++) {
    await fire(player);
  }
  await world.server.advance(MINUTE_MS);
  const [first, update, ...more] = phone.seen();
  expect(more).toEqual([]);
  expect(update.headers['apns-collapse-id']).toBe(
    first.headers['apns-collapse-id'],
  );
  expect(update.payload.aps.sound).toBeUndefined();
  expect(update.payload.aps.alert.body).toMatch('And 3 more');
});

it("is silent in the player's night, unless they say otherwise", async () => {
  const player = await world.player('Pacific/Auckland');
  const phone = await iPhone(player);
  await fire(player);
  await player.prefer({quietHours: false});
  await fire(player, 'weekly_report');
  expect(
    phone
      .got()
      .map(({payload: {aps}}) => aps.sound ?? aps['interruption-level']),
  ).toEqual(['passive', 'default']);
  expect(
    ['21:59', '22:00', '06:59', '07:00'].map(time =>
      isQuietHour(new Date(`2026-01-10T${time}Z`), 'Europe/Berlin'),
    ),
  ).toEqual([false, true, true, false]);
});

it('gets past every passing fault, under one collapse ID', async () => {
  const player = await world.player();
  const phone = await iPhone(player);
  const answers = [403, 429, 'drop', 429, 500, 200];
  apns.answer = () => answers.shift();
  await fire(player);
  await world.server.advance(MINUTE_MS);
  await world.server.advance(2 * MINUTE_MS);
  await world.server.advance(10 * MINUTE_MS);
  const seen = phone.seen();
  expect(seen.map(push => push.answer)).toEqual([
    403,
    429,
    'drop',
    429,
    500,
    200,
  ]);
  expect(new Set(seen.map(push => push.headers['apns-collapse-id'])).size).toBe(
    1,
  );
  expect(seen[1].headers.authorization).not.toBe(seen[0].headers.authorization);
  expect(seen[5].payload.aps.sound).toBe('default');
});

it.for([410, 400])('drops a token that answers %i', async answer => {
  const player = await world.player();
  const phone = await iPhone(player);
  apns.answer = () => answer;
  await fire(player);
  await fire(player, 'weekly_report');
  expect(phone.seen()).toHaveLength(1);
});

it('checks everything again before a retry', async () => {
  const friend = await world.player();
  const changes = [
    async () => {},
    fan => fan.prefer({friendFinished: false}),
    fan => fan.ok('PATCH', `/friends/${friend.id}`, {notify: false}),
    fan => fan.ok('DELETE', `/friends/${friend.id}`),
    fan => fan.post('/notifications/read', {}),
    fan => fan.ok('DELETE', '/session'),
    fan => deleteUser(world.server.ctx, fan.user.id),
  ];
  const fans = [];
  for (const change of changes) {
    const fan = await world.player();
    await fan.follow(friend);
    fans.push({phone: await iPhone(fan), change: () => change(fan)});
  }
  apns.answer = () => 429;
  await world.finish([friend]);
  expect(fans.map(fan => fan.phone.seen().length)).toEqual(
    changes.map(() => 1),
  );
  await Promise.all(fans.map(fan => fan.change()));
  apns.answer = () => 200;
  await world.server.advance(MINUTE_MS);
  expect(fans.map(fan => fan.phone.got().length)).toEqual([
    1, 0, 0, 0, 0, 0, 0,
  ]);
});

it('follows a token through a refresh and into a second account', async () => {
  const [first, second] = [await world.player(), await world.player()];
  const old = await iPhone(first);
  const phone = await iPhone(first);
  apns.answer = () => 429;
  await fire(first);
  apns.answer = () => 200;
  await iPhone(second, ` ${phone.token.toUpperCase()} `);
  await fire(first, 'weekly_report');
  await fire(second);
  await world.server.advance(MINUTE_MS);
  expect(old.seen()).toEqual([]);
  expect(phone.got().map(push => push.payload.body.userId)).toEqual([
    second.user.id,
  ]);
  const bad = await first.send('PUT', '/notifications/device', {token: '../x'});
  expect(bad.status).toBe(400);
});

it("gives up on a friend's game after two hours, and on a review after its rounds", async () => {
  const [fan, friend] = [await world.player(), await world.player()];
  const phone = await iPhone(fan);
  await fan.follow(friend);
  apns.answer = () => 429;
  await world.finish([friend]);
  await fan.review((await world.finish([fan])).id);
  await world.server.settle();
  for (let hour = 0; hour < 14; hour++) {
    await world.server.advance(HOUR_MS + MINUTE_MS);
  }
  const tries = (kind: string) =>
    phone.seen().filter(push => push.payload.body.kind === kind).length;
  expect([tries('friend_finished'), tries('review_ready')]).toEqual([2, 13]);
});

it('is off without settings, and names a bad one', () => {
  expect(choosePushGateway({})).toBeNull();
  expect(() => choosePushGateway({...apns.env, APNS_TEAM_ID: ' '})).toThrow(
    'APNS_TEAM_ID',
  );
  expect(() => choosePushGateway({...apns.env, APNS_KEY: 'key.p8'})).toThrow(
    'APNS_KEY',
  );
  const APNS_KEY = apns.env.APNS_KEY.replaceAll('\n', '\\n');
  expect(choosePushGateway({...apns.env, APNS_KEY})).not.toBeNull();
});

it("names every friend of any party, within Apple's 4 KB", () => {
  const line = fc.record({
    name: fc.string({
      unit: 'binary',
      minLength: 1,
      maxLength: 200,
      size: 'max',
    }),
    accountId: fc.nat(),
    matchId: fc.constant(1),
    hero: fc.integer({min: 1, max: 150}),
    result: fc.constantFrom('win', 'loss'),
    kills: fc.nat(99),
    deaths: fc.nat(99),
    assists: fc.nat(99),
    highlight: fc.constant({
      kind: 'bestOnTeam',
      figure: 'towerDamage',
      value: 100_000,
    }),
  });
  fc.assert(
    fc.property(fc.array(line, {minLength: 1, maxLength: 10}), lines => {
      const {title, body} = friendContent(lines);
      for (const {name} of lines) {
        expect(title + body).toContain([...name].slice(0, 10).join(''));
      }
      // The payload holds the text twice, and under 600 bytes besides.
      expect(2 * Buffer.byteLength(title + body)).toBeLessThan(3496);
    }),
    {seed: 5},
  );
});
