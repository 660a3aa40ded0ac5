import {ordinaryGames} from '../match/gameKind';
import {maxBy} from '../numbers';
import {gradeFocus, type FocusVerdict} from './focus';
import type {FocusPlan} from './focusPlan';
import {playedBetween, RECENT_GAMES, winsIn, type CoachGame} from './games';
import {followPastFocus, type FollowedFocus} from './pastFocus';
import {scoreOf, type PlayerRecord} from './score';
import {trendBetween, type ScoreTrend} from './scoreStory';
import {gapsOf, weaknessesIn} from './weaknesses';
import {sharedCausesOf, type SharedCauses} from './weekCauses';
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
  lossCauses: SharedCauses;
  winCauses: SharedCauses;
  /** Earlier focuses that had improved, and slipped back in this week. */
  slipped: FollowedFocus[];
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
  const verdict = plan && gradeFocus(plan, record.games, {from, until});
  // The focus's own grade says where it stands.
  const weaknesses = weaknessesIn(gapsOf(score.games)).filter(
    ({habit}) => habit.kind !== plan?.kind,
  );
  // One measure with two averages, over different games, reads as a contradiction.
  const agreesWithVerdict = (line: WeekChange): boolean =>
    !verdict ||
    verdict.grade === 'untested' ||
    !isAbout(line, verdict.plan.kind) ||
    (verdict.carriedGames === 0 && line.games === verdict.checks.length);
  const {improved, needsWork} = changesIn(
    week,
    earlier.slice(0, RECENT_GAMES),
    weaknesses,
  );
  const slipped = (plan?.past ?? [])
    .filter(past => followPastFocus(past, earlier)?.status !== 'slipped')
    .flatMap(past => followPastFocus(past, [...week, ...earlier]) ?? [])
    .filter(
      ({status, kind}) =>
        status === 'slipped' && !improved.some(line => isAbout(line, kind)),
    );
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
    improved: improved.filter(agreesWithVerdict),
    needsWork: needsWork
      .filter(agreesWithVerdict)
      .filter(line => slipped.every(({kind}) => !isAbout(line, kind))),
    score: score.score,
    scoreTrend: trend,
    focusVerdict:
      verdict && (played || verdict.grade !== 'untested') ? verdict : null,
    lossCauses: sharedCausesOf(week, 'loss'),
    winCauses: sharedCausesOf(week, 'win'),
    slipped,
  };
}

function isAbout(change: WeekChange, kind: string): boolean {
  return 'kind' in change && change.kind === kind;
}
