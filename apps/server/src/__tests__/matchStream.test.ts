import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../core/clock';
import {users} from '../features/auth/tables';
import {imports} from '../features/import/tables';
import {NOW, sourcedServer} from './support/sourcedServer';
import {steamAnswer} from './support/upstreams/steamApi';

const idsOf = (rows: {id: number}[]) => rows.map(row => row.id);
const pageAsked = ({url: {searchParams}}) => ({
  from: Number(searchParams.get('start_at_match_seq_num')),
  count: Number(searchParams.get('matches_requested')),
});

/** A server with too many players to poll. No poll is due for 75 minutes, so only the stream finds games. */
async function crowdedServer() {
  const server = await sourcedServer('steam');
  const {world, steam, clock} = server;
  world.play([], NOW);
  world.privateAccounts.add(2);
  const [player, hidden] = [await server.player(1), await server.player(2)];
  const {db} = server.ctx();
  const crowd = await db
    .insert(users)
    .values(
      Array.from({length: 700}, (_, index) => ({
        accountId: 1000 + index,
        displayName: '',
        createdAt: NOW,
      })),
    )
    .returning({userId: users.id});
  const nextPollAt = clock.after(75 * MINUTE_MS);
  await db
    .insert(imports)
    .values(
      crowd.map(row => ({...row, checksDone: 1, nextPollAt, checkedAt: NOW})),
    );
  await db.update(imports).set({nextPollAt});
  await server.advance(MINUTE_MS);

  const playAmongOthers = (accounts: number[]) => {
    Array.from({length: 150}, () =>
      world.play([], new Date(+clock.now() - world.games.length * 1000)),
    );
    return world.play(accounts, clock.now());
  };
  return {server, world, steam, clock, player, hidden, playAmongOthers};
}

test('with too many players to poll, the stream finds their games, across a restart', async () => {
  const {server, world, steam, clock, player, hidden, playAmongOthers} =
    await crowdedServer();
  steam.calls.length = 0;
  const first = playAmongOthers([1]);
  await server.advance(MINUTE_MS);
  await server.restart();
  const second = playAmongOthers([1]);
  await server.advance(MINUTE_MS);
  expect(new Set(idsOf(await player.allMatches()))).toEqual(
    new Set([first.id, second.id]),
  );
  expect(
    steam.calls.filter(call => call.url.searchParams.has('account_id')),
  ).toEqual([]);

  world.privateAccounts.clear();
  playAmongOthers([2]);
  await server.advance(MINUTE_MS);
  expect(await hidden.get('/import')).toMatchObject({
    private: false,
    imported: 1,
  });

  // Far behind, it skips to the newest games, and a poll repairs the gap.
  // A check that seems to be running holds a player's polls back, until it is taken for lost.
  await server.ctx().db.update(imports).set({checksAsked: 99});
  playAmongOthers([]);
  const skipped = playAmongOthers([1]);
  playAmongOthers([]);
  await server.advance(3 * HOUR_MS);
  expect(idsOf(await player.allMatches())).not.toContain(skipped.id);
  await server
    .ctx()
    .db.update(imports)
    .set({nextPollAt: clock.after(-7 * HOUR_MS)})
    .where(eq(imports.userId, player.user.id));
  await server.advance(MINUTE_MS);
  expect(idsOf(await player.allMatches())).toContain(skipped.id);
});

test('a page with hidden matches is not the end', async () => {
  const {server, world, player, playAmongOthers} = await crowdedServer();
  const game = playAmongOthers([1]);
  world.games.slice(20, 60).forEach(each => (each.isHidden = true));
  await server.advance(MINUTE_MS);
  expect(idsOf(await player.allMatches())).toEqual([game.id]);
});

test.each([9e12, 5000, -1, null])(
  'a row numbered %s neither stops the stream nor makes it skip',
  async number => {
    const {server, world, steam, player, playAmongOthers} =
      await crowdedServer();
    const game = playAmongOthers([1]);
    steam.fault = call => {
      const answer = steamAnswer(world, call);
      for (const row of answer.body.result?.matches ?? []) {
        row.match_seq_num =
          row.match_seq_num === 50 ? number : row.match_seq_num;
      }
      return answer;
    };
    await server.advance(MINUTE_MS);
    expect(idsOf(await player.allMatches())).toEqual([game.id]);
  },
);

test('a stored position beyond the newest match is put right', async () => {
  const {server, player, playAmongOthers} = await crowdedServer();
  await server
    .ctx()
    .db.execute(sql`update feed_cursor set position = 9000000000001`);
  await server.advance(MINUTE_MS);
  const game = playAmongOthers([1]);
  await server.advance(MINUTE_MS);
  expect(idsOf(await player.allMatches())).toEqual([game.id]);
});

test.each([
  ['that starts at it', (from, _count, bad) => from === bad],
  ['that holds it', (from, count, bad) => from <= bad && bad < from + count],
])(
  'a match that makes Steam fail any page %s costs no other game',
  async (_name, fails) => {
    const {server, world, steam, clock, player, playAmongOthers} =
      await crowdedServer();
    const before = playAmongOthers([1]);
    await server.advance(MINUTE_MS);
    const bad = world.play([], clock.now());
    const [next, later] = [world.play([1], clock.now()), playAmongOthers([1])];
    steam.fault = call => {
      const {from, count} = pageAsked(call);
      return fails(from, count, bad.seq)
        ? {body: {result: {status: 2}}}
        : undefined;
    };
    await server.advance(MINUTE_MS);
    expect(idsOf(await player.allMatches()).sort()).toEqual(
      idsOf([before, next, later]).sort(),
    );
  },
);

test('an error at every number skips nothing', async () => {
  const {server, steam, player, playAmongOthers, world, clock} =
    await crowdedServer();
  const game = world.play([1], clock.now());
  playAmongOthers([]);
  steam.fault = () => ({body: {result: {status: 2}}});
  await server.advance(MINUTE_MS);
  await server.advance(MINUTE_MS);
  steam.fault = () => undefined;
  await server.advance(MINUTE_MS);
  expect(idsOf(await player.allMatches())).toEqual([game.id]);
});

test('a position that has failed for an hour is left behind', async () => {
  const {server, steam, player, playAmongOthers} = await crowdedServer();
  playAmongOthers([]);
  steam.fault = call =>
    pageAsked(call).from === 2 ? {status: 500} : undefined;
  await server.advance(61 * MINUTE_MS);
  const game = playAmongOthers([1]);
  await server.advance(MINUTE_MS);
  expect(idsOf(await player.allMatches())).toEqual([game.id]);
});

test('each 429 in a row doubles the wait, and nothing is missed', async () => {
  const {server, steam, clock, player, playAmongOthers} = await crowdedServer();
  const game = playAmongOthers([1]);
  const times = [];
  steam.fault = () =>
    times.push(+clock.now()) <= 3 ? {status: 429} : undefined;
  await server.advance(MINUTE_MS);
  [5, 10, 20].forEach((seconds, index) =>
    expect(times[index + 1] - times[index]).toBeGreaterThanOrEqual(
      seconds * SECOND_MS,
    ),
  );
  expect(idsOf(await player.allMatches())).toEqual([game.id]);
});
