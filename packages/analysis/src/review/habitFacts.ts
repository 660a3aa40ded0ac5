import type {ObservedHabit} from '../habits/readings';
import type {PlayerView} from '../study/playerView';
import type {GameSummary} from '../studyMatch';
import {chooseHabit, type ChosenHabit} from './habitPlan';
import {leaksOf, type LeakFacts} from './leaks';

export type {HabitHeroes, HeroAndSpell} from './habitHeroes';
export type {ChosenHabit, LeakFacts};

/** The habit to fix, and the other costs that have no single moment. */
export interface HabitFacts {
  chosen: ChosenHabit;
  leaks: LeakFacts[];
}

export function habitFactsOf(
  view: PlayerView,
  observed: ObservedHabit[],
  earlierGames: readonly GameSummary[],
): HabitFacts {
  const chosen = chooseHabit(view, observed, earlierGames);
  return {
    chosen,
    leaks: 'heroes' in chosen ? leaksOf(view, observed, chosen.kind) : [],
  };
}

/** The kinds of habit that the review criticises, so that it praises nothing like them. */
export function criticisedKinds({chosen, leaks}: HabitFacts): string[] {
  return [chosen.kind, ...leaks.map(leak => leak.kind)];
}
