export {liveAdviceOf, type LiveAdvice, type LivePlayer} from './advice';
export {followGame, isAnotherGame, type FollowedGame} from './followGame';
