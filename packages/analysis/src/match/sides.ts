import type {Result, Side} from '@gma/contract';
import type {Match} from './types';

/** Valve's `player_slot` of each player index. */
export const SLOTS: readonly number[] = [
  0, 1, 2, 3, 4, 128, 129, 130, 131, 132,
];

const TEAMS = {radiant: [0, 1, 2, 3, 4], dire: [5, 6, 7, 8, 9]} as const;

export function sideOf(player: number): Side {
  return player < 5 ? 'radiant' : 'dire';
}

export function otherSide(side: Side): Side {
  return side === 'radiant' ? 'dire' : 'radiant';
}

/** The player indexes of one side. */
export function teamOf(side: Side): readonly number[] {
  return TEAMS[side];
}

export function resultFor(match: Match, side: Side): Result | null {
  if (match.winner === null) {
    return null;
  }
  return match.winner === side ? 'win' : 'loss';
}

export function resultOf(match: Match, player: number): Result | null {
  return resultFor(match, sideOf(player));
}

export function hasAbandon(match: Match): boolean {
  return match.players.some(line => line.abandoned);
}

/** A whole team stayed away, as when a league enters a default as a game. */
export function isWalkover({players}: Match): boolean {
  return Object.values(TEAMS).some(team =>
    team.every(player => players[player]?.xpm === 0),
  );
}
