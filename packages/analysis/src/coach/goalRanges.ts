import type {FigureRange, GoalRule} from '@gma/contract';
import type {HabitKind} from '../habits';
import {habitOrRoutineByKind} from './routines';

/** For a count of mistakes, or of stacks and wards. */
const USUAL_HIGHEST = {count: 20, amount: 50};
/** Round figures beyond what a real game reaches, for the habits on another scale. */
const HIGHEST: Partial<Record<HabitKind, number>> = {
  missing_answer: 1,
  dying_often: 50,
  few_denies: 150,
  lane_last_hits: 200,
  low_healing: 3000,
  low_levels: 5000,
  low_damage: 10_000,
  lane_experience: 20_000,
  ignoring_towers: 60_000,
};

/** What one game can show of a goal's habit or pattern. Null for any other goal. */
export function habitRangeOf({
  metric,
  habitKind,
}: Pick<GoalRule, 'metric' | 'habitKind'>): FigureRange | null {
  const detector = metric === 'custom' && habitOrRoutineByKind(habitKind ?? '');
  if (!detector) {
    return null;
  }
  if ('shows' in detector) {
    return {lowest: 0, highest: 1};
  }
  const highest = HIGHEST[detector.kind] ?? USUAL_HIGHEST[detector.shape];
  return {lowest: 0, highest: detector.isPercentage ? 100 : highest};
}
