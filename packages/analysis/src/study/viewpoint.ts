import type {Position} from '@gma/contract';
import {isOldPatch} from '../heroes';
import {at} from '../numbers';
import type {PlayerView} from './playerView';

/** Whom a player's figures are compared with. */
export interface PeerGroup {
  heroId: number;
  /** Null where the lobby set the scale, or the rank is only a guess. */
  bracket: number | null;
  /** The hero's figures are today's, so the comparison is told as one with the lobby. */
  isOldPatch: boolean;
}

/** Whose game a set of facts is about: all that their wording knows of the match. */
export interface Viewpoint {
  /** The index of "you". */
  player: number;
  /** By player index. */
  heroIds: number[];
  position: Position;
  support: boolean;
  peers: PeerGroup;
}

export function viewpointOf(view: PlayerView): Viewpoint {
  const {match, player, position, support} = view;
  return {
    player,
    heroIds: match.players.map(line => line.heroId),
    position,
    support,
    peers: peerGroupOf(view),
  };
}

export function peerGroupOf({
  facts,
  player,
  comparisons,
}: PlayerView): PeerGroup {
  const {heroId, bracket, ranked} = at(facts.contexts, player);
  const byRank = ranked && comparisons.gpm?.basis !== 'lobby';
  return {
    heroId,
    bracket: byRank ? bracket : null,
    isOldPatch: isOldPatch(facts.match.patch),
  };
}
