import fc from 'fast-check';
import {refreshBenchmarks} from '../../fitting';
import {describe, expect, it} from 'vitest';
import {FITTED_BENCHMARKS, kdaOf, METRICS, peerContextsOf} from '..';
import {studyMatch, summaryOf} from '../../studyMatch';
import {
  anyMatch,
  IN_ORDER,
  plainMatch,
  SEEDED,
  studied,
  withTimeline,
} from './support';

describe('peer contexts', () => {
  it("use the player's rank, then the lobby's, and say when there is none", () => {
    const match = plainMatch();
    match.players.forEach(line => (line.bracket = null));
    expect(peerContextsOf(match, IN_ORDER)[0].ranked).toBe(false);
    const contexts = peerContextsOf(match, IN_ORDER, [2, 3, 7]);
    expect(contexts.slice(0, 4).map(context => context.bracket)).toEqual([
      2, 3, 7, 3,
    ]);
  });
});

describe('peer comparisons', () => {
  it('use the KDA formula, and are null for what the match cannot show', () => {
    expect(kdaOf({kills: 3, deaths: 0, assists: 4})).toBe(7);
    expect(studied(plainMatch()).comparisons[0].lastHitsAt10).toBeNull();
    const stripped = withTimeline(plainMatch());
    stripped.timeline.dataKinds = ['fights'];
    expect(studied(stripped).comparisons[0]).toMatchObject({
      lastHitsAt10: {value: 83},
      observers: null,
      deathsAt10: null,
    });
    expect(
      METRICS.goldAt10.measure(
        withTimeline({...plainMatch(), durationSec: 500}),
        0,
      ),
    ).toBeNull();
  });

  it('give no praise for Turbo gold alone', () => {
    const match = {...plainMatch(), queue: 'turbo'};
    match.players.forEach(line => (line.gpm *= 2.35));
    const {gpm} = studied(match).comparisons[0];
    expect(gpm.value).toBe(1410);
    expect(Math.abs(gpm.z)).toBeLessThan(0.75);
  });

  it('ask less of a Crusader than of an Immortal', () => {
    const barAt = bracket => {
      const match = withTimeline(plainMatch());
      match.players[0].bracket = bracket;
      return studied(match).comparisons[0].lastHitsAt10.expected;
    };
    expect(barAt(3)).toBeLessThan(0.85 * barAt(8));
  });

  it('leave a leaver out of the bar', () => {
    const barWith = gpm => {
      const match = plainMatch();
      Object.assign(match.players[9], {abandoned: true, gpm});
      return studied(match, IN_ORDER).comparisons[0].gpm.expected;
    };
    expect(barWith(20)).toBe(barWith(300));
  });
});

describe('habits', () => {
  const readings = match => summaryOf(studyMatch(match), 0).habits;

  it('hold building damage in a win against other wins', () => {
    const match = {...plainMatch(), winner: 'radiant'};
    expect(readings(match).ignoring_towers.expected).toBeGreaterThan(
      1.3 * studied(match).comparisons[0].towerDamage.expected,
    );
  });

  it('count a part in none of the kills', () => {
    const match = plainMatch();
    Object.assign(match.players[0], {kills: 0, assists: 0});
    // A carry who is short of gold is excused, and so is one who won far ahead.
    Object.assign(match.players[0], {gpm: 900});
    match.winner = 'dire';
    expect(readings(match).low_involvement).toMatchObject({
      value: 0,
      present: true,
    });
  });
});

describe('IMP', () => {
  it('is a whole number within its range, from finite comparisons', () => {
    fc.assert(
      fc.property(anyMatch, match => {
        const {imps, comparisons} = studied(match);
        expect(
          imps.every(imp => Number.isInteger(imp) && Math.abs(imp) <= 100),
        ).toBe(true);
        expect(
          comparisons
            .flatMap(Object.values)
            .every(comparison => !comparison || Number.isFinite(comparison.z)),
        ).toBe(true);
      }),
      SEEDED,
    );
  });

  it('never rises with a death', () => {
    fc.assert(
      fc.property(anyMatch, fc.nat(9), (match, player) => {
        const worse = structuredClone(match);
        worse.players[player].deaths++;
        expect(studied(worse, IN_ORDER).imps[player]).toBeLessThanOrEqual(
          studied(match, IN_ORDER).imps[player],
        );
      }),
      SEEDED,
    );
  });

  it('needs only the scoreboard', () => {
    expect(studied(withTimeline(plainMatch())).imps).toEqual(
      studied(plainMatch()).imps,
    );
  });

  it("shows a support's good game in a loss", () => {
    const match = plainMatch();
    Object.assign(match.players[4], {
      deaths: 2,
      assists: 28,
      gpm: 390,
      xpm: 620,
      healing: 4000,
    });
    expect(studied(match, IN_ORDER).imps[4]).toBeGreaterThan(35);
  });
});

describe('refreshBenchmarks', () => {
  it('changes nothing without ordinary games to learn from', () => {
    const abandoned = plainMatch();
    abandoned.players[0].abandoned = true;
    const cheated = plainMatch();
    cheated.players[0].gpm = 42_000;
    expect(
      refreshBenchmarks(FITTED_BENCHMARKS, [
        abandoned,
        cheated,
        {...plainMatch(), winner: null},
      ]),
    ).toEqual(FITTED_BENCHMARKS);
  });

  it('counts the new players and leaves the prior alone', () => {
    const samplesWith = benchmarks =>
      studied(plainMatch(), IN_ORDER, benchmarks).comparisons[0].gpm.samples;
    const before = structuredClone(FITTED_BENCHMARKS);
    const refreshed = refreshBenchmarks(
      FITTED_BENCHMARKS,
      Array(5).fill(plainMatch()),
    );
    expect(samplesWith(refreshed)).toBe(samplesWith(before) + 10);
    expect(FITTED_BENCHMARKS).toEqual(before);
  });
});
