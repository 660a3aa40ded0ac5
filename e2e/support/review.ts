import type {Page} from '@playwright/test';
import type {Backend} from './backend';
import {button, expect, openAs, openMatch, PLAYERS} from '.';

export const region = (page: Page, name: string) =>
  page.getByRole('region', {name});

/** Opens the regular's first review that has several mistakes, and a death on the map. */
export async function openEventfulReview(page: Page, backend: Backend) {
  const player = await backend.player(PLAYERS.regular);
  await player.setPlan('pro');
  const games = (await player.matches()).toSorted(
    (a, b) => b.deaths - a.deaths,
  );
  for (const {id} of games) {
    const review =
      (await player.call('GET', `/matches/${id}`)).depth === 'full' &&
      (await player.review(id));
    if (review && review.mistakes.length >= 3 && review.map.deaths.length > 0) {
      await openAs(page, player);
      await openMatch(page, id);
      await button(page, 'Open review').click();
      await expect(page.getByText(review.verdict)).toBeVisible();
      return review;
    }
  }
  throw new Error('No sample game has three mistakes');
}

export const walkLink = (page: Page) =>
  page.getByRole('button', {name: /^Walk through the game/});
export const chosenCard = (page: Page) => page.getByTestId('chosen-moment');
export const markers = (page: Page) =>
  page.getByRole('button', {
    name: /^(Mistake \d|Best moment|Key event|Your death) at/,
  });

/** Makes the backend's routes fail, as in airplane mode; the app's own files still load. */
export const cutOffBackend = (page: Page) =>
  page.route('**/*', route =>
    route.request().resourceType() === 'fetch'
      ? route.abort()
      : route.fallback(),
  );

/** The whole game's map draws each of the player's placed deaths where the review has it, and counts the rest. */
export async function expectMapOf(page: Page, {pictures}) {
  const own = pictures.fights
    .flatMap(fight => fight.places)
    .concat(pictures.recordedDeaths)
    .filter(place => place.player === pictures.player);
  const card = region(page, 'On the map');
  const map = card.getByRole('img', {name: /^Deaths with a place/});
  await expect(map).toHaveAccessibleName(
    pictures.unplacedDeaths > 0
      ? new RegExp(
          `${pictures.unplacedDeaths} deaths? of yours ha(s|ve) no place`,
        )
      : /Every death of yours is shown/,
  );
  const discs = await map.locator('path[fill="#FDE047"]').getAttribute('d');
  const centres = [...discs.matchAll(/M([\d.]+),([\d.]+)a([\d.]+)/g)].map(
    ([, left, y, radius]) => [
      Math.round(Number(left) + Number(radius)),
      256 - Number(y),
    ],
  );
  expect(centres).toEqual(own.map(({x, y}) => [x, y]));
}
