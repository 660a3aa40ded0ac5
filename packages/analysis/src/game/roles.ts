import type {Position} from '@gma/contract';

const ROLE_NAMES = {
  1: 'carry',
  2: 'mid',
  3: 'offlaner',
  4: 'soft support',
  5: 'hard support',
} as const;

export function roleName(position: Position): string {
  return ROLE_NAMES[position];
}

export function isSupport(position: Position): boolean {
  return position >= 4;
}
