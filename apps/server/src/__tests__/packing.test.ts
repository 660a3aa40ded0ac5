import {sampleMatch} from '@gma/sample-matches';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fromColumn, toColumn} from '../features/matches/columns';
import {packMatch, unpackMatch} from '../features/matches/packing';

test('a packed match is small, and comes back whole with any name in it', () => {
  const match = sampleMatch(99_000_416_000);
  match.players[0].name = 'a\u0000"\\ 🙂';
  const packed = packMatch(match);
  expect(unpackMatch(packed)).toEqual(match);
  expect(packed.length).toBeLessThan(JSON.stringify(match).length / 5);
  // This tells it from a match stored as JSON.
  expect(packed[0] % 2).toBe(0);
});

test('columns give back any JSON', () => {
  const tenths = fc.integer().map(value => value / 10);
  const rows = fc.array(
    fc.record({a: tenths, b: fc.option(fc.array(fc.maxSafeInteger()))}),
  );
  fc.assert(
    fc.property(fc.oneof(fc.array(fc.jsonValue()), rows), drawn => {
      const values = JSON.parse(
        JSON.stringify(drawn).replaceAll('__proto__', 'x'),
      );
      const names = new Map();
      const column = toColumn(values, names);
      expect(fromColumn(column, [...names.keys()])).toEqual(values);
    }),
    {seed: 5, numRuns: 300},
  );
});
