// A real backend and the APNs stand-in, outside Jest, in which a player follows a friend.
// Each message from the test has the friend finish a game. Each push is passed to the test.
import {once} from 'node:events';
import {startApnsStandIn} from '../../../../../tools/faults/apnsStandIn';
import {withArena} from '../../../../../tools/faults/arena';
import {importedRegulars} from '../../../../../tools/faults/regulars';

const apns = await startApnsStandIn();
apns.answer = () => {
  setImmediate(() => process.send({push: apns.seen.at(-1)}));
  return 200;
};

await withArena(
  {...apns.env, LOG_LEVEL: 'silent'},
  async arena => {
    const [fan, friend] = await importedRegulars(arena, {
      players: 2,
      games: 1,
      lastAt: Date.now() - 86_400_000,
    });
    await arena.call(fan.token, 'POST', '/friends', {
      playerId: friend.accountId,
    });
    process.on('message', async () => {
      const matchId = arena.addGame({
        accountIds: [friend.accountId],
        endedAt: new Date(),
      });
      await arena.call(friend.token, 'POST', '/import/refresh');
      process.send({matchId});
    });
    process.send({url: arena.url, token: fan.token});
    await once(process, 'disconnect');
  },
  'embedded',
);
await apns.close();
