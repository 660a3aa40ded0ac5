import {sql} from 'drizzle-orm';
import fc from 'fast-check';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../core/clock';
import {readStoreSettings} from '../core/stores/settings';
import {deleteUser} from '../features/account/deleteUser';
import {subscriptions} from '../features/billing/tables';
import {planStatusOf} from '../features/billing/expiry';
import {clientOf, PATIENCE} from './support/client';
import {ScriptedSource} from './support/ScriptedSource';
import {signingAuthority} from './support/storeKeys';
import {storeStandIns} from './support/storeStandIns';
import {sharedServer} from './support/testServer';

const source = new ScriptedSource();
let stores: Awaited<ReturnType<typeof storeStandIns>>;
let server: Awaited<ReturnType<typeof sharedServer>>;
let lastId = 5000;

beforeAll(async () => {
  stores = await storeStandIns();
  server = await sharedServer({source, env: stores.env});
});
afterAll(async () => {
  await server.close();
  stores.close();
});
beforeEach(async () => {
  Object.assign(stores.control, {down: false, refuseAcknowledgements: false});
  await server.settle();
  await server.ctx.db.delete(subscriptions);
});

const newPlayer = () => server.signIn(++lastId);
const planOf = async player => (await player.get('/me')).plan;
const inDays = (days: number) => server.ctx.clock.after(days * DAY_MS);
const change = (id: string, changes) =>
  Object.assign(stores.sales.get(id), changes);

function sell(buyer, changes = {}) {
  const id = String(++lastId);
  stores.sales.set(id, {
    productId: 'pro_monthly',
    expiresAt: inDays(30),
    buyerId: buyer.user.id,
    ...changes,
  });
  return id;
}

const present = (player, store: string, proof: string) =>
  player.send('POST', '/billing/purchases', {store, proof});
const deliver = async (store: string, {token, body}) =>
  (
    await clientOf(() => server.url, token).send(
      'POST',
      `/billing/${store}/notifications`,
      body,
    )
  ).status;

