import type {PatternFacts, PatternTrend, WinRecord} from '@gma/analysis';
import type {Pattern} from '@gma/contract';
import {percent} from '../format';
import {
  isRecorded,
  sayAgainstPeers,
  sayHabitAverage,
  sayHabitRate,
  sayHabitFigure,
} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {sayMovement} from './changes';
import {saySuggestedGoal} from './goals';
import {ofGames} from './numbers';
import {ROUTINE_WORDS} from './routines';

export function sayPattern(pattern: PatternFacts): Omit<Pattern, 'id'> {
  const {kind, gamesAffected, gamesMeasured, peerRate, costPerGame, goal} =
    pattern;
  const {title, steps} =
    pattern.type === 'habit'
      ? HABIT_WORDS[pattern.kind]
      : ROUTINE_WORDS[pattern.kind];
  return {
    kind,
    title,
    evidence: sayEvidence(pattern),
    steps: [...steps],
    gamesAffected,
    gamesMeasured,
    peerRate,
    costPerGame,
    ...sayCourse(pattern),
    matches: sayMatches(pattern),
    goal: goal && saySuggestedGoal(goal),
  };
}

function sayEvidence(pattern: PatternFacts): string {
  const {gamesAffected, gamesMeasured} = pattern;
  return pattern.type === 'habit'
    ? `${sayAgainstPeers(pattern.kind, pattern.averages)} ${isRecorded(pattern.kind) ? 'It showed' : 'You were clearly behind them'} in ${ofGames(gamesAffected, gamesMeasured)}.`
    : `You won ${sayRecord(pattern.withIt)} ${ROUTINE_WORDS[pattern.kind].when}, against ${sayRecord(pattern.withoutIt)} otherwise. It happened in ${gamesAffected} of your last ${gamesMeasured}.`;
}

function sayRecord({wins, games}: WinRecord): string {
  return `${ofGames(wins, games)} (${percent(wins / games)})`;
}

function sayCourse(
  pattern: PatternFacts,
): Pick<Pattern, 'course' | 'courseText'> {
  if (pattern.type === 'habit' && pattern.moved) {
    return {
      course: pattern.moved.isBetter ? 'improving' : 'worsening',
      courseText: `${sayMovement(pattern.moved, value => sayHabitAverage(pattern.kind, value))}.`,
    };
  }
  return {
    course: pattern.trend?.direction ?? 'steady',
    courseText: sayTrend(pattern.trend),
  };
}

function sayTrend(trend: PatternTrend | null): string {
  return trend
    ? `In ${trend.newer} of the last ${trend.games}, and ${trend.older} of the ${trend.games} before.`
    : 'There are too few games to say whether it is improving.';
}

function sayMatches(pattern: PatternFacts): Pattern['matches'] {
  return pattern.type === 'habit'
    ? pattern.matches.map(({value, expected, momentsSec, ...game}) => ({
        ...game,
        figure: `${sayHabitFigure(pattern.kind, value)}, where ${sayHabitRate(pattern.kind, expected)} is usual`,
        momentsSec,
      }))
    : pattern.matches.map(game => ({...game, figure: null, momentsSec: []}));
}
