import {
  button,
  expect,
  heading,
  matchRows,
  openAs,
  openSignInPage,
  PLAYERS,
  readAsApp,
  signInThroughPage,
  test,
} from './support';

test('acceptance 1: sign-in shows import progress, then the games, newest first', async ({
  page,
  backend,
}) => {
  // The import is quick, so its status is held back until the progress has been seen.
  let release = () => {};
  const seen = new Promise<void>(resolve => (release = resolve));
  await page.route('**/import', route => seen.then(() => route.continue()));

  await signInThroughPage(page, PLAYERS.regular);
  await expect(heading(page, 'Getting your games')).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: /Looking for|Importing \d+/}),
  ).toBeVisible();
  release();

  await expect(matchRows(page).first()).toBeVisible();
  await expect(page.getByText('Simulated matches')).toBeVisible();
  expect((await readAsApp(page, '/me')).timeZone).toBe('Europe/Berlin');

  const games = await (await backend.player(PLAYERS.regular)).matches();
  expect(games.length).toBeGreaterThanOrEqual(60);
  const newest = games
    .toSorted((a, b) => b.startedAt.localeCompare(a.startedAt))
    .slice(0, 8);
  for (const [index, {id}] of newest.entries()) {
    await expect(matchRows(page).nth(index)).toHaveAttribute(
      'data-testid',
      `match-${id}`,
    );
  }
});

test('acceptance 2: a private profile gets the steps and Retry, and no matches', async ({
  page,
}) => {
  await signInThroughPage(page, PLAYERS.private);
  await expect(heading(page, 'Public match data is off')).toBeVisible();
  await expect(page.getByText('Expose Public Match Data')).toBeVisible();

  const refreshed = page.waitForResponse('**/import/refresh');
  await button(page, 'Retry').click();
  await refreshed;
  await expect(heading(page, 'Public match data is off')).toBeVisible();

  await button(page, 'Continue without matches').click();
  await expect(page.getByText('No public matches yet')).toBeVisible();
  await expect(matchRows(page)).toHaveCount(0);
});

test('an outage at the match source is not blamed on the profile', async ({
  page,
}) => {
  await page.route('**/import{,/refresh}', route =>
    route.fulfill({
      json: {
        running: false,
        total: 0,
        imported: 0,
        private: false,
        sourceDown: true,
        backfilling: false,
      },
    }),
  );
  await signInThroughPage(page, PLAYERS.offlaner);
  await expect(heading(page, 'Match data is unavailable')).toBeVisible();
  await expect(page.getByText('Expose Public Match Data')).toHaveCount(0);
});

test('a match source that hangs is not called a moment for long', async ({
  page,
}) => {
  await page.route('**/import{,/refresh}', route =>
    route.fulfill({
      json: {
        running: true,
        total: 0,
        imported: 0,
        private: false,
        sourceDown: false,
        backfilling: false,
      },
    }),
  );
  await page.clock.install();
  await signInThroughPage(page, PLAYERS.offlaner);
  await expect(page.getByText('This takes a moment')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByText('taking longer than usual')).toBeVisible();
  await expect(page.getByText('This takes a moment')).toHaveCount(0);
});

test('cancelling sign-in stays on Welcome, without an error', async ({
  page,
}) => {
  const popup = await openSignInPage(page);
  const closed = popup.waitForEvent('close');
  await popup.getByRole('link', {name: 'Cancel'}).click({noWaitAfter: true});
  await closed;
  await expect(button(page, 'Sign in with game account')).toBeEnabled();
  await expect(page.getByText('not affiliated')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('signing out leaves nothing of one account for the next', async ({
  page,
  backend,
}) => {
  await openAs(page, await backend.player(PLAYERS.mid));
  await expect(matchRows(page).first()).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in with game account')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual([]);

  await signInThroughPage(page, PLAYERS.newcomer);
  await expect(matchRows(page)).toHaveCount(3);
});

test('a session that the backend has ended signs the player out', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  await openAs(page, player);
  await expect(matchRows(page)).toHaveCount(3);
  await player.call('DELETE', '/session');
  await page.reload();
  await expect(button(page, 'Sign in with game account')).toBeVisible();
});
