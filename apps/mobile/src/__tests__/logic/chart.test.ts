import fc from 'fast-check';
import {
  chanceAt,
  foremost,
  nearestTo,
  spreadOut,
} from '@features/review/services/moments';
import {gameClock, signed} from '@shared/utils/format';

it('keeps markers in order, apart and inside the chart', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 0, max: 300}), {maxLength: 9}),
      wanted => {
        const places = spreadOut(
          wanted.sort((a, b) => a - b),
          30,
          0,
          300,
        );
        places.forEach((place, index) => {
          expect(place).toBeGreaterThanOrEqual(
            index ? places[index - 1] + 30 : 0,
          );
          expect(place).toBeLessThanOrEqual(300);
        });
      },
    ),
    {seed: 1},
  );
});

it('leaves markers that have room where they are', () => {
  expect(spreadOut([20, 100, 200], 44, 0, 300)).toEqual([20, 100, 200]);
});

it('gives scarce markers to mistakes, then to best moments', () => {
  const moments = ['cause', 'best', 'mistake', 'cause', 'mistake'].map(
    (kind, id) => ({kind, id}),
  );
  const kept = count => foremost(moments, count).map(({id}) => id);
  expect([2, 3, 9].map(kept)).toEqual([
    [2, 4],
    [1, 2, 4],
    [0, 1, 2, 3, 4],
  ]);
});

it('reads the chance between and beyond the points of the curve', () => {
  const curve = [
    {timeSec: 0, p: 0.5},
    {timeSec: 60, p: 1},
  ];
  expect([-10, 0, 30, 60, 90].map(sec => chanceAt(curve, sec))).toEqual([
    0.5, 0.5, 0.75, 1, 1,
  ]);
});

it('finds the moment nearest to a second', () => {
  const moments = [60, 300, 900].map(timeSec => ({timeSec}));
  expect([0, 500, 700, 2000].map(sec => nearestTo(moments, sec))).toEqual([
    0, 1, 2, 2,
  ]);
  expect(nearestTo([], 100)).toBe(0);
});

it('writes times and changes as players read them', () => {
  expect([-29, 0, 3785].map(gameClock)).toEqual(['-0:29', '0:00', '63:05']);
  expect([-0.2, 4, -3].map(value => signed(value))).toEqual(['0', '+4', '−3']);
});
