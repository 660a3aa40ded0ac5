import {fixed} from '@gma/contract';
import {button, expect, heading, openAs, PLAYERS, tab, test} from './support';

const FIRST_DAY = Date.UTC(2026, 2, 1);
/** The newcomer starts with three games, and plays three more in this time. */
const THREE_GAMES_MS = 36 * 3_600_000;

test('acceptance 5: a window of 50 over 30 games reads "last 30", with the KDA of those 30', async ({
  page,
  backend,
}) => {
  await backend.setClock(new Date(FIRST_DAY));
  const player = await backend.player(PLAYERS.newcomer);
  for (let step = 1; step < 10; step++) {
    await backend.setClock(new Date(FIRST_DAY + step * THREE_GAMES_MS));
    await player.importGames();
  }
  const games = await player.matches();
  expect(games).toHaveLength(30);
  const total = (name: string) =>
    games.reduce((sum, game) => sum + game[name], 0);
  const kda =
    (total('kills') + total('assists')) / Math.max(1, total('deaths'));

  await openAs(page, player);
  await tab(page, 'Stats').click();
  await expect(heading(page, 'Your last 25 games')).toBeVisible();
  await button(page, '50 games').click();
  await expect(heading(page, 'Your last 30 games')).toBeVisible();
  await expect(
    page.getByTestId('stat-kda').getByText(fixed(kda, 2), {exact: true}),
  ).toBeVisible();
  await expect(
    page.getByTestId(/^stat-/).filter({hasText: 'vs median'}),
  ).toHaveCount(5);
  await expect(page.getByRole('img', {name: 'Form'})).toBeVisible();
  await expect(page.getByRole('region', {name: 'Best heroes'})).toContainText(
    'Lion',
  );
});
