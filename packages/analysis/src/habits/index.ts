export type {Habit} from './habit';
export {habitByKind, HABITS} from './habits';
export {peerRateOf, type HabitReading} from './readings';
export {figureInWords, targetInWords} from './targets';
