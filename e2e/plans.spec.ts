import {
  button,
  expect,
  heading,
  openAs,
  openMatch,
  openPlans,
  planRow,
  PLAYERS,
  signInThroughPage,
  test,
} from './support';

const DAY_MS = 86_400_000;

test('a purchase lifts the quota, and at its expiry the reviews stay readable', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.mid);
  const [fourth, ...older] = (await player.matches()).slice(-4);
  for (const {id} of older) {
    await player.review(id);
  }
  await openAs(page, player);
  await openMatch(page, fourth.id);
  await button(page, 'Review').click();

  await expect(page.getByText('no money is charged')).toBeVisible();
  await button(page, 'Yearly').click();
  await button(page, 'Try Pro free').click();
  await expect(page.getByText('Your purchase is complete.')).toBeVisible();
  await expect(page.getByTestId('plan-pro')).toContainText(
    'Yearly · Free trial until',
  );
  await button(page, 'Continue').click();
  await expect(page.getByText('No free reviews left')).toBeHidden();
  await button(page, 'Review').click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();

  await backend.setClock(new Date(Date.now() + 7 * DAY_MS));
  await expect
    .poll(() => player.call('GET', '/me'))
    .toMatchObject({plan: 'free'});
  await page.reload();
  await openMatch(page, fourth.id);
  await button(page, 'Open review').click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await expect(planRow(page)).toContainText('Pro has ended');
  await planRow(page).click();
  await expect(button(page, 'Get Pro')).toBeVisible();
});

test('Restore brings back a purchase, but not for a second account', async ({
  page,
  backend,
}) => {
  await openAs(page, await backend.player(PLAYERS.newcomer));
  await openPlans(page);
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('no running subscription')).toBeVisible();
  await button(page, 'Try Ultimate free').click();
  await expect(page.getByText('Your purchase is complete.')).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Your plan is restored.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await signInThroughPage(page, PLAYERS.support);
  await openPlans(page);
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText(
    'belongs to another Match Coach account',
  );
  await expect(page.getByTestId('plan-free')).toContainText('Your plan');
});

test("against a production backend's reply, the browser sells nothing", async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.private);
  const entitlement = await player.call('GET', '/billing');
  await page.route('/billing', route =>
    route.fulfill({json: {...entitlement, stores: ['apple', 'google']}}),
  );
  await openAs(page, player);
  await openPlans(page);
  await expect(page.getByText('Plans are sold in the phone app')).toBeVisible();
  await expect(page.getByTestId('plan-pro').getByRole('button')).toHaveCount(0);
});
