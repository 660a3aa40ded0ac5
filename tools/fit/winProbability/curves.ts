import {Matrix} from 'ml-matrix';
import {roundTo} from '@gma/analysis';
import {KNOT_MINUTES} from '@gma/analysis/fitting';
import type {Row} from './regression';

export const KNOTS = KNOT_MINUTES.length;

/** Collects one row. A curve takes one column for each knot. */
export class RowBuilder {
  private readonly columns: number[] = [];
  private readonly values: number[] = [];

  add(column: number, value: number): void {
    if (value !== 0) {
      this.columns.push(column);
      this.values.push(value);
    }
  }

  addToCurve(curve: number, position: number, value: number): void {
    const knot = Math.floor(position);
    this.add(curve * KNOTS + knot, value * (1 - position + knot));
    this.add(curve * KNOTS + knot + 1, value * (position - knot));
  }

  build(target: number): Row {
    return {
      columns: Uint16Array.from(this.columns),
      values: Float32Array.from(this.values),
      target,
    };
  }
}

/** A ridge on each weight, and a pull between the neighbouring knots of the leading curves. */
export function smoothPenalty(
  ridges: number[],
  curves: number,
  stiffness: number,
): Matrix {
  const penalty = Matrix.diag(ridges);
  for (let column = 0; column < curves * KNOTS; column++) {
    if (column % KNOTS > 0) {
      for (const [a, b] of [
        [column, column - 1],
        [column - 1, column],
      ] as const) {
        penalty.set(a, a, penalty.get(a, a) + stiffness);
        penalty.set(a, b, -stiffness);
      }
    }
  }
  return penalty;
}

export function namedCurves<Name extends string>(
  names: readonly Name[],
  weights: number[],
  decimals: number,
): Record<Name, number[]> {
  return Object.fromEntries(
    names.map((name, curve) => [
      name,
      weights
        .slice(curve * KNOTS, (curve + 1) * KNOTS)
        .map(weight => roundTo(weight, decimals)),
    ]),
  ) as Record<Name, number[]>;
}
