import {describe, expect, it} from 'vitest';
import {firstFocus, focusOf, gradeFocus} from '../focus';
import {heroPoolOf} from '../heroPool';
import {nextFocus} from '../nextFocus';
import {followPastFocus} from '../pastFocus';
import {trendsOf} from '../trends';
import {sharedCausesOf} from '../weekCauses';
import {amount, count, HOUR_MS, played, times} from './support';

const [AXE, JUGGERNAUT, PUDGE, LION] = [2, 8, 14, 26];
const WEEK_HOURS = 168;
const FROM = WEEK_HOURS * HOUR_MS;
const laning = (lastHits, peers = 44) => ({
  habits: {lane_last_hits: amount(lastHits, peers)},
});

/** Plays each week under the focus that the last one left. */
function coachThrough(history, weeks) {
  let games = played(history);
  let plan = firstFocus(games, FROM);
  const decisions = weeks.map((week, index) => {
    const span = {from: (index + 1) * FROM, until: (index + 2) * FROM};
    games = [...played(week, (index + 1) * WEEK_HOURS), ...games];
    const decision = nextFocus(
      {plan, grade: gradeFocus(plan, games, span).grade},
      games,
      span.until,
    );
    plan = decision.plan;
    return decision;
  });
  return {decisions, games, plan};
}

describe('the focus', () => {
  const caught = {
    habits: {dying_often: count(12, 6, 4), caught_alone: count(2, 0.7)},
    killedBy: [
      [PUDGE, 900],
      [LION, 300],
    ],
  };

  it('names the way of dying, the killer, the phase and the hero', () => {
    expect(firstFocus(played(times(20, caught)), FROM)).toMatchObject({
      kind: 'caught_alone',
      cause: {
        killers: [{heroId: PUDGE, kills: 20}],
        phase: {name: 'mid'},
        worstHero: {heroId: JUGGERNAUT},
      },
    });
  });

  it('takes an uncertain way of dying before plain deaths', () => {
    const game = pickOffs => ({
      killedBy: [],
      habits: {
        dying_often: count(12, 6, 4),
        caught_alone: count(pickOffs, 0.7),
      },
    });
    const games = times(10, [game(2), game(0)]).flat();
    expect(firstFocus(played(games), FROM).kind).toBe('caught_alone');
  });

  it('does not trace many deaths to a way of dying that explains few', () => {
    const habits = {dying_often: count(12, 6, 4), caught_alone: count(1, 0.7)};
    expect(firstFocus(played(times(20, {habits})), FROM)).toMatchObject({
      kind: 'dying_often',
      cause: {source: null},
    });
  });

  it('gives a losing player the costly weakness before a very cheap one', () => {
    const habits = {
      dying_often: count(12, 6, 4),
      few_denies: amount(5, 10, 0.08),
    };
    const kindFor = result =>
      firstFocus(played(times(20, {habits, result, killedBy: []})), FROM).kind;
    expect(['win', 'loss'].map(kindFor)).toEqual(['few_denies', 'dying_often']);
  });

  it('is plain deaths only for scoreboards', () => {
    const scoreboard = {
      habits: {dying_often: count(12, 6, 4), slow_farm: amount(5, 6, 2)},
    };
    const kindFor = game => firstFocus(played(times(20, game)), FROM).kind;
    expect(kindFor(scoreboard)).toBe('dying_often');
    expect(kindFor({...scoreboard, killedBy: []})).toBe('slow_farm');
  });

  it('builds on a strength rather than a gap too small to feel', () => {
    const games = [1, 1, 1, 1, 1, 1, 1, 2, 2, 2].map(deaths => ({
      habits: {
        risky_laning: count(deaths, 1.2, 40),
        lane_last_hits: amount(50, 44),
      },
    }));
    expect(firstFocus(played([...games, ...games]), FROM)).toMatchObject({
      kind: 'lane_last_hits',
      why: {kind: 'strength'},
      target: 53,
    });
  });

  it('judges only the role that it came from, and says why others did not count', () => {
    const carry = {habits: {caught_alone: count(0, 0.7)}};
    const support = {position: 5, habits: {caught_alone: count(4, 1)}};
    const plan = firstFocus(played(times(10, [carry, support]).flat()), FROM);
    const week = played([carry, support, carry], WEEK_HOURS);
    expect(plan).toMatchObject({role: 'support', baseline: 4});
    expect(gradeFocus(plan, week, {from: FROM, until: Infinity})).toMatchObject(
      {checks: [{value: 4}], skipped: [['otherRole', 2]]},
    );
  });

  it('has a target for each usual hero, whatever the game turns out to be', () => {
    const axe = {hero: AXE, position: 3};
    const plan = firstFocus(
      played(times(10, [laning(40, 60), {...laning(20, 30), ...axe}]).flat()),
      FROM,
    );
    const week = played(
      [laning(56, 80), {...laning(24, 10), ...axe}],
      WEEK_HOURS,
    );
    expect(focusOf(plan, week, FROM).checks).toMatchObject([
      {target: 51, passed: true},
      {target: 25, passed: false},
    ]);
  });

  it('climbs its ladder after a met week, and tries another way after a missed one', () => {
    const bad = times(4, {...laning(20), hero: AXE});
    const {decisions} = coachThrough(times(20, laning(24)), [
      bad,
      times(4, laning(36)),
      bad,
      [],
    ]);
    expect(decisions.map(({plan}) => plan.drill)).toMatchObject([
      {given: [0, 3]},
      {given: [0, 3, 1]},
      {given: [0, 3, 1, 4]},
      {given: [0, 3, 1, 4], mondays: 4},
    ]);
    expect(decisions[0].plan.misses).toMatchObject({
      games: 4,
      worstHero: {heroId: AXE},
    });
  });

  it('counts games from ungraded weeks as carried over', () => {
    const {plan, games} = coachThrough(times(20, laning(24)), [
      times(2, laning(40)),
      [],
      [],
    ]);
    expect(focusOf(plan, games, 4 * FROM)).toMatchObject({
      hits: 2,
      carriedGames: 2,
    });
  });

  it('is retired with its before and after, and watched for a slip', () => {
    const game = lastHits => ({
      habits: {
        lane_last_hits: amount(lastHits, 44),
        few_denies: amount(5, 10, 0.3),
      },
    });
    const {plan} = coachThrough(
      times(20, game(24)),
      times(2, times(12, game(46))),
    );
    const [past] = plan.past;
    expect(plan.kind).toBe('few_denies');
    expect(past).toMatchObject({before: {own: 24}, during: {own: 46}});
    const statusAfter = week =>
      followPastFocus(past, played(week, 3 * WEEK_HOURS)).status;
    expect(
      [times(2, game(20)), times(6, game(45)), times(6, game(25))].map(
        statusAfter,
      ),
    ).toEqual(['tooEarly', 'held', 'slipped']);
  });
});

