import type {Position} from '@gma/contract';
import fitted from '../fitted/winProbability.json';
import {at} from '../numbers';
import {lateGameWeight, midGameWeight} from './clock';
import {surplusGold, type Coefficients} from './model';
import {USUAL_SHARES} from './shipped';

const {heroes, patchPeaks}: Coefficients = fitted;

/** The log-odds that a hero adds to its team at a minute, with its position's usual farm. 0 for an unknown hero. */
export function heroEdgeAt(
  heroId: number,
  position: Position,
  minute: number,
  patch: string | null,
): number {
  const terms = heroes[heroId];
  if (!terms) {
    return 0;
  }
  const share = at(USUAL_SHARES, position - 1);
  const patchPeak = patchPeaks[patch ?? '']?.[heroId] ?? 0;
  return (
    terms.strength +
    terms.scaling * lateGameWeight(minute) +
    (terms.peak + patchPeak) * midGameWeight(minute) +
    (terms.gold + terms.xp) * (share - 1) +
    terms.rich * surplusGold(share)
  );
}
