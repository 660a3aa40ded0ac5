import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Locator, Page} from '@playwright/test';
import {writeGame} from '../../tools/faults/matchFiles';
import {button, openAs, test} from '.';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

let folder: string;
let patterns;

/** Has the file's backend read a folder of its own, into which `play` writes games. */
export function useMatchFolder() {
  test.beforeAll(() => void (now = START));
  test.use({
    matchesDir: async ({browserName: _}, use) =>
      use((folder ??= mkdtempSync(join(tmpdir(), 'gma-e2e-matches-')))),
  });
  // Playwright's loader cannot read the simulator's data files, so another process runs it.
  test.beforeAll(() => {
    const program = `import(${JSON.stringify(new URL('../../tools/faults/gamePatterns.ts', import.meta.url))})
    .then(({GAME_PATTERNS}) => console.log(JSON.stringify(GAME_PATTERNS.slice(0, 3))))`;
    patterns = JSON.parse(
      execFileSync(process.execPath, ['--import', 'tsx', '--eval', program], {
        encoding: 'utf8',
      }),
    );
  });
  test.afterAll(() => {
    rmSync(folder, {recursive: true, force: true});
    folder = undefined;
  });
}

/** A Tuesday. The tests share one backend, whose clock only moves on. */
const START = Date.parse('2026-03-03T12:00:00Z');
let now = START;
let lastAccount = 7000;

export async function passUntil(backend, time: string) {
  await pass(backend, Date.parse(time) - now);
}

export async function pass(backend, ms: number) {
  now += ms;
  await backend.setClock(new Date(now));
}

/** The browser's notification permission, which a question turns into `answer`. */
function setPermission(page: Page, permission: string, answer = permission) {
  return page.addInitScript(
    ([before, after]) => {
      window.Notification = {
        permission: before,
        requestPermission: async () => (window.Notification.permission = after),
      };
    },
    [permission, answer],
  );
}

/** A new player with one old game, on Home, once their socket is up. */
export async function arrive(
  backend,
  page: Page,
  permission = 'granted',
  answer?,
) {
  await pass(backend, MINUTE_MS);
  const id = ++lastAccount;
  const play = (game = {}) =>
    writeGame(folder, patterns, {
      accountIds: [id],
      endedAt: new Date(now),
      ...game,
    });
  const oldGame = play({endedAt: new Date(now - DAY_MS)});
  const player = await backend.player(id);
  await setPermission(page, permission, answer);
  const connected = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await openAs(page, player);
  await connected;
  return {
    ...player,
    id,
    name: `Player ${id}`,
    oldGame,
    play,
    inbox: () => player.call('GET', '/notifications'),
  };
}

export const banner = (page: Page) => page.getByTestId('banner');
export const toggle = (page: Page, name: string) =>
  page.getByRole('switch', {name: new RegExp(`^${name}`)});
export const back = (page: Page) => button(page, 'Back').last().click();
export const refresh = (page: Page) =>
  button(page, 'Check for new matches').click();

export async function openFriends(page: Page) {
  await button(page, 'Settings').click();
  await page.getByRole('button', {name: /^Friends/}).click();
}

/** Drags from the middle of something, as a finger would. */
export async function swipe(
  page: Page,
  target: Locator,
  right: number,
  down = 0,
) {
  await target.hover();
  const {x, y, width, height} = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, {
    steps: 10,
  });
  await page.mouse.up();
}