describe('the hero pool', () => {
  const on = (hero, results, change = {}) =>
    [...results].map(result => ({
      hero,
      result: result === 'W' ? 'win' : 'loss',
      ...change,
    }));

  it('judges heroes with enough games, and finds their own weakness', () => {
    const {heroes, tooFew} = heroPoolOf(
      played([
        ...on(AXE, 'WWWWWWWWWL', laning(44)),
        ...on(PUDGE, 'LLLLLLLW', laning(24)),
        ...on(JUGGERNAUT, 'WLWLW'),
        ...on(LION, 'WWW'),
      ]),
    );
    expect(heroes).toMatchObject([
      {heroId: AXE, verdict: 'keep', weakness: null},
      {heroId: PUDGE, verdict: 'rest', weakness: {kind: 'lane_last_hits'}},
      {heroId: JUGGERNAUT, verdict: 'even'},
    ]);
    expect(tooFew).toEqual([{heroId: LION, games: 3}]);
  });

  it('names an enemy only after many losses', () => {
    const {enemies} = heroPoolOf(
      played([
        ...on(AXE, 'LLLLLL', {enemyHeroIds: [PUDGE], killedBy: [[PUDGE, 200]]}),
        ...on(AXE, 'LLL', {enemyHeroIds: [LION]}),
        ...on(AXE, 'WWWWWWWWW'),
      ]),
    );
    expect(enemies).toMatchObject([
      {heroId: PUDGE, games: 6, kills: 6, laneKills: 6},
    ]);
  });
});

describe("a week's causes", () => {
  const cause = (kind, own = false) => ({kind, own, heroId: AXE, timeSec: 600});
  const loss = (...causes) => ({result: 'loss', causes});

  it('are what several losses shared, and not what every game has somewhere', () => {
    const week = played([
      loss(cause('draft'), cause('fight'), cause('lane', true)),
      loss(cause('lane', true), cause('fight')),
      loss(cause('push'), cause('fight')),
      {result: 'win', causes: [cause('lane', true)]},
    ]);
    expect(sharedCausesOf(week, 'loss')).toMatchObject({
      games: 3,
      shared: [
        {kind: 'lane', own: true, games: [{timeSec: 600}, {timeSec: 600}]},
      ],
    });
  });

  it('are none for games stored without them', () => {
    expect(sharedCausesOf(played(times(6, {})), 'loss').shared).toEqual([]);
  });
});

it('a trend is a small change that has lasted, which ten games would hide', () => {
  const history = [...times(70, laning(40)), ...times(30, laning(46))];
  expect(trendsOf(played(history)).moved).toMatchObject([
    {isBetter: true, line: {kind: 'lane_last_hits', before: 40, now: 46}},
  ]);
  expect(trendsOf(played(history.slice(60, 80))).moved).toEqual([]);
  expect(trendsOf(played(history.slice(-10)))).toBeNull();
});
