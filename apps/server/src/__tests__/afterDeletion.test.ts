import {createHash} from 'node:crypto';
import {expect, test, vi} from 'vitest';
import {DAY_MS} from '../core/clock';
import {deletedPlayers, deletionKey} from '../features/auth/tables';
import {awaitMatch} from '../features/live/awaitedMatches';
import {notifyingServer} from './support/notifyingServer';
import {tablesHolding} from './support/tablesHolding';
import {testServer} from './support/testServer';

const world = notifyingServer();

const leave = player => player.ok('DELETE', '/me');
const remembered = ({ctx} = world.server) =>
  ctx.db.select().from(deletedPlayers);
const nameIn = async (viewer, match, index) =>
  (await viewer.get(`/matches/${match.id}`)).scoreboard[index].name;

test("the month's used reviews outlive any number of deletions, and end with the month", async () => {
  const {server, source} = world;
  const ID = 8100;
  await server.setClock('2026-04-10T12:00:00Z');
  const games = source.addHistory([ID], 4);
  const ask = async (player, count) => {
    const statuses = [];
    for (const {id} of games.slice(0, count)) {
      statuses.push(
        (await player.send('POST', '/reviews', {matchId: id})).status,
      );
    }
    await server.settle();
    return statuses;
  };

  const first = await server.player(ID);
  expect(await ask(first, 2)).toEqual([200, 200]);
  await leave(first);
  const second = await server.player(ID);
  expect(second.user.reviewsUsedThisMonth).toBe(2);
  expect(await ask(second, 2)).toEqual([200, 403]);
  await leave(second);
  await leave(await server.signIn(ID));
  const last = await server.player(ID);
  expect(await ask(last, 1)).toEqual([403]);
  await server.setClock('2026-05-01T00:00:00Z');
  expect(await ask(last, 4)).toEqual([200, 200, 200, 403]);
});

test('the import waits for that player on every phone, until they ask for it', async () => {
  const {server} = world;
  const player = await world.player();
  const match = await world.finish([player]);
  expect(player.user.importOnHold).toBe(false);
  await leave(player);
  await server.restart();

  expect((await server.signIn(8200)).user.importOnHold).toBe(false);
  const phone = await server.signIn(player.id);
  expect(phone.user.importOnHold).toBe(true);
  await awaitMatch(server.ctx, phone.user.id, match.id);
  await server.advance(40 * DAY_MS);
  const tablet = await server.signIn(player.id);
  expect(tablet.user.importOnHold).toBe(true);
  expect(await tablet.allMatches()).toEqual([]);

  await tablet.refresh();
  expect((await phone.get('/me')).importOnHold).toBe(false);
  expect(await phone.allMatches()).toHaveLength(1);
});

test("the player is anonymous in teammates' imports, until they import again", async () => {
  const [mate, leaver] = [await world.player(), await world.player()];
  await leave(leaver);
  const whileGone = await world.finish([mate, leaver]);
  const back = await world.server.signIn(leaver.id);
  const whileOnHold = await world.finish([mate, leaver]);
  await back.refresh();
  const afterwards = await world.finish([mate, leaver]);

  expect(await nameIn(mate, whileGone, 1)).toBeNull();
  expect(await nameIn(mate, whileOnHold, 1)).toBeNull();
  expect(await nameIn(mate, afterwards, 1)).toBe(`Name ${leaver.id}`);
  expect(await back.allMatches()).toHaveLength(3);
});

test("a deletion while a teammate's import is studying the match hides the player too", async () => {
  const {server} = world;
  const mate = await world.player();
  const leaver = {...(await server.signIn(736_455_281)), id: 736_455_281};
  // The match's players are known by the time that its transaction starts.
  const {db} = server.ctx;
  const transaction = db.transaction.bind(db);
  const source = vi.spyOn(world.source, 'match');
  const start = vi.spyOn(db, 'transaction').mockImplementation(async work => {
    if (source.mock.calls.length > 0) {
      start.mockRestore();
      await leave(leaver);
    }
    return transaction(work);
  });
  const match = await world.finish([mate, leaver]);
  vi.restoreAllMocks();
  expect(await nameIn(mate, match, 1)).toBeNull();
  expect(await tablesHolding(db, [String(leaver.id)])).toEqual([]);
});

test('only a keyed hash is kept, and nothing after 29 days', async () => {
  const {server} = world;
  await server.advance(30 * DAY_MS);
  const [mate, leaver] = [await world.player(), await world.player()];
  await leave(leaver);
  await server.advance(28 * DAY_MS);
  const [{playerHash}] = await remembered();
  expect(playerHash).not.toBe(
    createHash('sha256').update(`${leaver.id}`).digest('hex'),
  );
  await server.advance(DAY_MS);
  expect(await remembered()).toEqual([]);
  expect(await nameIn(mate, await world.finish([mate, leaver]), 1)).toBe(
    `Name ${leaver.id}`,
  );
  expect((await server.signIn(leaver.id)).user.importOnHold).toBe(false);
});

test("an operator's own key stays out of the database", async () => {
  const server = await testServer({
    source: world.source,
    env: {DELETION_KEY: 'k'.repeat(32)},
  });
  await leave(await server.signIn(8300));
  expect((await server.signIn(8300)).user.importOnHold).toBe(true);
  expect(await server.ctx.db.select().from(deletionKey)).toEqual([]);
});
