import {sql} from 'drizzle-orm';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {DAY_MS} from '../core/clock';
import {userBeingDeleted} from '../features/auth/hooks';
import {users} from '../features/auth/tables';
import {gamesImported} from '../features/import/hooks';
import {PATIENCE} from './support/client';
import {POSTGRES_URL} from './support/databases';
import {notifyingServer} from './support/notifyingServer';

describe.skipIf(!POSTGRES_URL)('lock order (needs TEST_DATABASE_URL)', () => {
  /** Runs once, in the middle of the next import or deletion. */
  const midway: (() => Promise<unknown>)[] = [];
  const interrupt = async () => void (await midway.shift()?.());
  const world = notifyingServer(async () => ({
    features: [
      {
        name: 'interruptions',
        hooks: [
          gamesImported.subscribe(interrupt),
          userBeingDeleted.subscribe(interrupt),
        ],
      },
    ],
  }));

  const untilOneWaits = () =>
    vi.waitFor(async () => {
      const {rows} = await world.server.ctx.db.execute(
        sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      expect(rows).not.toEqual([]);
    }, PATIENCE);

  /** Which of the players are locked while `work` is under way. */
  async function lockedDuring(players, work) {
    let free;
    midway.push(async () => {
      free = await world.server.ctx.db
        .select({id: users.accountId})
        .from(users)
        .for('no key update', {skipLocked: true});
    });
    await work();
    return players.map(player => !free.some(({id}) => id === player.id));
  }

  test.each([true, false])(
    'a deletion and an import of a shared match both succeed; the leaver follows a player: %s',
    async follows => {
      const {server, source} = world;
      const leaver = await world.player();
      // An import serves its users in the order of their IDs.
      const [first, second] = [await world.player(), await world.player()].sort(
        (a, b) => (a.user.id < b.user.id ? -1 : 1),
      );
      await (follows && leaver.follow(first));
      const shared = source.add([leaver.id], server.ctx.clock.after(-DAY_MS));
      await leaver.refresh();
      source.privateAccounts.add(leaver.id);
      await leaver.refresh();
      shared.players[1].accountId = second.id;

      const logged = vi.spyOn(server.ctx.log, 'error');
      onTestFinished(() => logged.mockRestore());
      let deletion;
      midway.push(() => {
        deletion = leaver.send('DELETE', '/me');
        return Promise.race([deletion, untilOneWaits()]);
      });
      await world.finish([second, first]);
      expect((await deletion).status).toBe(204);
      expect(logged.mock.calls).toEqual([]);
      const {scoreboard} = await second.get(`/matches/${shared.id}`);
      expect(scoreboard[0].name).toBeNull();
    },
  );

  test('a new game locks the followers whom it reaches, and a deletion both ends of each follow', async () => {
    const player = await world.player();
    const [fan, idol, stranger] = await Promise.all(
      [1, 2, 3].map(() => world.player()),
    );
    await fan.follow(player);
    await player.follow(idol);
    const others = [fan, idol, stranger];
    expect(await lockedDuring(others, () => world.finish([player]))).toEqual([
      true,
      false,
      false,
    ]);
    expect(
      await lockedDuring(others, () => player.ok('DELETE', '/me')),
    ).toEqual([true, true, false]);
  });
});
