import {Coach, ReportList} from '@gma/contract';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {DAY_MS, HOUR_MS} from '../core/clock';
import {deleteUser} from '../features/account/deleteUser';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer} from './support/testServer';

const WEDNESDAY = '2026-03-11T12:00:00Z';
const REPORT_DUE = '2026-03-16T06:00:00Z';
const source = new ScriptedSource();
/** Every game is this one, so that the hero and role never change. */
const MODEL = source.add([], WEDNESDAY);
let server: Awaited<ReturnType<typeof sharedServer>>;
let lastAccount = 1700;

beforeAll(async () => {
  server = await sharedServer({source});
});
afterAll(() => server.close());
beforeEach(() => server.setClock(WEDNESDAY));

/** One game every `stepMs` from `from`. */
function play(
  account: number,
  from: string,
  deaths: number[],
  stepMs = HOUR_MS,
) {
  return deaths.map((own, index) => {
    const startedAt = Date.parse(from) + index * stepMs;
    const {id: _, players, ...rest} = MODEL;
    return source.add([account], new Date(startedAt), {
      ...rest,
      startedAt: startedAt / 1000,
      timeline: null,
      players: players.with(0, {
        ...players[0],
        accountId: account,
        deaths: own,
      }),
    }).id;
  });
}

/** Their focus is on deaths. */
async function newPlayer(
  context,
  from = '2026-03-03T08:00:00Z',
  stepMs = HOUR_MS,
) {
  const account = ++lastAccount;
  const history = play(account, from, Array(12).fill(25), stepMs);
  const player = await server.player(account);
  context.onTestFinished(() => deleteUser(server.ctx, player.user.id));
  return {
    ...player,
    history,
    play: (at: string, deaths: number[]) => play(account, at, deaths),
    focus: async () => Coach.parse(await player.get('/coach')).focus,
    reports: async () => ReportList.parse(await player.get('/reports')).reports,
    notices: async () => (await player.get('/notifications')).notifications,
  };
}

test('a first import reports on eight past weeks, with no grade or notice', async context => {
  const player = await newPlayer(context, '2025-12-17T12:00:00Z', 7 * DAY_MS);
  const reports = await player.reports();
  expect(reports.map(({weekStart}) => weekStart).at(0)).toBe('2026-03-02');
  expect(reports).toMatchObject(
    Array(8).fill({games: 1, focusVerdict: null, nextFocus: null}),
  );
  expect(await player.notices()).toEqual([]);
});

test('a past week is reported on properly when the local clock is set back before it', async context => {
  const player = await newPlayer(context);
  await server.setClock('2026-03-04T12:00:00Z');
  await player.focus();
  await server.setClock('2026-03-09T06:00:00Z');
  const [report] = await player.reports();
  expect(report.nextFocus).not.toBeNull();
  expect(await player.notices()).toMatchObject([
    {target: {reportId: report.id}},
  ]);
});

test('games played before signing up get no tick, and the report says why', async context => {
  await server.setClock('2026-03-15T12:00:00Z');
  const player = await newPlayer(context, '2026-03-10T08:00:00Z');
  const {focus} = await player.get(`/coach/games/${player.history[0]}`);
  expect(focus.passed).toBeNull();
  await server.setClock(REPORT_DUE);
  const [{focusVerdict}] = await player.reports();
  expect(focusVerdict.text).toContain(
    '12 games played before this focus was set',
  );
});

test('two games and then none for weeks are named as carried over', async context => {
  const player = await newPlayer(context);
  player.play('2026-03-12T12:00:00Z', [1, 1]);
  await server.setClock('2026-04-01T12:00:00Z');
  expect((await player.focus()).standing).toContain(
    '2 of 2 games. Both were carried over',
  );
});

test('a game on Monday before 06:00 counts once, for the focus that was on screen', async context => {
  const player = await newPlayer(context);
  player.play('2026-03-12T12:00:00Z', [1, 1]);
  const [early] = player.play('2026-03-16T01:00:00Z', [1]);
  await server.setClock('2026-03-16T04:00:00Z');
  const tick = (await player.focus()).games.at(-1);
  expect(tick).toMatchObject({matchId: early, passed: true});
  const [unfinished] = player.play('2026-03-16T05:50:00Z', [1]);
  await server.setClock(REPORT_DUE);
  await server.advance(2 * HOUR_MS);
  const [report] = await player.reports();
  expect(report.games).toBe(2);
  expect(report.focusVerdict.games.slice(2)).toMatchObject([
    tick,
    {matchId: unfinished},
  ]);
  expect((await player.focus()).games).toEqual([]);
  expect((await player.get(`/coach/games/${early}`)).focus.text).toContain(
    tick.figure,
  );
});

test.for([
  {gamesSince: [], step: 'kept', reason: 'missed the target'},
  {gamesSince: [3], step: 'raised', reason: 'arrived late'},
])(
  'bad games that arrive after a met report leave one story: $step',
  async ({gamesSince, step, reason}, context) => {
    const player = await newPlayer(context);
    player.play('2026-03-12T12:00:00Z', [9, 9, 9]);
    await server.setClock(REPORT_DUE);
    expect((await player.reports())[0]).toMatchObject({
      focusVerdict: {grade: 'met'},
      nextFocus: {step: 'raised'},
    });
    player.play('2026-03-16T07:00:00Z', gamesSince);
    await server.advance(3 * HOUR_MS);
    player.play('2026-03-13T12:00:00Z', [50, 50, 50, 50]);
    await server.advance(HOUR_MS);
    const [{focusVerdict, nextFocus}] = await player.reports();
    expect(focusVerdict.grade).toBe('missed');
    expect(nextFocus).toMatchObject({
      step,
      reason: expect.stringContaining(reason),
    });
    expect(nextFocus.target).toContain((await player.focus()).target);
  },
);
