import {join} from 'node:path';
import sharp from 'sharp';
import {
  button,
  expect,
  matchRows,
  openAs,
  openMatch,
  PLAYERS,
  test,
} from '../support';
import {region} from '../support/review';

const IMAGES = join(import.meta.dirname, '../../docs/images');
const GAP = 24;

async function sideBySide(name: string, shots: Buffer[]) {
  const {width, height} = await sharp(shots[0]).metadata();
  await sharp({
    create: {
      width: shots.length * (width + GAP) - GAP,
      height,
      channels: 3,
      background: '#fff',
    },
  })
    .composite(
      shots.map((input, index) => ({
        input,
        left: index * (width + GAP),
        top: 0,
      })),
    )
    .png({palette: true})
    .toFile(join(IMAGES, `${name}.png`));
}

test("the manual's screenshots, from sample matches", async ({
  page,
  backend,
}) => {
  test.slow();
  await backend.setClock('2027-01-01T12:00:00Z');
  const player = await backend.player(PLAYERS.regular);
  await backend.setClock('2027-01-08T12:00:00Z');
  await player.importGames();
  await player.setPlan('pro');
  const loss = (await player.matches()).find(
    game =>
      game.result === 'loss' &&
      game.queue === 'ranked' &&
      game.replay === 'parsed',
  );
  await player.review(loss.id);
  const shot = async () => {
    await expect(page.getByRole('progressbar', {name: /loading/i})).toHaveCount(
      0,
    );
    await page.waitForLoadState('networkidle');
    return page.screenshot();
  };
  const tab = async (name: string) => {
    await page.getByRole('tab', {name}).click();
    await page.waitForTimeout(1000);
    return shot();
  };

  await page.clock.setSystemTime('2027-01-08T12:00:00Z');
  await openAs(page, player);
  await expect(matchRows(page).first()).toBeVisible();
  const matches = await shot();
  const [stats, coach, meta] = [
    await tab('Stats'),
    await tab('Coach'),
    await tab('Meta'),
  ];
  await tab('Matches');
  await openMatch(page, loss.id);
  await button(page, 'Open review').click();
  await expect(region(page, 'Teamfights')).toBeAttached();
  const summary = await shot();
  await region(page, 'On the map').evaluate(element => {
    element.style.scrollMarginTop = '12px';
    element.scrollIntoView();
  });
  const map = await shot();
  await region(page, 'Costliest mistakes').getByRole('button').first().click();
  await expect(page.getByTestId('moment-map')).toBeVisible();
  const walkthrough = await shot();

  await sideBySide('review', [summary, walkthrough, map, coach]);
  await sideBySide('tabs', [matches, stats, meta]);
});
