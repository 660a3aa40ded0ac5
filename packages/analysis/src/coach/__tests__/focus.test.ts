import {describe, expect, it} from 'vitest';
import {firstFocus, focusOf, gradeFocus} from '../focus';
import {nextFocus} from '../nextFocus';
import {patternsOf} from '../patterns';
import {reviewWeek} from '../report';
import {amount, count, HOUR_MS, played, recordOf, times} from './support';

const MONDAY = 100;
const FROM = MONDAY * HOUR_MS;
const game = (pickOffs, lastHits = 44) => ({
  habits: {
    caught_alone: count(pickOffs, 0.7),
    lane_last_hits: amount(lastHits, 44),
  },
});
const kinds = games => patternsOf(games, undefined, null).map(({kind}) => kind);

describe('patterns', () => {
  it('need repeated evidence, and count only the games that can show them', () => {
    expect(kinds(played([...times(19, game(0)), game(9)]))).toEqual([]);
    const games = played([
      ...times(9, game(3)),
      ...times(7, game(0)),
      ...times(4, {}),
    ]);
    const [pattern] = patternsOf(games, undefined, null);
    expect(pattern).toMatchObject({gamesAffected: 9, gamesMeasured: 16});
    expect(pattern.trend.direction).toBe('improving');
    expect(pattern.matches[0].momentsSec).toHaveLength(3);
  });

  it('need a gap that the plain averages show', () => {
    const costly = {habits: {lane_last_hits: amount(30, 44, 1)}};
    const cheap = {habits: {lane_last_hits: amount(57, 44, 0.1)}};
    expect(kinds(played([...times(10, costly), ...times(10, cheap)]))).toEqual(
      [],
    );
  });

  it('show a cause or its symptom, never both', () => {
    const dying = (deaths, pickOffs) => ({
      habits: {
        dying_often: count(deaths, 6, 4),
        caught_alone: count(pickOffs, 0.7),
      },
    });
    expect(kinds(played(times(20, dying(9, 3))))).toEqual(['caught_alone']);
    expect(kinds(played(times(20, dying(14, 2))))).toEqual(['dying_often']);
  });

  it('find playing on after losses, and a wide pool, from scoreboards alone', () => {
    const tilted = played(
      Array.from({length: 60}, (_, index) => ({
        result: index % 3 === 2 ? 'win' : 'loss',
        startedAt: index * 3 * HOUR_MS - (index % 3 === 1 ? 2.2 * HOUR_MS : 0),
      })),
    );
    expect(kinds(tilted)).toEqual(['playing_on']);
    const roaming = Array.from({length: 60}, (_, index) => ({
      hero: index % 2 ? 8 : 20 + index,
    }));
    expect(kinds(played(roaming))).toEqual(['wide_pool']);
  });
});

