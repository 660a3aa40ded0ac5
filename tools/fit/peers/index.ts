import {fitMetricNorms} from '@gma/analysis/fitting';
import type {RealMatch} from '../../data/realMatches';
import {fitImp} from './fitImp';
import {fittingLobbies} from './lobbies';
import {writeFitted} from '../writeFitted';

export function fitPeers(real: RealMatch[]): void {
  const lobbies = fittingLobbies(real);
  const benchmarks = fitMetricNorms(lobbies);
  writeFitted('benchmarks', benchmarks);
  writeFitted('imp', fitImp(lobbies, benchmarks));
}
