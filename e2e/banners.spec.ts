import {button, expect, heading, test} from './support';
import {
  arrive,
  back,
  banner,
  openFriends,
  passUntil,
  swipe,
  useMatchFolder,
} from './support/notifications';

useMatchFolder();

const fire = (player, kind: string) =>
  player.call('POST', '/local/notifications', {kind});

test('three at once are each shown in turn, clear of the header, and can be swiped away', async ({
  page,
  backend,
}) => {
  const player = await arrive(backend, page);
  for (const kind of ['friend_finished', 'review_ready', 'weekly_report']) {
    await fire(player, kind);
  }
  await expect(banner(page)).toContainText(/friend finished.*2 more to come/);
  await button(page, 'Settings').click({timeout: 3000});
  await back(page);
  await expect(banner(page)).toContainText(/review ready.*1 more to come/, {
    timeout: 10_000,
  });

  await swipe(page, banner(page), 150);
  await expect(banner(page)).toContainText('weekly report', {timeout: 2000});
  await swipe(page, banner(page), 0, -60);
  await expect(banner(page)).toHaveCount(0, {timeout: 2000});
  await expect(button(page, 'Inbox, 3 unread')).toBeVisible();
});

test('a banner shows above an open sheet, which keeps what was typed', async ({
  page,
  backend,
}) => {
  const player = await arrive(backend, page);
  await openFriends(page);
  await button(page, 'Add a friend').click();
  const field = page.getByLabel('Player ID or profile link');
  await field.fill('123');
  await fire(player, 'review_ready');
  await banner(page).getByText('Test: review ready').click();
  await expect(heading(page, 'Inbox')).toBeVisible();
  await expect(field).toBeHidden();
  await back(page);
  await expect(field).toHaveValue('123');
});

test('with permission denied, what came in the background is a banner on return', async ({
  page,
  backend,
}) => {
  const player = await arrive(backend, page, 'denied');
  const setVisibility = (value: string) =>
    page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  await fire(player, 'review_ready');
  await expect(button(page, 'Inbox, 1 unread')).toBeVisible();
  expect(await banner(page).count()).toBe(0);
  await setVisibility('visible');
  await expect(banner(page)).toContainText('Test: review ready');
});

test("a failed review's banner opens it, with Retry", async ({
  page,
  backend,
}) => {
  let toApp;
  await page.routeWebSocket('**/notifications/socket', socket => {
    toApp = socket;
    socket.connectToServer();
  });
  const player = await arrive(backend, page);
  const reviewId = crypto.randomUUID();
  await player.call('PATCH', '/notifications/settings', {reviewReady: false});
  const review = await player.review(player.oldGame);
  await page.route(`**/reviews/${reviewId}`, route =>
    route.fulfill({
      json: {
        ...review,
        id: reviewId,
        status: 'failed',
        error: 'The match could not be read.',
      },
    }),
  );
  toApp.send(
    JSON.stringify({
      type: 'review',
      status: 'failed',
      reviewId,
      matchId: player.oldGame,
    }),
  );
  await banner(page).getByText('A review could not be finished').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
});

test('an inbox row is read by a swipe, or by its dot, and opens nothing', async ({
  page,
  backend,
}) => {
  const player = await arrive(backend, page);
  await player.setPlan('pro');
  await button(page, 'Inbox').click();
  for (const matchId of [player.oldGame, player.play()]) {
    await player.importGames();
    await player.review(matchId);
  }
  const dots = page.getByRole('button', {name: /Mark as read$/});
  await expect(dots).toHaveCount(2);
  await expect(banner(page)).toHaveCount(0);

  await swipe(page, page.getByTestId('notification').first(), -150);
  await expect(dots).toHaveCount(1);
  await dots.click();
  await expect.poll(player.inbox).toMatchObject({unread: 0});
  await expect(heading(page, 'Inbox')).toBeVisible();
});

test('a late game rewrites an open report and its inbox row, with no new alert', async ({
  page,
  backend,
}) => {
  const player = await arrive(backend, page);
  player.play();
  await passUntil(backend, '2026-03-09T06:01:00+01:00');
  await banner(page).getByText('Weekly report').click();
  await expect(page.getByText(/ in 2 games\./).first()).toBeVisible();

  player.play({endedAt: new Date('2026-03-08T20:00:00Z')});
  await player.importGames();
  await expect(page.getByText(/ in 3 games\./).first()).toBeVisible();
  expect(await banner(page).count()).toBe(0);
  const [{wins}] = (await player.call('GET', '/reports')).reports;
  await back(page);
  await button(page, 'Inbox').click();
  await expect(page.getByTestId('notification')).toContainText(
    new RegExp(`${wins} wins?, ${3 - wins} loss`),
  );
});
