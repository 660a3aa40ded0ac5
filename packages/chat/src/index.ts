export {answerQuestion, type CoachAnswer} from './answer';
export type {ChatGame} from './evaluating';
export type {Query} from './query';
export {followUpsOf, type StoredSubject as ChatSubject} from './subject';
export {startersOf} from './suggestions';
