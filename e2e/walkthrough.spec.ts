import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {clock} from '@gma/contract';
import type {Locator, Page} from '@playwright/test';
import {
  button,
  expect,
  heading,
  openAs,
  openMatch,
  PLAYERS,
  test,
} from './support';
import {
  chosenCard,
  cutOffBackend,
  expectMapOf,
  markers,
  openEventfulReview,
  region,
  walkLink,
} from './support/review';

const slider = (page: Page) => page.getByRole('slider', {name: 'Win chance'});
const map = (page: Page) => page.getByTestId('moment-map');

/** From and to are shares of the element's width. */
async function drag(page: Page, over: Locator, from: number, to: number) {
  const {x, y, width} = await over.boundingBox();
  await page.mouse.move(x + width * from, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width * to, y + 30, {steps: 8});
  await page.mouse.up();
}

test('a mistake opens with its cursor, map, share and better move on one screen', async ({
  page,
  backend,
}) => {
  const {mistakes} = await openEventfulReview(page, backend);
  const {happened, advice, timeSec} = mistakes[1];
  await region(page, 'Costliest mistakes').getByRole('button').nth(1).click();

  const card = chosenCard(page);
  await expect(slider(page)).toHaveAttribute(
    'aria-valuetext',
    new RegExp(` at ${clock(timeSec)}$`),
  );
  await expect(
    page.getByRole('button', {name: 'Mistake 2 at'}),
  ).toHaveAttribute('aria-selected', 'true');
  for (const part of [
    page.getByTestId('chart-cursor'),
    map(page),
    card.getByText(happened),
    card.getByRole('progressbar', {name: 'Your share'}),
    card.getByText(advice),
    page.getByText(`Replay from ${clock(timeSec - 20)}`),
  ]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
});

test('swipes, buttons and a drag move the chart, the map and the card together', async ({
  page,
  backend,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  const {durationSec} = await openEventfulReview(page, backend);
  await walkLink(page).click();
  await expect(button(page, 'Earlier moment')).toBeDisabled();
  const place = await page.getByText(/^1 of \d+$/).textContent();
  const count = Number(place.split(' ').at(-1));
  await expect(page.getByRole('button', {name: 'Mistake 1 at'})).toBeVisible();
  const boxes = await Promise.all(
    (await markers(page).all()).map(marker => marker.boundingBox()),
  );
  for (const [index, {x, width}] of boxes.entries()) {
    expect(width).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThan((boxes[index + 1]?.x ?? 320) + 0.1);
  }
  const expectAt = async (index: number) => {
    await expect(chosenCard(page).getByRole('heading')).toBeInViewport({
      ratio: 1,
    });
    await expect(
      page.getByText(`${index + 1} of ${count}`, {exact: true}),
    ).toBeVisible();
    // A narrow phone has no room for every moment's marker.
    const title = await chosenCard(page).getByRole('heading').textContent();
    const selected = markers(page).and(page.locator('[aria-selected=true]'));
    for (const marker of await selected.all()) {
      expect(await marker.getAttribute('aria-label')).toContain(title);
    }
  };

  await drag(page, chosenCard(page), 0.1, 0.9);
  await expectAt(0);
  await drag(page, chosenCard(page), 0.9, 0.1);
  await expectAt(1);
  await button(page, 'Next').click();
  await expectAt(2);
  await drag(page, chosenCard(page), 0.1, 0.9);
  await expectAt(1);
  await button(page, 'Earlier moment').click();
  await expectAt(0);

  const plot = page.getByRole('img', {name: 'win chance'});
  await drag(page, plot, 0.5, 0.01);
  await expect(slider(page)).toHaveAttribute('aria-valuetext', /% at 0:00$/);
  await expect(map(page)).toHaveAccessibleName(
    /Towers: your team 11, theirs 11/,
  );
  await drag(page, plot, 0.5, 0.99);
  await expect(slider(page)).toHaveAttribute(
    'aria-valuetext',
    new RegExp(` at ${clock(durationSec)}$`),
  );
  const [cursor, chart] = await Promise.all(
    [page.getByTestId('chart-cursor'), plot].map(part => part.boundingBox()),
  );
  expect(cursor.x).toBeGreaterThan(chart.x + 0.95 * chart.width);
  await expect(map(page)).not.toHaveAccessibleName(/your team 11, theirs 11/);
  await expectAt(count - 1);

  await map(page).click();
  await expect(heading(page, `Map at ${clock(durationSec)}`)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Done').click();
  await expect(walkLink(page)).toBeVisible();
});

test('the pictures have their sentences, and the map reads offline', async ({
  page,
  backend,
}) => {
  const review = await openEventfulReview(page, backend);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('gma.account.cache')))
    .toContain('"unplacedDeaths"');
  await cutOffBackend(page);
  await page.reload();
  await openMatch(page, review.matchId);
  await button(page, 'Open review').click();

  await expect(button(page, 'Ask the coach')).toBeDisabled();
  await expectMapOf(page, review);
  await button(page, 'First 10 min').click();
  for (const name of [
    /^Where you spent the first ten minutes/,
    /^Physical \d+%/,
    /^Gold earned in the lane by 10:00/,
    /^Your team: .*You, .*damage/,
    /^Enemy: /,
    `${review.items[0].name} · ${clock(review.items[0].timeSec)}`,
  ]) {
    await expect(page.getByRole('img', {name}).first()).toBeVisible();
  }
  await walkLink(page).click();
  await expect(map(page)).toBeVisible();
});

test('a review that 0.2.0 cached opens, with no pictures', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  const cache = JSON.parse(
    readFileSync('apps/mobile/src/__tests__/fixtures/cache-v1.txt', 'utf8'),
  );
  const {data: review} = cache.entries.find(({key}) => key[0] === 'reviews');
  cache.owner = createHash('sha256').update(player.token).digest('hex');
  await page.goto('/health');
  await page.evaluate(
    text => localStorage.setItem('gma.account.cache', text),
    JSON.stringify(cache),
  );
  await cutOffBackend(page);
  await openAs(page, player);
  await openMatch(page, review.matchId);
  await button(page, 'Open review').click();

  await expect(page.getByText(review.habitPlan.drill)).toBeVisible();
  await expect(region(page, 'Laning')).toContainText(review.lane.summary);
  await expect(region(page, 'On the map')).toHaveCount(0);
  await walkLink(page).click();
  await page.getByRole('button', {name: 'Mistake 1 at'}).click();
  await expect(chosenCard(page)).toContainText(review.mistakes[0].advice);
  await expect(map(page)).toHaveCount(0);
});
