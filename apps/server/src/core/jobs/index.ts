export {isDue} from './isDue';
export {JobQueue} from './JobQueue';
export {backlogs, forgetJobsOf} from './bossTables';
export type {Job, Sweep} from '../context';
