import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {findingsOf} from '../../findings';
import {mistakesOf} from '../mistakes';
import {CARRY, HARD, MID, OFFLANE, script, SOFT} from './script';

const kindsOf = (game, player) =>
  findingsOf(game.study().views[player]).map(({kind}) => kind);
const buyback = (game, player, time) => (
  game.players[player].buyback_log.push({time}),
  game
);
const roshan = (game, time) =>
  game.objective(time, 'CHAT_MESSAGE_ROSHAN_KILL', {team: 2});

describe("the player's own share", () => {
  test('is nearly the whole drop of a lone death', () => {
    const [{wpDelta, ownDelta, text}] = script()
      .kill(1500, CARRY)
      .review(CARRY).mistakes;
    expect(ownDelta).toBeGreaterThan(0.9 * wpDelta);
    expect(text).toMatch(/^-\d+ points, (all|\d+) yours\./);
  });

  test('is larger for the richer hero in one wipe, and too small to list for the poorest', () => {
    const game = script().fight(1800, [HARD, SOFT, OFFLANE, MID, CARRY], {}, 0);
    const [[carry], [offlaner], support] = [CARRY, OFFLANE, HARD].map(
      player => game.review(player).mistakes,
    );
    expect(carry.wpDelta).toBe(offlaner.wpDelta);
    expect(carry.wpDelta).toBeGreaterThan(15);
    expect(carry.ownDelta).toBeGreaterThan(offlaner.ownDelta);
    expect(carry.ownDelta).toBeLessThan(carry.wpDelta / 2);
    expect(support).toEqual([]);
  });

  test('makes no blunder of three deaths before the horn', () => {
    const [mistake] = script()
      .fight(-30, [CARRY, SOFT, HARD])
      .review(CARRY).mistakes;
    expect(mistake).toMatchObject({
      kind: 'death_before_lanes',
      title: 'Died before the lanes began',
    });
    expect(mistake.ownDelta).toBeLessThan(mistake.wpDelta / 2);
    expect(mistake.severity).not.toBe('blunder');
  });

  test("leaves a side lane's tower to those who laned there", () => {
    const game = script()
      .gold(CARRY, 5, 3000)
      .building(510, 'goodguys_tower1_top');
    expect(kindsOf(game, MID)).toEqual([]);
    expect(kindsOf(game, OFFLANE)).toEqual(['free_building']);
  });
});

describe('a fight is not called lost', () => {
  const wipe = () => script().fight(1800, [HARD, SOFT, CARRY]);

  test('once the dead have bought back', () => {
    expect(kindsOf(wipe(), CARRY)).toEqual(['death_in_lost_fight']);
    expect(kindsOf(buyback(wipe(), HARD, 1803), CARRY)).toEqual([
      'death_in_fight',
    ]);
  });

  test('while the team is still well ahead', () => {
    const game = wipe().gold(CARRY, 15, 12_000).gold(MID, 15, 12_000);
    expect(kindsOf(game, CARRY)).toEqual(['death_in_fight']);
  });
});

describe('nothing taken', () => {
  test('counts one wipe once, though the parser split it', () => {
    const game = script().fight(1800, [5, 6, 7]).fight(1832, [8, 9, HARD]);
    expect(
      kindsOf(game, CARRY).filter(kind => kind === 'unconverted_fight'),
    ).toHaveLength(1);
  });

  test('is true for 90 s from the time shown', () => {
    const fight = () => script().fight(1500, [5, 6, 7]);
    const [{timeSec}] = findingsOf(fight().study().views[CARRY]);
    expect(kindsOf(roshan(fight(), timeSec + 90), CARRY)).toEqual([]);
    expect(kindsOf(roshan(fight(), timeSec + 91), CARRY)).toEqual([
      'unconverted_fight',
    ]);
  });

  test('gives the fight the time that the list of fights does', () => {
    const {mistakes, fights} = script().fight(1500, [5, 6, 7, 8]).review(CARRY);
    expect(fights[0].startSec).toBe(1500);
    expect(mistakes[0].happened).toContain('the fight at 25:00');
  });

  test("is never said of the time after a replay's cut", () => {
    const view = script().fight(1500, [5, 6, 7]).study().views[CARRY];
    view.replay.timeline.cutOffAtSec = 1560;
    expect(findingsOf(view)).toEqual([]);
  });
});

test('a death as the Aegis runs out is not the loss of two lives', () => {
  const diedAt = time =>
    kindsOf(
      script()
        .objective(1500, 'CHAT_MESSAGE_AEGIS', {player_slot: 0})
        .kill(time, CARRY),
      CARRY,
    );
  expect(diedAt(1700)).toEqual(['death_with_aegis']);
  expect(diedAt(1798)).toEqual(['death_picked_off']);
});

describe('the better move', () => {
  const moveIn = (game, kind) =>
    game.review(CARRY).mistakes.find(mistake => mistake.kind === kind)
      .betterMove;

  test('is Roshan after a wipe while he is up, and a tower while he is not', () => {
    const wipe = () => script().fight(1800, [5, 6, 7, 8]);
    expect(moveIn(wipe(), 'unconverted_fight').text).toMatch(
      /^Roshan was worth about \d+ points\.$/,
    );
    expect(roshan(wipe(), 1500).review(CARRY).mistakes[0].advice).toContain(
      'a tier 1 tower',
    );
  });

  test('is leaving a lost fight', () => {
    expect(
      moveIn(script().fight(1800, [HARD, SOFT, CARRY]), 'death_in_lost_fight')
        .text,
    ).toMatch(/^Leaving alive keeps about \d+%, not \d+%\.$/);
  });

  test('is holding a buyback that got no kill', () => {
    const dieback = () =>
      buyback(script().kill(1800, CARRY).kill(1850, CARRY), CARRY, 1810);
    expect(moveIn(dieback(), 'death_after_buyback').text).toContain(
      'Holding the buyback',
    );
    expect(moveIn(dieback().kill(1815, 9), 'death_after_buyback')).toBeNull();
  });
});

test('no share exceeds its drop, and no better move is worth more than is plausible', () => {
  const fights = fc.array(
    fc.record({
      victims: fc.uniqueArray(fc.integer({min: 0, max: 9}), {
        minLength: 3,
        maxLength: 6,
      }),
      buysBack: fc.boolean(),
    }),
    {minLength: 1, maxLength: 4},
  );
  let moves = 0;
  fc.assert(
    fc.property(
      fights,
      fc.integer({min: 0, max: 9}),
      fc.nat(9000),
      (scripted, rich, gold) => {
        const game = script().gold(rich, 12, gold);
        scripted.forEach(({victims, buysBack}, index) => {
          const time = 1000 + 300 * index;
          game.fight(time, victims);
          if (buysBack) {
            buyback(game, victims.at(-1), time + 45).kill(
              time + 80,
              victims.at(-1),
            );
          }
        });
        for (const view of game.study().views) {
          for (const {wpDelta, ownDelta, wpAfter, betterMove} of mistakesOf(
            view,
          )) {
            expect(ownDelta).toBeGreaterThan(0);
            expect(ownDelta).toBeLessThanOrEqual(wpDelta);
            if (betterMove) {
              moves++;
              expect(betterMove.points).toBeLessThan(
                Math.min(35, 100 * (1 - wpAfter)),
              );
            }
          }
        }
      },
    ),
    {seed: 15, numRuns: 40},
  );
  expect(moves).toBeGreaterThan(20);
});
