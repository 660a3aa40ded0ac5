export {
  firstFocus,
  gameAgainstFocus,
  gradeFocus,
  type FocusCheck,
  type FocusProgress,
  type FocusVerdict,
  type GameAgainstFocus,
  type SkipReason,
} from './focus';
export type {FocusCause, Phase} from './focusCause';
export {focusGapsOf, pickFocus} from './focusChoice';
export type {FocusPlan, FocusReason} from './focusPlan';
export type {HeroPool, PoolHero, ToughEnemy} from './heroPool';
export type {FollowedFocus, PastFocus} from './pastFocus';
export type {Trends} from './trends';
export type {SharedCause, SharedCauses} from './weekCauses';
export {
  isTurboPlayer,
  meanBy,
  measuredIn,
  playedBetween,
  RECENT_GAMES,
  type CoachGame,
  type FocusRole,
} from './games';
export {
  advanceGoal,
  goalMeasureOf,
  goalProgressOf,
  type GoalCheck,
  type GoalLife,
  type GoalMeasure,
  type GoalProgress,
  type JudgedGoal,
} from './goals';
export {habitRangeOf} from './goalRanges';
export {suggestGoal, type SuggestedGoal} from './goalSuggestion';
export {
  nextFocus,
  type FocusDecision,
  type ReplacementReason,
} from './nextFocus';
export {COACHED_GAMES, overviewOf, type CoachOverview} from './overview';
export type {PatternFacts, PatternTrend, WinRecord} from './patterns';
export {rebaseFocus} from './rebaseFocus';
export {reviewWeek, type WeekFacts} from './report';
export {
  habitOrRoutineByKind,
  type PatternKind,
  type RoutineKind,
} from './routines';
export type {PlayerRecord} from './score';
export type {
  ScoreFigures,
  ScoreOpportunity,
  ScorePart,
  ScoreStoryFacts,
  ScoreTrend,
} from './scoreStory';
export {gapsOf, isFeltGap} from './weaknesses';
export type {Movement, WeekChange} from './weekChanges';
export {setOwnBaselines} from './ownBaselines';
