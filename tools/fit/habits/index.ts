import {
  fitNorm,
  HABITS,
  observeHabits,
  roundTo,
  studyMatch,
  type Habit,
  type HabitTables,
  type MatchStudy,
  type Norm,
} from '@gma/analysis';
import type {RealMatch} from '../../data/realMatches';
import {fittingLobbies} from '../peers/lobbies';
import {writeFitted} from '../writeFitted';
import {historiesOf} from './histories';
import {fitSpreads} from './spreads';

/** How often peers do each thing that has no benchmark, how often each habit shows by position, and how much of it is luck. */
export function fitHabits(real: RealMatch[]): void {
  const lobbies = fittingLobbies(real);
  const studies = lobbies.map(({match, contexts}) => ({
    ...studyMatch(match),
    contexts,
  }));
  const norms = Object.fromEntries(
    HABITS.filter(habit => !habit.metric || habit.hasOwnPeers).map(habit => [
      habit.kind,
      normOf(habit, studies),
    ]),
  );
  // With the norms just fitted: the shipped ones are older, and lack a new habit.
  const histories = historiesOf(lobbies, match => {
    const study = studyMatch(match);
    return {...study, habits: observeHabits(study, study.views, norms)};
  });
  const tables: HabitTables = {
    norms,
    rates: ratesOf(studies, norms),
    spreads: fitSpreads(histories),
  };
  writeFitted('habits', tables);
}

function normOf(habit: Habit, studies: MatchStudy[]): Norm {
  const observations = studies.flatMap(({views, contexts}) =>
    contexts.flatMap((context, player) => {
      const seen = views[player] && habit.observe(views[player]);
      return seen ? {context, value: seen.value / seen.scale} : [];
    }),
  );
  return fitNorm(observations, habit.shape);
}

function ratesOf(
  studies: MatchStudy[],
  norms: HabitTables['norms'],
): HabitTables['rates'] {
  const shown = studies.flatMap(study =>
    observeHabits(study, study.views, norms).flatMap((observed, player) =>
      observed.map(({habit, reading}) => ({
        habit,
        position: study.positions[player],
        present: reading.present,
      })),
    ),
  );
  return Object.fromEntries(
    HABITS.map(habit => {
      const games = shown.filter(game => game.habit === habit);
      const rates = [1, 2, 3, 4, 5].map(position => {
        const played = games.filter(game => game.position === position);
        return roundTo(
          played.filter(game => game.present).length /
            Math.max(1, played.length),
          3,
        );
      });
      return [habit.kind, rates];
    }),
  );
}
