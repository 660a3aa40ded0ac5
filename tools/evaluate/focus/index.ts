import type {RealMatch} from '../../data/realMatches';

export function evaluateFocus(_real: RealMatch[]): boolean {
  return false;
}
