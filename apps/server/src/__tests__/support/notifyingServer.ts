import {afterAll, beforeAll} from 'vitest';
import {ScriptedSource} from './ScriptedSource';
import {sharedServer} from './testServer';

/** One server for a whole file, on which each test makes its own players. */
export function notifyingServer(setup = async () => ({})) {
  const source = new ScriptedSource();
  let nextAccount = 5000;
  const world = {
    source,
    server: undefined as Awaited<ReturnType<typeof sharedServer>>,
    async player(timeZone?: string) {
      const id = ++nextAccount;
      const player = await world.server.player(id, timeZone);
      const inbox = () => player.get('/notifications');
      return {
        ...player,
        id,
        inbox,
        items: async (kind?: string) =>
          (await inbox()).notifications.filter(
            item => item.kind === (kind ?? item.kind),
          ),
        follow: (friend: {id: number}) =>
          player.post('/friends', {playerId: friend.id}),
        prefer: (change: object) =>
          player.ok('PATCH', '/notifications/settings', change),
      };
    },
    /** The players finish a game, and the first pulls to refresh. */
    async finish(players, agoMs = 0) {
      const match = source.add(
        players.map(player => player.id),
        world.server.ctx.clock.after(-agoMs),
      );
      await players[0].refresh();
      await world.server.settle();
      return match;
    },
  };
  beforeAll(async () => {
    world.server = await sharedServer({source, ...(await setup())});
  });
  afterAll(() => world.server.close());
  return world;
}
