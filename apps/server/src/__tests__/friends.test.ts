import {expect, test} from 'vitest';
import {HOUR_MS} from '../core/clock';
import {users} from '../features/auth/tables';
import {notifyingServer} from './support/notifyingServer';

const world = notifyingServer();

test('friends are added by any form of ID, or refused with the reason', async () => {
  const [fan, friend] = [await world.player(), await world.player()];
  world.source.privateAccounts.add(4002);
  await world.server.player(4002);
  const steamId = 76561197960265728n + BigInt(friend.id);
  expect(
    await fan.post('/friends', {
      playerId: ` https://steamcommunity.com/profiles/${steamId}/ `,
    }),
  ).toMatchObject({friendPlayerId: String(friend.id), notify: true});
  for (const [playerId, status, code] of [
    [` ${friend.id} `, 409, 'already_followed'],
    [fan.id, 400, 'own_player_id'],
    [4002, 409, 'private_player'],
    [123, 404, 'not_signed_in'],
    ['Dendi', 400, 'bad_player_id'],
    ['a long paste '.repeat(4000), 400, 'bad_player_id'],
  ]) {
    expect(await fan.send('POST', '/friends', {playerId})).toMatchObject({
      status,
      body: {error: {code}},
    });
  }
});

test('a friend shows a game only to a follower, without its review, while it is public', async () => {
  const [fan, friend] = [await world.player(), await world.player()];
  await world.finish([fan, friend], HOUR_MS);
  const match = await world.finish([friend]);
  await friend.review(match.id);
  const path = `/friends/${friend.id}/matches/${match.id}`;
  expect((await fan.send('GET', path)).status).toBe(404);
  expect((await fan.get('/friends/teammates')).teammates).toMatchObject([
    {playerId: String(friend.id), gamesTogether: 1},
  ]);

  expect((await fan.follow(friend)).lastGame.id).toBe(match.id);
  expect((await fan.get('/friends/teammates')).teammates).toEqual([]);
  expect((await fan.get(path)).match).toMatchObject({
    id: match.id,
    review: null,
  });

  world.source.privateAccounts.add(friend.id);
  await friend.refresh();
  expect((await fan.send('GET', path)).status).toBe(404);
  expect((await fan.get('/friends')).friends).toMatchObject([
    {private: true, lastGame: null},
  ]);
});

test('friends stop at 200, also when added at once', async () => {
  const fan = await world.player();
  const ids = Array.from({length: 202}, (_, index) => 10_000 + index);
  const {db, clock} = world.server.ctx;
  await db.insert(users).values(
    ids.map(accountId => ({
      accountId,
      displayName: 'Crowd',
      createdAt: clock.now(),
    })),
  );
  const replies = await Promise.all(
    ids.map(playerId => fan.send('POST', '/friends', {playerId})),
  );
  expect(replies.flatMap(reply => reply.body.error?.code ?? [])).toEqual([
    'too_many_friends',
    'too_many_friends',
  ]);
  expect((await fan.get('/friends')).friends).toHaveLength(200);
});
