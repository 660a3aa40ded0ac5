import type {HabitEvidence} from '../habits';
import type {ObservedHabit} from '../habits/readings';
import {nextTarget} from '../habits/targets';
import {at, maxBy} from '../numbers';
import type {PlayerView} from '../study/playerView';
import type {GameSummary} from '../studyMatch';

const LEGEND = 5;
/** A habit that suits the player's rank weighs more, and each recent game with the same habit adds weight. */
const RANK_WEIGHT = 1.25;
const RECURRENCE_WEIGHT = 0.15;
/** Something that happened once is weak evidence of a habit. */
const ONE_OFF_WEIGHT = 0.6;
/** A scoreboard figure is a symptom, so it is chosen over a cause only when that cause is slight. */
const SYMPTOM_WEIGHT = 0.25;

export type ChosenHabit =
  | {kind: 'abandoning'}
  | {kind: 'too_little_play'; durationSec: number}
  | (HabitEvidence & {
      /** False when no habit stood out, and this one came closest. */
      isClear: boolean;
      /** Of the last `games`, this one included, how many showed it. Null unless an earlier one did. */
      recurrence: {times: number; games: number} | null;
      /** For the next game. */
      target: number;
    });

/** The one habit that cost the most beyond the player's peers. `earlier` is their last few games, newest first. */
export function chooseHabit(
  view: PlayerView,
  observed: ObservedHabit[],
  earlier: readonly GameSummary[],
): ChosenHabit {
  if (view.line.abandoned) {
    return {kind: 'abandoning'};
  }
  const timesBefore = ({habit}: ObservedHabit): number =>
    earlier.filter(game => game.habits[habit.kind]?.present).length;
  const suitedTier =
    at(view.facts.contexts, view.player).bracket < LEGEND
      ? 'basics'
      : 'advanced';
  const weight = (seen: ObservedHabit): number =>
    seen.reading.cost *
    (seen.habit.tier === suitedTier ? RANK_WEIGHT : 1) *
    (seen.habit.tier === 'scoreboard' ? SYMPTOM_WEIGHT : 1) *
    (1 + RECURRENCE_WEIGHT * timesBefore(seen)) *
    (seen.habit.shape === 'count' && seen.reading.value === 1
      ? ONE_OFF_WEIGHT
      : 1);
  const clear = observed.filter(({reading}) => reading.present);

  const chosen = maxBy(clear, weight) ?? closestToWeakness(observed);
  if (!chosen) {
    return {kind: 'too_little_play', durationSec: view.match.durationSec};
  }
  const {habit, reading} = chosen;
  const before = timesBefore(chosen);
  return {
    ...evidenceOf(chosen),
    isClear: reading.present,
    recurrence:
      reading.present && before > 0
        ? {times: before + 1, games: earlier.length + 1}
        : null,
    target: nextTarget(habit, reading.value, reading.expected),
  };
}

/** For a game with no clear gap. A count of zero is no evidence, so it is never picked. */
function closestToWeakness(
  observed: ObservedHabit[],
): ObservedHabit | undefined {
  return maxBy(observed, ({habit, reading: {value, expected}}) =>
    habit.shape === 'amount'
      ? (expected + 1) / (value + 1)
      : value === 0
        ? -Infinity
        : (value + 1) / (expected + 1),
  );
}

export function evidenceOf({
  habit,
  observation: {value, scale, moments},
  reading,
}: ObservedHabit): HabitEvidence {
  return {kind: habit.kind, value, scale, moments, expected: reading.expected};
}
