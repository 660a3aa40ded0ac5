import {join} from 'node:path';
import {HAS_REAL_DATA, REAL_DATA_DIR} from '../tools/data/location';
import {
  button,
  expect,
  heading,
  matchRows,
  signInThroughPage,
  test,
} from './support';
import {chosenCard, expectMapOf, walkLink} from './support/review';

const PLAYER = 900003761;

test.skip(!HAS_REAL_DATA, `No real matches in ${REAL_DATA_DIR}`);
test.use({matchesDir: join(REAL_DATA_DIR, 'matches')});

test("a real player's 116 games are imported, and a tap gives a review with its map and walk-through", async ({
  page,
  backend,
}) => {
  test.slow();
  await signInThroughPage(page, PLAYER);
  await expect(matchRows(page).first()).toBeVisible({timeout: 120_000});
  await expect(page.getByText('Simulated matches')).toHaveCount(0);
  expect(await (await backend.player(PLAYER)).matches()).toHaveLength(116);

  await button(page, 'Get my first review').click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();
  const player = await backend.player(PLAYER);
  const reviewed = (await player.matches()).filter(game => game.reviewed);
  expect(reviewed).toMatchObject([{result: 'loss', replay: 'parsed'}]);

  const review = await player.review(reviewed[0].id);
  await expectMapOf(page, review);
  await walkLink(page).click();
  const [{happened}] = review.mistakes;
  await page.getByRole('button', {name: 'Mistake 1 at'}).click();
  await expect(chosenCard(page)).toContainText(happened);
  await expect(page.getByTestId('moment-map')).toHaveAccessibleName(
    /Towers: your team \d+, theirs \d+/,
  );
});
