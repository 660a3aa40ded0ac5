import type {Page} from '@playwright/test';

export const storedCache = (page: Page) =>
  page.evaluate(() => localStorage.getItem('gma.account.cache') ?? '');

/** A phone has the app's own files with it, so only the backend's routes and sockets fail. */
export async function airplaneSwitch(page: Page) {
  const airplane = {isOn: false};
  await page.route('/**', route =>
    airplane.isOn && ['fetch', 'xhr'].includes(route.request().resourceType())
      ? route.abort('internetdisconnected')
      : route.fallback(),
  );
  await page.routeWebSocket(/socket/, socket =>
    airplane.isOn ? socket.close() : void socket.connectToServer(),
  );
  return airplane;
}
