import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {gamePost} from '../apps/companion/src/__tests__/gamePosts';
import {button, expect, heading, openAs, PLAYERS, tab, test} from './support';
import {GMA} from './support/backend';
import {chosenCard, region, walkLink} from './support/review';

const openLive = (page: Page) => tab(page, 'Live').click();
const suggestions = (page: Page) => page.getByTestId(/^suggestions-\d+$/);
const banner = (page: Page) => page.getByText('Disconnected', {exact: true});

const running = [];
test.afterEach(() => Promise.all(running.splice(0).map(stop => stop())));

/** The built `gma companion`, which touches only the test's own folder. */
function startCompanion(...args: string[]) {
  const child = spawn(process.execPath, [GMA, 'companion', ...args], {
    stdio: ['pipe', 'pipe', 'inherit'],
    env: {GMA_CONFIG_DIR: test.info().outputPath('config')},
  });
  const exited = once(child, 'exit');
  const stop = () => (child.kill(), exited);
  running.push(stop);
  let output = '';
  child.stdout.on('data', text => (output += text));
  return {
    stop,
    type: (line: string) => child.stdin.write(`${line}\n`),
    says: (text: string) => expect.poll(() => output).toContain(text),
  };
}

function standInGame() {
  const gameDir = test.info().outputPath('dota 2 beta');
  mkdirSync(join(gameDir, 'game/dota'), {recursive: true});
  /** Posts as the game does, to where its config file says. */
  async function post(body: object) {
    const config = readFileSync(
      join(
        gameDir,
        'game/dota/cfg/gamestate_integration/gamestate_integration_gma.cfg',
      ),
      'utf8',
    );
    const setting = (name: string) =>
      new RegExp(`"${name}"\\s+"(.+)"`).exec(config)[1];
    const reply = await fetch(setting('uri'), {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({...body, auth: {token: setting('token')}}),
    });
    expect(reply.status).toBe(200);
  }

  return {gameDir, post};
}

async function showCode(page: Page, player) {
  await player.setPlan('ultimate');
  await openAs(page, player);
  await openLive(page);
  await button(page, 'Pair the companion').click();
  return page.getByTestId('pair-code').innerText();
}

test('acceptance 10: suggestions within 2 s of a draft event, and a banner after 20 s of silence', async ({
  page,
  backend,
}) => {
  const {gameDir, post} = standInGame();
  const code = await showCode(page, await backend.player(PLAYERS.newcomer));
  const first = startCompanion(
    ...['--server', backend.url, '--game-dir', gameDir, '--port', '0'],
  );
  await first.says('-gamestateintegration');
  first.type('12');
  await first.says('A code has 6 digits');
  first.type(code);
  await first.says('Paired with');
  await expect(page.getByText('Waiting for a game')).toBeVisible();

  await post(gamePost('HERO_SELECTION'));
  const postedAt = Date.now();
  await expect(suggestions(page)).toHaveCount(5, {timeout: 2000});
  await button(page, 'Add enemy').click();
  await page.getByRole('searchbox', {name: 'Search heroes'}).fill('phantom a');
  await button(page, 'Phantom Assassin').click();
  await expect(page.getByTestId('threats-44')).toContainText('Evasion');

  await first.stop();
  await expect(banner(page)).toBeVisible({timeout: 25_000});
  expect(Date.now() - postedAt).toBeGreaterThan(19_500);

  const second = startCompanion();
  await second.says('Paired with');
  await post(gamePost('GAME_IN_PROGRESS', {hero: {id: 8}}, {paused: true}));
  await expect(banner(page)).toBeHidden();
  await expect(page.getByText('Battle Fury')).toBeVisible();
  await page.reload();
  await openLive(page);
  await expect(page.getByTestId('game-clock')).toHaveText('10:00');
  await expect(page.getByTestId('timer-tormentor')).toContainText('15:005:00');

  await page.getByRole('switch', {name: 'Turbo game'}).click();
  await expect(page.getByText('Turbo', {exact: true})).toBeVisible();
  const events = [{event_type: 'roshan_killed', game_time: 700}];
  await post(gamePost('GAME_IN_PROGRESS', {hero: {id: 8}, events}));
  await expect(page.getByTestId('timer-roshan')).toContainText(
    'about 14:00 to 15:30',
  );

  await post(gamePost('POST_GAME', {}, {win_team: 'dire'}));
  await expect(heading(page, 'You won')).toBeVisible();
  await button(page, 'Unpair').click();
  await expect(heading(page, 'Unpair this computer?')).toBeVisible();
  await button(page, 'Unpair').last().click();
  await expect(button(page, 'Pair the companion')).toBeVisible();
  await post({});
  await second.says('no longer paired');
});

