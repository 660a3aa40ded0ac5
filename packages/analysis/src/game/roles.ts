import type {Position} from '@gma/contract';

export function isSupport(position: Position): boolean {
  return position >= 4;
}