describe('the focus', () => {
  const before = played(times(20, game(1, 24)));
  const plan = firstFocus(before, FROM);
  const turnAfter = (week, last = plan) => {
    const games = [...played(week, MONDAY), ...before];
    const {grade} = gradeFocus(last, games, {from: FROM, until: Infinity});
    return {grade, ...nextFocus({plan: last, grade}, games, 2 * FROM)};
  };

  it('is not a habit that showed only in a game of another mode', () => {
    const games = played([game(0, 42), {...game(4), queue: 'turbo'}]);
    expect(firstFocus(games, FROM).kind).toBe('lane_last_hits');
  });

  it('lies halfway from the player to their peers', () => {
    expect(plan).toMatchObject({
      kind: 'lane_last_hits',
      baseline: 24,
      target: 34,
      peers: 44,
    });
  });

  it('goes to the costly weakness, not the cheap and steady one', () => {
    const habits = {
      not_stacking: amount(0, 2, 0.2),
      caught_alone: count(2, 0.7),
    };
    expect(firstFocus(played(times(20, {habits})), 0).kind).toBe(
      'caught_alone',
    );
  });

  it('is not a habit of a role that is seldom played', () => {
    const support = {position: 5, habits: {caught_alone: count(1, 0.7)}};
    const games = times(7, [game(1, 10), support, support]).flat();
    expect(firstFocus(played(games), FROM).kind).toBe('caught_alone');
  });

  it("scales a stored plan's target to each game, as 0.2.0 did, and passes over Turbo", () => {
    const week = played(
      [
        {habits: {lane_last_hits: amount(20, 22)}},
        {habits: {lane_last_hits: amount(40, 66)}},
        {...game(0, 90), queue: 'turbo'},
      ],
      MONDAY,
    );
    const targetsUnder = some =>
      focusOf(some, [...week, ...before], FROM).checks.map(
        ({target}) => target,
      );
    expect(targetsUnder({...plan, ownTargets: undefined})).toEqual([17, 51]);
    expect(targetsUnder(plan)).toEqual([34, 34]);
  });

  it('is raised when met, kept when missed, and carried over when untested', () => {
    expect(turnAfter(times(4, game(1, 36)))).toMatchObject({
      grade: 'met',
      step: 'raised',
      plan: {target: 39, week: 2},
    });
    expect(turnAfter(times(4, game(1, 22)))).toMatchObject({
      grade: 'missed',
      step: 'kept',
      plan: {target: 34, from: 2 * FROM},
    });
    expect(turnAfter(times(4, game(1, 31))).grade).toBe('closer');
    expect(turnAfter([game(1, 50)])).toMatchObject({
      grade: 'untested',
      plan: {from: FROM, week: 1, target: 34},
    });
  });

  it('is never raised past the peers', () => {
    const {plan: next} = turnAfter(times(4, game(1, 46)), {
      ...plan,
      target: 44,
    });
    expect(next).toMatchObject({kind: plan.kind, target: 44});
  });

  it('is raised against the peers too, when the heroes have changed', () => {
    const week = times(10, {habits: {lane_last_hits: amount(62, 76)}});
    const {step, plan: raised} = turnAfter(week);
    expect(step).toBe('raised');
    expect(raised.target / raised.peers).toBeGreaterThan(34 / 44);
  });

  it('drops a stretch past the peers once the player is behind them', () => {
    const stretch = {...plan, baseline: 50, target: 53, why: 'Ahead.'};
    const {step, plan: kept} = turnAfter(times(4, game(1, 24)), stretch);
    expect(step).toBe('kept');
    expect(kept).toMatchObject({
      baseline: 24,
      target: 34,
      why: {kind: 'weakness'},
    });
  });

  it('takes 7 games in 10 to mean 2 of 3', () => {
    const week = [game(1, 40), game(1, 20), game(1, 40)];
    const grade = hitBefore =>
      turnAfter(week, {...plan, aim: hitBefore + 1, hitBefore}).grade;
    expect(grade(6)).toBe('met');
    expect(grade(7)).not.toBe('met');
  });

  it('asks for more than the average that it shows', () => {
    const games = played(
      times(20, {habits: {lane_last_hits: amount(43.6, 44)}}),
    );
    expect(firstFocus(games, FROM).target).toBe(45);
  });

  it('is replaced once the weakness is gone, or the role has changed', () => {
    const support = {position: 5, habits: {caught_alone: count(3, 1)}};
    for (const week of [times(20, game(3, 46)), times(10, support)]) {
      expect(turnAfter(week, {...plan, week: 2})).toMatchObject({
        step: 'replaced',
        plan: {kind: 'caught_alone'},
      });
    }
  });
});

describe('a report', () => {
  const reportOn = week =>
    reviewWeek(
      recordOf([...played(week, MONDAY), ...played(times(20, game(2)))]),
      {from: FROM, until: Infinity},
      null,
    );

  it('reads each figure in its good direction', () => {
    expect(reportOn(times(4, game(0, 20)))).toMatchObject({
      improved: [{kind: 'caught_alone', now: 0, games: 4, before: 2}],
      needsWork: [{kind: 'lane_last_hits', now: 20, before: 44}],
    });
  });

  it('takes no praise from a change of heroes, or from two games', () => {
    const habits = {lane_last_hits: amount(45, 25)};
    expect(reportOn(times(6, {habits})).improved).toEqual([]);
    expect(reportOn(times(2, game(0, 70))).improved).toEqual([]);
  });

  it('takes no praise from Turbo alone', () => {
    const turbo = {...game(0, 90), queue: 'turbo', gpm: 1400};
    expect(reportOn(times(4, turbo)).improved).toEqual([]);
  });
});
