import type {Habit} from './habit';
import {farmGaps, laneLastHits} from './kinds/farming';
import {holdingBkb} from './kinds/items';
import {
  caughtAlone,
  firstIn,
  overstaying,
  riskyLaning,
  rushingBack,
} from './kinds/positioning';
import {
  dyingOften,
  ignoringTowers,
  lowDamage,
  lowInvolvement,
  lowLevels,
  slowFarm,
} from './kinds/scoreboard';
import {
  laneExperience,
  leavingWards,
  notStacking,
  thinVision,
} from './kinds/supporting';
import {hastyBuybacks, missingFights, notConverting} from './kinds/teamplay';

export const HABITS: readonly Habit[] = [
  caughtAlone,
  riskyLaning,
  firstIn,
  overstaying,
  rushingBack,
  missingFights,
  notConverting,
  hastyBuybacks,
  holdingBkb,
  laneLastHits,
  farmGaps,
  thinVision,
  leavingWards,
  notStacking,
  laneExperience,
  dyingOften,
  slowFarm,
  lowLevels,
  lowInvolvement,
  lowDamage,
  ignoringTowers,
];

export function habitByKind(kind: string): Habit | undefined {
  return HABITS.find(habit => habit.kind === kind);
}
