import type {ScoreParts} from '@gma/contract';
import {ordinaryGames} from '../match/gameKind';
import {clamp, sumBy} from '../numbers';
import type {Benchmarks} from '../peers';
import {medianOf} from '../stats/medians';
import {
  meanBy,
  newestFirst,
  playedBetween,
  RECENT_GAMES,
  winsIn,
  type CoachGame,
} from './games';
import {goalTallyAt, type GoalLife, type GoalTally} from './goals';

export const MIN_SCORED_GAMES = 5;

/** The points that each part is worth. */
export const WEIGHTS: ScoreParts = {
  winRate: 40,
  imp: 30,
  deaths: 20,
  goals: 10,
};
export const PARTS = ['winRate', 'imp', 'deaths', 'goals'] as const;

/** What median deaths earn. A player of Ability Draft alone has no deaths that count. */
const TYPICAL_PART = 0.5;

/** All that a player's score depends on. */
export interface PlayerRecord {
  games: readonly CoachGame[];
  goals: readonly GoalLife[];
  bracket: number | null;
  benchmarks?: Benchmarks;
}

export interface Score {
  /** Null under five games. */
  score: number | null;
  parts: ScoreParts;
  games: CoachGame[];
  imp: number;
  deaths: number;
  medianDeaths: number;
  goals: GoalTally;
}

/** The score as it stood at a time, by default now. */
export function scoreOf(record: PlayerRecord, until = Infinity): Score {
  const played = playedBetween(record.games, -Infinity, until);
  const games = newestFirst(played).slice(0, RECENT_GAMES);
  const ordinary = ordinaryGames(games);
  const imp = meanBy(ordinary, game => game.imp);
  const deaths = meanBy(ordinary, game => game.deaths);
  const medianDeaths = medianOf(
    'deaths',
    ordinary,
    record.bracket,
    record.benchmarks,
  ).value;
  const goals = goalTallyAt(record.goals, played, until);
  const deathsPart =
    deaths === 0 ? 1 : Math.max(0, 1 - deaths / (2 * medianDeaths));
  const parts = {
    winRate: winsIn(games) / Math.max(1, games.length),
    imp: clamp((imp + 50) / 100, 0, 1),
    deaths:
      ordinary.length === 0 && games.length > 0 ? TYPICAL_PART : deathsPart,
    goals: goals.met / Math.max(1, goals.counted),
  };
  const score =
    games.length < MIN_SCORED_GAMES
      ? null
      : Math.round(sumBy(PARTS, part => WEIGHTS[part] * parts[part]));
  return {score, parts, games, imp, deaths, medianDeaths, goals};
}
