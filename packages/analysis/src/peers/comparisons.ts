import {at} from '../numbers';
import type {PeerContext} from './context';
import {expectationOf, raised, type Norm} from './norm';

/** From this many standard deviations, a figure is called better or worse than the peers'. */
export const NOTABLE_Z = 0.6;

export interface PeerComparison {
  value: number;
  /** The peers' mean. */
  expected: number;
  spread: number;
  /** Standard deviations above `expected`, whether or not more is better. */
  z: number;
  samples: number;
  /** What mostly set the scale: the table for this bracket, or the other players in the match. */
  basis: 'bracket' | 'lobby';
}

/** With this many players behind it, the table is trusted as much as the lobby. */
export const EVEN_TRUST_SAMPLES = 50;
/** The lobby always counts for this much, since a game with many kills raises the figures of all ten. */
const LEAST_LOBBY_SHARE = 0.35;
/** How far a lobby's true scale strays from the table's, as a variance of its log. */
const LOBBY_VARIANCE = 0.15;
/** Past two standard errors, a lobby is on another scale (an old patch, an odd mode), whatever the table holds. */
const SURPRISE_SQUARED = 4;
const LEAST_LOBBY_RATIO = 0.05;

/** Compares a whole lobby with its peers. A player's own value never moves their own expectation. */
export function comparisonsOf(
  norm: Norm,
  contexts: readonly PeerContext[],
  values: readonly (number | null)[],
): (PeerComparison | null)[] {
  const expectations = contexts.map(context => expectationOf(norm, context));
  // Each player's value over their mean estimates the lobby's scale, with precision (mean / spread)^2.
  let precision = 0;
  let weighted = 0;
  expectations.forEach(({mean, spread}, player) => {
    const value = values[player];
    if (value != null) {
      precision += (mean * mean) / (spread * spread);
      weighted += (mean * value) / (spread * spread);
    }
  });
  return expectations.map(({mean, spread, samples}, player) => {
    const value = values[player];
    if (value == null) {
      return null;
    }
    const others = precision - (mean * mean) / (spread * spread);
    const thinness = at(contexts, player).ranked
      ? EVEN_TRUST_SAMPLES / (EVEN_TRUST_SAMPLES + samples)
      : 1;
    let scale = 1;
    let surprise = 0;
    if (others > 1e-6) {
      const ratio = Math.max(
        LEAST_LOBBY_RATIO,
        (weighted - (mean * value) / (spread * spread)) / others,
      );
      // On the root scale, noise is the same size above and below the mean.
      const squaredErrors = 4 * (Math.sqrt(ratio) - 1) ** 2 * others;
      surprise = Math.max(0, 1 - SURPRISE_SQUARED / squaredErrors);
      const share =
        (LEAST_LOBBY_SHARE + (1 - LEAST_LOBBY_SHARE) * thinness) *
        (LOBBY_VARIANCE / (LOBBY_VARIANCE + 1 / others));
      scale = 1 + (ratio - 1) * (share + (1 - share) * surprise);
    }
    const expected = mean * scale;
    const scaledSpread = Math.max(
      norm.leastSpread ?? 0,
      spread * Math.sqrt(raised(scale, norm.power)),
    );
    return {
      value,
      expected,
      spread: scaledSpread,
      z: (value - expected) / scaledSpread,
      samples,
      basis: thinness > 0.5 || surprise > 0.5 ? 'lobby' : 'bracket',
    };
  });
}
