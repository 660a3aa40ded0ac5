import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {comparisonsOf, expectationOf, fitNorm} from '..';
import {IN_ORDER, SEEDED} from './support';

const contextOf = (change = {}) => ({
  heroId: 1,
  position: 1,
  bracket: 5,
  ranked: true,
  rankLead: 0,
  durationSec: 2400,
  turbo: false,
  ...change,
});

/** Values 10% either side of the mean. */
const seen = (count, mean, change = {}) =>
  Array.from({length: count}, (_, index) => ({
    context: contextOf(change),
    value: mean * (index % 2 ? 1.1 : 0.9),
  }));

const meanOf = (norm, change) => expectationOf(norm, contextOf(change)).mean;

describe('fitNorm', () => {
  it('recovers rank, hero and game length together', () => {
    const truth = ({bracket, heroId, durationSec}) =>
      bracket * 20 * heroId * (durationSec / 2400);
    const cells = [3, 7].flatMap(bracket =>
      [1, 2].flatMap(heroId =>
        [1500, 2400, 3600].map(durationSec => ({bracket, heroId, durationSec})),
      ),
    );
    const norm = fitNorm(
      cells.flatMap(cell => seen(200, truth(cell), cell)),
      'amount',
    );
    for (const cell of cells) {
      const {mean, spread, samples} = expectationOf(norm, contextOf(cell));
      expect(mean / truth(cell)).toBeCloseTo(1, 1);
      expect(spread / mean).toBeCloseTo(0.1, 1);
      expect(samples).toBe(1200);
    }
  });

  it('sets an unseen low rank by the trend, not by the many Immortals', () => {
    const norm = fitNorm(
      [
        ...seen(5000, 80, {bracket: 8}),
        ...seen(200, 60, {bracket: 6}),
        ...seen(200, 40, {bracket: 4}),
      ],
      'amount',
    );
    expect(meanOf(norm, {bracket: 2})).toBeLessThan(40);
  });

  it('tells a low rank from being outranked by the lobby', () => {
    const norm = fitNorm(
      [
        ...seen(600, 5, {bracket: 2}),
        ...seen(600, 7, {bracket: 2, rankLead: -3}),
        ...seen(600, 5, {bracket: 5}),
      ],
      'count',
    );
    expect(meanOf(norm, {bracket: 2})).toBeCloseTo(5, 0);
    expect(meanOf(norm, {bracket: 2, rankLead: -3})).toBeCloseTo(7, 0);
  });

  it('moves with new matches, and gives Turbo a level of its own', () => {
    const prior = fitNorm(seen(1000, 500), 'amount');
    const withTurbo = fitNorm(seen(200, 1400, {turbo: true}), 'amount', prior);
    expect(meanOf(withTurbo, {turbo: true}) / 1400).toBeCloseTo(1, 1);
    expect(meanOf(withTurbo, {}) / 500).toBeCloseTo(1, 1);
    expect(meanOf(fitNorm(seen(4, 1000), 'amount', prior), {})).toBeLessThan(
      550,
    );
    expect(
      meanOf(fitNorm(seen(4000, 700), 'amount', prior), {}),
    ).toBeGreaterThan(670);
    expect(fitNorm([], 'amount', prior)).toEqual(prior);
  });

  it('is finite plain JSON for any data, none included', () => {
    const anyContext = fc.record({
      heroId: fc.nat(3),
      position: fc.integer({min: 1, max: 5}),
      bracket: fc.integer({min: 1, max: 8}),
      ranked: fc.boolean(),
      rankLead: fc.integer({min: -3, max: 3}),
      durationSec: fc.nat(9000),
      turbo: fc.boolean(),
    });
    const anyData = fc.array(
      fc.record({
        context: anyContext,
        value: fc.oneof(fc.constant(0), fc.nat(50_000)),
      }),
      {maxLength: 40},
    );
    fc.assert(
      fc.property(
        anyData,
        anyData,
        fc.constantFrom('count', 'amount'),
        anyContext,
        (first, second, shape, context) => {
          const norm = fitNorm(second, shape, fitNorm(first, shape));
          expect(JSON.parse(JSON.stringify(norm))).toEqual(norm);
          const [standing] = comparisonsOf(norm, [context, context], [3, 0]);
          expect(Number.isFinite(standing.z)).toBe(true);
        },
      ),
      SEEDED,
    );
  });
});

describe('comparisonsOf', () => {
  const norm = fitNorm(
    IN_ORDER.flatMap(position => seen(500, 100, {position})),
    'amount',
  );
  const lobby = change =>
    IN_ORDER.map(position => contextOf({position, ...change}));
  const first = (change, own, others) =>
    comparisonsOf(norm, lobby(change), [own, ...Array(9).fill(others)])[0];

  it('trusts a full table, and the lobby where the table is thin', () => {
    expect(first({}, 95, 95).basis).toBe('bracket');
    expect(first({}, 95, 95).expected).toBeGreaterThan(97);
    for (const thin of [{bracket: 1}, {ranked: false}, {turbo: true}]) {
      expect(first(thin, 95, 95)).toMatchObject({
        basis: 'lobby',
        expected: expect.closeTo(95, 0),
      });
    }
  });

  it('takes the scale of a lobby from another era', () => {
    expect(first({}, 60, 60)).toMatchObject({
      basis: 'lobby',
      z: expect.closeTo(0, 0),
    });
  });

  it('never lets a player move their own bar', () => {
    expect(first({}, 300, 100).expected).toBeCloseTo(
      first({}, 10, 100).expected,
    );
  });

  it('keeps a null apart from a zero', () => {
    expect(first({}, null, 100)).toBeNull();
    expect(first({}, 0, null)).toMatchObject({
      value: 0,
      expected: expect.closeTo(100, 0),
    });
  });
});