describe.each(['apple', 'google'])('%s', store => {
  const proofOf = id => (store === 'apple' ? stores.transaction(id) : id);
  const claim = (player, id) => present(player, store, proofOf(id));
  const noticeOf = id => stores[`${store}Notice`](id);
  const notify = async (id, changes = {}) => {
    change(id, changes);
    expect(await deliver(store, noticeOf(id))).toBe(204);
  };
  async function subscriber(changes = {}) {
    const player = await newPlayer();
    const id = sell(player, changes);
    expect((await claim(player, id)).status).toBe(200);
    return {player, id};
  }

  test('a verified purchase gives its plan, and uses the trial', async () => {
    const {player, id} = await subscriber({trial: true});
    expect(await player.get('/billing')).toMatchObject({
      plan: 'pro',
      trialUsed: true,
      subscription: {
        store,
        period: 'monthly',
        active: true,
        trial: true,
        renews: true,
        expiresAt: stores.sales.get(id).expiresAt.toISOString(),
      },
    });
  });

  test('an unknown or foreign purchase gives nothing', async () => {
    const player = await newPlayer();
    const replies = [
      await present(player, store, 'unknown'),
      await present(player, store, 'not a/proof'),
      await claim(player, sell(player, {productId: 'gems'})),
    ];
    expect(replies.map(({body}) => body.error.code)).toEqual(
      Array(3).fill('purchase_unverified'),
    );
    expect(await planOf(player)).toBe('free');
  });

  test('a proof from before a refund gives nothing', async () => {
    const player = await newPlayer();
    const id = sell(player);
    const proof = proofOf(id);
    change(id, {state: 'refunded'});
    expect((await present(player, store, proof)).body.plan).toBe('free');
  });

  test('notifications follow a purchase, an upgrade, grace, a hold and a refund', async () => {
    const player = await newPlayer();
    const id = sell(player);
    const plans = [];
    for (const step of [
      {},
      {productId: 'ultimate_yearly'},
      {state: 'grace'},
      {state: 'hold'},
      {state: 'active', renews: false},
      {state: 'refunded'},
    ]) {
      await notify(id, step);
      plans.push(await planOf(player));
    }
    expect(plans.join()).toBe('pro,ultimate,ultimate,free,ultimate,free');
  });

  test('a late notification undoes nothing, and a repeat is not looked up', async () => {
    const {player, id} = await subscriber();
    const renewal = noticeOf(id);
    await notify(id, {state: 'refunded'});
    expect(await deliver(store, renewal)).toBe(204);
    const {reads} = stores.control;
    expect(await deliver(store, renewal)).toBe(204);
    expect(stores.control.reads).toBe(reads);
    expect(await planOf(player)).toBe('free');
  });

  test('a slow answer does not undo a later one', async () => {
    const {player, id} = await subscriber();
    let release;
    stores.control.delayNext = new Promise(resolve => (release = resolve));
    const slow = claim(player, id);
    await vi.waitFor(
      () => expect(stores.control.delayNext).toBeUndefined(),
      PATIENCE,
    );
    await notify(id, {state: 'refunded'});
    release();
    expect((await slow).body.plan).toBe('free');
  });

  test('a notification that met an outage counts when sent again', async () => {
    const {player, id} = await subscriber();
    change(id, {state: 'refunded'});
    const refund = noticeOf(id);
    stores.control.down = true;
    expect(await deliver(store, refund)).toBe(503);
    expect((await claim(player, id)).status).toBe(503);
    expect(await planOf(player)).toBe('pro');
    stores.control.down = false;
    expect(await deliver(store, refund)).toBe(204);
    expect(await planOf(player)).toBe('free');
  });

  test('with no notifications, a renewal, an expiry and a refund are still found', async () => {
    const renewed = await subscriber();
    const cancelled = await subscriber();
    const refunded = await subscriber({expiresAt: inDays(365)});
    change(renewed.id, {expiresAt: inDays(60)});
    change(cancelled.id, {renews: false});
    change(refunded.id, {state: 'refunded'});
    await server.advance(30 * DAY_MS);
    expect(await planOf(renewed.player)).toBe('pro');
    expect(await planOf(cancelled.player)).toBe('free');
    expect(await planOf(refunded.player)).toBe('free');
  });

  test('an outage keeps a renewing plan for a day past its date, and no longer', async () => {
    const {player, id} = await subscriber();
    stores.control.down = true;
    await server.advance(30 * DAY_MS + 23 * HOUR_MS);
    expect(await planOf(player)).toBe('pro');
    await server.advance(HOUR_MS);
    expect(await planOf(player)).toBe('free');
    stores.control.down = false;
    change(id, {expiresAt: inDays(29)});
    await server.advance(15 * MINUTE_MS);
    expect(await planOf(player)).toBe('pro');
  });

  test('a purchase serves one account, until that account is deleted', async () => {
    const first = await newPlayer();
    const others = [await newPlayer(), await newPlayer()];
    const id = sell(first);
    expect((await claim(others[0], id)).body.error.code).toBe('purchase_taken');
    expect((await claim(first, id)).body.plan).toBe('pro');

    await deleteUser(server.ctx, first.user.id);
    await notify(id);
    const replies = await Promise.all(others.map(each => claim(each, id)));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    await notify(id);
    expect((await Promise.all(others.map(planOf))).sort()).toEqual([
      'free',
      'pro',
    ]);
    const {rows} = await server.ctx.db.execute(sql`
      select s::text from subscriptions s union all select n::text from store_notices n
      union all select data::text from pgboss.job where name like 'billing%'`);
    expect(JSON.stringify(rows)).not.toContain(first.user.id);
  });

  test('a store account that pays for another player takes its plan along', async () => {
    const {player, id} = await subscriber();
    const next = await newPlayer();
    await notify(id, {buyerId: next.user.id});
    expect([await planOf(player), await planOf(next)]).toEqual(['free', 'pro']);
  });
});

test('only what Apple signed for this app counts', async () => {
  const player = await newPlayer();
  const id = sell(player);
  const stranger = signingAuthority();
  for (const proof of [
    stores.transaction(id, {}, stranger),
    stores.transaction(id, {environment: 'Xcode'}, stranger),
    stores.transaction(id, {environment: 'LocalTesting'}),
    stores.transaction(id, {bundleId: 'another.app'}),
  ]) {
    expect((await present(player, 'apple', proof)).status).toBe(400);
  }
  expect(await deliver('apple', stores.appleNotice(id, stranger))).toBe(401);
  expect(await deliver('apple', {body: []})).toBe(401);
  expect(await planOf(player)).toBe('free');
});

test("only the operator's Pub/Sub account may notify", async () => {
  const player = await newPlayer();
  const id = sell(player);
  for (const notice of [
    stores.googleNotice(id, {email: 'other@coach.example.test'}),
    stores.googleNotice(id, {email_verified: false}),
    stores.googleNotice(id, {aud: 'another service'}),
    stores.googleNotice(id, {iat: 1, exp: 2}),
    {body: stores.googleNotice(id).body},
  ]) {
    expect(await deliver('google', notice)).toBe(401);
  }
  expect(await planOf(player)).toBe('free');
});

