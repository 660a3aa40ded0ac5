import {readFileSync} from 'node:fs';
import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';
import {pipeline} from 'node:stream';
import {gunzipSync} from 'node:zlib';
import {test as base} from '@playwright/test';
import {tsImport} from 'tsx/esm/api';
import {HAS_REAL_DATA, realMatchPath} from '../tools/data/location';
import {
  button,
  confine,
  expect,
  heading,
  matchRows,
  openSignInPage,
  readAsApp,
} from './support';
import {startBackend} from './support/backend';

const PLAYER = 900003761;
const REAL_GAMES = [8795407380, 8793983629];
const HOUR_MS = 3_600_000;

/** Production mode behind a proxy, with stand-ins for Steam and the match-data server. */
async function startProduction() {
  // They use the simulator, whose JSON imports Playwright's own loader refuses.
  const {startUpstreams} = await tsImport(
    '../apps/server/src/__tests__/support/upstreams/index.ts',
    import.meta.url,
  );
  const upstreams = await startUpstreams(PLAYER);
  const proxy = createServer(socket => {
    const port = Number(new URL(backend.url).port);
    pipeline(socket, connect(port, '127.0.0.1'), socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = `http://localhost:${(proxy.address() as AddressInfo).port}`;
  const backend = await startBackend(undefined, {
    ...upstreams.env('both'),
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    MATCH_DATA_CALLS_PER_MINUTE: '6000',
    STEAM_MATCH_CALLS_PER_MINUTE: '60',
    LOG_LEVEL: 'error',
  });
  return {
    ...upstreams,
    url,
    async stop() {
      await backend.stop();
      proxy.close();
      upstreams.close();
    },
  };
}

const test = base.extend<{
  production: Awaited<ReturnType<typeof startProduction>>;
}>({
  production: async ({browserName: _}, use) => {
    const production = await startProduction();
    await use(production);
    await production.stop();
  },
  baseURL: ({production}, use) => use(production.url),
  context: async ({context, production}, use) => {
    const origins = [production.url, production.openId.url];
    const expectNoErrors = await confine(context, origins);
    await use(context);
    expectNoErrors();
  },
});

test("in production, Steam sign-in leads to last night's game, its review and its notification", async ({
  page,
  production: {world, data},
}) => {
  for (const id of HAS_REAL_DATA ? REAL_GAMES : []) {
    const file = readFileSync(realMatchPath('matches', id));
    world.add(JSON.parse(String(gunzipSync(file)))).isParsed = true;
  }
  const lastNight = world.play([PLAYER], new Date(Date.now() - 10 * HOUR_MS));
  world.ranks.set(PLAYER, 63);

  const cancelled = await openSignInPage(page);
  const closed = cancelled.waitForEvent('close');
  await cancelled.getByText('Cancel').click({noWaitAfter: true});
  await closed;
  await expect(button(page, 'Sign in with game account')).toBeEnabled();
  await expect(page.getByText('Sign-in did not finish')).toHaveCount(0);

  const steam = await openSignInPage(page);
  await steam.getByText('Sign In').click({noWaitAfter: true});
  await expect(matchRows(page)).toHaveCount(world.games.length);
  await expect(page.getByText('Simulated matches')).toHaveCount(0);
  await expect.poll(() => data.callsTo('/request/').length).toBe(1);

  await page.getByTestId(`match-${lastNight.id}`).click();
  await button(page, 'Review').click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();
  await expect(page.getByRole('button', {name: 'win chance'})).toBeVisible();

  const [{title, kind}] = (await readAsApp(page, '/notifications'))
    .notifications;
  expect(kind).toBe('review_ready');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.getByRole('button', {name: /^Inbox/}).click();
  await expect(heading(page, 'Inbox')).toBeVisible();
  await page.getByText(title).last().click();
  await expect(heading(page, 'Habit to fix')).toBeVisible();
});

test('a slow first import opens on the newest games without waiting for the rest', async ({
  page,
  production: {world, steam, data},
}) => {
  // Without the match-data server, Steam gives one scoreboard a second.
  data.fault = () => ({status: 404});
  const [newest] = world.playHistory([PLAYER], 100, new Date());
  await (
    await openSignInPage(page)
  )
    .getByText('Sign In')
    .click({noWaitAfter: true});
  await expect(heading(page, 'Getting your games')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 20_000);
  await expect(page.getByTestId(`match-${newest.id}`)).toBeVisible();
  expect(steam.callsTo('BySequenceNum').length).toBeLessThan(100);
});
