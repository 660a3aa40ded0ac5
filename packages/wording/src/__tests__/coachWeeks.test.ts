import {firstFocus, nextFocus, overviewOf, reviewWeek} from '@gma/analysis';
import {describe, expect, test} from 'vitest';
import {sayNextFocus, sayOverview, sayWeek} from '..';

const HOUR_MS = 3_600_000;
const WEEK_MS = 168 * HOUR_MS;
const [AXE, PUDGE, LION] = [2, 14, 26];

const times = (count, entry) => Array.from({length: count}, () => entry);
const reading = (value, expected, cost) => ({
  value,
  expected,
  present: cost > 0,
  cost,
  moments: [],
});
const lastHits = value => ({
  lane_last_hits: reading(value, 44, 0.3 * (44 - value)),
});
const laneDeaths = value => ({
  risky_laning: reading(value, 0.7, 4 * (value - 1)),
});
const deaths = value => ({dying_often: reading(value, 6, 4 * (value - 6))});
const game = (habits, change = {}) => ({habits, ...change});

function playedIn(week, changes) {
  return changes
    .map((change, index) => ({
      matchId: 100 * week + index + 1,
      startedAt: week * WEEK_MS + (1 + 4 * index) * HOUR_MS,
      durationSec: 2400,
      queue: 'ranked',
      result: index % 2 ? 'win' : 'loss',
      hero: 8,
      position: 1,
      kills: 5,
      deaths: 6,
      assists: 10,
      gpm: 500,
      imp: 0,
      abandoned: false,
      ...change,
    }))
    .reverse();
}

/** Each week's tab as it opens, and its report. */
function coachThrough(history, weeks) {
  let games = playedIn(0, history);
  let plan = firstFocus(games, WEEK_MS);
  const record = () => ({games, goals: [], bracket: 4});
  return weeks.map((week, index) => {
    const span = {from: (index + 1) * WEEK_MS, until: (index + 2) * WEEK_MS};
    const tab = sayOverview(overviewOf(record(), plan, span.from));
    games = [...playedIn(index + 1, week), ...games];
    const facts = reviewWeek(record(), span, plan);
    const grade = facts.focusVerdict?.grade ?? 'untested';
    const decision = nextFocus({plan, grade}, games, span.until);
    plan = decision.plan;
    return {tab, report: sayWeek(facts), next: sayNextFocus(decision)};
  });
}

const behind = times(20, game(lastHits(24)));

describe('a grade', () => {
  test('is not "closer" after a step back', () => {
    const weeks = [32, 30].map(value => times(3, game(lastHits(value))));
    expect(
      coachThrough(behind, weeks).map(({report}) => report.focusVerdict.grade),
    ).toEqual(['closer', 'missed']);
  });

  test('does not retire a habit whose average got worse', () => {
    const history = times(10, [
      game(laneDeaths(3)),
      game(laneDeaths(0)),
    ]).flat();
    const week = [0, 0, 0, 9].map(value => game(laneDeaths(value)));
    for (const {report, next} of coachThrough(history, times(4, week))) {
      expect(report.headline).toContain('but your average slipped');
      expect(next.retired).toBeNull();
    }
  });

  test('does not scold a strength that is still one', () => {
    const [{report}] = coachThrough(times(20, game(lastHits(56))), [
      times(3, game(lastHits(50))),
    ]);
    expect(report.headline).toContain('You stayed ahead of your peers');
  });

  test('counts carried-over misses as its list does, and says what would meet it', () => {
    const bad = times(2, game(lastHits(20), {hero: AXE}));
    const [, second] = coachThrough(behind, [bad, bad]);
    expect(second.tab.focus.standing).toContain('your next 2 games to meet');
    expect(second.next.reason).toContain('4 games had missed');
  });
});

