export {liveAdviceOf, type DraftAdvice} from './advice';
export {followGame, isAnotherGame, type FollowedGame} from './followGame';
export type {NextItemFacts} from './nextItems';
export type {LivePlayer, PickReason} from './suggestions';
export type {EnemyThreat, LineupThreat} from './threats';
export type {GivenTip, LastHitTipKind, ReminderKind} from './tip';
