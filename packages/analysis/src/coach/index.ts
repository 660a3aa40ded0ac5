export {firstFocus, gameAgainstFocus, gradeFocus} from './focus';
export type {FocusPlan} from './focusPlan';
export {
  isTurboPlayer,
  playedBetween,
  RECENT_GAMES,
  type CoachGame,
} from './games';
export {
  advanceGoal,
  goalInWords,
  goalMeasureOf,
  goalNoteOf,
  type GoalLife,
  type JudgedGoal,
} from './goals';
export {suggestGoal} from './goalSuggestion';
export {nextFocus} from './nextFocus';
export {COACHED_GAMES, overviewOf} from './overview';
export {reviewWeek} from './report';
export {detectorByKind} from './routines';
export type {PlayerRecord} from './score';
