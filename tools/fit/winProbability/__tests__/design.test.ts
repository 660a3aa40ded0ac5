import fc from 'fast-check';
import {Matrix} from 'ml-matrix';
import {expect, it} from 'vitest';
import fitted from '../../../../packages/analysis/src/fitted/winProbability.json';
import {
  anyGame,
  anySecond,
} from '../../../../packages/analysis/src/winProbability/__tests__/games';
import {
  chanceOfLogit,
  winModelOf,
} from '../../../../packages/analysis/src/winProbability/model';
import {RowBuilder} from '../curves';
import {coefficientsOf, problemOf, rowsOf} from '../design';
import {fitLogistic, scoreOf} from '../regression';

it('fits the very model that the review uses', () => {
  const weights = Array.from(
    {length: problemOf([]).penalty.rows},
    (_, column) => (1 + ((column * 37) % 100)) / 1000,
  );
  const model = winModelOf(coefficientsOf(weights, fitted.bounties));
  fc.assert(
    fc.property(anyGame, anySecond, (game, timeSec) => {
      const {match, timeline} = game;
      match.startedAt = Date.UTC(2025, 2, 1) / 1000;
      const [, row] = rowsOf(game, [timeSec - 200, timeSec], fitted.bounties);
      const used = model(match, timeline);
      expect(chanceOfLogit(scoreOf(row, weights))).toBeCloseTo(
        used.at(timeSec),
        5,
      );
    }),
    {seed: 20260106},
  );
});

it('recovers known weights, and stops a bounded one at its floor', () => {
  const truth = [0.8, -0.5, -1.2];
  const rows = truth.flatMap((weight, column) =>
    [-1, 1].map(value => {
      const row = new RowBuilder();
      row.add(column, value);
      return row.build(chanceOfLogit(weight * value));
    }),
  );
  const weights = fitLogistic({
    rows,
    penalty: Matrix.eye(3, 3, 1e-6),
    floors: [0, 0.1],
  });
  expect(weights).toEqual([
    expect.closeTo(0.8, 2),
    0.1,
    expect.closeTo(-1.2, 2),
  ]);
});
