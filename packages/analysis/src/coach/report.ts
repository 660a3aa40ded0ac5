import type {FocusGrade, WeekInReview} from '@gma/contract';
import {counted, sentences} from '../format';
import {maxBy} from '../numbers';
import {gradeFocus} from './focus';
import type {FocusPlan} from './focusPlan';
import {playedBetween, RECENT_GAMES, winsIn} from './games';
import {scoreOf, type PlayerRecord} from './score';
import {trendBetween} from './scoreStory';
import {gapsOf, weaknessesIn} from './weaknesses';
import {changesIn} from './weekChanges';
import {signed} from './words';

const FOCUS_NEWS: Record<FocusGrade, string | null> = {
  met: 'You met your focus.',
  closer: 'You got closer on your focus.',
  missed: 'Your focus needs more work.',
  untested: null,
};

/** The record must reach at least twenty games back from `from`. */
export function reviewWeek(
  record: PlayerRecord,
  {from, until}: {from: number; until: number},
  plan: FocusPlan | null,
): WeekInReview {
  const week = playedBetween(record.games, from, until);
  const earlier = playedBetween(record.games, -Infinity, from);
  const wins = winsIn(week);
  const score = scoreOf(record, until);
  const played = week.length > 0;
  const trend = played
    ? trendBetween(scoreOf(record, from), score, 'this week')
    : null;
  const best = maxBy(
    week,
    game =>
      game.imp + (game.result === 'win' ? 0.5 : 0) - (game.abandoned ? 200 : 0),
  );
  const focusVerdict =
    played && plan ? gradeFocus(plan, record.games, until) : null;
  const carried =
    focusVerdict?.games.filter(game => Date.parse(game.startedAt) < from)
      .length ?? 0;
  return {
    games: week.length,
    wins,
    winRate: wins / Math.max(1, week.length),
    headline: played
      ? sentences(
          `${wins === 0 ? 'No wins' : counted(wins, 'win')} in ${counted(week.length, 'game')}.`,
          focusVerdict && FOCUS_NEWS[focusVerdict.grade],
        )
      : 'No games this week.',
    bestMatchId: best?.matchId ?? null,
    bestGame: best
      ? {
          heroId: best.hero,
          result: best.result,
          text: `${best.kills}/${best.deaths}/${best.assists}, IMP ${signed(best.imp)}`,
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
    scoreChange: trend?.change ?? null,
    scoreNote: trend?.text ?? null,
    focusVerdict: focusVerdict && {
      ...focusVerdict,
      text: sentences(
        focusVerdict.text,
        carried > 0 &&
          `That includes ${counted(carried, 'game')} carried over from before this week.`,
      ),
    },
  };
}
