import {at, sumBy} from '@gma/analysis';
import {uniformFloat32} from 'pure-rand/distribution/uniformFloat32';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

/** Neighbouring seeds give alike numbers until the generator has turned over this often. */
const WARM_UP_ROLLS = 16;

/** Seeded chance: the same seed always gives the same rolls. */
export class Dice {
  readonly #generator;

  constructor(seed: number) {
    this.#generator = xoroshiro128plus(Math.imul(seed, 0x9e3779b1));
    for (let roll = 0; roll < WARM_UP_ROLLS; roll++) {
      this.#generator.next();
    }
  }

  between(low: number, high: number): number {
    return low + (high - low) * uniformFloat32(this.#generator);
  }

  /** Both ends included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  /** Bell-shaped, and never further from the middle than `reach`. */
  around(middle: number, reach: number): number {
    return middle + this.between(0, reach) - this.between(0, reach);
  }

  chance(p: number): boolean {
    return this.between(0, 1) < p;
  }

  /** Undefined only for an empty list. */
  pick<T>(
    list: readonly T[],
    weight: (entry: T) => number = () => 1,
  ): T | undefined {
    let left = this.between(0, sumBy(list, weight));
    return list.find(entry => (left -= weight(entry)) <= 0) ?? list.at(-1);
  }

  /** As `pick`, from a list that is never empty. */
  one<T>(list: readonly T[], weight?: (entry: T) => number): T {
    return this.pick(list, weight) ?? at(list, 0);
  }

  /** Whole shares that add up to `total`, roughly in proportion to the weights. */
  split(total: number, weights: readonly number[]): number[] {
    const drawn = weights.map(weight => weight * this.around(1, 0.6));
    let weightLeft = sumBy(drawn, weight => weight);
    let left = total;
    return drawn.map(weight => {
      const share =
        left > 0 ? Math.min(left, Math.round((left * weight) / weightLeft)) : 0;
      weightLeft -= weight;
      left -= share;
      return share;
    });
  }

  shuffled<T>(list: readonly T[]): T[] {
    const left = [...list];
    return list.map(() =>
      at(left.splice(this.whole(0, left.length - 1), 1), 0),
    );
  }
}