describe('the focus', () => {
  test('leaves a strength for a weakness, even in a week without a grade', () => {
    const strong = times(20, game({...lastHits(56), ...deaths(6)}));
    const [{tab, next}] = coachThrough(strong, [
      times(6, game(deaths(14), {killedBy: []})),
    ]);
    expect(tab.focus.why).toContain('No weakness stands out');
    expect(next.target).toMatch(/^Deaths/);
  });

  test('is a pattern that shows only over both roles, before any strength', () => {
    const history = [
      ...times(14, game({...lastHits(56), ...deaths(6)})),
      ...times(6, game(deaths(14), {position: 5})),
    ];
    const [{tab}] = coachThrough(history, [[]]);
    expect(tab.focus).toMatchObject({kind: tab.patterns[0].kind, role: null});
  });

  test('leaves a cheap habit for a costly one, even after a met week', () => {
    const [{next}] = coachThrough(
      times(20, game({...lastHits(42), ...deaths(6)})),
      [times(6, game({...lastHits(44), ...deaths(14)}))],
    );
    expect(next.retired).toContain('Another habit now costs you more');
  });

  test('is not for a role that was only played lately', () => {
    const history = [
      ...times(15, game(laneDeaths(2), {position: 5})),
      ...times(5, game(lastHits(5))),
    ];
    expect(coachThrough(history, [[]])[0].tab.focus.role).toBe('support');
  });

  test('has other lane drills for a support than for a core', () => {
    const [core, support] = [1, 5].map(
      position =>
        coachThrough(times(20, game(laneDeaths(3), {position})), [[]])[0].tab
          .focus.drill,
    );
    expect(support).not.toBe(core);
  });

  test('advises only against the killer that it names first', () => {
    const killedBy = [PUDGE, PUDGE, LION].map(killer => [killer, 900]);
    const advice = coachThrough(
      times(20, game(deaths(12), {killedBy})),
      times(6, []),
    ).map(({tab}) => tab.focus.heroAdvice);
    expect(advice[0]).toMatch(/^Against Pudge/);
    expect(advice.join()).not.toContain('Against Lion');
  });
});

describe('week after week', () => {
  test('the counter follows the calendar, the reason changes, and each report has a drill', () => {
    const weeks = coachThrough(behind, times(4, []));
    expect(weeks.map(({tab}) => tab.focus.week)).toEqual([1, 2, 3, 4]);
    expect(new Set(weeks.map(({tab}) => tab.focus.why)).size).toBe(4);
    expect(weeks.map(({next}) => next.drill)).not.toContain(null);
  });

  test('a drill returns only after all five, and says so', () => {
    const focuses = coachThrough(
      behind,
      times(6, times(3, game(lastHits(20)))),
    ).map(({tab}) => tab.focus);
    expect(new Set(focuses.slice(0, 5).map(({drill}) => drill)).size).toBe(5);
    expect(focuses[5].drillLabel).toBe('Back to an earlier drill');
  });

  test("a hero's verdict does not move while it is not played", () => {
    const onAxe = [...'WWLLL'].map(result =>
      game({}, {hero: AXE, imp: -17, result: result === 'W' ? 'win' : 'loss'}),
    );
    const verdicts = coachThrough(
      [...behind, ...onAxe],
      [times(12, game({}, {result: 'win', imp: 30})), []],
    ).map(({tab}) => tab.heroes.pool.find(hero => hero.heroId === AXE).verdict);
    expect(verdicts).toEqual(['even', 'even']);
  });

  test('the same record keeps its verdict when IMP moves a little', () => {
    const verdicts = [4, 1].map(imp => {
      const history = [...times(12, 'win'), ...times(7, 'loss')].map(result =>
        game(lastHits(24), {imp, result}),
      );
      return coachThrough(history, [[]])[0].tab.heroes.pool[0].verdict;
    });
    expect(verdicts).toEqual(['keep', 'keep']);
  });

  test('a bad game is not called the best', () => {
    const [{report}] = coachThrough(behind, [[game({}, {imp: -20})]]);
    expect(report.bestGame).toBeNull();
  });
});
