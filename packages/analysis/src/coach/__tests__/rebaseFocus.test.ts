import fc from 'fast-check';
import {expect, test} from 'vitest';
import {firstFocus} from '../focus';
import {rebaseFocus} from '../rebaseFocus';
import {amount, count, HOUR_MS, played, times} from './support';

const FROM = 100 * HOUR_MS;
const NOW = 200 * HOUR_MS;
const laning = (value, expected, games = 20, from = 0) =>
  played(
    times(games, {habits: {lane_last_hits: amount(value, expected)}}),
    from,
  );
const plan = {...firstFocus(laning(24, 44), FROM), week: 2};

test('keeps the habit and the week, and takes its figures from the games before it began', () => {
  const games = [...laning(60, 50, 5, 100), ...laning(30, 50)];
  expect(rebaseFocus({...plan, why: 'A sentence.'}, games, NOW)).toMatchObject({
    kind: 'lane_last_hits',
    from: FROM,
    week: 2,
    baseline: 30,
    peers: 50,
    target: 40,
    why: {kind: 'weakness'},
  });
});

test('keeps a raised target when the figures have not changed', () => {
  expect(rebaseFocus({...plan, target: 39}, laning(24, 44), NOW).target).toBe(
    39,
  );
});

test('starts a new focus when the habit is gone', () => {
  const games = played(times(20, {habits: {caught_alone: count(2, 0.7)}}));
  for (const kind of ['lane_last_hits', 'dropped_habit']) {
    expect(rebaseFocus({...plan, kind}, games, NOW)).toMatchObject({
      kind: 'caught_alone',
      from: NOW,
      week: 1,
    });
  }
  expect(rebaseFocus(plan, [], NOW)).toBeNull();
});

test('changes nothing the second time', () => {
  const anyGame = fc.record({
    habits: fc.record(
      {
        lane_last_hits: fc.nat(80).map(value => amount(value, 44)),
        caught_alone: fc.nat(4).map(value => count(value, 0.7)),
      },
      {requiredKeys: []},
    ),
  });
  fc.assert(
    fc.property(fc.array(anyGame, {maxLength: 45, size: 'max'}), changes => {
      const games = played(changes);
      const once = rebaseFocus(plan, games, NOW);
      expect(once && rebaseFocus(once, games, NOW + HOUR_MS)).toEqual(once);
    }),
    {seed: 3},
  );
});
