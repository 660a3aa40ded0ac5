import type {FocusGrade, NextFocus, WeeklyReport} from '@gma/contract';
import {ofGames} from '../coach/numbers';
import {counted, sentences} from '../format';
import type {NotificationText} from './text';

type Report = Pick<
  WeeklyReport,
  'games' | 'wins' | 'scoreChange' | 'focusVerdict' | 'nextFocus'
>;

const GRADES: Record<FocusGrade, string> = {
  met: 'focus met',
  closer: 'closer on your focus',
  missed: 'focus missed',
  untested: 'focus not graded',
};

/** Leads with the focus's grade, or without one with the week's record. */
export function sayReportReady(report: Report): NotificationText {
  const {games, wins, scoreChange, focusVerdict, nextFocus} = report;
  if (games === 0) {
    return {
      title: 'Weekly report: no games',
      body: nextFocus
        ? sayThisWeek(nextFocus)
        : 'Your next game starts the new week.',
    };
  }
  const record = `${counted(wins, 'win')}, ${counted(games - wins, 'loss', 'losses')}`;
  const body = sentences(
    focusVerdict && `${sayTally(focusVerdict)} ${record}.`,
    scoreChange !== null && sayScoreChange(scoreChange),
    nextFocus && sayThisWeek(nextFocus, focusVerdict !== null),
  );
  return {
    title: `Weekly report: ${focusVerdict ? GRADES[focusVerdict.grade] : record}`,
    body: body || 'See your best game and what needs work.',
  };
}

function sayTally({
  title,
  grade,
  games,
}: NonNullable<Report['focusVerdict']>): string {
  const hits = games.filter(game => game.passed).length;
  return grade === 'untested'
    ? `${title}: too few games could show it.`
    : `${title}: on target in ${ofGames(hits, games.length)}.`;
}

function sayScoreChange(change: number): string {
  return change === 0
    ? 'Coach score unchanged.'
    : `Coach score ${change > 0 ? 'up' : 'down'} ${Math.abs(change)}.`;
}

/** `wasNamed`: the notification has named last week's focus already. */
function sayThisWeek({step, title}: NextFocus, wasNamed = false): string {
  if (wasNamed && step === 'kept') {
    return 'Same focus this week.';
  }
  return wasNamed && step === 'raised'
    ? 'Same focus this week, with a tougher target.'
    : `This week's focus: ${title}.`;
}
