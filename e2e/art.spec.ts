import {expect, openAs, PLAYERS, tab, test} from './support';

const STEAM_ART = 'https://cdn.cloudflare.steamstatic.com/apps/dota2/images/';
const PICTURE = {
  contentType: 'image/svg+xml',
  body: '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="144"><rect width="256" height="144" fill="red"/></svg>',
};

test("Steam's art covers a hero's initials once it loads, and leaves them whole where it fails", async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  const {heroes: catalog} = await player.call('GET', '/heroes');
  const [loaded, missing, cutOff] = (await player.call('GET', '/meta')).heroes
    .slice(0, 3)
    .map(({heroId}) => catalog.find(({id}) => id === heroId));

  // The stand-in answers inside the browser, and holds each reply until it is told what to send.
  const waiting = new Map();
  await page.route(`${STEAM_ART}**`, route => {
    waiting.set(route.request().url(), route);
  });
  await openAs(page, player);
  await tab(page, 'Meta').click();
  const tileOf = ({id}) =>
    page.getByTestId(`hero-${id}`).locator('[aria-hidden="true"]').first();
  const looks = async hero => (await tileOf(hero).screenshot()).toString('hex');
  const initials = new Map();
  for (const hero of [loaded, missing, cutOff]) {
    await expect.poll(() => waiting.has(hero.imageUrl)).toBe(true);
    await expect(tileOf(hero)).toHaveText(new RegExp(`^${hero.name[0]}.$`));
    initials.set(hero, await looks(hero));
  }

  await waiting.get(missing.imageUrl).fulfill({status: 404, body: 'No'});
  await waiting.get(cutOff.imageUrl).abort('connectionreset');
  await waiting.get(loaded.imageUrl).fulfill(PICTURE);
  await expect(tileOf(loaded).locator('img')).toHaveJSProperty(
    'naturalWidth',
    256,
  );
  await expect.poll(() => looks(loaded)).not.toBe(initials.get(loaded));
  for (const hero of [missing, cutOff]) {
    expect(await looks(hero)).toBe(initials.get(hero));
  }
});
