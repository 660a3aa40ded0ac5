import type {Page} from '@playwright/test';
import {
  button,
  expect,
  heading,
  matchRows,
  openAs,
  openMatch,
  openPlans,
  planRow,
  PLAYERS,
  signInThroughPage,
  tab,
  test,
} from './support';
import {airplaneSwitch, storedCache} from './support/offline';

const banner = (page: Page) =>
  page.getByRole('status').filter({hasText: 'Offline', visible: true});

test('acceptance 11: after a restart in airplane mode, a cached review renders and Ask is disabled under the Offline banner', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  await player.setPlan('ultimate');
  const [unreviewed, reviewed] = (await player.matches()).slice(-2);
  const review = await player.review(reviewed.id);
  const airplane = await airplaneSwitch(page);
  await openAs(page, player);
  for (const name of ['Stats', 'Coach', 'Meta']) {
    await tab(page, name).click();
    await expect
      .poll(() => storedCache(page))
      .toContain(`["${name.toLowerCase()}"`);
  }
  await tab(page, 'Matches').click();
  await openMatch(page, unreviewed.id);
  await expect(button(page, 'Review')).toBeEnabled();
  await button(page, 'Back').click();
  await openMatch(page, reviewed.id);
  await button(page, 'Open review').click();
  await expect(button(page, 'Ask the coach')).toBeEnabled();
  await expect.poll(() => storedCache(page)).toContain('["reviews"');
  await expect(banner(page)).toBeHidden();

  airplane.isOn = true;
  await page.context().setOffline(true);
  await expect(button(page, 'Ask the coach')).toBeDisabled();
  await page.context().setOffline(false);
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await button(page, 'Check for new matches').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await openMatch(page, reviewed.id);
  await button(page, 'Open review').click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();
  await expect(page.getByText(review.habitPlan.title).first()).toBeVisible();
  await expect(button(page, 'Ask the coach')).toBeDisabled();
  await expect(page.getByText('Chat needs a connection')).toBeVisible();
  await expect(banner(page)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openMatch(page, unreviewed.id);
  await expect(button(page, 'Review')).toBeDisabled();
  await expect(page.getByText('A new review needs a connection')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Stats').click();
  await expect(page.getByTestId('stat-kda')).toBeVisible();
  await tab(page, 'Live').click();
  await expect(page.getByText('Live needs a connection')).toBeVisible();
  await tab(page, 'Meta').click();
  await expect(page.getByTestId(/^hero-/).first()).toBeVisible();
  await button(page, 'Pro Scene').click();
  await button(page, 'Live').click();
  await expect(page.getByText('Live games need a connection')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Settings').click();
  const plan = planRow(page);
  await expect(plan).toContainText('Ultimate');
  await player.setPlan('pro');
  airplane.isOn = false;
  await expect(banner(page)).toBeHidden({timeout: 15_000});
  await expect(plan).toContainText('Pro');
  await expect(page.getByText('cannot be reached')).toHaveCount(0);

  await button(page, 'Sign out').click();
  await expect.poll(() => storedCache(page)).toBe('');
});

test('acceptance 12: Delete my data signs out every device, and the next sign-in shows an empty import', async ({
  page,
  backend,
  newPhone,
}) => {
  const airplane = await airplaneSwitch(page);
  await openAs(page, await backend.player(PLAYERS.support));
  const second = await newPhone();
  await openAs(second, await backend.player(PLAYERS.support));
  await expect(matchRows(second).first()).toBeVisible();
  await openPlans(page);
  await button(page, 'Try Pro free').click();
  await expect(page.getByText('Your purchase is complete.')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Delete my data').click();
  await expect(page.getByText('does not cancel a subscription')).toBeVisible();
  airplane.isOn = true;
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  airplane.isOn = false;
  await button(page, 'Delete').click();
  for (const phone of [page, second]) {
    await expect(button(phone, 'Sign in with game account')).toBeVisible();
    await expect.poll(() => storedCache(phone)).toBe('');
  }

  const refreshes = [];
  page.on('request', request => {
    if (request.url().endsWith('/import/refresh')) {
      refreshes.push(request);
    }
  });
  for (const phone of [second, page]) {
    await signInThroughPage(phone, PLAYERS.support);
    await expect(phone.getByText('No matches imported')).toBeVisible();
  }
  expect(refreshes).toEqual([]);
  await button(second, 'Sign out').click();
  await signInThroughPage(second, PLAYERS.offlaner);
  await expect(matchRows(second).first()).toBeVisible({timeout: 30_000});
  await button(page, 'Import my matches').click();
  await expect(matchRows(page).first()).toBeVisible({timeout: 30_000});

  await openPlans(page);
  await expect(page.getByTestId('plan-free')).toContainText('Your plan');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Your plan is restored.')).toBeVisible();
  await expect(page.getByTestId('plan-pro')).toContainText('Your plan');
});
