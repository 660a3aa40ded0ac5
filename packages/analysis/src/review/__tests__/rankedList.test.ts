import {describe, expect, test} from 'vitest';
import {CARRY, HARD, MID, script, SOFT} from './script';

const BKB = 116;

describe('the ranked list', () => {
  test('holds the five costliest of many, in order', () => {
    const game = script();
    [700, 900, 1100, 1300, 1500, 1700, 1900].forEach(time =>
      game.kill(time, CARRY),
    );
    const {mistakes} = game.review(CARRY);
    expect(mistakes.map(mistake => mistake.rank)).toEqual([1, 2, 3, 4, 5]);
    expect(mistakes).toEqual(
      mistakes.toSorted((a, b) => b.wpDelta - a.wpDelta),
    );
  });

  test('is empty when nothing went wrong', () => {
    expect(script().review(CARRY).mistakes).toEqual([]);
  });

  test('lists a fight once, however many detectors see it', () => {
    const game = script()
      .own(CARRY, 1200, 'black_king_bar', BKB)
      .fight(1800, [CARRY, HARD, MID]);
    expect(game.review(CARRY).mistakes).toMatchObject([
      {kind: 'death_without_bkb', timeSec: 1800},
    ]);
  });

  test('leaves out a death in a fight that raised the chance', () => {
    const game = script()
      .fight(1500, [CARRY, 5, 6, 7, 8], {}, 12)
      .building(1560, 'badguys_tower2_mid');
    expect(game.review(CARRY).mistakes).toEqual([]);
  });

  test('is not padded with deaths in a game already lost', () => {
    const game = script().kill(2000, CARRY);
    [5, 6, 7].forEach(enemy => game.gold(enemy, 20, 15_000));
    expect(game.review(CARRY).mistakes).toEqual([]);
  });

  test("does not charge a death with the next minute's gold step", () => {
    const plain = script().kill(1430, CARRY).review(CARRY);
    const stepped = script().kill(1430, CARRY).gold(5, 24, 4000).review(CARRY);
    expect(stepped.mistakes).toHaveLength(1);
    expect(stepped.mistakes[0].wpDelta).toBe(plain.mistakes[0].wpDelta);
  });

  test('names an abandon, and lists nothing after it', () => {
    const game = script().kill(800, CARRY).kill(1500, CARRY);
    Object.assign(game.players[SOFT], {
      leaver_status: 3,
      connection_log: [{time: 1000, event: 'disconnect'}],
    });
    const review = game.review(CARRY);
    expect(review.mistakes.map(mistake => mistake.timeSec)).toEqual([800]);
    expect(review.whatLostTheGame).toContain('Your Rubick abandoned at 16:40');
    expect(game.review(SOFT).habitKind).toBe('abandoning');
  });
});
