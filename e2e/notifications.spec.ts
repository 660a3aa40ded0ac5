import {button, expect, heading, openMatch, test} from './support';
import {
  arrive,
  back,
  banner,
  MINUTE_MS,
  openFriends,
  pass,
  passUntil,
  refresh,
  toggle,
  useMatchFolder,
} from './support/notifications';

useMatchFolder();

test('a pending review explains the permission, and turns ready with no polling and no banner', async ({
  page,
  backend,
}) => {
  const player = await arrive(backend, page, 'default', 'granted');
  const matchId = player.play({awaitsReplay: true});
  await pass(backend, 10 * MINUTE_MS);
  await expect(page.getByTestId(`match-${matchId}`)).toBeVisible();

  await page.clock.install();
  await openMatch(page, matchId);
  await button(page, 'Review').click();
  await expect(page.getByText("We'll notify you")).toBeVisible();
  await expect(page.getByText('Get notified')).toBeVisible();
  await button(page, 'Turn on').click();
  await expect(page.getByText('Get notified')).toBeHidden();

  const reads = [];
  page.on(
    'request',
    sent => /\/reviews\//.test(sent.url()) && reads.push(sent),
  );
  for (let step = 0; step < 4; step++) {
    await page.clock.runFor(5000);
  }
  expect(reads).toEqual([]);

  await pass(backend, 31 * MINUTE_MS);
  await expect(page.getByText("We'll notify you")).toBeHidden();
  await expect
    .poll(player.inbox)
    .toMatchObject({notifications: [{kind: 'review_ready', read: true}]});
  expect(await banner(page).count()).toBe(0);
});

test("a subscriber's game becomes their review, and their follower's news", async ({
  page,
  newPhone,
  backend,
}) => {
  const fanPage = await newPhone();
  const star = await arrive(backend, page, 'default');
  const fan = await arrive(backend, fanPage);
  await star.setPlan('pro');

  await openFriends(fanPage);
  await button(fanPage, 'Add a friend').click();
  const field = fanPage.getByLabel('Player ID or profile link');
  await field.fill(String(fan.id));
  await button(fanPage, 'Follow').click();
  await expect(fanPage.getByText('That is your own player ID.')).toBeVisible();
  await field.fill(` https://www.opendota.com/players/${star.id} `);
  await button(fanPage, 'Follow').click();
  await expect(field).toBeHidden();
  await expect(toggle(fanPage, 'Notify me')).toBeChecked();

  const matchId = star.play();
  await refresh(page);
  await expect(banner(page)).toContainText('Review ready: your');
  await expect(banner(fanPage)).toContainText(star.name);
  await expect(page.getByTestId(`match-${matchId}`)).toBeVisible();
  await banner(page).getByText('Habit to fix').click();
  await banner(fanPage).getByText('KDA').click();

  const review = await star.review(matchId);
  await expect(page.getByText(review.verdict)).toBeVisible();
  // Their reviews are never pending on screen, and still they are asked.
  await expect(page.getByText('Get notified')).toBeVisible();
  await expect(heading(fanPage, `${star.name}'s game`)).toBeVisible();
  await expect(fanPage.getByText(review.heroName).last()).toBeVisible();
  await expect(fanPage.getByText(/· You$/)).toHaveCount(0);
  for (const player of [star, fan]) {
    await expect
      .poll(player.inbox)
      .toMatchObject({unread: 0, notifications: [{read: true}]});
  }

  await back(fanPage);
  await button(fanPage, `Remove ${star.name}`).click();
  await button(fanPage, 'Remove').click();
  await expect(heading(fanPage, 'You follow nobody yet')).toBeVisible();
});

test('with permission denied, the badge, inbox and banners take over, also across a reconnect', async ({
  page,
  backend,
}) => {
  let isCut = false;
  let cut;
  await page.routeWebSocket('**/notifications/socket', socket => {
    cut = () => socket.close();
    return isCut ? cut() : socket.connectToServer();
  });
  const player = await arrive(backend, page, 'denied');
  await button(page, 'Settings').click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await button(page, 'Test: Weekly report').click();
  await expect(banner(page)).toContainText('Test: weekly report');
  await button(page, 'Dismiss').click();
  await back(page);

  isCut = true;
  await cut();
  const review = await player.review(player.oldGame);
  isCut = false;
  await expect(banner(page)).toContainText(review.habitPlan.title);
  await button(page, 'Dismiss').click();
  const caughtUp = page.waitForResponse('**/notifications');
  await cut();
  await caughtUp;
  expect(await banner(page).count()).toBe(0);

  await button(page, 'Inbox, 2 unread').click();
  await page.getByTestId('notification').first().click();
  await expect(page.getByText(review.verdict)).toBeVisible();
  await expect.poll(player.inbox).toMatchObject({unread: 0});
});

test('each toggle stops its kind, while another player gets all three and opens the weekly report', async ({
  page,
  newPhone,
  backend,
}) => {
  const quietPage = await newPhone();
  const loud = await arrive(backend, page);
  const quiet = await arrive(backend, quietPage);
  for (const [player, friend] of [
    [loud, quiet],
    [quiet, loud],
  ]) {
    await player.setPlan('pro');
    await player.call('POST', '/friends', {playerId: friend.id});
  }
  await button(quietPage, 'Settings').click();
  for (const name of ['Review ready', 'Weekly report', 'Friend finished']) {
    await toggle(quietPage, name).click();
    await expect(toggle(quietPage, name)).not.toBeChecked();
  }
  await expect
    .poll(() => quiet.call('GET', '/notifications/settings'))
    .toMatchObject({
      reviewReady: false,
      weeklyReport: false,
      friendFinished: false,
    });

  const games = [loud.play(), quiet.play()];
  await Promise.all([loud.importGames(), quiet.importGames()]);
  await Promise.all([loud.review(games[0]), quiet.review(games[1])]);
  await passUntil(backend, '2026-03-09T06:01:00+01:00');

  await expect(banner(page)).toContainText('2 more to come');
  await button(page, 'Dismiss').click();
  await expect(banner(page)).toContainText('1 more to come');
  await button(page, 'Dismiss').click();

  await expect(banner(page)).toContainText(
    /Weekly report: .*\d wins?, \d loss/,
  );
  const read = page.waitForResponse(/\/reports\/./);
  await banner(page).getByText('Weekly report').click();
  const [{target}, ...earlier] = (await loud.inbox()).notifications;
  expect((await read).url()).toContain(target.reportId);
  await expect(page.getByText(/Best game/i).last()).toBeVisible();
  await expect.poll(loud.inbox).toMatchObject({unread: 2});
  expect(earlier.map(item => item.kind).sort()).toEqual([
    'friend_finished',
    'review_ready',
  ]);

  await expect
    .poll(
      async () => (await quiet.call('GET', '/reports')).reports[0]?.weekStart,
    )
    .toBe('2026-03-02');
  expect((await quiet.inbox()).notifications).toEqual([]);
  expect(await banner(quietPage).count()).toBe(0);

  await quietPage.getByRole('button', {name: /^Friends/}).click();
  await expect(quietPage.getByText('switched off, for every')).toBeVisible();
  await button(quietPage, 'Switch on').click();
  await expect
    .poll(() => quiet.call('GET', '/notifications/settings'))
    .toMatchObject({friendFinished: true, weeklyReport: false});
});
