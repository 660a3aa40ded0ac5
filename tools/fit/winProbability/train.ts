import {holds} from '@gma/analysis';
import {chanceOfLogit, type Coefficients} from '@gma/analysis/fitting';
import {fitBounties} from './bounties';
import {coefficientsOf, problemOf, rowsOf} from './design';
import type {Game} from './games';
import {fitLogistic, scoreOf, type Row} from './regression';

/** Not a whole number of minutes, so that the rows fall at every distance from a sample. */
const ROW_GAP_SEC = 113;
const FIRST_ROW_SEC = -30;
/** How much of a row's target comes from further ahead than the next row: the lambda of TD(lambda). */
const LOOK_AHEAD = 0.85;
const CALMING_PASSES = 2;

export function train(all: Game[]): Coefficients {
  const games = all.filter(
    ({match, timeline}) =>
      holds(timeline, 'kills') &&
      match.queue !== 'turbo' &&
      match.players.every(line => line.xpm > 0),
  );
  const bounties = fitBounties(games);
  const rowsByGame = games.map(game => rowsOf(game, rowTimes(game), bounties));
  let weights = fitLogistic(problemOf(rowsByGame.flat()));
  for (let pass = 0; pass < CALMING_PASSES; pass++) {
    const earlier = weights;
    weights = fitLogistic(
      problemOf(rowsByGame.flatMap(rows => withCalmerTargets(rows, earlier))),
      earlier,
    );
  }
  return coefficientsOf(weights, bounties);
}

function rowTimes({match}: Game): number[] {
  const times: number[] = [];
  for (
    let timeSec = FIRST_ROW_SEC + (match.id % ROW_GAP_SEC);
    timeSec <= match.durationSec;
    timeSec += ROW_GAP_SEC
  ) {
    times.push(timeSec);
  }
  return times;
}

/** The result says little about minute 5. Blending in the previous fit's chances for later minutes lowers the noise and keeps the mean. */
function withCalmerTargets(rows: Row[], weights: number[]): Row[] {
  let ahead: number | undefined;
  return rows.toReversed().map(row => {
    const target = ahead ?? row.target;
    ahead =
      LOOK_AHEAD * target +
      (1 - LOOK_AHEAD) * chanceOfLogit(scoreOf(row, weights));
    return {...row, target};
  });
}
