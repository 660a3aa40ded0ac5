import type {Habit, HabitKind} from './habit';
import {farmGaps, laneLastHits} from './kinds/farming';
import {holdingBkb, missingAnswer} from './kinds/items';
import {
  caughtAlone,
  firstIn,
  goingInAlone,
  overstaying,
  riskyLaning,
  rushingBack,
} from './kinds/positioning';
import {
  dyingWithSave,
  noScroll,
  showingAlone,
  unspentGold,
} from './kinds/recorded';
import {
  dyingOften,
  fewDenies,
  ignoringTowers,
  lowDamage,
  lowHealing,
  lowInvolvement,
  lowLevels,
  slowFarm,
} from './kinds/scoreboard';
import {
  laneExperience,
  leavingWards,
  notStacking,
  predictableWards,
  thinVision,
} from './kinds/supporting';
import {
  spellUncast,
  hastyBuybacks,
  missingFights,
  notConverting,
} from './kinds/teamplay';

export const HABITS: readonly Habit[] = [
  caughtAlone,
  riskyLaning,
  firstIn,
  goingInAlone,
  overstaying,
  rushingBack,
  missingFights,
  notConverting,
  hastyBuybacks,
  holdingBkb,
  spellUncast,
  missingAnswer,
  laneLastHits,
  farmGaps,
  thinVision,
  leavingWards,
  predictableWards,
  notStacking,
  laneExperience,
  dyingOften,
  slowFarm,
  fewDenies,
  lowLevels,
  lowInvolvement,
  lowDamage,
  lowHealing,
  ignoringTowers,
];

/** Only the player's own recordings show these, so they are not fitted, nor compared with peers. */
export const RECORDED_HABITS: readonly Habit[] = [
  dyingWithSave,
  noScroll,
  unspentGold,
  showingAlone,
];

const BY_KIND = new Map<string, Habit>(
  [...HABITS, ...RECORDED_HABITS].map(habit => [habit.kind, habit]),
);

/** A stored or user-given kind may name a habit that no longer exists. */
export function habitByKind(kind: HabitKind): Habit;
export function habitByKind(kind: string): Habit | undefined;
export function habitByKind(kind: string): Habit | undefined {
  return BY_KIND.get(kind);
}

/** A scoreboard habit is the symptom of these, which only a replay shows. */
const CAUSES = new Map<Habit, readonly Habit[]>([
  [
    dyingOften,
    [
      caughtAlone,
      riskyLaning,
      firstIn,
      goingInAlone,
      overstaying,
      rushingBack,
      holdingBkb,
    ],
  ],
  [slowFarm, [laneLastHits, farmGaps]],
  [lowLevels, [laneExperience]],
  [lowInvolvement, [missingFights]],
  [ignoringTowers, [notConverting]],
]);

export function isCauseOf(cause: Habit, symptom: Habit): boolean {
  return CAUSES.get(symptom)?.includes(cause) ?? false;
}

/** Whether the two are the same habit, or a cause and its symptom. */
export function overlaps(a: Habit, b: Habit): boolean {
  return a === b || isCauseOf(a, b) || isCauseOf(b, a);
}
