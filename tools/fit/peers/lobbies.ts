import {
  isRepresentative,
  middleBracket,
  peerContextsOf,
  positionsOf,
  type PeerContext,
} from '@gma/analysis/fitting';
import type {RealMatch} from '../../data/realMatches';

export interface RealLobby extends RealMatch {
  contexts: PeerContext[];
}

/** Gold and experience were on another scale before 2020. */
const OLDEST_START = Date.UTC(2020, 0) / 1000;
const IMMORTAL = 8;

export function isRecent({match}: RealMatch): boolean {
  return match.startedAt >= OLDEST_START;
}

/** The matches that norms are fitted on, with the ranks of league players put right. */
export function fittingLobbies(real: RealMatch[]): RealLobby[] {
  return real
    .filter(entry => isRecent(entry) && isRepresentative(entry.match))
    .map(lobbyOf);
}

export function lobbyOf(entry: RealMatch): RealLobby {
  const {match, kind} = entry;
  const contexts = peerContextsOf(match, positionsOf(match));
  if (kind !== 'pro') {
    return {...entry, contexts};
  }
  // In the stronger leagues a low medal is mostly a smurf account, so all ten get the lobby's.
  const lobby =
    middleBracket(match.players.map(line => line.bracket)) ?? IMMORTAL;
  return {
    ...entry,
    contexts: contexts.map(context => ({
      ...context,
      ranked: true,
      bracket: lobby,
      rankLead: 0,
    })),
  };
}
