import type {RealMatch} from '../../data/realMatches';
import {writeFitted} from '../writeFitted';
import {gamesOf} from './games';
import {train} from './train';

export function fitWinProbability(real: RealMatch[]): void {
  writeFitted('winProbability', train(gamesOf(real)));
}
