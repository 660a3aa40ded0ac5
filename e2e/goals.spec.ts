import type {Page} from '@playwright/test';
import {button, expect, openAs, tab, test} from './support';
import {HOUR_MS, playFromFolder} from './support/scoreboards';

const WEDNESDAY = Date.parse('2026-03-11T12:00:00Z');
const play = playFromFolder();
test.beforeEach(({backend}) => backend.setClock(new Date(WEDNESDAY)));

/** The next such request reaches the backend, but its reply does not come back. */
async function loseReply(page: Page, method: string) {
  let isLost = false;
  await page.route('**/goals{,/*}', async route => {
    if (isLost || route.request().method() !== method) {
      return route.fallback();
    }
    isLost = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}

test('a save whose reply is lost makes one goal, even if it is changed before the next try; and so for a deletion', async ({
  page,
  backend,
}) => {
  play(71, WEDNESDAY - 48 * HOUR_MS, [9, 8, 7, 9, 8]);
  const player = await backend.player(71);
  const stored = async () => (await player.call('GET', '/goals')).goals;
  await openAs(page, player);
  await tab(page, 'Coach').click();
  await button(page, 'New goal').click();
  await page.getByLabel('Target', {exact: true}).fill('5');
  await loseReply(page, 'POST');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await page.getByLabel('Target', {exact: true}).fill('4');
  await button(page, 'Save').click();
  await button(page, 'Edit Deaths: at most 4').click();
  expect(await stored()).toMatchObject([{target: 4}]);

  await loseReply(page, 'DELETE');
  await button(page, 'Delete').click();
  await button(page, 'Delete').last().click();
  await expect(page.getByRole('alert').last()).toContainText('be reached');
  await button(page, 'Delete').last().click();
  await expect(button(page, 'Save')).toHaveCount(0);
  expect(await stored()).toEqual([]);
});

test('a yes or no is answered for an older game, and each row has its time', async ({
  page,
  backend,
}) => {
  const [oldest] = play(72, WEDNESDAY - 48 * HOUR_MS, [1, 1, 1, 1, 1, 1]);
  const player = await backend.player(72);
  const goal = {metric: 'custom', label: 'Carry a scroll', windowGames: 5};
  const {id} = await player.call('POST', '/goals', goal);
  await openAs(page, player);
  await tab(page, 'Coach').click();
  await button(page, '1 older game').click();
  const row = page.getByTestId(`answer-${oldest}`);
  await expect(row).toContainText(/Mar, \d\d:\d\d/);
  await row.getByText('Yes').click();
  await expect
    .poll(async () => (await player.call('GET', `/goals/${id}`)).answers.at(-1))
    .toMatchObject({matchId: oldest, passed: true});
});
