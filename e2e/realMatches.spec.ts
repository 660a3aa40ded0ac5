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

const PLAYER = 900003761;

test.skip(!HAS_REAL_DATA, `No real matches in ${REAL_DATA_DIR}`);
test.use({matchesDir: join(REAL_DATA_DIR, 'matches')});

test("a real player's 116 games are imported, and a tap gives a review", async ({
  page,
  backend,
}) => {
  test.slow();
  await signInThroughPage(page, PLAYER);
  await expect(matchRows(page).first()).toBeVisible({timeout: 120_000});
  await expect(page.getByText('Simulated matches')).toHaveCount(0);
  expect(await (await backend.player(PLAYER)).matches()).toHaveLength(116);

  await matchRows(page).first().click();
  await button(page, 'Review').click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();
  await expect(page.getByRole('img', {name: 'win chance'})).toBeVisible();
});
