import type {Movement, WeekChange, WeekFacts} from '@gma/analysis';
import type {FocusGrade, WeekInReview} from '@gma/contract';
import {counted, percent, sentences} from '../format';
import {
  sayHabitAverage,
  sayHabitMeasure,
  sayHabitRate,
} from '../habits/figures';
import {sayFocusVerdict} from './focus';
import {signed} from './numbers';
import {sayScoreTrend} from './score';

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
            `${wins === 0 ? 'No wins' : counted(wins, 'win')} in ${counted(games, 'game')}.`,
            focusVerdict && FOCUS_NEWS[focusVerdict.grade],
          )
        : 'No games this week.',
    bestMatchId: best?.matchId ?? null,
    bestGame: best && {
      heroId: best.hero,
      result: best.result,
      text: `${best.kills}/${best.deaths}/${best.assists}, IMP ${signed(best.imp)}`,
    },
    improved: week.improved.map(sayChange),
    needsWork: week.needsWork.map(sayChange),
    score: week.score,
    scoreChange: scoreTrend?.change ?? null,
    scoreNote: scoreTrend && sayScoreTrend(scoreTrend, 'this week'),
    focusVerdict:
      focusVerdict && sayFocusVerdict(focusVerdict, week.carriedGames),
  };
}

function sayChange(change: WeekChange): string {
  switch (change.type) {
    case 'winRate':
      return `Win rate: ${sayMovement(change, percent)}.`;
    case 'imp':
      return `IMP: you averaged ${sayMovement(change, signed)}.`;
    case 'habit': {
      const average = (value: number): string =>
        sayHabitAverage(change.kind, value);
      return `${sayHabitMeasure(change.kind)}: you averaged ${sayMovement(change, average)}. Your peers average ${sayHabitRate(change.kind, change.peers)}.`;
    }
    case 'stillBehind': {
      const {kind, own, peers, games} = change;
      return `${sayHabitMeasure(kind)}: you averaged ${sayHabitAverage(kind, own)} over ${games} games, still behind your peers' ${sayHabitRate(kind, peers)}.`;
    }
  }
}

function sayMovement(
  {now, games, before, earlierGames}: Movement,
  figure: (value: number) => string,
): string {
  return `${figure(now)} over ${games} games, ${now > before ? 'up' : 'down'} from ${figure(before)} over the ${earlierGames} before`;
}
