import {at, sumBy} from '@gma/analysis';
import {type WinProbability} from '@gma/analysis/fitting';
import type {Game} from '../../fit/winProbability/games';

/** A match as read by a model and a baseline that never saw it. */
export interface Unseen {
  game: Game;
  chance: WinProbability;
  minutes: {timeSec: number; model: number; baseline: number}[];
}

export interface Score {
  matches: number;
  baseline: number;
  brier: number;
  /** The share by which the model's Brier score is below the baseline's. */
  gain: number;
  /** Half the width of the gain's 95% interval, with each match as one observation. */
  gainMargin: number;
  calibrationError: number;
  /** With every minute also read from Dire's side, so that one side's run of wins does not count. */
  sideBlindError: number;
}

const BINS = 10;

export function scoreOn(unseen: Unseen[]): Score {
  const errors = unseen.map(({game: {outcome}, minutes}) => ({
    model: sumBy(minutes, ({model}) => (model - outcome) ** 2),
    baseline: sumBy(minutes, ({baseline}) => (baseline - outcome) ** 2),
  }));
  const count = sumBy(unseen, ({minutes}) => minutes.length);
  const model = sumBy(errors, error => error.model);
  const baseline = sumBy(errors, error => error.baseline);
  const spread = Math.sqrt(
    sumBy(
      errors,
      error => (error.model - (error.baseline * model) / baseline) ** 2,
    ),
  );
  const excess = binsOf(unseen).map(bin => bin.predicted - bin.won);
  return {
    matches: unseen.length,
    baseline: baseline / count,
    brier: model / count,
    gain: 1 - model / baseline,
    gainMargin: (1.96 * spread) / baseline,
    calibrationError: sumBy(excess, Math.abs) / count,
    sideBlindError:
      sumBy(
        excess.map((own, bin) => own - at(excess, BINS - 1 - bin)),
        Math.abs,
      ) /
      (2 * count),
  };
}

/** Sums over the minutes in each tenth of Radiant's predicted chance. */
export function binsOf(
  unseen: Unseen[],
): {minutes: number; predicted: number; won: number}[] {
  const bins = Array.from({length: BINS}, () => ({
    minutes: 0,
    predicted: 0,
    won: 0,
  }));
  for (const {game, minutes} of unseen) {
    for (const {model} of minutes) {
      const bin = at(bins, Math.floor(model * BINS));
      bin.minutes++;
      bin.predicted += model;
      bin.won += game.outcome;
    }
  }
  return bins;
}
