import {at, maxBy, roundTo, sumBy} from '../numbers';
import {POSITIONS} from '../position';
import type {PeerContext} from './context';
import {fitMeans, type Row} from './fitMeans';
import {
  groupOf,
  lengthOf,
  raised,
  TURBO_GROUP,
  type GroupNorm,
  type Norm,
  type PositionNorm,
} from './norm';
import {blended, priorWeight, significant} from './shrinkage';

export interface Observation {
  context: PeerContext;
  /** Never negative. */
  value: number;
}

export type Shape = 'count' | 'amount';

const POWERS: Record<Shape, number[]> = {count: [1, 1.5], amount: [1.5, 2]};
/** Variance over mean to the power, before anything is seen: Poisson, or a third of the mean. */
const FIRST_DISPERSION: Record<Shape, number> = {count: 1, amount: 0.1};
/** In players. Turbo varies more than the other modes, so it soon goes by its own spread. */
const TURBO_DISPERSION_PULL = 10;
const LEAST_COUNT_SPREAD = 0.5;
/** One freak game must not widen everybody's spread: this is five standard deviations. */
const MOST_SQUARED_Z = 25;

/** Fits a norm, or with `prior` moves that one as far as the new players outweigh it. */
export function fitNorm(
  observations: readonly Observation[],
  shape: Shape,
  prior?: Norm,
): Norm {
  const rows: Row[] = observations
    .filter(({value}) => Number.isFinite(value))
    .map(({context, value}) => ({
      heroId: context.heroId,
      column: context.position - 1,
      group: groupOf(context),
      length: lengthOf(context),
      rankLead: context.rankLead,
      value: Math.max(0, value),
      mean: 1,
    }));
  const {curves, heroes, leadSlope} = fitMeans(rows, prior);
  const power =
    prior?.power ??
    maxBy(POWERS[shape], candidate => likelihoodOf(rows, candidate)) ??
    1;
  const positions = POSITIONS.map((_, column): PositionNorm => {
    const own = rows.filter(row => row.column === column);
    const before = prior?.positions[column];
    const {levels, slope, bend} = at(curves, column);
    const pooled = blended(
      meanSquaredError(
        own,
        power,
        MOST_SQUARED_Z * meanSquaredError(own, power, Infinity),
      ),
      own.length,
      FIRST_DISPERSION[shape],
      own.length < 2 ? 1 : 1e-3,
    );
    const groups = levels.map((level, group): GroupNorm => {
      const members = own.filter(row => row.group === group);
      const {dispersion = pooled, samples = 0} = before?.groups[group] ?? {};
      return {
        level: significant(level),
        dispersion: significant(
          blended(
            meanSquaredError(members, power, MOST_SQUARED_Z * dispersion),
            members.length,
            dispersion,
            group === TURBO_GROUP && samples === 0
              ? TURBO_DISPERSION_PULL
              : 2 * priorWeight(samples),
          ),
        ),
        samples: samples + members.length,
      };
    });
    const medianZ = blended(
      medianZOf(own, groups, power),
      own.length,
      before?.medianZ ?? 0,
      priorWeight(sumBy(before?.groups ?? [], group => group.samples)),
    );
    return {
      groups,
      slope: roundTo(slope, 3),
      bend: roundTo(bend, 3),
      medianZ: roundTo(medianZ, 2),
    };
  });
  const norm = {power, leadSlope: roundTo(leadSlope, 3), positions, heroes};
  return shape === 'count' ? {...norm, leastSpread: LEAST_COUNT_SPREAD} : norm;
}

function meanSquaredError(rows: Row[], power: number, most: number): number {
  const total = sumBy(rows, ({value, mean}) =>
    Math.min(most, (value - mean) ** 2 / raised(mean, power)),
  );
  return total / (rows.length || 1);
}

/** The normal log-likelihood, up to a constant, of variance growing by this power. */
function likelihoodOf(rows: Row[], power: number): number {
  return -sumBy(POSITIONS, position => {
    const own = rows.filter(row => row.column === position - 1);
    const dispersion = meanSquaredError(own, power, Infinity) || 1;
    return sumBy(own, row => Math.log(dispersion * raised(row.mean, power)));
  });
}

function medianZOf(rows: Row[], groups: GroupNorm[], power: number): number {
  const scores = Float64Array.from(
    rows,
    ({value, mean, group}) =>
      (value - mean) /
      Math.sqrt(at(groups, group).dispersion * raised(mean, power)),
  ).sort();
  return scores[scores.length >> 1] ?? 0;
}
