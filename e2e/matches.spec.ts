import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {
  button,
  expect,
  heading,
  matchRows,
  openAs,
  openMatch,
  PLAYERS,
  test,
} from './support';

const shownIds = (page: Page) =>
  matchRows(page).evaluateAll(rows =>
    rows.map(row => Number(row.dataset.testid?.slice('match-'.length))),
  );

async function pick(page: Page, filter: string, option: string) {
  await button(page, filter).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: option, exact: true})
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance 6: result and hero filters narrow the list, and clearing restores it', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.regular);
  const games = await player.matches();
  const {heroes} = await player.call('GET', '/heroes');
  const losses = games.filter(game => game.result === 'loss');
  const hero = heroes.find(({id}) => id === losses[0].hero);
  const expected = losses
    .filter(game => game.hero === hero.id)
    .map(game => game.id);
  await page.setViewportSize({width: 390, height: 3000});
  await openAs(page, player);

  await pick(page, 'Result', 'Loss');
  await pick(page, 'Hero', hero.name);
  await expect.poll(() => shownIds(page)).toEqual(expected);

  await page.reload();
  await expect.poll(() => shownIds(page)).toEqual(expected);

  await button(page, 'Clear filters').click();
  await expect.poll(() => shownIds(page)).toEqual(games.map(game => game.id));
});

test('Match Detail shows the scoreboard, the items and the skill order', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.regular);
  const [game] = await player.matches();
  const detail = await player.call('GET', `/matches/${game.id}`);
  await openAs(page, player);
  await openMatch(page, game.id);

  await expect(heading(page, 'Radiant')).toBeVisible();
  await expect(page.getByText(/^Lv \d+/)).toHaveCount(10);
  await expect(page.getByText(detail.items[0].name).first()).toBeVisible();
  await expect(page.getByText(detail.abilities[0].name).first()).toBeVisible();
  await expect(page.getByText('3 free reviews left this month')).toBeVisible();
});

test('a search reaches the oldest of 10,000 games, with few rows drawn and no older page read twice', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  const [game] = await player.matches();
  const history = Array.from({length: 10_000}, (_, index) => ({
    ...game,
    id: 7_020_000 - index,
  }));
  const pagesRead: number[] = [];
  await page.route('**/matches?*', route => {
    const from = Number(
      new URL(route.request().url()).searchParams.get('cursor'),
    );
    const to = from + 200;
    pagesRead.push(from);
    return route.fulfill({
      json: {
        matches: history.slice(from, to),
        nextCursor: to < history.length ? `${to}` : null,
        private: false,
      },
    });
  });
  await openAs(page, player);

  await page.getByRole('searchbox').fill(' 7010001 ');
  await expect.poll(() => shownIds(page)).toEqual([7_010_001]);
  await button(page, 'Clear filters').click();
  await expect(page.getByTestId('match-7020000')).toBeVisible();
  expect(await matchRows(page).count()).toBeLessThan(100);
  expect(pagesRead.filter(from => from > 0)).toHaveLength(49);

  history.unshift({...game, id: 7_020_001});
  await button(page, 'Check for new matches').click();
  await expect(page.getByTestId('match-7020001')).toBeVisible();
  expect(pagesRead.filter(from => from > 0)).toHaveLength(49);
});

test("the first release's cache shows its matches offline, and the list reads on once back", async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.regular);
  const games = await player.matches();
  const cache = JSON.parse(
    readFileSync('apps/mobile/src/__tests__/fixtures/cache-v1.txt', 'utf8'),
  );
  const {data: saved} = cache.entries.find(({key}) => key[1] === 'list');
  saved.complete = false;
  cache.owner = createHash('sha256').update(player.token).digest('hex');
  await page.goto('/health');
  await page.evaluate(
    text => localStorage.setItem('gma.account.cache', text),
    JSON.stringify(cache),
  );
  await page.route('**/*', route =>
    route.request().resourceType() === 'fetch'
      ? route.abort()
      : route.fallback(),
  );
  await page.setViewportSize({width: 390, height: 3000});
  await openAs(page, player);

  await expect(page.getByText('Offline', {exact: true})).toBeVisible();
  await expect
    .poll(() => shownIds(page))
    .toEqual(saved.matches.map(game => game.id));
  await page.unrouteAll();
  await expect
    .poll(() => shownIds(page), {timeout: 15_000})
    .toEqual(games.map(game => game.id));
});

test('a list that cannot load says so, and Retry loads it', async ({
  page,
  backend,
}) => {
  await page.route('**/matches?*', route => route.abort());
  await openAs(page, await backend.player(PLAYERS.newcomer));
  await expect(page.getByText('The coach cannot be reached')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(matchRows(page)).toHaveCount(3);
});

test('a refresh imports the games played since', async ({page, backend}) => {
  const player = await backend.player(PLAYERS.regular);
  const [before] = await player.matches();
  await openAs(page, player);
  await expect(matchRows(page).first()).toBeVisible();

  await backend.setClock(new Date(Date.now() + 5 * 86_400_000));
  await button(page, 'Check for new matches').click();
  await expect(matchRows(page).first()).not.toHaveAttribute(
    'data-testid',
    `match-${before.id}`,
  );
});
