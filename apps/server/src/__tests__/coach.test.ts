import {Coach, ReportList} from '@gma/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../core/clock';
import {deleteUser} from '../features/account/deleteUser';
import {currentFocusKind} from '../features/coach/focusQueries';
import {buildReports} from '../features/reports/building';

import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer, TEST_NOW} from './support/testServer';

const source = new ScriptedSource();

let server: Awaited<ReturnType<typeof sharedServer>>;
let lastAccount = 500;

beforeAll(async () => {
  server = await sharedServer({source});
});
afterAll(() => server.close());
beforeEach(() => server.setClock(TEST_NOW));

const shifted = (time: string, ms: number) => new Date(Date.parse(time) + ms);

/** A player with `history` games, whose account is closed when the test ends. */
async function newPlayer(context, history: number, timeZone?: string) {
  const account = ++lastAccount;
  source.addHistory([account], history);
  const player = await server.player(account, timeZone);
  context.onTestFinished(() => deleteUser(server.ctx, player.user.id));
  return {
    ...player,
    coach: async () => Coach.parse(await player.get('/coach')),
    reports: async () => ReportList.parse(await player.get('/reports')).reports,
    notices: async () => (await player.get('/notifications')).notifications,
    play(startedAt: Date, deaths = 3) {
      const match = source.add([account], startedAt);
      match.startedAt = startedAt.getTime() / 1000;
      match.players[0].deaths = deaths;
      return match;
    },
  };
}

describe('the coach', () => {
  it('sets a focus at once, and holds it until Monday while the score moves', async context => {
    const player = await newPlayer(context, 12);
    const kind = await currentFocusKind(server.ctx.db, player.user.id);
    const first = await player.coach();
    expect(first).toMatchObject({weekStart: '2026-03-09', focus: {kind}});
    for (const hour of [1, 2, 3, 4]) {
      player.play(shifted(TEST_NOW, hour * HOUR_MS), 30);
    }
    await server.advance(DAY_MS);
    const later = await player.coach();
    expect(later.weeklyFocus).toBe(first.weeklyFocus);
    expect(later.parts.deaths).toBeLessThan(first.parts.deaths);
  });

  it('has no score or focus without games', async context => {
    const player = await newPlayer(context, 0);
    expect(await player.coach()).toMatchObject({
      score: null,
      gamesNeeded: 5,
      focus: null,
    });
  });
});

describe('the weekly report', () => {
  it.for([
    ['Pacific/Auckland', '2026-03-09', '2026-03-15T17:00:00Z'],
    ['Asia/Kolkata', '2026-03-09', '2026-03-16T00:30:00Z'],
    ['America/Los_Angeles', '2026-03-09', '2026-03-16T13:00:00Z'],
    // The weekends on which the clocks go forward, and back.
    ['America/Los_Angeles', '2026-03-02', '2026-03-09T13:00:00Z'],
    ['America/Los_Angeles', '2026-10-26', '2026-11-02T14:00:00Z'],
    ['Pacific/Auckland', '2026-09-21', '2026-09-27T17:00:00Z'],
    ['Pacific/Auckland', '2026-03-30', '2026-04-05T18:00:00Z'],
  ])(
    'comes at 06:00 in %s for the week of %s, and ends at midnight',
    async ([zone, weekStart, dueAt], context) => {
      await server.setClock(shifted(dueAt, -4 * DAY_MS));
      const player = await newPlayer(context, 0, zone);
      const last = player.play(shifted(dueAt, -6 * HOUR_MS - MINUTE_MS));
      player.play(shifted(dueAt, -6 * HOUR_MS));
      await server.setClock(shifted(dueAt, -MINUTE_MS));
      expect(await player.reports()).toEqual([]);
      await server.setClock(dueAt);
      expect(await player.reports()).toMatchObject([
        {weekStart, games: 1, bestMatchId: last.id},
      ]);
    },
  );

  it('catches up after downtime, with the games played meanwhile', async context => {
    const player = await newPlayer(context, 0);
    player.play(new Date('2026-03-25T12:00:00Z'));
    await server.restart('2026-03-31T12:00:00Z');
    await server.settle();
    expect(await player.reports()).toMatchObject([
      {weekStart: '2026-03-23', games: 1},
      {weekStart: '2026-03-16', games: 0, headline: 'No games this week.'},
      {weekStart: '2026-03-09', games: 0},
    ]);
    const [latest] = await player.reports();
    expect(await player.notices()).toMatchObject([
      {target: {reportId: latest.id}},
    ]);
  });

  it('is built once, by two workers, and with the clock set back over it', async context => {
    const player = await newPlayer(context, 3);
    const {ctx} = server;
    ctx.clock.set(new Date('2026-03-16T06:00:00Z'));
    const build = () => buildReports.run(ctx, {userIds: [player.user.id]});
    await Promise.all([player.refresh().then(build), build(), build()]);
    await server.setClock(TEST_NOW);
    await server.setClock('2026-03-16T06:00:00Z');
    expect(await player.reports()).toMatchObject([
      {weekStart: '2026-03-09'},
      {weekStart: '2026-03-02', nextFocus: null},
    ]);
    expect(await player.notices()).toHaveLength(1);
  });

  it('starts again from a clock that was set far back', async context => {
    const player = await newPlayer(context, 0);
    await server.setClock('2025-06-04T12:00:00Z');
    await server.setClock('2025-06-09T06:00:00Z');
    expect(await player.reports()).toMatchObject([{weekStart: '2025-06-02'}]);
  });

  it('counts each game once across a change of time zone', async context => {
    const player = await newPlayer(context, 0, 'Pacific/Auckland');
    // Monday in Auckland, but still Sunday in Los Angeles.
    player.play(new Date('2026-03-15T14:00:00Z'));
    await server.setClock('2026-03-15T17:00:00Z');
    await server.signIn(player.user.playerId, 'America/Los_Angeles');
    await server.setClock('2026-03-23T12:59:00Z');
    expect(await player.reports()).toHaveLength(1);
    await server.setClock('2026-03-23T13:00:00Z');
    expect(await player.reports()).toMatchObject([
      {weekStart: '2026-03-16', games: 1},
      {weekStart: '2026-03-09', games: 0},
    ]);
  });

  it('waits out a short outage, and takes in a late game without a second notice', async context => {
    const player = await newPlayer(context, 0);
    source.isDown = true;
    await server.setClock('2026-03-16T06:00:00Z');
    expect(await player.reports()).toEqual([]);
    await server.advance(7 * HOUR_MS);
    source.isDown = false;
    const [{id}] = await player.reports();
    player.play(new Date('2026-03-13T12:00:00Z'));
    await server.advance(HOUR_MS);
    expect(await player.get(`/reports/${id}`)).toMatchObject({games: 1});
    expect(await player.notices()).toHaveLength(1);
  });
});
