import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  HAS_REAL_DATA,
  loadRealMatches,
} from '../../../../../tools/data/realMatches';
import fitted from '../../fitted/winProbability.json';
import {byTime} from '../../match/samples';
import {winProbabilityOf} from '..';
import {
  anyGame,
  anyPlayer,
  anySecond,
  changed,
  cutAt,
  deathOf,
  enriched,
  mirrored,
} from './games';

const ROUNDING = 1e-12;
const LATER_SEC = [0, 1, 30, 59, 61, 100, 130, 300, 480, 600, 1500];
const chanceIn = ({match, timeline}) => winProbabilityOf(match, timeline);
const check = property => fc.assert(property, {seed: 20260106, numRuns: 150});

/** Every reading of the second game from then on is at least as good for the player's team. */
function expectNoWorse(game, better, player, fromSec) {
  const sign = player < 5 ? 1 : -1;
  const [was, now] = [chanceIn(game), chanceIn(better)];
  const gains = LATER_SEC.flatMap(later => [
    now.at(fromSec + later) - was.at(fromSec + later),
    now.across(fromSec - 1, fromSec + later).after -
      was.across(fromSec - 1, fromSec + later).after,
  ]);
  expect(Math.min(...gains.map(gain => sign * gain))).toBeGreaterThan(
    -ROUNDING,
  );
}

function laws(games: () => fc.Arbitrary<unknown>) {
  it('stays strictly between 0 and 1', () => {
    check(
      fc.property(
        games(),
        fc.oneof(anySecond, fc.double()),
        (game, timeSec) => {
          const chance = chanceIn(game).at(timeSec);
          expect(chance).toBeGreaterThan(0);
          expect(chance).toBeLessThan(1);
        },
      ),
    );
  });

  it("makes the two teams' chances add to 1", () => {
    check(
      fc.property(games(), anySecond, (game, timeSec) => {
        expect(
          chanceIn(game).at(timeSec) + chanceIn(mirrored(game)).at(timeSec),
        ).toBeCloseTo(1, 10);
      }),
    );
  });

  it('changes nothing before a cut, whoever won', () => {
    check(
      fc.property(games(), anySecond, (game, cutSec) => {
        const [whole, cut] = [chanceIn(game), chanceIn(cutAt(game, cutSec))];
        for (const earlier of LATER_SEC) {
          expect(cut.across(cutSec - earlier, cutSec)).toEqual(
            whole.across(cutSec - earlier, cutSec),
          );
        }
      }),
    );
  });

  it("never lowers a team's chance for more gold", () => {
    check(
      fc.property(
        games(),
        anyPlayer,
        anySecond,
        fc.integer({min: 1, max: 20_000}),
        (game, player, fromSec, gold) => {
          expectNoWorse(
            game,
            enriched(game, 'gold', player, fromSec, gold),
            player,
            fromSec,
          );
        },
      ),
    );
  });

  it("never lowers a team's chance for an enemy's death", () => {
    check(
      fc.property(games(), anyPlayer, anySecond, (game, victim, timeSec) => {
        const death = deathOf(timeSec, victim);
        const deaths = [...game.timeline.deaths, death].sort(byTime);
        expectNoWorse(game, changed(game, {deaths}), death.killer, timeSec);
      }),
    );
  });

  it('starts a window at the plain reading, and ends it blind to later samples', () => {
    check(
      fc.property(games(), anyPlayer, anySecond, (game, player, fromSec) => {
        const window = chanceIn(game).across(fromSec, fromSec + 90);
        const richer = enriched(game, 'gold', player, fromSec + 1, 5000);
        expect(chanceIn(richer).across(fromSec, fromSec + 90)).toEqual(window);
        expect(window.before).toBe(chanceIn(game).at(fromSec));
      }),
    );
  });
}

describe('on made-up matches', () => laws(() => anyGame));

describe.skipIf(!HAS_REAL_DATA)(
  'on real matches (skipped where the real data is absent)',
  () => {
    let real;
    laws(() => {
      real ??= loadRealMatches('matches').flatMap(({match}) =>
        match.timeline ? [{match, timeline: match.timeline}] : [],
      );
      return fc.nat(real.length - 1).map(index => real[index]);
    });
  },
);

it('ships no weight that could make an advantage count against a team', () => {
  const {bounties, weights, heroes} = fitted;
  const curves = [weights, bounties.gold, bounties.xp].flatMap(Object.values);
  expect(Math.min(...curves.flat())).toBeGreaterThanOrEqual(0);
  for (const total of ['gold', 'xp']) {
    const leastOwn = Math.min(
      ...Object.values(heroes).map(hero => hero[total]),
    );
    expect(Math.min(...weights[total]) + leastOwn).toBeGreaterThanOrEqual(0);
  }
});
