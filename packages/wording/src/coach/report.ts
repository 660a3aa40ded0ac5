import type {FocusVerdict, WeekFacts} from '@gma/analysis';
import type {FocusGrade, WeekInReview} from '@gma/contract';
import {counted, sentences} from '../format';
import {sayChange} from './changes';
import {sayFocusVerdict} from './focus';
import {signed} from './numbers';
import {saySlip} from './pastFocus';
import {sayScoreTrend} from './score';
import {sayWeekCauses} from './weekCauses';

const FOCUS_NEWS: Record<FocusGrade, string | null> = {
  met: 'You met your focus.',
  closer: 'You got closer on your focus.',
  missed: 'Your focus needs more work.',
  untested: null,
};

export function sayWeek(week: WeekFacts): WeekInReview {
  const {games, wins, bestGame: best, scoreTrend, focusVerdict} = week;
  return {
    games,
    wins,
    winRate: wins / Math.max(1, games),
    headline:
      games > 0
        ? sentences(
            sayRecord(wins, games),
            focusVerdict && sayFocusNews(focusVerdict),
          )
        : 'No games this week.',
    bestMatchId: best?.matchId ?? null,
    // The least bad game of a bad week is nothing to learn from.
    bestGame:
      best && Math.round(best.imp) >= 0
        ? {
            heroId: best.hero,
            result: best.result,
            text: `${best.kills}/${best.deaths}/${best.assists}, IMP ${signed(best.imp)}`,
          }
        : null,
    improved: week.improved.map(sayChange),
    needsWork: [...week.slipped.map(saySlip), ...week.needsWork.map(sayChange)],
    lossCauses: sayWeekCauses(week.lossCauses, 'loss'),
    winCauses: sayWeekCauses(week.winCauses, 'win'),
    score: week.score,
    scoreChange: scoreTrend?.change ?? null,
    scoreNote: scoreTrend && sayScoreTrend(scoreTrend, 'this week'),
    focusVerdict: focusVerdict && sayFocusVerdict(focusVerdict),
  };
}

function sayFocusNews({
  grade,
  isAverageAhead,
  isAverageWorse,
  isStillAhead,
}: FocusVerdict): string | null {
  if (grade === 'met' && isAverageWorse) {
    return 'You hit your focus target, but your average slipped.';
  }
  if (grade === 'closer' && isAverageAhead) {
    return 'Your focus average beat your peers, but too few games hit the target.';
  }
  return grade === 'missed' && isStillAhead
    ? 'You stayed ahead of your peers on your focus.'
    : FOCUS_NEWS[grade];
}

function sayRecord(wins: number, games: number): string {
  return games === 1
    ? `One game, a ${wins === 1 ? 'win' : 'loss'}.`
    : `${wins === 0 ? 'No wins' : counted(wins, 'win')} in ${games} games.`;
}
