import {afterAll, beforeAll, expect, test} from 'vitest';
import {DAY_MS} from '../core/clock';
import {localReceipt} from '../core/stores';
import {openSession} from '../features/auth/sessions';
import {MOST_TEST_PURCHASES} from '../features/billing/testPurchases';
import {clientOf} from './support/client';
import {ScriptedSource} from './support/ScriptedSource';
import {storeStandIns} from './support/storeStandIns';
import {testServer} from './support/testServer';

let stores;
let lastId = 5000;
beforeAll(async () => {
  stores = await storeStandIns();
});
afterAll(() => stores.close());

const production = (env = {}) =>
  testServer({
    source: new ScriptedSource(),
    env: {
      ...stores.env,
      PUBLIC_URL: 'https://coach.example.test',
      HOST: '127.0.0.1',
      ...env,
    },
  });

/** A new player, who has bought Pro in a store and not yet told the backend. */
async function buyer(server, sale = {sandbox: true}) {
  const id = String(++lastId);
  const {token, userId} = await openSession(server.ctx, lastId, null);
  const player = clientOf(() => server.url, token);
  stores.sales.set(id, {
    productId: 'pro_monthly',
    expiresAt: server.ctx.clock.after(DAY_MS),
    buyerId: userId,
    ...sale,
  });
  return {
    ...player,
    id,
    plan: async () => (await player.get('/me')).plan,
    present: (
      store = 'apple',
      proof = store === 'apple' ? stores.transaction(id) : id,
    ) => player.send('POST', '/billing/purchases', {store, proof}),
  };
}

async function testers(server) {
  const all = [];
  while (all.length <= MOST_TEST_PURCHASES) {
    all.push(await buyer(server));
    expect((await all.at(-1).present()).body.plan).toBe('pro');
  }
  return all;
}
const plansOf = players => Promise.all(players.map(each => each.plan()));
const pro = (count: number) => Array(count).fill('pro');

test("App Review's sandbox purchase works by default, but only the newest few do", async () => {
  const server = await production();
  const customer = await buyer(server, {sandbox: false});
  await customer.present();
  const all = await testers(server);
  expect(await plansOf(all)).toEqual(['free', ...pro(MOST_TEST_PURCHASES)]);

  // A renewal moves nobody up, and a restore does.
  for (const {id} of all.slice(0, 2)) {
    await server.post(
      '/billing/apple/notifications',
      stores.appleNotice(id).body,
    );
  }
  expect(await all[0].plan()).toBe('free');
  await all[0].present();
  expect(await plansOf(all)).toEqual([
    'pro',
    'free',
    ...pro(MOST_TEST_PURCHASES - 1),
  ]);
  expect(await customer.plan()).toBe('pro');
  expect((await (await buyer(server)).present('google')).status).toBe(400);
});

test('STORE_SANDBOX=true accepts every test purchase', async () => {
  const server = await production({STORE_SANDBOX: 'true'});
  expect(await plansOf(await testers(server))).toEqual(
    pro(MOST_TEST_PURCHASES + 1),
  );
  expect((await (await buyer(server)).present('google')).body.plan).toBe('pro');
});

test('production has no local purchases, no store without settings, and no sandbox when told so', async () => {
  const server = await production({
    PLAY_KEY_FILE: '',
    PLAY_PUSH_ACCOUNT: '',
    STORE_SANDBOX: 'false',
    TERMS_URL: ' https://coach.example.test/terms/ ',
  });
  const player = await buyer(server);
  const product = {plan: 'pro', period: 'monthly'};
  expect(await player.get('/billing')).toMatchObject({
    stores: ['apple'],
    termsUrl: 'https://coach.example.test/terms/',
  });
  expect((await player.send('POST', '/local/purchases', product)).status).toBe(
    404,
  );
  for (const store of ['local', 'google']) {
    const {body} = await player.present(
      store,
      localReceipt(product, false, new Date()),
    );
    expect(body.error.code).toBe('store_off');
  }
  expect((await player.present()).body.error.code).toBe('purchase_unverified');
});

test.each([
  [{TERMS_URL: '', PRIVACY_URL: ' '}, 'Set TERMS_URL and PRIVACY_URL.'],
  [{PRIVACY_URL: ''}, 'Set PRIVACY_URL.'],
  [
    {PRIVACY_URL: 'coach.example.test/privacy'},
    'PRIVACY_URL: expected an address',
  ],
])('a server with a store and %j stops', (env, message) =>
  expect(production(env)).rejects.toThrow(message),
);
