import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {DAY_MS, HOUR_MS} from '../core/clock';
import {lockCaller} from '../features/auth/userLocks';
import {coachings} from '../features/coach/tables';
import {gamesRestudied} from '../features/matches/hooks';
import {games} from '../features/matches/tables';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer, TEST_NOW} from './support/testServer';

const source = new ScriptedSource();
let server: Awaited<ReturnType<typeof sharedServer>>;

beforeAll(async () => {
  server = await sharedServer({source});
});
afterAll(() => server.close());

/** Stands for a release that measures the player's habits another way. */
function restudy(userId: string, redefine) {
  return server.ctx.db.transaction(async tx => {
    const user = await lockCaller(tx, userId);
    for (const {matchId, summary} of await tx
      .select()
      .from(games)
      .where(eq(games.userId, userId))) {
      await tx
        .update(games)
        .set({summary: {...summary, habits: redefine(summary.habits)}})
        .where(eq(games.matchId, matchId));
    }
    await gamesRestudied.run(server.ctx, tx, {user});
  });
}

async function storedFocus(userId: string) {
  const [row] = await server.ctx.db
    .select()
    .from(coachings)
    .where(eq(coachings.userId, userId));
  return row.focus;
}

test('games studied again move the open focus, and nothing else', async () => {
  source.addHistory([701], 12);
  const player = await server.player(701);
  const userId = player.user.id;
  await player.post('/goals', {
    metric: 'deaths',
    comparator: 'lte',
    target: 5,
    windowGames: 5,
  });
  for (const hour of [1, 2, 3, 4, 5]) {
    const startedAt = new Date(Date.parse(TEST_NOW) + hour * HOUR_MS);
    const match = source.add([701], startedAt);
    match.startedAt = startedAt.getTime() / 1000;
    match.players[0].deaths = 3;
  }
  await server.advance(7 * DAY_MS);
  const lasting = () =>
    Promise.all(
      ['/goals', '/reports', '/notifications'].map(path => player.get(path)),
    );
  const before = await lasting();
  expect(before[0].goals[0].status).toBe('met');
  expect(before[1].reports[0].focusVerdict).not.toBeNull();
  const shown = (await player.get('/coach')).focus;
  const {kind, from, week} = await storedFocus(userId);

  const reading = {
    value: 12,
    expected: 18,
    present: true,
    cost: 3,
    moments: [],
  };
  const redefine = habits => ({...habits, [kind]: reading});
  await restudy(userId, redefine);
  const rebased = await storedFocus(userId);
  expect(rebased).toMatchObject({kind, from, week, baseline: 12, peers: 18});
  expect((await player.get('/coach')).focus.baseline).not.toBe(shown.baseline);
  await restudy(userId, redefine);
  expect(await storedFocus(userId)).toEqual(rebased);

  await restudy(userId, habits => ({...habits, [kind]: undefined}));
  const {focus} = await player.get('/coach');
  expect(focus.week).toBe(1);
  expect(focus.kind).not.toBe(kind);
  expect(await lasting()).toEqual(before);
});
