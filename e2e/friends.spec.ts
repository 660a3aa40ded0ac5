import type {Page} from '@playwright/test';
import {button, expect, heading, tab, test} from './support';
import {
  arrive,
  back,
  banner,
  openFriends,
  passUntil,
  swipe,
  toggle,
  useMatchFolder,
} from './support/notifications';

useMatchFolder();

async function withFriend(backend, page: Page, newPhone) {
  const star = await arrive(backend, await newPhone());
  const fan = await arrive(backend, page);
  await fan.call('POST', '/friends', {playerId: star.id});
  return {star, fan, card: page.getByTestId(`friend-${star.id}`)};
}

/** From now on the app hears of no change unasked. */
async function muteSocket(page: Page) {
  let isMuted = false;
  await page.routeWebSocket('**/notifications/socket', socket =>
    socket
      .connectToServer()
      .onMessage(frame => (!isMuted || frame === 'pong') && socket.send(frame)),
  );
  return () => (isMuted = true);
}

test('a switch shows what the server holds, over a failing link and after a lost reply', async ({
  page,
  backend,
  newPhone,
}) => {
  const {fan} = await withFriend(backend, page, newPhone);
  async function check(name: string, path: string) {
    let answer;
    await page.route(path, route =>
      route.request().method() === 'PATCH' ? answer(route) : route.fallback(),
    );
    const held = [];
    answer = route => held.push(route);
    await toggle(page, name).click();
    await expect(toggle(page, name)).not.toBeChecked();
    await toggle(page, name).click();
    await expect.poll(() => held.length).toBe(1);
    await held[0].abort();
    await expect.poll(() => held.length).toBe(2);
    await held[1].abort();
    await expect(page.getByText('cannot be reached').last()).toBeVisible();
    await expect(toggle(page, name)).toBeChecked();

    answer = route => route.fetch().then(() => route.abort());
    await toggle(page, name).click();
    await expect(page.getByText('cannot be reached').last()).toBeVisible();
    await expect(toggle(page, name)).not.toBeChecked();
  }
  await button(page, 'Settings').click();
  await check('Weekly report', '**/notifications/settings');
  await page.getByRole('button', {name: /^Friends/}).click();
  await check('Notify me', '**/friends/*');
  expect(await fan.call('GET', '/notifications/settings')).toMatchObject({
    weeklyReport: false,
  });
  expect(await fan.call('GET', '/friends')).toMatchObject({
    friends: [{notify: false}],
  });
});

test("a removed friend's banner says why their game is gone, with no Retry", async ({
  page,
  backend,
  newPhone,
}) => {
  const {star, fan} = await withFriend(backend, page, newPhone);
  star.play();
  await star.importGames();
  await expect(banner(page)).toContainText(star.name);
  await fan.call('DELETE', `/friends/${star.id}`);
  await banner(page).getByText('KDA').click();
  await expect(page.getByText('You do not follow this player')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
  await back(page);
  await expect(button(page, 'Inbox')).toBeVisible();
});

test('Remove takes away a friend who has deleted their data', async ({
  page,
  backend,
  newPhone,
}) => {
  const mute = await muteSocket(page);
  const {star, card} = await withFriend(backend, page, newPhone);
  await openFriends(page);
  await expect(card).toBeVisible();
  mute();
  await star.call('DELETE', '/me');
  await swipe(page, card, -150);
  await button(page, 'Remove').click();
  await expect(heading(page, 'You follow nobody yet')).toBeVisible();
  await expect(page.getByText(star.name)).toHaveCount(0);
});

test("a long paste is refused in the player's words", async ({
  page,
  backend,
}) => {
  await arrive(backend, page);
  await openFriends(page);
  await button(page, 'Add a friend').click();
  await page
    .getByLabel('Player ID or profile link')
    .fill('gg wp '.repeat(12_000));
  await button(page, 'Follow').click();
  await expect(page.getByRole('alert')).toContainText(
    'is not a player ID. Use the Friend ID',
  );
});

test('a swipe archives a goal, after a question', async ({page, backend}) => {
  const player = await arrive(backend, page);
  await player.call('POST', '/goals', {
    metric: 'deaths',
    comparator: 'lte',
    target: 5,
    windowGames: 5,
    label: 'Stay alive',
  });
  await tab(page, 'Coach').click();
  await swipe(page, page.getByRole('group', {name: 'Stay alive'}), -150);
  await button(page, 'Archive').click();
  await expect(page.getByText('1 archived goal')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('with quiet hours switched off, an alert sounds at night', async ({
  page,
  backend,
}) => {
  const player = await arrive(backend, page);
  await passUntil(backend, '2026-03-04T02:00:00+01:00');
  await player.call('POST', '/local/notifications', {kind: 'review_ready'});
  expect(await player.inbox()).toMatchObject({alerts: [{silent: true}]});
  await button(page, 'Dismiss').click();
  await button(page, 'Settings').click();
  await toggle(page, 'Quiet hours').click();
  await expect.poll(player.inbox).toMatchObject({alerts: [{silent: false}]});
});
