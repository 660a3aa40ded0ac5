import {test as base, type Page} from '@playwright/test';
import {storeStandIns} from '../apps/server/src/__tests__/support/storeStandIns';
import {
  button,
  confine,
  expect,
  openAs,
  openPlans,
  planRow,
  PLAYERS,
} from './support';
import {startBackend} from './support/backend';

const DAY_MS = 86_400_000;

/** A backend with both stores switched on, against their stand-ins. */
const test = base.extend({
  world: [
    async ({browserName: _}, use) => {
      const stores = await storeStandIns();
      const backend = await startBackend(undefined, stores.env);
      await use({stores, backend});
      await backend.stop();
      stores.close();
    },
    {scope: 'worker', timeout: 120_000},
  ],
  baseURL: ({world}, use) => use(world.backend.url),
  context: async ({context, world}, use) => {
    const expectNoErrors = await confine(context, [world.backend.url]);
    await use(context);
    expectNoErrors();
  },
});

/** Puts a Play Billing client where the app looks for its native module. Its sales go to the stand-in. */
async function installPlayStore(page: Page, sales) {
  const owned: string[] = [];
  const purchasesOf = ids => ids.map(id => ({id, proof: id}));
  const store = {
    products: ids =>
      ids.map(id => ({
        id,
        price: '4,99 €',
        trial: owned.length > 0 ? null : 'P1W',
      })),
    purchase(productId, buyerId) {
      const id = `token-${sales.size}`;
      const replaces = owned.pop();
      sales.set(id, {
        productId,
        buyerId,
        replaces,
        trial: !replaces,
        expiresAt: new Date(Date.now() + 7 * DAY_MS),
      });
      owned.push(id);
      return 'purchased';
    },
    owned: () => purchasesOf(owned),
    unfinished: () =>
      purchasesOf(owned.filter(id => !sales.get(id).acknowledged)),
    finish() {},
    sync: () => true,
  };
  await page.exposeFunction('playStore', (name, args) => store[name](...args));
  await page.addInitScript(names => {
    const StoreBilling = {addListener: () => ({remove() {}})};
    for (const name of names) {
      StoreBilling[name] = (...args) => window.playStore(name, args);
    }
    // In a browser, Expo looks for native modules only inside its own web view.
    window.ExpoDomWebView = {};
    let expo;
    Object.defineProperty(window, 'expo', {
      get: () => expo,
      set: value => (expo = {...value, modules: {StoreBilling}}),
    });
  }, Object.keys(store));
  return owned;
}

/** The store tells the backend, and the player returns to the app. */
async function notify(page: Page, store: string, {token, body}) {
  const reply = await page.request.post(`/billing/${store}/notifications`, {
    data: body,
    headers: token && {authorization: `Bearer ${token}`},
  });
  expect(reply.status()).toBe(204);
  await page.reload();
  await button(page, 'Settings').click();
}

test('Google Play: a trial, a switch, an expiry and a resubscription in the store each reach the screen', async ({
  page,
  world: {stores, backend},
}) => {
  const owned = await installPlayStore(page, stores.sales);
  await openAs(page, await backend.player(PLAYERS.newcomer));
  await openPlans(page);
  await expect(page.getByTestId('plan-pro')).toContainText(
    '7 days free, then 4,99 € a month',
  );
  await button(page, 'Try Pro free').click();
  await expect(page.getByTestId('plan-pro')).toContainText('Free trial until');
  expect(stores.sales.get(owned[0]).acknowledged).toBe(true);

  await button(page, 'Switch to Ultimate, monthly').click();
  await expect(page.getByText('Your free trial ends now')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Switch')).toBeHidden();
  expect(stores.sales.get(owned[0]).productId).toBe('pro_monthly');
  await button(page, 'Switch to Ultimate, monthly').click();
  await button(page, 'Switch').click();
  await expect(page.getByTestId('plan-ultimate')).toContainText('Renews on');

  const ended = owned.pop();
  const sale = Object.assign(stores.sales.get(ended), {state: 'refunded'});
  await notify(page, 'google', stores.googleNotice(ended));
  await expect(planRow(page)).toContainText('has ended');

  stores.sales.set('again', {
    productId: sale.productId,
    expiresAt: sale.expiresAt,
    resubscribes: ended,
  });
  await notify(page, 'google', stores.googleNotice('again'));
  await expect(planRow(page)).toContainText('Renews on');
  await expect(button(page, 'Manage or cancel in Google Play')).toBeVisible();
  expect(stores.sales.get('again').acknowledged).toBe(true);
});

test("the App Store: App Review's purchase, a cancellation and a refund each reach the screen", async ({
  page,
  world: {stores, backend},
}) => {
  const player = await backend.player(PLAYERS.private);
  const sale = {
    productId: 'pro_yearly',
    buyerId: (await player.call('GET', '/billing')).accountToken,
    expiresAt: new Date(Date.now() + DAY_MS),
    sandbox: true,
  };
  stores.sales.set('1', sale);
  // As the iPhone's adapter does; the browser build cannot be an iPhone.
  await player.call('POST', '/billing/purchases', {
    store: 'apple',
    proof: stores.transaction('1'),
  });
  await openAs(page, player);
  await openPlans(page);
  await expect(page.getByTestId('plan-pro')).toContainText(
    'Yearly · Renews on',
  );
  await expect(page.getByText('billed by the App Store')).toBeVisible();

  Object.assign(sale, {renews: false});
  await notify(page, 'apple', stores.appleNotice('1'));
  await expect(planRow(page)).toContainText('Yearly · Ends on');
  Object.assign(sale, {state: 'refunded'});
  await notify(page, 'apple', stores.appleNotice('1'));
  await expect(planRow(page)).toContainText('Pro has ended');
});
