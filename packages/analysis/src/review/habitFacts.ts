import type {ReviewContent} from '@gma/contract';
import type {ObservedHabit} from '../habits/readings';
import type {PlayerView} from '../study/playerView';
import type {GameSummary} from '../study/studyMatch';
import {chooseHabit} from './habitPlan';
import {leaksOf} from './leaks';

/** The habit to fix, and the other costs that have no single moment. */
export type HabitFacts = Pick<
  ReviewContent,
  'leaks' | 'habitKind' | 'habitPlan' | 'habit'
>;

export function habitFactsOf(
  view: PlayerView,
  observed: ObservedHabit[],
  earlierGames: readonly GameSummary[],
): HabitFacts {
  const chosen = chooseHabit(view, observed, earlierGames);
  return {leaks: leaksOf(view, observed, chosen.habitKind), ...chosen};
}

/** The kinds of habit that the review criticises, so that it praises nothing like them. */
export function criticisedKinds({habitKind, leaks}: HabitFacts): string[] {
  return [habitKind, ...leaks.map(leak => leak.kind)];
}
