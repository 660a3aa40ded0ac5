import type {ObservedHabit} from '../habits/readings';
import {cameBackAtSec} from '../match/sides';
import type {PlayerView} from '../study/playerView';
import type {GameSummary} from '../studyMatch';
import {chooseHabit, type ChosenHabit} from './habitPlan';
import {leaksOf, type LeakFacts} from './leaks';

export type {HabitHeroes} from './habitHeroes';
export type {HeroAndSpell} from './habitSubjects';
export type {ChosenHabit, LeakFacts};

/** The habit to fix, and the other costs that have no single moment. */
export interface HabitFacts {
  chosen: ChosenHabit;
  leaks: LeakFacts[];
}

export function habitFactsOf(
  view: PlayerView,
  all: ObservedHabit[],
  earlierGames: readonly GameSummary[],
): HabitFacts {
  const observed = whilePlaying(view, all);
  const chosen = chooseHabit(view, observed, earlierGames);
  return {
    chosen,
    leaks: 'heroes' in chosen ? leaksOf(view, observed, chosen.kind) : [],
  };
}

/** Time away lowers every total and looks like missed fights, so a leaver who came back is judged on events outside it. */
function whilePlaying(
  {match, player}: PlayerView,
  observed: ObservedHabit[],
): ObservedHabit[] {
  const backSec = cameBackAtSec(match, player);
  const leftSec = match.timeline?.players[player]?.leftAtSec ?? 0;
  return backSec === null
    ? observed
    : observed.filter(
        ({habit, reading}) =>
          habit.shape === 'count' &&
          habit.kind !== 'missing_fights' &&
          reading.moments.every(
            timeSec => timeSec < leftSec || timeSec > backSec,
          ),
      );
}

/** The kinds of habit that the review criticises, so that it praises nothing like them. */
export function criticisedKinds({chosen, leaks}: HabitFacts): string[] {
  return [chosen.kind, ...leaks.map(leak => leak.kind)];
}