test('a Play purchase is acknowledged, later if need be', async () => {
  const player = await newPlayer();
  const id = sell(player);
  stores.control.refuseAcknowledgements = true;
  expect((await present(player, 'google', id)).body.plan).toBe('pro');
  expect(stores.sales.get(id).acknowledged).toBeUndefined();
  stores.control.refuseAcknowledgements = false;
  await server.advance(15 * MINUTE_MS);
  expect(stores.sales.get(id).acknowledged).toBe(true);
});

test('a Play plan change retires the old token, once it is paid', async () => {
  const player = await newPlayer();
  const old = sell(player, {productId: 'ultimate_monthly'});
  await present(player, 'google', old);
  const next = sell(player, {replaces: old, state: 'pending', buyerId: ''});
  await deliver('google', stores.googleNotice(next));
  expect(await planOf(player)).toBe('ultimate');
  change(next, {state: 'active'});
  await deliver('google', stores.googleNotice(next));
  expect((await present(player, 'google', old)).body.plan).toBe('pro');
});

test('a resubscription made in the Play Store finds its buyer, and is acknowledged', async () => {
  const resubscribe = async (player, expired) => {
    const id = sell(player, {buyerId: undefined, resubscribes: expired});
    expect(await deliver('google', stores.googleNotice(id))).toBe(204);
    expect(stores.sales.get(id).acknowledged).toBe(true);
    // Once acknowledged, it names nobody.
    await server.advance(DAY_MS);
    expect(await planOf(player)).toBe('pro');
  };
  const buyer = await newPlayer();
  await resubscribe(buyer, sell(buyer, {expiresAt: inDays(-100)}));

  const [deleted, heir] = [await newPlayer(), await newPlayer()];
  const restored = sell(deleted, {expiresAt: inDays(-5)});
  await deleteUser(server.ctx, deleted.user.id);
  expect((await present(heir, 'google', restored)).body.plan).toBe('free');
  await resubscribe(heir, restored);
});

test('a plan ends on time between two sweeps', async () => {
  const player = await newPlayer();
  const id = sell(player, {renews: false, acknowledged: true});
  await present(player, 'google', id);
  await server.advance(30 * DAY_MS - 1000);
  await expect.poll(() => planOf(player), {timeout: 15_000}).toBe('free');
});

test('local mode has one trial, then periods that end, and leaves a set plan alone', async () => {
  const [player, granted] = [await newPlayer(), await newPlayer()];
  const buy = async (plan, period) => {
    await player.post('/local/purchases', {plan, period});
    return (await player.get('/billing')).subscription;
  };
  await granted.post('/local/plan', {plan: 'ultimate'});
  expect(await buy('pro', 'yearly')).toMatchObject({trial: true});
  await server.advance(7 * DAY_MS - HOUR_MS);
  expect(await planOf(player)).toBe('pro');
  await server.advance(HOUR_MS);
  expect(await planOf(player)).toBe('free');

  expect(await buy('ultimate', 'yearly')).toMatchObject({trial: false});
  expect(await buy('pro', 'monthly')).toMatchObject({plan: 'pro'});
  await server.advance(31 * DAY_MS);
  expect(await planOf(player)).toBe('free');

  await player.post('/local/plan', {plan: 'pro'});
  await server.advance(2 * DAY_MS);
  expect(await planOf(player)).toBe('pro');
  expect(await planOf(granted)).toBe('ultimate');
});

test('a half-set or unreadable store names its setting', () => {
  expect(readStoreSettings({})).toEqual({apple: null, google: null});
  expect(() => readStoreSettings({APP_STORE_KEY_ID: 'key'})).toThrow(
    'APP_STORE_ROOT_CERTS: missing',
  );
  expect(() =>
    readStoreSettings({
      ...stores.env,
      PLAY_KEY_FILE: stores.env.APP_STORE_KEY_FILE,
    }),
  ).toThrow("PLAY_KEY_FILE: expected the path of a service account's");
});

test('a running plan is always checked again by the time that it must end', () => {
  const now = new Date(100 * DAY_MS);
  const span = fc.oneof(
    fc.integer({min: -2 * DAY_MS, max: 2 * DAY_MS}),
    fc.integer({min: -90 * DAY_MS, max: 400 * DAY_MS}),
  );
  const flag = fc.boolean();
  fc.assert(
    fc.property(span, flag, flag, flag, (leftMs, paid, renews, unsettled) => {
      const expiresAt = new Date(+now + leftMs);
      const terms = planStatusOf({paid, renews, expiresAt}, now, unsettled);
      const end = +expiresAt + (renews ? DAY_MS : 0);
      expect(terms.active).toBe(paid && end > +now);
      if (terms.active) {
        expect(+terms.checkAt).toBeGreaterThan(+now);
        expect(+terms.checkAt).toBeLessThanOrEqual(
          leftMs > 0 ? +expiresAt : end,
        );
      }
    }),
    {seed: 1, numRuns: 500},
  );
});
