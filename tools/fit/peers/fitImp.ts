import {at, resultOf, roundTo, sumBy} from '@gma/analysis';
import {Matrix, solve} from 'ml-matrix';
import {
  IMP_METRICS,
  IMP_SPREAD,
  meritOf,
  POSITIONS,
  peerComparisonsOf,
  unroundedImps,
  type Benchmarks,
  type ImpModel,
} from '@gma/analysis/fitting';
import type {RealLobby} from './lobbies';

/** Strong, because the metrics overlap and plain regression would reward little but tower damage. */
const RIDGE = 1;
/** The rest is split evenly: kills, damage and healing are a player's own work, while the result is the team's. */
const FITTED_SHARE = 0.5;

/** Weights are each position's ridge regression of the result on its comparisons. */
export function fitImp(
  lobbies: RealLobby[],
  benchmarks: Pick<Benchmarks, 'norms'>,
): ImpModel {
  const games = lobbies.map(lobby => ({
    ...lobby,
    comparisons: peerComparisonsOf(lobby.match, lobby.contexts, benchmarks),
  }));
  const unscaled = POSITIONS.map(position => {
    const players = games.flatMap(({match, contexts, comparisons}) =>
      contexts.flatMap((context, player) =>
        context.position === position
          ? {
              merits: IMP_METRICS.map(
                name => meritOf(at(comparisons, player), name) ?? 0,
              ),
              result: resultOf(match, player) === 'win' ? 1 : -1,
            }
          : [],
      ),
    );
    const merits = new Matrix(players.map(player => player.merits));
    const results = Matrix.columnVector(players.map(player => player.result));
    const slopes = solve(
      merits
        .transpose()
        .mmul(merits)
        .add(Matrix.eye(IMP_METRICS.length).mul(RIDGE * players.length)),
      merits.transpose().mmul(results),
    ).to1DArray();
    const total = sumBy(slopes, slope => Math.max(0, slope));
    const weights = slopes.map(slope =>
      roundTo(
        (FITTED_SHARE * Math.max(0, slope)) / total +
          (1 - FITTED_SHARE) / slopes.length,
        3,
      ),
    );
    return {weights, centre: 0, scale: 1};
  });
  const scores = games.flatMap(({contexts, comparisons}) =>
    unroundedImps(contexts, comparisons, unscaled).map((score, player) => ({
      score,
      position: at(contexts, player).position,
    })),
  );
  return unscaled.map(({weights}, column) => {
    const {mean, sd} = momentsOf(
      scores
        .filter(({position}) => position === column + 1)
        .map(({score}) => score),
    );
    return {
      weights,
      centre: roundTo(mean, 3),
      scale: roundTo(IMP_SPREAD / sd, 1),
    };
  });
}

export function momentsOf(values: number[]): {mean: number; sd: number} {
  const mean = sumBy(values, value => value) / values.length;
  const variance = sumBy(values, value => (value - mean) ** 2) / values.length;
  return {mean, sd: Math.sqrt(variance)};
}
