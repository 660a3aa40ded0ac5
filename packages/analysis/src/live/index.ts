export {liveAdviceOf} from './advice';
export {followGame, isAnotherGame, type FollowedGame} from './followGame';
export type {LivePlayer} from './suggestions';