test('without Ultimate, Live leads to the Paywall; with it, the demo plays', async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.newcomer);
  await player.setPlan('free');
  await openAs(page, player);
  await openLive(page);
  await button(page, 'See plans').click();
  await expect(page.getByTestId(/^plan-/).first()).toContainText('Ultimate');
  await button(page, 'Try Pro free').click();
  await expect(page.getByText('Your purchase is complete.')).toBeVisible();
  await expect(
    page.getByText('Live help comes with Ultimate').filter({visible: true}),
  ).toHaveCount(1);

  const code = await showCode(page, player);
  startCompanion('--server', backend.url, '--demo').type(code);
  await expect(suggestions(page)).toHaveCount(5);
  await expect(page.getByText('Simulated', {exact: true})).toBeVisible();
});

test("the game's posts become a recap in the review, across a restart of the companion", async ({
  page,
  backend,
}) => {
  const player = await backend.player(PLAYERS.regular);
  const code = await showCode(page, player);
  let review, death;
  for (const {id} of await player.matches()) {
    review = await player.review(id);
    death = review.mistakes.find(({kind}) => kind === 'death_picked_off');
    if (death && review.recaps.length === 0) {
      break;
    }
  }
  const side = review.slot < 128 ? 'radiant' : 'dire';
  const postAt = (state: string, leftSec: number, map = {}) =>
    gamePost(
      state,
      {
        player: {team_name: side, deaths: Number(leftSec <= 0), gold: 9000},
        hero: {
          ...{id: review.heroId, xpos: 0, ypos: 0, mana: 600, mana_percent: 60},
          alive: leftSec > 0,
          health_percent: Math.min(100, Math.max(0, leftSec * 11)),
          stunned: leftSec === 1,
        },
        items: {
          slot0: {name: 'item_cyclone', can_cast: true, cooldown: 0},
          teleport0: {name: 'item_tpscroll'},
        },
      },
      {
        matchid: String(review.matchId),
        clock_time: death.timeSec - leftSec,
        ...map,
      },
    );

  const {gameDir, post} = standInGame();
  const first = startCompanion(
    ...['--server', backend.url, '--game-dir', gameDir, '--port', '0'],
  );
  first.type(code);
  await first.says('Paired with');
  for (let leftSec = 20; leftSec >= 0; leftSec--) {
    await post(postAt('GAME_IN_PROGRESS', leftSec));
  }
  const saved = test.info().outputPath('config/recordings.json');
  await expect
    .poll(() => (existsSync(saved) ? readFileSync(saved, 'utf8') : ''))
    .toMatch(/cyclone/);
  await first.stop();

  const second = startCompanion();
  await second.says('Sent the recording');
  await post(postAt('POST_GAME', -600, {win_team: side}));
  await button(page, 'Open review').click();

  const sentence =
    /^From full health in \d+ s, free to act for .*, with Eul's Scepter of Divinity ready/;
  await expect(
    region(page, 'Each death, from your seat').getByText(sentence),
  ).toBeVisible();
  await walkLink(page).click();
  await page
    .getByRole('button', {name: new RegExp(`^Mistake ${death.rank} at`)})
    .click();
  await expect(chosenCard(page).getByText(sentence)).toBeVisible();
  await expect(chosenCard(page).getByTestId('recap-strip')).toContainText(
    'Stunned',
  );
  await expect(page.getByText('The replay has no place')).toBeHidden();
});
