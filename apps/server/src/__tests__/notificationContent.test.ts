import {INBOX_SIZE} from '@gma/contract';
import {describe, expect, it} from 'vitest';
import {DAY_MS, HOUR_MS} from '../core/clock';
import {deleteUser} from '../features/account/deleteUser';
import {notifyingServer} from './support/notifyingServer';
import {openApp} from './support/openApp';

const world = notifyingServer();

describe('a friend', () => {
  it('is told of by their streak, or by what stood out on the scoreboard', async () => {
    const [fan, friend] = [await world.player(), await world.player()];
    await fan.follow(friend);
    async function play(agoMs, winner, own = {}) {
      const match = world.source.add(
        [friend.id],
        world.server.ctx.clock.after(-agoMs),
        {winner},
      );
      const line = {
        kills: 1,
        deaths: 5,
        assists: 1,
        lastHits: 1,
        gpm: 200,
        heroDamage: 1,
        towerDamage: 0,
        healing: 0,
      };
      Object.assign(match.players[0], line, own);
      await friend.refresh();
      await world.server.settle();
      return (await fan.items())[0]?.body;
    }
    await play(5 * HOUR_MS, 'dire');
    await play(4 * HOUR_MS, 'radiant');
    await play(3 * HOUR_MS, 'radiant');
    expect(await play(HOUR_MS, 'radiant')).toBe('3 wins in a row. KDA 1/5/1.');
    expect(await play(0, 'dire', {healing: 90_000})).toBe(
      'Most healing in the game: 90,000. KDA 1/5/1.',
    );
  });

  it('leaves the inbox while private, and their game says why', async () => {
    const [fan, friend] = [await world.player(), await world.player()];
    await fan.follow(friend);
    const {id} = await world.finish([friend]);
    const refusal = async () =>
      (await fan.send('GET', `/friends/${friend.id}/matches/${id}`)).body.error
        .message;
    expect(await fan.items()).toHaveLength(1);

    world.source.privateAccounts.add(friend.id);
    await friend.refresh();
    expect(await fan.inbox()).toEqual({
      notifications: [],
      unread: 0,
      alerts: [],
    });
    expect(await refusal()).toMatch('has switched off public match data');
    await fan.ok('DELETE', `/friends/${friend.id}`);
    expect(await refusal()).toMatch('You do not follow this player');
  });

  it('who deletes their data leaves an open app, even with no game told of', async () => {
    const [fan, friend] = [await world.player(), await world.player()];
    await fan.follow(friend);
    const app = await openApp(world.server.url, fan);
    await deleteUser(world.server.ctx, friend.user.id);
    await app.hears({type: 'inbox'});
  });
});

it('shows the newest 100, and marks the older ones read with them', async () => {
  const player = await world.player();
  await player.post('/local/notifications', {kind: 'weekly_report'});
  for (let count = 0; count < INBOX_SIZE; count++) {
    await player.post('/local/notifications', {kind: 'review_ready'});
  }
  const {notifications, unread} = await player.inbox();
  expect(notifications.map(item => item.kind)).toEqual(
    Array(INBOX_SIZE).fill('review_ready'),
  );
  expect(unread).toBe(INBOX_SIZE);
  await player.post('/notifications/read', {});
  expect((await openApp(world.server.url, player)).frames[0].alerts).toEqual(
    [],
  );
});

it("follows a week's focus through its reviews and its report, and a late game without a new alert", async () => {
  const {server, source} = world;
  const player = await world.player();
  source.addHistory([player.id], 12);
  await player.refresh();
  await server.settle();
  await server.setClock('2026-03-16T06:00:00Z');
  const {focus} = await player.get('/coach');

  for (let day = 0; day < 5; day++) {
    await server.advance(DAY_MS);
    const match = await world.finish([player]);
    if (day < 3) {
      await player.review(match.id);
      const {focus: check} = await player.get(`/coach/games/${match.id}`);
      const [{body}] = await player.items();
      expect(body.split('Weekly focus ')[1]).toBe(
        check.passed === null
          ? undefined
          : `${check.passed ? 'on target' : 'missed'}. ${check.text}`,
      );
    }
  }
  expect(JSON.stringify(await player.items())).toMatch('Weekly focus');

  await server.setClock('2026-03-23T06:00:00Z');
  const [before] = await player.items('weekly_report');
  expect(before.title).toMatch(/^Weekly report: .*focus/);
  expect(before.body).toMatch(focus.title);
  await player.post('/notifications/read', {});

  const app = await openApp(server.url, player);
  source.add([player.id], '2026-03-22T20:00:00Z', {winner: 'radiant'});
  await player.refresh();
  await server.settle();
  await app.hears({type: 'report'});
  const {wins, games} = await player.get(`/reports/${before.target.reportId}`);
  expect(games).toBe(6);
  const [after] = await player.items('weekly_report');
  expect(after).toMatchObject({id: before.id, read: true});
  expect(after.body).toMatch(`${wins} win`);
  expect(after.body).not.toBe(before.body);
  expect((await player.inbox()).alerts).toEqual([]);
});
