import type {Position} from '@gma/contract';
import type {Match} from '../match/types';
import {at} from '../numbers';

/** All that decides who a player's peers are. */
export interface PeerContext {
  heroId: number;
  position: Position;
  /** The player's, else the lobby's, else the middle of the ladder. */
  bracket: number;
  /** False when nobody in the lobby has a known rank, so that `bracket` is a guess and must not be named. */
  ranked: boolean;
  durationSec: number;
  turbo: boolean;
}

export const ARCHON = 4;

/** `knownBrackets` is by player index, and fills in where the match has no rank. */
export function peerContextsOf(
  match: Match,
  positions: readonly Position[],
  knownBrackets: readonly (number | null | undefined)[] = [],
): PeerContext[] {
  const brackets = match.players.map(
    (line, player) => line.bracket ?? knownBrackets[player] ?? null,
  );
  const lobby = middleBracket(brackets);
  return match.players.map((line, player) => ({
    heroId: line.heroId,
    position: at(positions, player),
    bracket: brackets[player] ?? lobby ?? ARCHON,
    ranked: lobby !== null,
    durationSec: match.durationSec,
    turbo: match.queue === 'turbo',
  }));
}

export function middleBracket(
  brackets: readonly (number | null)[],
): number | null {
  const known = brackets
    .filter(bracket => bracket !== null)
    .sort((a, b) => a - b);
  return known[known.length >> 1] ?? null;
}
