import {meanBy} from '@gma/analysis';
import type {RealMatch} from '../../data/realMatches';
import {historiesOf} from '../../fit/habits/histories';
import {trialsOf, type Trial} from './trials';

const LEAST_STILL_WORSE = 0.72;
const LEAST_FOR_AMATEURS = 0.62;
const MOST_FOR_DEATHS = 0.1;
const MOST_FOR_ONE_FOCUS = 0.2;

function share(
  trials: Trial[],
  value: (trial: Trial) => boolean | number,
): string {
  return `${(100 * meanBy(trials, trial => Number(value(trial)))).toFixed(1)}%`;
}

function summaryOf(trials: Trial[]): Record<string, string | number> {
  return {
    trials: trials.length,
    'still worse': share(trials, trial => trial.isStillWorse),
    'of gaps': share(
      trials.filter(trial => trial.isGap),
      trial => trial.isStillWorse,
    ),
    'no gap': share(trials, trial => !trial.isGap),
    'any habit': share(trials, trial => trial.chance),
    'points a game': meanBy(trials, trial => trial.costAfter).toFixed(2),
    'goal met': share(trials, trial => trial.isGoalMet),
    'week met': share(trials, trial => trial.isWeekMet),
  };
}

export function evaluateFocus(real: RealMatch[]): boolean {
  return reportTrials(trialsOf(historiesOf(real)));
}

export function reportTrials(trials: Trial[]): boolean {
  const first = trials.filter(trial => trial.isFirst);
  const amateurs = (some: Trial[]): Trial[] =>
    some.filter(trial => trial.isAmateur);
  console.log('The focus picked from 20 games, in the next 20:');
  console.table({
    'First 40 games': summaryOf(first),
    'First 40, amateurs': summaryOf(amateurs(first)),
    'Every 20 games': summaryOf(trials),
    'Every 20, amateurs': summaryOf(amateurs(trials)),
  });

  const kinds = [...new Set(first.map(trial => trial.kind))]
    .map(kind => ({kind, count: first.filter(t => t.kind === kind).length}))
    .sort((a, b) => b.count - a.count);
  console.log(
    `Share of players: ${kinds.map(({kind}) => `${kind} ${share(first, trial => trial.kind === kind)}`).join(', ')}`,
  );
  const withReplays = first.filter(trial => trial.hasReplays);
  const isDeaths = (trial: Trial): boolean => trial.kind === 'dying_often';
  console.log(
    `Plain deaths, of the ${withReplays.length} players with replays: ${share(withReplays, isDeaths)}`,
  );
  const stillWorse = (some: Trial[]): number =>
    meanBy(some, trial => Number(trial.isStillWorse));
  return (
    stillWorse(first) >= LEAST_STILL_WORSE &&
    stillWorse(amateurs(trials)) >= LEAST_FOR_AMATEURS &&
    withReplays.filter(isDeaths).length <
      MOST_FOR_DEATHS * withReplays.length &&
    kinds.every(({count}) => count <= MOST_FOR_ONE_FOCUS * first.length)
  );
}
