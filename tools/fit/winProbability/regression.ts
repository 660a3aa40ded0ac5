import {CholeskyDecomposition, Matrix} from 'ml-matrix';
import {chanceOfLogit} from '@gma/analysis/fitting';

/** One observation. Columns may repeat and come in any order. */
export interface Row {
  columns: Uint16Array;
  values: Float32Array;
  target: number;
}

export interface Problem {
  rows: readonly Row[];
  /** The matrix P of the penalty w'Pw / 2. Its size is the number of weights. */
  penalty: Matrix;
  /** The least that each of the first weights may be. The rest are free. */
  floors: readonly number[];
}

const MAX_STEPS = 24;
const SETTLED = 1e-3;
/** The curvature only steers the steps, so a stale one from a part of the rows gives the same answer sooner. */
const STEPS_PER_CURVATURE = 4;
const CURVATURE_ROWS = 40_000;
const MAX_SWEEPS = 20_000;

export function scoreOf(
  {columns, values}: Row,
  weights: ArrayLike<number>,
): number {
  let score = 0;
  for (let entry = 0; entry < columns.length; entry++) {
    score += (values[entry] ?? 0) * (weights[columns[entry] ?? 0] ?? 0);
  }
  return score;
}

export function fitLinear(problem: Problem): number[] {
  const step = stepperOf(problem, 1, () => 1);
  return step(zerosOf(problem), score => score);
}

export function fitLogistic(
  problem: Problem,
  start = zerosOf(problem),
): number[] {
  const stride = Math.ceil(problem.rows.length / CURVATURE_ROWS);
  let weights = start;
  for (let steps = 0; steps < MAX_STEPS; steps += STEPS_PER_CURVATURE) {
    const step = stepperOf(problem, stride, row => {
      const chance = chanceOfLogit(scoreOf(row, weights));
      return chance * (1 - chance);
    });
    for (let repeat = 0; repeat < STEPS_PER_CURVATURE; repeat++) {
      const previous = weights;
      weights = step(previous, chanceOfLogit);
      if (
        weights.every(
          (weight, index) =>
            Math.abs(weight - (previous[index] ?? 0)) < SETTLED,
        )
      ) {
        return weights;
      }
    }
  }
  throw new Error(`The logistic fit did not settle in ${MAX_STEPS} steps.`);
}

function zerosOf({penalty}: Problem): number[] {
  return new Array<number>(penalty.rows).fill(0);
}

/** Newton steps that share one curvature. */
function stepperOf(
  {rows, penalty, floors}: Problem,
  stride: number,
  slopeOf: (row: Row) => number,
): (weights: number[], predict: (score: number) => number) => number[] {
  const curvature = curvatureOf(
    rows.filter((_, index) => index % stride === 0),
    penalty.rows,
    slopeOf,
  ).mul(stride);
  const solve = boundedSolver(Matrix.add(curvature, penalty), floors);
  return (weights, predict) => {
    const pull = new Float64Array(weights.length);
    for (const row of rows) {
      const {columns, values, target} = row;
      const error = target - predict(scoreOf(row, weights));
      for (let entry = 0; entry < columns.length; entry++) {
        const column = columns[entry] ?? 0;
        pull[column] = (pull[column] ?? 0) + (values[entry] ?? 0) * error;
      }
    }
    return solve(
      curvature
        .mmul(Matrix.columnVector(weights))
        .add(Matrix.columnVector(pull)),
    );
  };
}

function curvatureOf(
  rows: readonly Row[],
  size: number,
  slopeOf: (row: Row) => number,
): Matrix {
  const half = new Float64Array(size * size);
  for (const row of rows) {
    const {columns, values} = row;
    const slope = slopeOf(row);
    for (let a = 0; a < columns.length; a++) {
      const offset = (columns[a] ?? 0) * size;
      const scale = slope * (values[a] ?? 0);
      for (let b = 0; b <= a; b++) {
        const cell = offset + (columns[b] ?? 0);
        half[cell] =
          (half[cell] ?? 0) + scale * (values[b] ?? 0) * (a === b ? 0.5 : 1);
      }
    }
  }
  const halves = Matrix.from1DArray(size, size, half);
  return halves.add(halves.transpose());
}

/** Minimises w'Aw / 2 - b'w above the floors, having eliminated the free weights. */
function boundedSolver(
  a: Matrix,
  floors: readonly number[],
): (b: Matrix) => number[] {
  const last = a.rows - 1;
  const bounded = floors.length;
  if (bounded > last) {
    return b => descend(a, b, floors);
  }
  const free = new CholeskyDecomposition(
    a.subMatrix(bounded, last, bounded, last),
  );
  if (bounded === 0) {
    return b => free.solve(b).to1DArray();
  }
  const coupling = a.subMatrix(0, bounded - 1, bounded, last);
  const response = free.solve(coupling.transpose());
  const reduced = a
    .subMatrix(0, bounded - 1, 0, bounded - 1)
    .sub(coupling.mmul(response));
  return b => {
    const alone = free.solve(b.subMatrix(bounded, last, 0, 0));
    const head = descend(
      reduced,
      b.subMatrix(0, bounded - 1, 0, 0).sub(coupling.mmul(alone)),
      floors,
    );
    return [
      ...head,
      ...alone.sub(response.mmul(Matrix.columnVector(head))).to1DArray(),
    ];
  };
}

/** Coordinate descent, which holds each weight at or above its floor. */
function descend(a: Matrix, b: Matrix, floors: readonly number[]): number[] {
  const rows = a.to2DArray();
  const weights = Float64Array.from(floors);
  for (
    let sweep = 0, moved = Infinity;
    sweep < MAX_SWEEPS && moved > 1e-7;
    sweep++
  ) {
    moved = 0;
    rows.forEach((row, index) => {
      let slope = -b.get(index, 0);
      for (let column = 0; column < row.length; column++) {
        slope += (row[column] ?? 0) * (weights[column] ?? 0);
      }
      const previous = weights[index] ?? 0;
      const next = Math.max(
        floors[index] ?? 0,
        previous - slope / a.get(index, index),
      );
      weights[index] = next;
      moved = Math.max(moved, Math.abs(next - previous));
    });
  }
  return [...weights];
}
