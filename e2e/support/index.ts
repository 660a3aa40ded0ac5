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
  backend: [
    async ({running, matchesDir}, use, {file}) => {
      if (!running.backend || running.file !== file) {
        await running.backend?.stop();
        running.backend = await startBackend(matchesDir);
        running.file = file;
      }
      await use(running.backend);
    },
    // A start on a busy machine must not use up the first test's time.
    {timeout: 120_000},
  ],
  baseURL: ({backend}, use) => use(backend.url),
  context: async ({context, backend}, use) => {
    const expectNoErrors = await confine(context, [backend.url]);
    await use(context);
    expectNoErrors();
  },
  newPhone: async ({browser, backend}, use) => {
    const opened: BrowserContext[] = [];
    const checks: (() => void)[] = [];
    await use(async () => {
      const context = await browser.newContext();
      opened.push(context);
      checks.push(await confine(context, [backend.url]));
      return context.newPage();
    });
    await Promise.all(opened.map(context => context.close()));
    checks.forEach(expectNoErrors => expectNoErrors());
  },
});

/** Lets no request leave for another host, such as Steam's for pictures, and returns a check for uncaught errors. */
export async function confine(context: BrowserContext, origins: string[]) {
  const errors: Error[] = [];
  context.on('weberror', webError => errors.push(webError.error()));
  await context.route(
    url => !origins.includes(url.origin),
    route => route.abort(),
  );
  return () => expect(errors, 'uncaught errors in the app').toEqual([]);
}

export const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});
export const tab = (page: Page, name: string) => page.getByRole('tab', {name});
export const planRow = (page: Page) =>
  page.getByRole('button', {name: /^Plan\b/});
export const matchRows = (page: Page) => page.getByTestId(/^match-\d+$/);

/** Opens the platform's sign-in page from Welcome. An app that is already open is not reloaded. */
export async function openSignInPage(page: Page) {
  if (page.url() === 'about:blank') {
    await page.goto('/');
  }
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

/** Opens the Paywall from any tab. */
export async function openPlans(page: Page) {
  await button(page, 'Settings').click();
  await planRow(page).click();
  await expect(heading(page, 'Plans')).toBeVisible();
}

/** Reads from the backend with the session that the app holds. */
export function readAsApp(page: Page, path: string) {
  return page.evaluate(async url => {
    const authorization = `Bearer ${localStorage.getItem('gma.session')}`;
    return (await fetch(url, {headers: {authorization}})).json();
  }, path);
}
