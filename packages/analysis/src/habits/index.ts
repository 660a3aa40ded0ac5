export {CONVERSION_SEC} from '../findings/alive/unconvertedFight';
export type {Habit, HabitEvidence, HabitKind} from './habit';
export {habitByKind, HABITS, RECORDED_HABITS} from './habits';
export {
  observeHabits,
  peerRateOf,
  type HabitReading,
  type HabitTables,
  type Spread,
  type Spreads,
} from './readings';
export {averageAsShown, averageDecimals} from './targets';
