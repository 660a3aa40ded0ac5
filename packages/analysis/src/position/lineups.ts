import type {Position} from '@gma/contract';
import {at} from '../numbers';

export const POSITIONS: readonly Position[] = [1, 2, 3, 4, 5];

/** How well each of a team's five players fits each position, at `fitIndex`. */
export type TeamFit = Float64Array;

export function emptyFit(): TeamFit {
  return new Float64Array(25);
}

export function fitIndex(member: number, position: Position): number {
  return member * 5 + position - 1;
}

function orderings(rest: readonly Position[]): Position[][] {
  return rest.length === 0
    ? [[]]
    : rest.flatMap(first =>
        orderings(rest.filter(other => other !== first)).map(tail => [
          first,
          ...tail,
        ]),
      );
}

/** All 120 ways to give five players one position each. */
export const LINEUPS: readonly (readonly Position[])[] = orderings(POSITIONS);

export function lineupScore(fit: TeamFit, lineup: readonly Position[]): number {
  let score = 0;
  for (let member = 0; member < 5; member++) {
    score += fit[fitIndex(member, lineup[member] ?? 1)] ?? 0;
  }
  return score;
}

export function bestLineup(fit: TeamFit): readonly Position[] {
  let best = at(LINEUPS, 0);
  let highest = -Infinity;
  for (const lineup of LINEUPS) {
    const score = lineupScore(fit, lineup);
    if (score > highest) {
      best = lineup;
      highest = score;
    }
  }
  return best;
}
