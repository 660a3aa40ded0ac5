import {firstFocus, gameAgainstFocus, overviewOf} from '@gma/analysis';
import {sayGameAgainstFocus, sayOverview} from '@gma/wording';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {HOUR_MS} from '../core/clock';
import {weeksAfter} from '../features/coach/weeks';
import {closeWeeks, weeksDue} from '../features/reports/closeWeeks';

const FIRST_WEEK = '2026-03-02';
const WEEK_MS = 168 * HOUR_MS;
const USER = {id: 'player', timeZone: 'UTC'};

const reading = (value, expected, sign) => ({
  value,
  expected,
  present: sign * (value - expected) > 1,
  cost: sign * (value - expected),
  moments: [],
});
const anyGame = fc
  .record({
    hero: fc.constantFrom(1, 2, 8, 14, 26, 74),
    position: fc.constantFrom(1, 1, 2, 3, 5),
    // Hours from Monday 06:00: the last six are on the next Monday, before its report.
    hour: fc.oneof(fc.nat(167), fc.integer({min: 162, max: 167})),
    lastHits: fc.tuple(fc.nat(80), fc.integer({min: 30, max: 70})),
    deaths: fc.tuple(fc.nat(15), fc.integer({min: 3, max: 9})),
  })
  .map(({lastHits, deaths, ...game}) => ({
    ...game,
    durationSec: 2400,
    queue: 'ranked',
    result: 'win',
    kills: 5,
    deaths: deaths[0],
    assists: 5,
    gpm: 500,
    imp: 0,
    abandoned: false,
    habits: {
      lane_last_hits: reading(...lastHits, -1),
      dying_often: reading(...deaths, 1),
    },
  }));

/** As a player reads the card. */
function targetOnScreen(focus, {hero, position}) {
  const row = focus.targets.find(({heroId, position: its}) =>
    heroId ? heroId === hero : its === null || its === position,
  );
  return (row ?? focus).target;
}

function expectAgreement({passed, figure}, shown: string) {
  const value = parseFloat(figure);
  const target = Number(/[\d.]+/.exec(shown)?.[0] ?? 0);
  expect(figure).toContain(`(target: ${shown})`);
  expect(passed).toBe(
    shown.startsWith('at least') ? value >= target : value <= target,
  );
}

test('every tick agrees with the target that was on screen before that game', () => {
  let ticks = 0;
  const anyWeeks = fc.array(fc.array(anyGame, {maxLength: 7}), {
    minLength: 5,
    maxLength: 5,
  });
  const property = fc.property(
    fc.array(anyGame, {minLength: 3, maxLength: 25, size: 'max'}),
    anyWeeks,
    (history, weeks) => {
      const record = {games: [], goals: [], bracket: 4};
      const play = (game, from) => {
        const added = {
          ...game,
          matchId: record.games.length + 1,
          startedAt: from + game.hour * HOUR_MS,
        };
        record.games = [added, ...record.games];
        return added;
      };
      const inOrder = games => games.toSorted((a, b) => a.hour - b.hour);
      const start = Date.parse(FIRST_WEEK) + 6 * HOUR_MS;
      inOrder(history).forEach(game => play(game, start - WEEK_MS));
      let plan = firstFocus(record.games, start);
      const shown = new Map<number, string>();
      const expectTicks = checks =>
        checks.forEach(check => {
          expectAgreement(check, shown.get(check.matchId));
          ticks++;
        });
      weeks.forEach((week, index) => {
        const weekStart = weeksAfter(FIRST_WEEK, index);
        const weekFrom = new Date(weekStart);
        const screen = () =>
          sayOverview(overviewOf(record, plan, Number(weekFrom))).focus;
        const before = screen();
        for (const next of inOrder(week)) {
          const game = play(next, start + index * WEEK_MS);
          shown.set(game.matchId, targetOnScreen(before, game));
          const {passed, text} = sayGameAgainstFocus(
            gameAgainstFocus(plan, game, true),
          );
          expect(passed === null).toBe(
            before.role === (game.position > 3 ? 'core' : 'support'),
          );
          expect(
            passed === null || text.includes(shown.get(game.matchId)),
          ).toBe(true);
        }
        const after = screen();
        expect(after.targets).toEqual(before.targets);
        expectTicks(after.games);
        const due = weeksDue(
          {weekStart, weekFrom},
          weeksAfter(weekStart, 1),
          'UTC',
        );
        const {rows, focus} = closeWeeks(
          USER,
          due,
          record,
          plan,
          new Date(start + (index + 1) * WEEK_MS),
        );
        const verdict = rows[0].content.focusVerdict;
        expect(verdict?.games ?? after.games).toEqual(after.games);
        plan = JSON.parse(JSON.stringify(focus));
      });
    },
  );
  fc.assert(property, {seed: 17, numRuns: 40});
  expect(ticks).toBeGreaterThan(200);
});
