import type {ScoreParts, ScoreStory} from '@gma/contract';
import {maxBy, roundTo, sumBy} from '../numbers';
import {winsIn} from './games';
import {PARTS, scoreOf, WEIGHTS, type PlayerRecord, type Score} from './score';

export type ScorePart = keyof ScoreParts;

/** The figures behind a score's four parts. */
export interface ScoreFigures extends Pick<
  Score,
  'imp' | 'deaths' | 'medianDeaths' | 'goals'
> {
  wins: number;
  games: number;
}

export interface ScoreTrend {
  change: number;
  /** `steady` unless the change is beyond luck. */
  direction: 'up' | 'down' | 'steady';
  /** The part that explains most of the change. */
  mainPart: ScorePart;
  /** The points that it added or cost. Null when too few to mention. */
  mainPartChange: number | null;
  before: ScoreFigures;
  after: ScoreFigures;
}

/** Where the most points are still to be earned. */
export type ScoreOpportunity =
  | {part: null}
  | {part: 'winRate'; points: number}
  | ({
      points: number;
      /** Set when win rate, which the player cannot work on directly, offers more. */
      winRatePoints: number | null;
    } & (
      | {part: 'imp'; impStep: number; pointsPerStep: number}
      | {part: 'deaths'; pointsPerDeath: number}
      | {part: 'goals'; hasGoals: boolean}
    ));

export interface ScoreStoryFacts extends Pick<ScoreStory, 'history'> {
  figures: ScoreFigures;
  breakdown: {part: ScorePart; earned: number; available: number}[];
  /** Over the last `trendGames` games. Null for a first score. */
  trend: ScoreTrend | null;
  trendGames: number;
  opportunity: ScoreOpportunity;
}

const HISTORY_GAMES = 60;
const TREND_GAMES = 10;
/**
 * What one game alone would score varies by this standard deviation. The result gives 20 of it,
 * and IMP and deaths, which follow the result, the rest.
 */
const GAME_NOISE = 28;
const TREND_DEVIATIONS = 2;
const SMALLEST_MOVE = 0.5;
const IMP_STEP = 5;

function figuresOf({
  games,
  imp,
  deaths,
  medianDeaths,
  goals,
}: Score): ScoreFigures {
  return {
    wins: winsIn(games),
    games: games.length,
    imp,
    deaths,
    medianDeaths,
    goals,
  };
}

export function scoreStoryOf(
  record: PlayerRecord,
  now: Score,
): ScoreStoryFacts | null {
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
    figures: figuresOf(now),
    breakdown: PARTS.map(part => ({
      part,
      earned: roundTo(WEIGHTS[part] * now.parts[part], 1),
      available: WEIGHTS[part],
    })),
    history: past.map(({at, score}) => ({at, score})).reverse(),
    trend: before ? trendBetween(before, now) : null,
    trendGames: back,
    opportunity: opportunityIn(now),
  };
}

/** Points from goals count in the change, but never make it a trend: they say nothing of form. */
export function trendBetween(before: Score, after: Score): ScoreTrend | null {
  if (before.score === null || after.score === null) {
    return null;
  }
  const change = after.score - before.score;
  const moveOf = (part: ScorePart): number =>
    WEIGHTS[part] * (after.parts[part] - before.parts[part]);
  const form = sumBy(PARTS, moveOf) - moveOf('goals');
  const isTrend =
    form * change > 0 &&
    Math.min(Math.abs(form), Math.abs(change)) >
      TREND_DEVIATIONS * luckBetween(before, after);
  const mainPart =
    maxBy(PARTS, part =>
      change === 0 ? Math.abs(moveOf(part)) : change * moveOf(part),
    ) ?? 'winRate';
  const move = moveOf(mainPart);
  return {
    change,
    direction: isTrend ? (change > 0 ? 'up' : 'down') : 'steady',
    mainPart,
    mainPartChange: Math.abs(move) >= SMALLEST_MOVE ? move : null,
    before: figuresOf(before),
    after: figuresOf(after),
  };
}

/** The standard deviation of the change between two scores. Games in both cancel out. */
function luckBetween(before: Score, after: Score): number {
  const [n, m] = [before.games.length, after.games.length];
  const shared = after.games.filter(game => before.games.includes(game)).length;
  return GAME_NOISE * Math.sqrt((n + m - 2 * shared) / (n * m));
}

function opportunityIn(score: Score): ScoreOpportunity {
  const left = (part: ScorePart): number =>
    WEIGHTS[part] * (1 - score.parts[part]);
  const part = maxBy(['imp', 'deaths', 'goals'] as const, left) ?? 'imp';
  const points = left(part);
  if (points < SMALLEST_MOVE) {
    return left('winRate') < SMALLEST_MOVE
      ? {part: null}
      : {part: 'winRate', points: left('winRate')};
  }
  const open = {
    points,
    winRatePoints: left('winRate') > points ? left('winRate') : null,
  };
  switch (part) {
    case 'imp':
      return {
        ...open,
        part,
        impStep: IMP_STEP,
        pointsPerStep: (IMP_STEP * WEIGHTS.imp) / 100,
      };
    case 'deaths':
      return {
        ...open,
        part,
        pointsPerDeath: WEIGHTS.deaths / (2 * Math.max(1, score.medianDeaths)),
      };
    case 'goals':
      return {...open, part, hasGoals: score.goals.counted > 0};
  }
}
