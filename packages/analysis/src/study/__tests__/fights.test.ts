import {expect, test} from 'vitest';
import {oneSidedWinnerOf} from '../fights';

test.each([
  [0, 3, 3668, 'radiant'],
  [4, 0, -900, 'dire'],
  [0, 3, -200, null],
  [3, 0, 0, null],
  [1, 3, 3668, null],
  [0, 2, 3668, null],
])(
  'losses of %i and %i, with %i gold to Radiant, are one-sided for %s',
  (radiant, dire, gold, winner) => {
    expect(oneSidedWinnerOf({radiant, dire}, gold)).toBe(winner);
  },
);
