export {answerQuestion, type ChatGame, type CoachAnswer} from './answer';
export type {Subject as ChatSubject} from './reading/question';
export {startersOf} from './starters';
