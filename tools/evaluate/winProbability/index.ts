import {at, sumBy, holds} from '@gma/analysis';
import {winModelOf} from '@gma/analysis/fitting';
import type {RealMatch} from '../../data/realMatches';
import {gamesOf, type Game} from '../../fit/winProbability/games';
import {train} from '../../fit/winProbability/train';
import {fitBaseline} from './baseline';
import {loneDeaths, stepsAtSamples} from './moments';
import {binsOf, scoreOn, type Unseen} from './scores';

const FOLDS = 10;
const LEAST_GAIN = 0.05;
const MAX_CALIBRATION_ERROR = 0.015;
/** Patch 7.40 came out then. */
const LATER_PATCH_FROM = Date.UTC(2025, 11, 16) / 1000;
const PHASES = [
  ['before 10:00', -Infinity, 600],
  ['10:00 to 20:00', 600, 1200],
  ['20:00 to 35:00', 1200, 2100],
  ['from 35:00', 2100, Infinity],
] as const;

const percent = (share: number): string => `${(100 * share).toFixed(2)}%`;
const isLater = ({match}: Game): boolean => match.startedAt >= LATER_PATCH_FROM;

/** Prints the figures, and says whether the targets are met. */
export function evaluateWinProbability(real: RealMatch[]): boolean {
  const games = gamesOf(real);
  const unseen = Array.from({length: FOLDS}, (_, fold) =>
    holdOut(games, (__, index) => index % FOLDS === fold),
  ).flat();
  const later = holdOut(games, isLater);

  console.log(
    `\nWin probability at every whole minute, ${FOLDS}-fold by match`,
  );
  printScores({
    all: unseen,
    'amateur league': ofKind(unseen, 'amateur'),
    'public games': ofKind(unseen, 'pub'),
    'pro games': ofKind(unseen, 'pro'),
    '7.40 and later': unseen.filter(({game}) => isLater(game)),
    ...Object.fromEntries(
      PHASES.map(([name, fromSec, toSec]) => [
        name,
        during(unseen, fromSec, toSec),
      ]),
    ),
  });
  console.log('Fitted on patches before 7.40, judged on the later ones');
  printScores({all: later, 'amateur league': ofKind(later, 'amateur')});
  printCalibration(unseen);
  printMoments(unseen.filter(({game}) => holds(game.timeline, 'kills')));

  const {gain, calibrationError} = scoreOn(unseen);
  console.log(
    `Brier ${percent(gain)} below the baseline (target: at least ${percent(LEAST_GAIN)})`,
  );
  console.log(
    `Calibration error ${percent(calibrationError)} (target: at most ${percent(MAX_CALIBRATION_ERROR)})`,
  );
  return gain >= LEAST_GAIN && calibrationError <= MAX_CALIBRATION_ERROR;
}

function holdOut(
  games: Game[],
  isHeld: (game: Game, index: number) => boolean,
): Unseen[] {
  const seen = games.filter((game, index) => !isHeld(game, index));
  const model = winModelOf(train(seen));
  const baseline = fitBaseline(seen);
  return games.filter(isHeld).map(game => {
    const {match, timeline} = game;
    const chance = model(match, timeline);
    return {
      game,
      chance,
      minutes: timeline.sampleTimes.map((timeSec, sample) => ({
        timeSec,
        model: chance.at(timeSec),
        baseline: baseline(game, sample),
      })),
    };
  });
}

function ofKind(unseen: Unseen[], kind: Game['kind']): Unseen[] {
  return unseen.filter(({game}) => game.kind === kind);
}

function during(unseen: Unseen[], fromSec: number, toSec: number): Unseen[] {
  return unseen
    .map(one => ({
      ...one,
      minutes: one.minutes.filter(
        ({timeSec}) => timeSec >= fromSec && timeSec < toSec,
      ),
    }))
    .filter(({minutes}) => minutes.length > 0);
}

function printScores(groups: Record<string, Unseen[]>): void {
  console.table(
    Object.entries(groups).map(([group, unseen]) => {
      const score = scoreOn(unseen);
      return {
        group,
        matches: score.matches,
        baseline: score.baseline.toFixed(4),
        model: score.brier.toFixed(4),
        'below baseline': `${percent(score.gain)} ± ${percent(score.gainMargin)}`,
        'calibration error': percent(score.calibrationError),
        'side-blind': percent(score.sideBlindError),
      };
    }),
  );
}

function printCalibration(unseen: Unseen[]): void {
  console.log("Radiant's predicted chance and real win rate");
  const amateur = binsOf(ofKind(unseen, 'amateur'));
  console.table(
    binsOf(unseen).map(({minutes, predicted, won}, bin) => ({
      minutes,
      predicted: percent(predicted / minutes),
      won: percent(won / minutes),
      'won, amateur league': percent(
        at(amateur, bin).won / at(amateur, bin).minutes,
      ),
    })),
  );
}

function printMoments(unseen: Unseen[]): void {
  console.log('The cost of a death with no other within 30 s');
  console.table(
    PHASES.map(([phase, fromSec, toSec]) => {
      const {count, charged, real} = loneDeaths(unseen, fromSec, toSec);
      return {
        phase,
        deaths: count,
        charged: percent(charged),
        'seen in results': percent(real),
      };
    }),
  );
  const steps = stepsAtSamples(unseen);
  const sizes = steps.map(Math.abs).sort((a, b) => a - b);
  const drift = sumBy(steps, step => step) / steps.length;
  const quantile = (share: number): string =>
    percent(at(sizes, Math.floor(share * steps.length)));
  console.log(
    `Step at a new sample: median ${quantile(0.5)}, 95th percentile ${quantile(0.95)}, mean towards the leader ${percent(drift)}`,
  );
}
