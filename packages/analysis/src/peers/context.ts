import type {Position} from '@gma/contract';
import {gameKindOf} from '../match/gameKind';
import type {Match} from '../match/types';
import {at, clamp, sumBy} from '../numbers';

/** All that decides who a player's peers are. */
export interface PeerContext {
  /** 0, which compares with any hero, in Ability Draft. */
  heroId: number;
  position: Position;
  /** The player's, else the lobby's, else the middle of the ladder. */
  bracket: number;
  /** False when nobody in the lobby has a known rank, so that `bracket` is a guess and must not be named. */
  ranked: boolean;
  /** Brackets above the mean of the other nine: about 0 in matchmaking, but not in a party or a league. */
  rankLead: number;
  durationSec: number;
  turbo: boolean;
}

export const ARCHON = 4;
/** A wider gap is mostly a smurf account. */
const MOST_RANK_LEAD = 3;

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
  const filled = brackets.map(bracket => bracket ?? lobby ?? ARCHON);
  const total = sumBy(filled, bracket => bracket);
  const leadOf = (own: number): number =>
    own - (total - own) / (filled.length - 1);
  const hasOwnSpells = gameKindOf(match) !== 'ability_draft';
  return match.players.map((line, player) => ({
    heroId: hasOwnSpells ? line.heroId : 0,
    position: at(positions, player),
    bracket: at(filled, player),
    ranked: lobby !== null,
    rankLead: clamp(
      leadOf(at(filled, player)),
      -MOST_RANK_LEAD,
      MOST_RANK_LEAD,
    ),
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
