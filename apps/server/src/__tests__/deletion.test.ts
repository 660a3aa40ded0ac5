import {steamIdOf} from '@gma/contract';
import {sql} from 'drizzle-orm';
import {expect, it, vi} from 'vitest';
import {DAY_MS} from '../core/clock';
import {userBeingDeleted} from '../features/auth/hooks';
import {issueCode} from '../features/auth/signInCodes';
import {checkHistory} from '../features/import/historyChecks';
import {awaitedMatches} from '../features/live/tables';
import {matches} from '../features/matches/tables';
import {clientOf, PATIENCE} from './support/client';
import {notifyingServer} from './support/notifyingServer';
import {openApp} from './support/openApp';
import {tablesHolding, userTables} from './support/tablesHolding';

let isBroken = false;
const world = notifyingServer(async () => ({
  features: [
    {
      name: 'fault',
      hooks: [
        userBeingDeleted.subscribe(async () => {
          if (isBroken) {
            throw new Error('A planned failure');
          }
        }),
      ],
    },
  ],
  env: {LOG_LEVEL: 'silent'},
}));

// The scripted source's names hold the account ID, so a search for one finds both.
const tracesOf = ({user}) =>
  tablesHolding(world.server.ctx.db, [
    user.id,
    user.playerId,
    steamIdOf(Number(user.playerId)),
    user.displayName,
  ]);

const storedIds = async () =>
  (await world.server.ctx.db.select({id: matches.id}).from(matches)).map(
    row => row.id,
  );

/** Jobs that stay in the queue, as in a backlog. */
const queueLater = (name: string, data: object) =>
  world.server.ctx.db.execute(sql`
    insert into pgboss.job (name, data, start_after)
    values (${name}, ${JSON.stringify(data)}::text::jsonb, now() + interval '1 hour')`);

it('leaves no trace in any table of a user who has used every feature', async () => {
  const {server, source} = world;
  const {db, clock} = server.ctx;
  const [LEAVER, MATE, FAN] = [918_273_645, 918_273_700, 918_273_800];
  const [shared] = source.addHistory([LEAVER, MATE], 6);
  const own = source.addHistory([LEAVER], 3);
  const unscored = source.add([LEAVER], clock.after(-DAY_MS), {winner: null});
  const undelivered = source.add([LEAVER], clock.after(-DAY_MS));
  source.failingMatches.add(undelivered.id);
  const mate = await server.player(MATE);
  const fan = await server.player(FAN);
  const leaver = await server.player(LEAVER);
  const secondPhone = await server.signIn(LEAVER);

  const receipt = await leaver.post('/local/purchases', {
    plan: 'ultimate',
    period: 'yearly',
  });
  for (const player of [leaver, mate]) {
    const {id} = await player.review(shared.id);
    await player.post(`/reviews/${id}/chat`, {text: 'how did our carry do'});
  }
  await leaver.post('/goals', {
    metric: 'custom',
    label: 'Ward',
    windowGames: 5,
  });
  await leaver.post('/friends', {playerId: FAN});
  await fan.post('/friends', {playerId: LEAVER});
  await leaver.ok('PATCH', '/notifications/settings', {quietHours: false});
  await server.advance(5 * DAY_MS);
  await world.finish([{...leaver, id: LEAVER}]);
  await world.finish([{...fan, id: FAN}]);
  await leaver.get('/coach');
  await leaver.get('/stats');
  await leaver.ok('PUT', '/notifications/device', {token: 'ab'.repeat(32)});
  const {pairCode} = await leaver.post('/live/pair');
  const grant = await server.post('/live/companion', {code: pairCode});
  await clientOf(() => server.url, grant.token).post('/recordings', {
    matchId: 1,
    heroId: 8,
    deaths: [],
    path: [],
  });
  await db.insert(awaitedMatches).values({
    userId: leaver.user.id,
    matchId: undelivered.id,
    checks: 0,
    nextCheckAt: clock.after(DAY_MS),
  });
  await issueCode(server.ctx, {challenge: 'a', client: 'phone'}, LEAVER);
  await queueLater('import.look', {userId: leaver.user.id});
  await queueLater('reports.build', {userIds: [leaver.user.id, mate.user.id]});
  const app = await openApp(server.url, secondPhone);

  // A new table of users' records fails here until this user has a row in it.
  expect(await tracesOf(leaver)).toEqual(
    expect.arrayContaining([
      ...(await userTables(db)),
      'public.matches',
      'public.sign_in_codes',
      'pgboss.job',
    ]),
  );

  expect((await leaver.send('DELETE', '/me')).status).toBe(204);

  expect(await tracesOf(leaver)).toEqual([]);
  expect(await app.closed).toBe(4401);
  expect((await secondPhone.send('GET', '/me')).status).toBe(401);
  const {rows: waiting} = await db.execute(
    sql`delete from pgboss.job where start_after > now() + interval '30 minutes' returning data`,
  );
  expect(waiting).toEqual([{data: {userIds: [mate.user.id]}}]);
  const stored = await storedIds();
  expect([...own, unscored].filter(({id}) => stored.includes(id))).toEqual([]);

  const {scoreboard, review} = await mate.get(`/matches/${shared.id}`);
  expect(scoreboard.slice(0, 2).map(line => line.name)).toEqual([
    null,
    `Name ${MATE}`,
  ]);
  expect(review.status).toBe('ready');
  await mate.refresh();
  await server.advance(DAY_MS);
  expect(await tracesOf(leaver)).toEqual([]);

  const again = await server.signIn(LEAVER);
  expect(await again.allMatches()).toEqual([]);
  expect(await again.post('/billing/purchases', receipt)).toMatchObject({
    plan: 'ultimate',
  });
});

it('lets no import in flight bring a record back, even with a teammate who stays', async () => {
  const {server, source} = world;
  const [LEAVER, MATE] = [827_364_555, 827_364_600];
  await server.player(MATE);
  source.addHistory([LEAVER, MATE], 2);
  source.addHistory([LEAVER], 2);
  let release;
  const held = new Promise(resolve => (release = resolve));
  const fetching = vi
    .spyOn(source, 'match')
    .mockImplementation(({matchId}) =>
      held.then(() => source.matches.get(matchId)),
    );
  const looking = vi.spyOn(checkHistory, 'run');
  const leaver = await server.signIn(LEAVER);
  await leaver.post('/import/refresh');
  await vi.waitFor(() => expect(fetching).toHaveBeenCalled(), PATIENCE);

  await leaver.ok('DELETE', '/me');
  release();
  await Promise.all(looking.mock.results.map(result => result.value));
  await server.settle();
  vi.restoreAllMocks();
  expect(await tracesOf(leaver)).toEqual([]);
});

it('removes a shared match with the last of its players', async () => {
  const players = [await world.player(), await world.player()];
  const match = await world.finish(players);
  await Promise.all(players.map(player => player.ok('DELETE', '/me')));
  expect(await storedIds()).not.toContain(match.id);
});

it('deletes nothing and signs nobody out when any part fails', async () => {
  const player = await world.player();
  const match = await world.finish([player]);
  isBroken = true;
  const {status} = await player.send('DELETE', '/me');
  isBroken = false;
  expect(status).toBe(500);
  const {scoreboard} = await player.get(`/matches/${match.id}`);
  expect(scoreboard[0].name).toBe(`Name ${player.id}`);
});
