import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {DAY_MS, HOUR_MS} from '../core/clock';
import {issueCode} from '../features/auth/signInCodes';
import {hashOf} from '../core/secrets';
import {sessions} from '../features/auth/tables';
import {devices} from '../features/notifications/tables';
import {clientOf} from './support/client';
import {notifyingServer} from './support/notifyingServer';
import {openApp} from './support/openApp';

const world = notifyingServer();
let lastId = 7000;

const signIn = (id = ++lastId) => world.server.signIn(id);
const statusOf = async phone => (await phone.send('GET', '/me')).status;
const wait = (days: number) => world.server.advance(days * DAY_MS);
const rowsOf = ({user}, table = sessions) =>
  world.server.ctx.db.select().from(table).where(eq(table.userId, user.id));

/** A phone with an open socket, a push token and a paired companion. */
async function fullyConnected() {
  const phone = await signIn();
  await phone.post('/local/plan', {plan: 'ultimate'});
  await phone.ok('PUT', '/notifications/device', {token: hashOf(phone.token)});
  const {pairCode: code} = await phone.post('/live/pair');
  const {token} = await world.server.post('/live/companion', {code});
  const companion = clientOf(() => world.server.url, token);
  return {
    phone,
    app: await openApp(world.server.url, phone),
    isPaired: async () =>
      (await companion.send('GET', '/live/companion')).status !== 401,
  };
}

test('a session ends after 365 idle days, and each use starts them again', async () => {
  const [used, idle] = [await signIn(), await signIn()];
  await wait(364);
  expect(await statusOf(used)).toBe(200);
  // No sweep runs here.
  world.server.ctx.clock.set(world.server.ctx.clock.after(DAY_MS));
  expect(await statusOf(idle)).toBe(401);
  await wait(363);
  expect(await statusOf(used)).toBe(200);
  expect(await rowsOf(idle)).toEqual([]);
});

test('an idle session takes its socket and push token along, and the last one the companion', async () => {
  const {phone, app, isPaired} = await fullyConnected();
  await wait(100);
  const tablet = await signIn(Number(phone.user.playerId));
  await wait(265);
  expect(await app.closed).toBe(4401);
  expect(await rowsOf(phone, devices)).toEqual([]);
  expect(await isPaired()).toBe(true);
  await wait(100);
  expect([await statusOf(tablet), await isPaired()]).toEqual([401, false]);
});

test('use is written once a day', async () => {
  const phone = await signIn();
  const usedAt = async () => {
    await phone.get('/me');
    return (await rowsOf(phone))[0].usedAt;
  };
  const first = await usedAt();
  await world.server.advance(23 * HOUR_MS);
  expect(await usedAt()).toEqual(first);
  await world.server.advance(HOUR_MS);
  expect(+(await usedAt()) - +first).toBeGreaterThanOrEqual(DAY_MS);
});

test('a clock that is set far back, and forward again, signs nobody out', async () => {
  const phone = await signIn();
  await wait(-500);
  expect(await statusOf(phone)).toBe(200);
  await wait(500 + 90);
  expect(await statusOf(phone)).toBe(200);
});

test("a session of 0.2.0 works however old it is, and is idle from the upgrade's first sweep", async () => {
  const [used, idle] = [await signIn(), await signIn()];
  await world.server.ctx.db
    .update(sessions)
    .set({usedAt: null, createdAt: new Date(0)});
  expect(await statusOf(used)).toBe(200);
  await wait(0);
  await wait(364);
  expect(await statusOf(used)).toBe(200);
  await wait(1);
  expect(await statusOf(idle)).toBe(401);
});

test("signing out everywhere ends all of one user's sessions, sockets, push tokens, codes and pairing", async () => {
  const [lost, stranger] = [await fullyConnected(), await fullyConnected()];
  const accountId = Number(lost.phone.user.playerId);
  const tablet = await signIn(accountId);
  const start = {challenge: hashOf('verifier'), client: 'phone'};
  const code = await issueCode(world.server.ctx, start, accountId);

  expect((await tablet.send('DELETE', '/sessions')).status).toBe(204);

  expect([await statusOf(tablet), await statusOf(lost.phone)]).toEqual([
    401, 401,
  ]);
  expect(await lost.app.closed).toBe(4401);
  expect(await rowsOf(tablet, devices)).toEqual([]);
  expect(await lost.isPaired()).toBe(false);
  const late = await world.server.send('POST', '/session', {
    code,
    verifier: 'verifier',
  });
  expect(late.status).toBe(401);
  expect([await statusOf(stranger.phone), await stranger.isPaired()]).toEqual([
    200,
    true,
  ]);
  expect((await signIn(accountId)).user.plan).toBe('ultimate');
});
