import type {RealMatch} from '../../data/realMatches';

export function evaluateChat(_real: RealMatch[]): boolean {
  return false;
}
