export {isDue} from './isDue';
export {JobQueue} from './JobQueue';
export type {Job, Sweep} from './types';
