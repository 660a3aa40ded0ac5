import {fixed} from '@gma/contract';
import {openEventfulReview, region, walkLink} from './support/review';
import {
  button,
  expect,
  heading,
  openAs,
  openMatch,
  PLAYERS,
  test,
} from './support';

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
  const points = region(page, 'Costliest mistakes').getByTestId('points');
  await expect(points).toHaveCount(review.mistakes.length);
  const shown = await points.allTextContents();
  const costs = shown.map(text => Number(/[\d.]+/.exec(text)?.[0]));
  expect(costs).toEqual(
    review.mistakes.map(({wpDelta}) => Number(fixed(wpDelta, 1))),
  );
  expect(costs).toEqual(costs.toSorted((a, b) => b - a));
  expect(costs.length).toBeLessThanOrEqual(5);
});

test("says how the player's hero was played", async ({page, backend}) => {
  const {heroName, heroNotes} = await openEventfulReview(page, backend);
  const card = region(page, `Your ${heroName} this game`);
  await expect(card).toContainText(heroNotes);
});

test('the first screen has all three answers and one instruction, and leads to their proof', async ({
  page,
  backend,
}) => {
  const review = await openEventfulReview(page, backend);
  const strength = page.getByRole('button', {name: /What went well/});
  const cause = page.getByRole('button', {name: /What (lost the game|won it)/});
  await expect(strength).toContainText(review.strengths[0].title);
  await expect(cause).toContainText(review.mainCause);
  for (const answer of [
    walkLink(page),
    strength,
    cause,
    page.getByText(review.habitPlan.drill),
  ]) {
    await expect(answer).toBeInViewport({ratio: 1});
  }

  await strength.click();
  await expect(page.getByText(review.strengths[0].text)).toBeInViewport();
  await cause.click();
  await expect(page.getByText(review.causes[0].text)).toBeInViewport();
});

test("a habit that is also the weekly focus has only the focus's target", async ({
  page,
  backend,
}) => {
  const review = await openEventfulReview(page, backend);
  const habit = region(page, 'Habit to fix');
  await page.route('**/coach', async route => {
    const coach = await (await route.fetch()).json();
    const focus = {
      ...coach.focus,
      kind: review.habitKind,
      measure: 'Slips',
      target: 'at most 9',
    };
    await route.fulfill({json: {...coach, focus}});
  });
  await page.addInitScript(() => localStorage.removeItem('gma.account.cache'));
  await page.reload();
  await openMatch(page, review.matchId);
  await button(page, 'Open review').click();
  await expect(habit).toContainText('Slips: at most 9.');
  await expect(habit).not.toContainText(review.habitPlan.target);
});

test('going between a review and its scoreboard stacks no screens', async ({
  page,
  backend,
}) => {
  const {matchId} = await openEventfulReview(page, backend);
  for (let trip = 0; trip < 3; trip++) {
    await button(page, 'Open the scoreboard').click();
    await expect(heading(page, `Match ${matchId}`)).toBeVisible();
    await button(page, 'Open review').click();
  }
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Matches')).toBeVisible();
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

test('free reviews come back when the month turns with Match Detail open', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.offlaner);
  const [next, ...used] = (await player.matches()).slice(-4);
  for (const {id} of used) {
    await player.review(id);
  }
  await page.clock.install();
  await openAs(page, player);
  await openMatch(page, next.id);
  await expect(page.getByText('No free reviews left until')).toBeVisible();

  await backend.setClock((await player.call('GET', '/me')).quotaResetAt);
  await page.clock.fastForward('01:01');
  await expect(page.getByText('3 free reviews left this month')).toBeVisible();
});
