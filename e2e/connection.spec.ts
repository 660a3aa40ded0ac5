import type {Page} from '@playwright/test';
import {button, expect, matchRows, openAs, PLAYERS, tab, test} from './support';

const banner = (page: Page) =>
  page.getByRole('status').filter({hasText: 'Offline', visible: true});

/** A network that can swallow all traffic, and close no connection. */
async function hangingNetwork(page: Page) {
  const network = {hangs: false, pongs: 0};
  await page.route('/**', route =>
    network.hangs ? undefined : route.fallback(),
  );
  await page.routeWebSocket(/socket/, app => {
    const server = app.connectToServer();
    app.onMessage(frame => network.hangs || server.send(frame));
    server.onMessage(frame => {
      if (!network.hangs) {
        app.send(frame);
        network.pongs += Number(frame === 'pong');
      }
    });
  });
  return network;
}

test('a network that hangs brings the Offline banner on a screen that loads nothing', async ({
  page,
  backend,
}) => {
  const network = await hangingNetwork(page);
  await openAs(page, await backend.player(PLAYERS.newcomer));
  await expect(matchRows(page)).toHaveCount(3);
  await expect.poll(() => network.pongs).toBeGreaterThan(1);
  network.hangs = true;
  // The app's own tests hold it to 5 s, on a clock that no load slows.
  await expect(banner(page)).toBeVisible({timeout: 10_000});
  network.hangs = false;
  await expect(banner(page)).toBeHidden({timeout: 15_000});
});

test('a slow reply is no outage', async ({page, backend}) => {
  let bannersMeanwhile;
  await page.route('**/stats?*', async route => {
    await page.waitForTimeout(6_000);
    bannersMeanwhile = await banner(page).count();
    await route.fallback();
  });
  await openAs(page, await backend.player(PLAYERS.newcomer));
  await tab(page, 'Stats').click();
  await expect.poll(() => bannersMeanwhile, {timeout: 20_000}).toBe(0);
});

test('a sign-out made offline reaches the backend after a restart', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  const status = async () =>
    (
      await fetch(`${backend.url}/me`, {
        headers: {authorization: `Bearer ${player.token}`},
      })
    ).status;
  await openAs(page, player);
  await button(page, 'Settings').click();
  await page.route('/session', route => route.abort());
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in with game account')).toBeVisible();
  expect(await status()).toBe(200);
  await page.unroute('/session');
  await page.reload();
  await expect.poll(status).toBe(401);
});

test('Sign out everywhere signs out every phone', async ({
  page,
  backend,
  newPhone,
}) => {
  const lost = await newPhone();
  for (const phone of [lost, page]) {
    await openAs(phone, await backend.player(PLAYERS.newcomer));
    await expect(matchRows(phone)).toHaveCount(3);
  }
  await button(page, 'Settings').click();
  await button(page, 'Sign out everywhere').click();
  await button(page, 'Sign out all').click();
  for (const phone of [page, lost]) {
    await expect(button(phone, 'Sign in with game account')).toBeVisible();
  }
});
