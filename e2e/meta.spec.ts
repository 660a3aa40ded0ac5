import type {Page} from '@playwright/test';
import {button, expect, heading, openAs, PLAYERS, tab, test} from './support';
import {airplaneSwitch, storedCache} from './support/offline';

const heroRows = (page: Page) => page.getByTestId(/^hero-\d+$/);
const openMeta = (page: Page) => tab(page, 'Meta').click();

test('acceptance 9: a free player sees ten heroes, and builds are locked', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  await player.setPlan('free');
  await openAs(page, player);
  await openMeta(page);
  await expect(page.getByText('Sample data, not real figures')).toBeVisible();
  await expect(heroRows(page)).toHaveCount(10);
  await expect(page.getByText(/\d+ more heroes come with Pro/)).toBeVisible();

  await heroRows(page).first().click();
  await expect(page.getByText('Builds and matchups are locked')).toBeVisible();
  await expect(heading(page, 'Talents')).toBeVisible();
  await expect(heading(page, 'Abilities')).toBeVisible();
  await expect(heading(page, 'Builds')).toHaveCount(0);
});

test("without hero rates, Meta still leads to each hero's page", async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  const meta = await player.call('GET', '/meta');
  await page.route('/meta', route =>
    route.fulfill({json: {...meta, source: 'none', heroes: []}}),
  );
  await openAs(page, player);
  await openMeta(page);
  await expect(page.getByText('no source for hero rates')).toBeVisible();
  await button(page, 'Abaddon').click();
  await expect(heading(page, 'Talents')).toBeVisible();
});

test('a subscriber gets every hero, builds, and live games that refresh only while shown', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  await player.setPlan('pro');
  await page.clock.install();
  await openAs(page, player);
  await openMeta(page);
  await page.getByRole('searchbox', {name: 'Search heroes'}).fill('anti mage');
  await button(page, 'Guardian').click();
  const divine = page.waitForResponse('/meta?bracket=7');
  await button(page, 'Divine').click();
  await divine;
  await expect(heroRows(page)).toHaveCount(1);
  await heroRows(page).click();
  await expect(page.getByRole('region', {name: 'Builds'})).toContainText(
    'Battle Fury',
  );
  await expect(
    page.getByRole('region', {name: 'Worst matchups'}),
  ).toContainText(/\d+ games/);
  await expect(
    page.getByText(/^From the kits, not from games/).first(),
  ).toBeVisible();
  const readAgain = page.waitForResponse('/meta?bracket=7');
  await button(page, 'Back').click();
  await readAgain;

  await button(page, 'Pro Scene').click();
  await expect(page.getByText('Sample Major')).toBeVisible();
  let polls = 0;
  page.on(
    'request',
    sent => (polls += Number(sent.url().endsWith('/pro/liveGame'))),
  );
  await button(page, 'Live').click();
  await expect(page.getByTestId('live-game')).toHaveCount(3);
  await page.clock.fastForward(31_000);
  await expect.poll(() => polls).toBe(2);
  await button(page, 'Teams').click();
  await page.clock.fastForward(61_000);
  await expect(page.getByText('Rating 1580')).toBeVisible();
  expect(polls).toBe(2);
});

test("offline after a restart, the player's own bracket opens from the picker, and the pro lists can be searched", async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  await player.setPlan('pro');
  const airplane = await airplaneSwitch(page);
  await openAs(page, player);
  await openMeta(page);
  await expect(heroRows(page).first()).toBeVisible();
  await button(page, 'Pro Scene').click();
  await button(page, 'Teams').click();
  await expect(page.getByText('Rating 1580')).toBeVisible();
  await button(page, 'Players').click();
  await expect.poll(() => storedCache(page)).toContain('["pro","player"]');

  airplane.isOn = true;
  await page.goto('/');
  await openMeta(page);
  await button(page, 'Guardian').click();
  await button(page, 'Guardian').last().click();
  await expect(heading(page, 'Rank bracket')).toBeHidden();
  await expect(heroRows(page).first()).toBeVisible();
  await button(page, 'Pro Scene').click();
  await button(page, 'Teams').click();
  await expect(page.getByText('Rating 1580')).toBeVisible();
  await button(page, 'Players').click();
  const search = page.getByRole('searchbox', {name: 'Search players or teams'});
  await search.fill('TEAM b');
  await expect(page.getByText('Sample Team B')).toHaveCount(5);
  await expect(page.getByText('Sample Team A')).toHaveCount(0);
  await search.fill('nobody');
  await expect(page.getByText('No player found')).toBeVisible();
});

test('figures grow older on screen while the source gives nothing new, and Meta says why it shows no changes', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  await player.setPlan('pro');
  const status = {source: 'server', updatedAt: new Date().toISOString()};
  for (const path of ['/meta', '/pro/liveGame']) {
    const json = {
      ...(await player.call('GET', path)),
      ...status,
      previousPatch: null,
    };
    await page.route(path, route => route.fulfill({json}));
  }
  const age = page.getByText(/^Updated /).filter({visible: true});
  await page.clock.install();
  await openAs(page, player);
  await openMeta(page);
  await expect(
    page.getByText('Changes show from the next patch'),
  ).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(age).toHaveText(/1[01] minutes ago/);
  await button(page, 'Pro Scene').click();
  await button(page, 'Live').click();
  await expect(page.getByTestId('live-game')).toHaveCount(3);
  await page.clock.fastForward('10:00');
  await expect(age.last()).toHaveText(/2[01] minutes ago/);
});
