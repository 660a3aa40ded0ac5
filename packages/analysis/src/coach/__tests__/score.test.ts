import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {mediansOf} from '../../stats';
import {overviewOf} from '../overview';
import {scoreOf} from '../score';
import {HOUR_MS, played, recordOf, times} from './support';

const SEEDED = {seed: 4, numRuns: 200};
const anyGames = fc
  .array(
    fc.record({
      result: fc.constantFrom('win', 'loss'),
      queue: fc.constantFrom('ranked', 'turbo'),
      position: fc.constantFrom(1, 2, 3, 4, 5),
      hero: fc.integer({min: 1, max: 200}),
      durationSec: fc.integer({min: 200, max: 7000}),
      deaths: fc.integer({min: 0, max: 40}),
      imp: fc.integer({min: -100, max: 100}),
    }),
    {minLength: 5, maxLength: 40, size: 'max'},
  )
  .map(changes => played(changes));
const score = games => scoreOf(recordOf(games)).score;
const goal = change => ({
  windowGames: 5,
  setAt: 0,
  metAt: null,
  archivedAt: null,
  ...change,
});

describe('the score', () => {
  it('equals the formula, within 0 to 100', () => {
    fc.assert(
      fc.property(anyGames, fc.boolean(), (games, isMet) => {
        const last = games.slice(0, 20);
        const mean = of =>
          last.reduce((sum, g) => sum + of(g), 0) / last.length;
        const unit = value => Math.min(1, Math.max(0, value));
        const median = mediansOf(last, 4).deaths.value;
        const exact =
          100 *
          (0.4 * mean(game => Number(game.result === 'win')) +
            0.3 * unit((mean(game => game.imp) + 50) / 100) +
            0.2 * unit(1 - mean(game => game.deaths) / (2 * median)) +
            0.1 * Number(isMet));
        const found = scoreOf(
          recordOf(games, isMet ? [goal({metAt: games[0].startedAt})] : []),
        );
        expect(Math.abs(found.score - exact)).toBeLessThan(0.500001);
        expect(found.score).toBeGreaterThanOrEqual(0);
        expect(found.score).toBeLessThanOrEqual(100);
      }),
      SEEDED,
    );
  });

  it('ignores the order in which games came', () => {
    const shuffled = anyGames.chain(games =>
      fc.tuple(
        fc.constant(games),
        fc.shuffledSubarray(games, {minLength: games.length}),
      ),
    );
    fc.assert(
      fc.property(shuffled, ([games, other]) => score(games) === score(other)),
      SEEDED,
    );
  });

  it('never falls when a loss becomes a win, or a death is removed', () => {
    fc.assert(
      fc.property(anyGames, fc.nat(), (games, pick) => {
        const index = pick % games.length;
        const game = games[index];
        for (const change of [
          {result: 'win'},
          {deaths: Math.max(0, game.deaths - 1)},
        ]) {
          expect(
            score(games.with(index, {...game, ...change})),
          ).toBeGreaterThanOrEqual(score(games));
        }
      }),
      SEEDED,
    );
  });

  it('counts an active goal only after a whole window, so setting one costs nothing', () => {
    const games = played(times(10, {}));
    const share = (...others) =>
      scoreOf(recordOf(games, [goal({metAt: 0}), ...others])).parts.goals;
    expect(share(goal({setAt: 16 * HOUR_MS}))).toBe(1);
    expect(share(goal({setAt: 15 * HOUR_MS}))).toBe(0.5);
    expect(share(goal({archivedAt: 1}))).toBe(1);
  });
});

describe('its story', () => {
  const overview = (games, goals = []) =>
    overviewOf(recordOf(games, goals), null, Infinity);

  it('asks for more games under five', () => {
    expect(overview(played(times(3, {})))).toMatchObject({
      score: null,
      story: null,
      gamesNeeded: 2,
    });
  });

  it('has a history from the fifth game that ends on the score', () => {
    const {story, score: now} = overview(played(times(12, {})));
    expect(story.history).toHaveLength(8);
    expect(story.history.at(-1).score).toBe(now);
  });

  it('calls a change a trend only beyond luck', () => {
    const after = wins =>
      overview(
        played([
          ...times(20, {result: 'loss'}),
          ...times(10 - wins, {result: 'loss'}),
          ...times(wins, {result: 'win'}),
        ]),
      ).story.trend;
    expect(after(4)).toMatchObject({change: 8, direction: 'steady'});
    expect(after(4)).toMatchObject({
      mainPart: 'winRate',
      before: {wins: 0},
      after: {wins: 4},
    });
    expect(after(8)).toMatchObject({change: 16, direction: 'up'});
  });

  it('takes no met goal for a trend', () => {
    const met = goal({setAt: 80 * HOUR_MS, metAt: 80 * HOUR_MS});
    const {trend} = overview(played(times(30, {})), [met]).story;
    expect(trend).toMatchObject({change: 10, direction: 'steady'});
    expect(trend.mainPart).toBe('goals');
  });
});
