import {button, expect, openAs, tab, test} from './support';
import {playFromFolder} from './support/scoreboards';

const play = playFromFolder();
const MATCH_ID = 7_100_000_001;
const ENDED = {
  ...{phase: 'ended', matchId: MATCH_ID, result: 'win', heroId: 8},
  ...{simulated: false, clockSec: 2400, paused: false, alive: true},
  ...{healthPercent: 100, deaths: 3, lastHits: 0, gold: 0, buybackCost: 0},
  ...{allies: [], enemies: [], bans: [], items: [], events: []},
};

test("a game's end card opens its review, once that has come", async ({
  page,
  backend,
  request,
}) => {
  const player = await backend.player(71);
  await player.setPlan('ultimate');
  const {pairCode: code} = await player.call('POST', '/live/pair');
  const grant = await request.post('/live/companion', {data: {code}});
  await request.post('/live/feed', {
    headers: {authorization: `Bearer ${(await grant.json()).token}`},
    data: {game: ENDED},
  });
  await openAs(page, player);
  await tab(page, 'Live').click();
  await expect(page.getByText('We are fetching the match')).toBeVisible();

  // So old that no replay is waited for.
  expect(play(71, Date.parse('2026-01-05'), [3])).toEqual([MATCH_ID]);
  await player.importGames();
  await player.review(MATCH_ID);
  await button(page, 'Open review').click();
  await expect(button(page, 'Ask the coach')).toBeVisible();
});
