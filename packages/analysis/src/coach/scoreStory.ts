import type {ScoreParts, ScoreStory} from '@gma/contract';
import {capitalised, counted, percent, sentences} from '../format';
import {maxBy, roundTo, sumBy} from '../numbers';
import {winsIn} from './games';
import {PARTS, scoreOf, WEIGHTS, type PlayerRecord, type Score} from './score';
import {ofGames, points, signed} from './words';

type Part = keyof ScoreParts;

const HISTORY_GAMES = 60;
const TREND_GAMES = 10;
/**
 * What one game alone would score varies by this standard deviation. The result gives 20 of it,
 * and IMP and deaths, which follow the result, the rest.
 */
const GAME_NOISE = 28;
const TREND_DEVIATIONS = 2;
const SMALLEST_MOVE = 0.5;

const NAMES: Record<Part, string> = {
  winRate: 'win rate',
  imp: 'IMP',
  deaths: 'deaths',
  goals: 'goals',
};

const FIGURES: Record<Part, (score: Score) => string> = {
  winRate: ({parts}) => percent(parts.winRate),
  imp: ({imp}) => signed(imp),
  // The median follows the heroes played, so the part can rise with more deaths.
  deaths: ({deaths, medianDeaths}) =>
    `${deaths.toFixed(1)} (median ${medianDeaths.toFixed(1)})`,
  goals: ({goals}) => `${goals.met} of ${goals.counted} met`,
};

const DETAILS: Record<Part, (score: Score) => string> = {
  winRate: ({games}) => `Won ${ofGames(winsIn(games), games.length)}`,
  imp: ({imp}) => `${signed(imp)} on average; 0 is a typical game`,
  deaths: ({deaths, medianDeaths}) =>
    `${deaths.toFixed(1)} a game; the median is ${medianDeaths.toFixed(1)}`,
  goals: score =>
    score.goals.counted === 0 ? 'No goal met yet' : FIGURES.goals(score),
};

export function scoreStoryOf(
  record: PlayerRecord,
  now: Score,
): ScoreStory | null {
  if (now.score === null) {
    return null;
  }
  // Each point is the score as the following game began, which includes goals met in between.
  const past = record.games.slice(0, HISTORY_GAMES).flatMap((game, index) => {
    const next = record.games[index - 1];
    const then = next ? scoreOf(record, next.startedAt) : now;
    const at = new Date(game.startedAt).toISOString();
    return then.score === null ? [] : [{at, score: then.score, then}];
  });
  const back = Math.min(TREND_GAMES, past.length - 1);
  const before = back > 0 ? past[back]?.then : undefined;
  return {
    games: now.games.length,
    breakdown: PARTS.map(part => ({
      part,
      earned: roundTo(WEIGHTS[part] * now.parts[part], 1),
      available: WEIGHTS[part],
      detail: DETAILS[part](now),
    })),
    history: past.map(({at, score}) => ({at, score})).reverse(),
    trend: before
      ? trendBetween(
          before,
          now,
          back === 1 ? 'in your last game' : `over your last ${back} games`,
        )
      : null,
    opportunity: opportunityIn(now),
  };
}

/** `period` finishes "Up 3 …". Points from goals are earned, but are no sign of form. */
export function trendBetween(
  before: Score,
  after: Score,
  period: string,
): ScoreStory['trend'] {
  if (before.score === null || after.score === null) {
    return null;
  }
  const change = after.score - before.score;
  const moveOf = (part: Part): number =>
    WEIGHTS[part] * (after.parts[part] - before.parts[part]);
  const form = sumBy(PARTS, moveOf) - moveOf('goals');
  const isTrend =
    form * change > 0 &&
    Math.min(Math.abs(form), Math.abs(change)) >
      TREND_DEVIATIONS * luckBetween(before, after);
  const mover =
    maxBy(PARTS, part =>
      change === 0 ? Math.abs(moveOf(part)) : change * moveOf(part),
    ) ?? 'winRate';
  const move = moveOf(mover);
  const size = `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} ${period}`;
  return {
    change,
    direction: isTrend ? (change > 0 ? 'up' : 'down') : 'steady',
    text: sentences(
      change === 0
        ? `No change ${period}.`
        : isTrend
          ? `${size}: more than luck explains.`
          : mover === 'goals'
            ? `${size}.`
            : `${size}: within normal swings.`,
      Math.abs(move) >= SMALLEST_MOVE &&
        (mover === 'goals' && after.goals.met < before.goals.met
          ? `A met goal was archived or changed, which cost ${points(move)}. Set a new one to earn them back.`
          : `${capitalised(NAMES[mover])} went from ${FIGURES[mover](before)} to ${FIGURES[mover](after)}, which ${move > 0 ? 'added' : 'cost'} ${points(move)}.`),
    ),
  };
}

/** The standard deviation of the change between two scores. Games in both cancel out. */
function luckBetween(before: Score, after: Score): number {
  const [n, m] = [before.games.length, after.games.length];
  const shared = after.games.filter(game => before.games.includes(game)).length;
  return GAME_NOISE * Math.sqrt((n + m - 2 * shared) / (n * m));
}

function opportunityIn(score: Score): string {
  const left = (part: Part): number => WEIGHTS[part] * (1 - score.parts[part]);
  const open = (part: Part): string => counted(left(part), 'point');
  const own = maxBy(['imp', 'deaths', 'goals'] as const, left) ?? 'imp';
  if (left(own) < SMALLEST_MOVE) {
    return left('winRate') < SMALLEST_MOVE
      ? 'There are no points left to earn.'
      : `Only win rate has points left: ${open('winRate')}.`;
  }
  const how = {
    imp: `5 more IMP a game adds ${points((5 * WEIGHTS.imp) / 100)}`,
    deaths: `one death fewer a game adds ${points(WEIGHTS.deaths / (2 * Math.max(1, score.medianDeaths)))}`,
    goals:
      score.goals.counted === 0
        ? 'meeting one earns them all'
        : 'meet the ones that you have set',
  }[own];
  return left('winRate') > left(own)
    ? `Win rate offers the most, ${open('winRate')}, but it follows from your play. Start with ${NAMES[own]} (${open(own)} open): ${how}.`
    : `You have most to gain in ${NAMES[own]}, with ${open(own)} open: ${how}.`;
}
