import {
  button,
  expect,
  heading,
  matchRows,
  openAs,
  PLAYERS,
  signInThroughPage,
  test,
} from './support';
import {region, walkLink} from './support/review';

test('the first import leads to the newest loss with a replay, and its row is then marked', async ({
  page,
  backend,
}) => {
  await signInThroughPage(page, PLAYERS.regular);
  const card = region(page, 'Start with this game');
  await expect(card).toContainText('3 free reviews left', {timeout: 60_000});
  const player = await backend.player(PLAYERS.regular);
  const loss = (await player.matches()).find(
    game => game.result === 'loss' && game.replay === 'parsed',
  );
  const row = page.getByTestId(`match-${loss.id}`);
  await expect(row).toHaveAccessibleName(/Replay$/);

  await button(page, 'Get my first review').click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();
  await expect(walkLink(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(row).toHaveAccessibleName(/Reviewed$/);
  await expect(card).toHaveCount(0);
  expect((await player.matches()).filter(game => game.reviewed)).toMatchObject([
    {id: loss.id},
  ]);
});

test('while replays are being parsed it says so, and offers a game once one is in', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.mid);
  const list = await player.call('GET', '/matches?limit=3');
  let replay = 'awaited';
  await page.route('**/matches?*', route =>
    route.fulfill({
      json: {
        ...list,
        nextCursor: null,
        matches: list.matches.map(game => ({...game, replay})),
      },
    }),
  );
  await page.clock.install();
  await openAs(page, player);
  const card = region(page, 'Start with this game');
  await expect(
    page.getByText('The replays of 3 games are being parsed'),
  ).toBeVisible();
  await expect(matchRows(page).first()).toContainText('Parsing replay');
  await expect(card).toHaveCount(0);

  replay = 'parsed';
  await page.clock.fastForward('00:16');
  await expect(card).toBeVisible();
  await button(page, 'Not now').click();
  await page.reload();
  await expect(matchRows(page)).toHaveCount(3);
  await expect(card).toHaveCount(0);
});
