import {
  firstFocus,
  followGame,
  HABITS,
  liveAdviceOf,
  nextFocus,
  overviewOf,
  reviewWeek,
} from '@gma/analysis';
import {describe, expect, test} from 'vitest';
import {
  sayDraft,
  sayNextFocus,
  sayNextItem,
  sayOverview,
  sayTip,
  sayWeek,
} from '..';

const HOUR_MS = 3_600_000;
const FROM = 100 * HOUR_MS;
const BROKEN = /undefined|NaN|\[object/;

/** Newest first. Every game is clearly behind the peers on the habit. */
function gamesWith({kind, shape}, length: number, from = 0) {
  const [value, expected] = shape === 'count' ? [3, 1] : [24, 44];
  return Array.from({length}, (_, index) => ({
    matchId: from + index + 1,
    startedAt: (from + 3 * index) * HOUR_MS,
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
    habits: {[kind]: {value, expected, present: true, cost: 6, moments: []}},
  })).reverse();
}

function coached(habit, change = {}) {
  const before = gamesWith(habit, 20);
  const plan = {...firstFocus(before, FROM), ...change};
  const record = {
    games: [...gamesWith(habit, 4, 100), ...before],
    goals: [],
    bracket: 4,
  };
  const week = reviewWeek(record, {from: FROM, until: Infinity}, plan);
  return {
    tab: sayOverview(overviewOf(record, plan, FROM)),
    report: sayWeek(week),
    next: sayNextFocus(
      nextFocus({plan, grade: week.focusVerdict.grade}, record.games, 2 * FROM),
    ),
  };
}

describe('the coach', () => {
  const lastHits = {kind: 'lane_last_hits', shape: 'amount'};

  test.each(HABITS)('has whole sentences for $kind', habit => {
    const said = coached(habit);
    const drills = [0, 1, 2, 3, 4].map(
      index =>
        coached(habit, {drill: {given: [index], mondays: index}}).tab.focus
          .drill,
    );
    expect(new Set(drills).size).toBe(5);
    expect(JSON.stringify(said)).not.toMatch(BROKEN);
  });

  test('gives the figures behind the focus and its grade', () => {
    const {tab, report} = coached(lastHits);
    expect(tab.weeklyFocus).toContain(
      'Last hits at 10:00, in core games: at least 34.',
    );
    expect(tab.focus.aim).toContain(
      'on target in 2 of 3, 3 of 5 or 5 of 10 games',
    );
    expect(tab.focus.games[0].figure).toBe('24 (target: at least 34)');
    expect(tab.patterns[0].evidence).toContain(
      'you average 24, and your peers 44',
    );
    expect(report.headline).toBe(
      '2 wins in 4 games. Your focus needs more work.',
    );
    expect(report.focusVerdict.text).toContain('in 0 of 4 games');
  });

  test('does not say "No change" and then name one', () => {
    const games = gamesWith(lastHits, 21);
    games[0] = {...games[0], result: 'win', imp: -100};
    const span = {from: games[0].startedAt, until: Infinity};
    const notes = [8, 9, 10, 11, 12, 13].map(deaths => {
      games[0].deaths = deaths;
      return sayWeek(reviewWeek({games, goals: [], bracket: 4}, span, null));
    });
    const level = notes.find(({scoreChange}) => scoreChange === 0);
    expect(level.scoreNote).toMatch(
      /^Gains and losses cancelled out this week. Win rate/,
    );
  });

  test('shows the sentence that an earlier release stored as the reason', () => {
    expect(coached(lastHits, {why: 'As stored.'}).tab.focus.why).toBe(
      'As stored.',
    );
  });
});

describe('live help', () => {
  const lineup = {allies: [], enemies: [44], bans: []};
  const gameIn = (phase, heroId) =>
    followGame(
      null,
      {...lineup, phase, heroId, clockSec: 0, items: [], events: []},
      'caught_alone',
    );
  const adviceIn = game =>
    liveAdviceOf(
      game,
      {...lineup, position: 1, turbo: false},
      {games: [], rates: new Map()},
    );

  test('gives each pick, threat and item a reason', () => {
    const {suggestions, threats} = sayDraft(
      adviceIn(gameIn('draft', null)).draft,
    );
    const items = adviceIn(gameIn('in_game', 8)).items.map(sayNextItem);
    expect([suggestions.length, threats.length, items.length]).toEqual([
      5, 1, 3,
    ]);
    for (const {reason} of [...suggestions, ...threats, ...items]) {
      expect(reason).toMatch(/^[A-Z].*\.$/);
      expect(reason).not.toMatch(BROKEN);
    }
    expect(threats[0].reason).toContain('Evasion');
  });

  test('words a tip, and keeps the text of one that an earlier release stored', () => {
    const [tip] = gameIn('in_game', 8).tips.map(sayTip);
    expect(tip.text).toContain('This week: Count their heroes');
    const stored = {...tip, text: 'As stored.'};
    expect(sayTip(stored)).toEqual(stored);
  });
});
