import {at, heroName, type PeerGroup, type Viewpoint} from '@gma/analysis';
import type {Position} from '@gma/contract';
import {listed} from './format';

const MEDALS = [
  'Herald',
  'Guardian',
  'Crusader',
  'Archon',
  'Legend',
  'Ancient',
  'Divine',
  'Immortal',
];

const ROLES: Record<Position, string> = {
  1: 'carry',
  2: 'mid',
  3: 'offlaner',
  4: 'soft support',
  5: 'hard support',
};

export function bracketName(bracket: number): string {
  return MEDALS[bracket - 1] ?? 'Unranked';
}

export function roleName(position: Position): string {
  return ROLES[position];
}

/** The name of the hero that a player played. */
export function heroAt({heroIds}: Viewpoint, player: number): string {
  return heroName(at(heroIds, player));
}

/** `Axe, Lina and Lion`. */
export function heroList(you: Viewpoint, players: readonly number[]): string {
  return listed(players.map(player => heroAt(you, player)));
}

/** `an Archon Lion`, or `a typical Lion` where the rank is not known. */
export function sayPeer({heroId, bracket}: PeerGroup): string {
  const rank = bracket === null ? 'typical' : bracketName(bracket);
  return `${/^[AI]/.test(rank) ? 'an' : 'a'} ${rank} ${heroId === 0 ? 'player' : heroName(heroId)}`;
}

/** For "usual for": `an Archon Lion`, or `Lion` where the rank is not known. */
export function sayUsualFor(peers: PeerGroup): string {
  return peers.bracket === null && peers.heroId !== 0
    ? heroName(peers.heroId)
    : sayPeer(peers);
}

/** What follows a usual figure: `is usual for an Archon Lion`. */
export function sayIsUsual(peers: PeerGroup, namePeers = true): string {
  return peers.isOldPatch
    ? `was par${namePeers ? ' in this lobby' : ''}`
    : `is usual${namePeers ? ` for ${sayUsualFor(peers)}` : ''}`;
}

/** `an Archon Lion in a game like this`. */
export function sayPeers(peers: PeerGroup): string {
  return `${sayUsualFor(peers)} in a ${peers.bracket === null ? 'lobby' : 'game'} like this`;
}
