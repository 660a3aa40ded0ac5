import {emptyRuleReason} from '@gma/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {HABITS} from '../../habits/habits';
import {habitRangeOf} from '../goalRanges';
import {advanceGoal, goalTallyAt} from '../goals';
import {suggestGoal} from '../goalSuggestion';
import {amount, count, HOUR_MS, played, times} from './support';

const SEEDED = {seed: 17, numRuns: 200};
const goal = (change = {}) => ({
  metric: 'deaths',
  comparator: 'lte',
  target: 5,
  windowGames: 5,
  habitKind: null,
  turbo: false,
  ticks: {},
  setAt: 0,
  metAt: null,
  archivedAt: null,
  ...change,
});
const dying = (...deaths) => played(deaths.map(own => ({deaths: own})));
const tally = (rule, games) =>
  goalTallyAt([{...rule, ...advanceGoal(rule, games)}], games, Infinity);

test('a goal is met by a whole window in a row, and keeps that run', () => {
  expect(advanceGoal(goal(), dying(0, 0, 6, 0, 0, 0, 0)).metAt).toBeNull();
  expect(advanceGoal(goal(), dying(0, 0, 0, 0)).metAt).toBeNull();
  const games = dying(1, 2, 3, 4, 5, ...times(5, 9));
  const met = advanceGoal(goal(), games);
  expect(met).toMatchObject({metAt: 12 * HOUR_MS, gamesLeft: 10});
  expect(met.games.map(({value}) => value)).toEqual([1, 2, 3, 4, 5]);
  expect(advanceGoal(goal({setAt: 99 * HOUR_MS}), games).metAt).toBeNull();
});

test('a met goal counts exactly while a whole window lies within the last twenty games, now and in the past', () => {
  const deaths = fc.array(fc.constantFrom(0, 0, 0, 9), {
    maxLength: 70,
    size: 'max',
  });
  fc.assert(
    fc.property(deaths, fc.integer({min: 5, max: 20}), (later, windowGames) => {
      const games = dying(...times(windowGames, 0), ...later);
      const rule = goal({windowGames});
      const life = {...rule, ...advanceGoal(rule, games)};
      for (let back = 0; back <= later.length; back++) {
        const then = games.slice(back);
        const marks = then.slice(0, 20).map(game => game.deaths);
        const held = Number(marks.join('').includes('0'.repeat(windowGames)));
        expect(goalTallyAt([life], then, then[0].startedAt + 1)).toEqual({
          met: held,
          counted: held,
        });
      }
    }),
    SEEDED,
  );
});

test('a stored rule that no game could fail never renews its points', () => {
  const empty = goal({comparator: 'gte', target: 0, isEmptyRule: true});
  expect(tally(empty, dying(...times(20, 3))).met).toBe(1);
  expect(tally(empty, dying(...times(21, 3))).met).toBe(0);
});

test('games with an abandon neither meet a goal, nor break a run, nor make it overdue', () => {
  const short = {durationSec: 420, deaths: 0, abandoned: true};
  expect(tally(goal(), played(times(5, short)))).toEqual({met: 0, counted: 0});
  const good = {deaths: 1};
  const run = played([good, good, {...short, deaths: 9}, good, good, good]);
  expect(tally(goal(), run).met).toBe(1);
});

test('Turbo meets no GPM goal', () => {
  const gpm = goal({metric: 'gpm', comparator: 'gte', target: 600});
  const turbo = played(times(5, {queue: 'turbo', gpm: 1400}));
  expect(advanceGoal(gpm, turbo)).toMatchObject({metAt: null, games: []});
});

test('a suggested goal asks for at least the average, can be saved, and is not already met', () => {
  const pickOffs = [3, 3, 3, 4, 0, 1, 1, 0, 1, 0].map(value => ({
    habits: {caught_alone: count(value, 0.7)},
  }));
  expect(suggestGoal('caught_alone', played(pickOffs)).rule.target).toBe(1);

  const values = fc.array(fc.nat(15), {minLength: 5, maxLength: 15});
  fc.assert(
    fc.property(fc.constantFrom(...HABITS), values, ({kind, shape}, all) => {
      const own = all.map(value =>
        Math.min(
          value,
          habitRangeOf({metric: 'custom', habitKind: kind}).highest,
        ),
      );
      const reading = shape === 'count' ? count : amount;
      const games = played(
        own.map(value => ({
          deaths: value,
          habits: {[kind]: reading(value, 3)},
        })),
      );
      const {rule, habitRange} = suggestGoal(kind, games);
      const average = own.reduce((a, b) => a + b) / own.length;
      const asked = rule.target - average;
      expect(shape === 'count' ? -asked : asked).toBeGreaterThan(-1e-6);
      expect(emptyRuleReason(rule, habitRange)).toBeNull();
      const set = goal({...rule, setAt: Infinity});
      expect(advanceGoal(set, games).metAt).toBeNull();
    }),
    SEEDED,
  );
});
