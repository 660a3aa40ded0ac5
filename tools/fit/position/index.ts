import type {RealMatch} from '../../data/realMatches';
import {writeFitted} from '../writeFitted';
import {labelledTeams, trainPositionModel} from './trainPositionModel';

export function fitPosition(real: RealMatch[]): void {
  writeFitted('position', trainPositionModel(labelledTeams(real)));
}
