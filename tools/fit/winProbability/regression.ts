import {CholeskyDecomposition, Matrix} from 'ml-matrix';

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
  /** Weights before this index may not be negative. */
  nonNegative: number;
}

const MAX_STEPS = 12;
const SETTLED = 2e-3;
/** The curvature only steers the steps, so a part of the rows gives the same answer sooner. */
const CURVATURE_ROWS = 60_000;

export function sigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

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
  const zero = new Array<number>(problem.penalty.rows).fill(0);
  return newtonStep(
    problem,
    zero,
    score => score,
    () => 1,
    1,
  );
}

export function fitLogistic(
  problem: Problem,
  start = new Array<number>(problem.penalty.rows).fill(0),
): number[] {
  const stride = Math.ceil(problem.rows.length / CURVATURE_ROWS);
  let weights = start;
  for (let step = 0; step < MAX_STEPS; step++) {
    const previous = weights;
    weights = newtonStep(
      problem,
      previous,
      sigmoid,
      chance => chance * (1 - chance),
      stride,
    );
    if (
      weights.every(
        (weight, index) => Math.abs(weight - (previous[index] ?? 0)) < SETTLED,
      )
    ) {
      break;
    }
  }
  return weights;
}

function newtonStep(
  {rows, penalty, nonNegative}: Problem,
  weights: number[],
  predict: (score: number) => number,
  slopeAt: (prediction: number) => number,
  stride: number,
): number[] {
  const size = weights.length;
  const pull = new Float64Array(size);
  const half = new Float64Array(size * size);
  rows.forEach((row, index) => {
    const {columns, values, target} = row;
    const prediction = predict(scoreOf(row, weights));
    const slope = index % stride === 0 ? stride * slopeAt(prediction) : 0;
    for (let a = 0; a < columns.length; a++) {
      const column = columns[a] ?? 0;
      const value = values[a] ?? 0;
      pull[column] = (pull[column] ?? 0) + value * (target - prediction);
      for (let b = 0; slope > 0 && b <= a; b++) {
        const cell = column * size + (columns[b] ?? 0);
        half[cell] =
          (half[cell] ?? 0) +
          slope * value * (values[b] ?? 0) * (a === b ? 0.5 : 1);
      }
    }
  });
  const halves = Matrix.from1DArray(size, size, half);
  const curvature = halves.add(halves.transpose());
  const right = curvature
    .mmul(Matrix.columnVector(weights))
    .add(Matrix.columnVector(pull));
  return solveBounded(curvature.add(penalty), right, nonNegative);
}

/** Minimises w'Aw / 2 - b'w with the first weights at or above zero, having eliminated the free ones. */
function solveBounded(a: Matrix, b: Matrix, bounded: number): number[] {
  const last = a.rows - 1;
  if (bounded === 0) {
    return new CholeskyDecomposition(a).solve(b).to1DArray();
  }
  if (bounded > last) {
    return descend(a, b);
  }
  const coupling = a.subMatrix(0, bounded - 1, bounded, last);
  const free = new CholeskyDecomposition(
    a.subMatrix(bounded, last, bounded, last),
  );
  const response = free.solve(coupling.transpose());
  const alone = free.solve(b.subMatrix(bounded, last, 0, 0));
  const head = descend(
    a.subMatrix(0, bounded - 1, 0, bounded - 1).sub(coupling.mmul(response)),
    b.subMatrix(0, bounded - 1, 0, 0).sub(coupling.mmul(alone)),
  );
  return [
    ...head,
    ...alone.sub(response.mmul(Matrix.columnVector(head))).to1DArray(),
  ];
}

/** Coordinate descent, which holds each weight at or above zero. */
function descend(a: Matrix, b: Matrix): number[] {
  const rows = a.to2DArray();
  const weights = new Float64Array(a.rows);
  for (
    let sweep = 0, moved = Infinity;
    sweep < 20_000 && moved > 1e-6;
    sweep++
  ) {
    moved = 0;
    rows.forEach((row, index) => {
      let slope = -b.get(index, 0);
      for (let column = 0; column < row.length; column++) {
        slope += (row[column] ?? 0) * (weights[column] ?? 0);
      }
      const previous = weights[index] ?? 0;
      const next = Math.max(0, previous - slope / a.get(index, index));
      weights[index] = next;
      moved = Math.max(moved, Math.abs(next - previous));
    });
  }
  return [...weights];
}
