import type {Page} from '@playwright/test';
import {button, expect, heading, openAs, openMatch, test} from './support';
import {HOUR_MS, playFromFolder} from './support/scoreboards';

const WEDNESDAY = Date.parse('2026-03-11T12:00:00Z');
const play = playFromFolder();
test.beforeEach(({backend}) => backend.setClock(new Date(WEDNESDAY)));

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();
const group = (page: Page, name: string) => page.getByRole('group', {name});

test('acceptance 7: a goal of deaths ≤ 5 over 5 games is met once five such games are imported', async ({
  page,
  backend,
}) => {
  play(71, WEDNESDAY - 48 * HOUR_MS, [9, 8, 7, 9, 8]);
  const player = await backend.player(71);
  await openAs(page, player);
  await openTab(page, 'Coach');
  await button(page, 'New goal').click();
  await page.getByLabel('Target').fill('five');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Enter a number/);
  await page.getByLabel('Target').fill(' 5,0 ');
  await button(page, 'Save').click();
  const goal = group(page, 'Deaths: at most 5');
  await expect(goal.getByText('Active')).toBeVisible();

  play(71, WEDNESDAY + HOUR_MS, [5, 0, 3, 4, 5]);
  await backend.setClock(new Date(WEDNESDAY + 7 * HOUR_MS));
  await player.importGames();
  await openTab(page, 'Matches');
  await openTab(page, 'Coach');
  await expect(goal.getByText('Met', {exact: true})).toBeVisible();
  await expect(goal.getByRole('img', {name: 'On target'})).toHaveCount(5);
  await button(page, 'Where the points come from').click();
  await expect(page.getByText('10 of 10 pts', {exact: true})).toBeVisible();

  await button(page, 'Edit Deaths: at most 5').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Delete this goal?')).toBeVisible();
  await button(page, 'Delete').last().click();
  await expect(goal).toHaveCount(0);
  await expect(page.getByText('0 of 10 pts', {exact: true})).toBeVisible();
});

test('acceptance 8: with fewer than five games, Coach says "Play more games" in place of a score', async ({
  page,
  backend,
}) => {
  play(81, WEDNESDAY - 48 * HOUR_MS, [9, 8, 7]);
  await openAs(page, await backend.player(81));
  await openTab(page, 'Coach');
  await expect(heading(page, 'Play more games')).toBeVisible();
  await expect(page.getByText('2 more games, and')).toBeVisible();
  await expect(page.getByRole('img', {name: /Coach score/})).toHaveCount(0);
  await expect(heading(page, 'Weekly focus')).toBeVisible();
});

test('a pattern becomes a goal, and the focus is ticked in a review and graded on Monday', async ({
  page,
  backend,
}) => {
  play(91, WEDNESDAY - 200 * HOUR_MS, [12, 9, 14, 11, 13, 10, 12, 15, 11, 12]);
  const player = await backend.player(91);
  await openAs(page, player);
  await openTab(page, 'Coach');
  await expect(page.getByRole('region', {name: 'Weekly focus'})).toContainText(
    /Step 1 of 3.*Only core games count/,
  );
  await expect(page.getByRole('region', {name: 'Your heroes'})).toContainText(
    'Won 5 of 10 games',
  );
  const pattern = group(page, 'Know your way out before you step up');
  await pattern.getByRole('button', {name: 'Add goal'}).click();
  await expect(page.getByLabel('Target')).toHaveValue('11');
  await button(page, 'Save').click();
  await expect(pattern.getByText('In your goals')).toBeVisible();

  const [best] = play(91, WEDNESDAY + HOUR_MS, [1, 4, 5]);
  await backend.setClock('2026-03-16T06:00:00Z');
  await expect
    .poll(
      async () => (await player.call('GET', '/reports')).reports[0].weekStart,
    )
    .toBe('2026-03-09');
  await page.getByText('Weekly reports').click();
  // The week before they signed up has a report too.
  await expect(page.getByText('2 Mar – 8 Mar 2026')).toBeVisible();
  await page.getByText('9 Mar – 15 Mar 2026').click();
  await expect(
    heading(page, '2 wins in 3 games. You met your focus.'),
  ).toBeVisible();
  await expect(
    page.getByText(/^Deaths: you averaged 3.3 over 3 games, down/),
  ).toBeVisible();
  await expect(page.getByRole('region', {name: 'Next focus'})).toContainText(
    'Your drill',
  );
  await page.getByRole('button', {name: /Win · .*IMP/}).click();
  await expect(page.getByText(String(best)).last()).toBeVisible();

  // By now no replay is awaited, and the game's week is long closed.
  await backend.setClock('2026-03-26T12:00:00Z');
  await player.review(best);
  await page.goto('/');
  await openMatch(page, best);
  await button(page, 'Open review').click();
  await expect(
    page
      .getByRole('region', {name: 'Against your weekly focus'})
      .getByRole('img', {name: 'On target'}),
  ).toBeVisible();
});
