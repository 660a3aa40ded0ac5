import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {startBackend, type Backend, type Player} from './backend';

export {expect};

/** The simulator's players. */
export const PLAYERS = {
  regular: 1001,
  mid: 1002,
  offlaner: 1003,
  support: 1004,
  newcomer: 1005,
  private: 1006,
};

interface Fixtures {
  /** Set with `test.use`, to serve match files in place of the samples. */
  matchesDir: string | undefined;
  /** Fresh for each test file, and shared by the tests in it. */
  backend: Backend;
  /** Opens one more phone, for a second player. */
  newPhone: () => Promise<Page>;
}

export const test = base.extend<
  Fixtures,
  {running: {file?: string; backend?: Backend}}
>({
  matchesDir: [undefined, {option: true}],
  running: [
    async ({browserName: _}, use) => {
      const running: {backend?: Backend} = {};
      await use(running);
      await running.backend?.stop();
    },
    {scope: 'worker'},
  ],
  backend: async ({running, matchesDir}, use, {file}) => {
    if (!running.backend || running.file !== file) {
      await running.backend?.stop();
      running.backend = await startBackend(matchesDir);
      running.file = file;
    }
    await use(running.backend);
  },
  baseURL: ({backend}, use) => use(backend.url),
  context: async ({context, backend}, use) => {
    const errors = await confine(context, backend);
    await use(context);
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },
  newPhone: async ({browser, backend}, use) => {
    const opened: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      opened.push(context);
      await confine(context, backend);
      return context.newPage();
    });
    await Promise.all(opened.map(context => context.close()));
  },
});

/** Lets no request leave for another host, such as Steam's for pictures, and collects uncaught errors. */
async function confine(context: BrowserContext, backend: Backend) {
  const errors: Error[] = [];
  context.on('weberror', webError => errors.push(webError.error()));
  await context.route(
    url => url.origin !== backend.url,
    route => route.abort(),
  );
  return errors;
}

export const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});
export const matchRows = (page: Page) => page.getByTestId(/^match-\d+$/);

/** Opens the platform's sign-in page from Welcome. */
export async function openSignInPage(page: Page) {
  await page.goto('/');
  const popup = page.waitForEvent('popup');
  await button(page, 'Sign in with game account').click();
  return popup;
}

/** Signs in as a player would. */
export async function signInThroughPage(page: Page, playerId: number) {
  const popup = await openSignInPage(page);
  await popup.getByLabel('Player ID').fill(String(playerId));
  await button(popup, 'Sign in').click({noWaitAfter: true});
}

/** Starts the app on Home, already signed in. */
export async function openAs(page: Page, {token}: Player) {
  await page.goto('/health');
  await page.evaluate(value => {
    localStorage.setItem('gma.session', value);
    localStorage.setItem('gma.account.importChecked', 'true');
  }, token);
  await page.goto('/');
}

/** Opens Match Detail from the Matches tab. */
export async function openMatch(page: Page, matchId: number) {
  await page.getByRole('searchbox').fill(String(matchId));
  await page.getByTestId(`match-${matchId}`).click();
}
