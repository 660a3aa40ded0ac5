import {ordinaryGames} from '../match/gameKind';
import {maxBy} from '../numbers';
import {gradeFocus, type FocusVerdict} from './focus';
import type {FocusPlan} from './focusPlan';
import {playedBetween, RECENT_GAMES, winsIn, type CoachGame} from './games';
import {scoreOf, type PlayerRecord} from './score';
import {trendBetween, type ScoreTrend} from './scoreStory';
import {gapsOf, weaknessesIn} from './weaknesses';
import {changesIn, type WeekChange} from './weekChanges';

export interface WeekFacts {
  games: number;
  wins: number;
  bestGame: Pick<
    CoachGame,
    'matchId' | 'hero' | 'result' | 'kills' | 'deaths' | 'assists' | 'imp'
  > | null;
  improved: WeekChange[];
  needsWork: WeekChange[];
  score: number | null;
  scoreTrend: ScoreTrend | null;
  focusVerdict: FocusVerdict | null;
  /** Games of earlier, ungraded weeks that the focus's grade includes. */
  carriedGames: number;
}

/** The record must reach at least twenty games back from `from`. */
export function reviewWeek(
  record: PlayerRecord,
  {from, until}: {from: number; until: number},
  plan: FocusPlan | null,
): WeekFacts {
  const week = playedBetween(record.games, from, until);
  const earlier = playedBetween(record.games, -Infinity, from);
  const wins = winsIn(week);
  const score = scoreOf(record, until);
  const played = week.length > 0;
  const trend = played ? trendBetween(scoreOf(record, from), score) : null;
  const best = maxBy(
    ordinaryGames(week),
    game =>
      game.imp + (game.result === 'win' ? 0.5 : 0) - (game.abandoned ? 200 : 0),
  );
  const focusVerdict =
    played && plan ? gradeFocus(plan, record.games, until) : null;
  const carriedGames =
    focusVerdict?.checks.filter(game => Date.parse(game.startedAt) < from)
      .length ?? 0;
  return {
    games: week.length,
    wins,
    bestGame: best
      ? {
          matchId: best.matchId,
          hero: best.hero,
          result: best.result,
          kills: best.kills,
          deaths: best.deaths,
          assists: best.assists,
          imp: best.imp,
        }
      : null,
    ...(played
      ? changesIn(
          week,
          earlier.slice(0, RECENT_GAMES),
          weaknessesIn(gapsOf(score.games)),
        )
      : {improved: [], needsWork: []}),
    score: score.score,
    scoreTrend: trend,
    focusVerdict,
    carriedGames,
  };
}
