import type {Page} from '@playwright/test';
import type {Backend} from './support/backend';
import {
  button,
  expect,
  heading,
  openAs,
  openMatch,
  PLAYERS,
  test,
} from './support';

const region = (page: Page, name: string) => page.getByRole('region', {name});

/** Opens the regular's first review that has several mistakes. */
async function openEventfulReview(page: Page, backend: Backend) {
  const player = await backend.player(PLAYERS.regular);
  await player.setPlan('pro');
  const games = (await player.matches()).toSorted(
    (a, b) => b.deaths - a.deaths,
  );
  for (const {id} of games) {
    const review =
      (await player.call('GET', `/matches/${id}`)).depth === 'full' &&
      (await player.review(id));
    if (review && review.mistakes.length >= 3) {
      await openAs(page, player);
      await openMatch(page, id);
      await button(page, 'Open review').click();
      await expect(page.getByText(review.verdict)).toBeVisible();
      return review;
    }
  }
  throw new Error('No sample game has three mistakes');
}

test('acceptance 3: with two reviews used, the next succeeds and the one after opens the Paywall', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.mid);
  // The oldest games, for which no replay is still awaited.
  const [first, second, third, fourth] = (await player.matches()).toReversed();
  await player.review(first.id);
  await player.review(second.id);
  await openAs(page, player);

  await openMatch(page, third.id);
  await expect(page.getByText('1 free review left this month')).toBeVisible();
  await button(page, 'Review').click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Open review')).toBeVisible();
  await button(page, 'Back').click();

  await openMatch(page, fourth.id);
  await expect(page.getByText('No free reviews left until')).toBeVisible();
  await button(page, 'Review').click();
  await expect(heading(page, 'Plans')).toBeVisible();
  await expect(heading(page, 'Ultimate')).toBeVisible();
});

test('acceptance 4: at most five mistakes, the costliest first', async ({
  page,
  backend,
}) => {
  const review = await openEventfulReview(page, backend);
  const shown = await region(page, 'Costliest mistakes')
    .getByTestId('points')
    .allTextContents();
  const costs = shown.map(text => Number(/[\d.]+/.exec(text)?.[0]));
  expect(costs).toEqual(
    review.mistakes.map(({wpDelta}) => Number(wpDelta.toFixed(1))),
  );
  expect(costs).toEqual(costs.toSorted((a, b) => b - a));
  expect(costs.length).toBeLessThanOrEqual(5);
});

test('markers and cards point at each other, and a drag reads off any moment', async ({
  page,
  backend,
}) => {
  await page.setViewportSize({width: 320, height: 640});
  const {mistakes} = await openEventfulReview(page, backend);
  const card = page.getByTestId('chosen-moment');
  const marker = (rank: number) =>
    page.getByRole('button', {name: `Mistake ${rank} at`});

  await marker(2).click();
  await expect(card).toContainText(mistakes[1].happened);

  await region(page, 'Costliest mistakes').getByRole('button').nth(2).click();
  await expect(marker(3)).toHaveAttribute('aria-selected', 'true');
  await expect(marker(3)).toBeInViewport();

  // A tap on the plot need not hit a moment's dot.
  const dots = page.getByRole('img', {name: 'win chance'}).locator('g circle');
  const last = await dots.last().boundingBox();
  await page.mouse.click(last.x + 12, last.y);
  await expect(
    page.getByRole('button', {name: /^(Mistake \d|Best moment) at/}).last(),
  ).toHaveAttribute('aria-selected', 'true');

  const plot = await page.getByRole('img', {name: 'win chance'}).boundingBox();
  await page.mouse.move(plot.x + plot.width / 2, plot.y + 60);
  await page.mouse.down();
  await page.mouse.move(plot.x + 5, plot.y + 60, {steps: 10});
  await page.mouse.up();
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^\d+% at 0:00$/,
  );
});

test('the first screen has all three answers, and leads to their proof and to the scoreboard', async ({
  page,
  backend,
}) => {
  const review = await openEventfulReview(page, backend);
  const strength = page.getByRole('button', {name: /Went well/});
  const mistake = page.getByRole('button', {name: /Costliest mistake/});
  await expect(strength).toContainText(review.strengths[0].title);
  await expect(mistake).toContainText(review.mistakes[0].title);
  await expect(heading(page, 'Habit to fix')).toBeInViewport();

  await mistake.click();
  await expect(page.getByText(review.mistakes[0].happened)).toBeInViewport();
  await strength.click();
  await expect(page.getByText(review.strengths[0].text)).toBeInViewport();

  await button(page, 'Open the scoreboard').click();
  await expect(heading(page, `Match ${review.matchId}`)).toBeVisible();
});

test('a failed review says why, and Retry brings it', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.support);
  const game = (await player.matches()).at(-1);
  const review = await player.review(game.id);
  let state = {status: 'pending', waitingForReplay: false, error: null};
  await page.route('**/reviews/*', route =>
    route.fulfill({json: {...review, ...state}}),
  );
  // Without the socket, the screen asks again by itself.
  await page.routeWebSocket('**/notifications/socket', socket =>
    socket.close(),
  );
  await openAs(page, player);
  await openMatch(page, game.id);
  await button(page, 'Open review').click();
  await expect(page.getByText("We'll notify you")).toBeVisible();

  state = {...state, status: 'failed', error: 'The match could not be read.'};
  await expect(page.getByText('The match could not be read.')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByText(review.verdict)).toBeVisible();
});
