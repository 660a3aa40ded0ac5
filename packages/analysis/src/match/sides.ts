import type {Result, Side} from '@gma/contract';
import {at, sumBy} from '../numbers';
import {totalAt} from './samples';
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

/** A leaver who was back for less than this did not really return. */
const PLAYED_ON_SEC = 300;

/** When a player whom the game marks as a leaver reconnected and played on. Null where no replay shows that. */
export function cameBackAtSec(match: Match, player: number): number | null {
  const {timeline, durationSec} = match;
  const own = timeline?.players[player];
  if (!timeline || own?.leftAtSec == null) {
    return null;
  }
  const last = timeline.connections.findLast(
    connection => connection.player === player,
  );
  return last?.kind === 'reconnect' &&
    last.timeSec > own.leftAtSec &&
    last.timeSec <= durationSec - PLAYED_ON_SEC &&
    (own.xp.at(-1) ?? 0) > totalAt(own.xp, timeline.sampleTimes, last.timeSec)
    ? last.timeSec
    : null;
}

/** An absentee has at most these, `xpShare` being of the teammates' mean. A shorter game cannot tell one from a bad lane. */
const ABSENT = {lastHits: 10, killsJoined: 2, xpShare: 0.25, fromSec: 900};

/** For a player whom the game did not mark as a leaver. A replay times its own leavers, so only a scoreboard is read. */
export function neverPlayed(match: Match, player: number): boolean {
  const {players, timeline, durationSec} = match;
  const {abandoned, lastHits, kills, assists, xpm, side} = at(players, player);
  if (
    timeline ||
    abandoned ||
    lastHits > ABSENT.lastHits ||
    kills + assists > ABSENT.killsJoined ||
    durationSec < ABSENT.fromSec
  ) {
    return false;
  }
  const team = teamOf(side);
  const othersXp = sumBy(team, ally => at(players, ally).xpm) - xpm;
  return xpm < (ABSENT.xpShare * othersXp) / (team.length - 1);
}

export function leftForGood(match: Match, player: number): boolean {
  return at(match.players, player).abandoned
    ? cameBackAtSec(match, player) === null
    : neverPlayed(match, player);
}

/** Somebody left for good. A leaver who came back leaves the game an ordinary one. */
export function hasAbandon(match: Match): boolean {
  return match.players.some((_, player) => leftForGood(match, player));
}

/** A whole team stayed away, as when a league enters a default as a game. */
export function isWalkover({players}: Match): boolean {
  const stayedAway = (player: number): boolean => players[player]?.xpm === 0;
  return TEAMS.radiant.every(stayedAway) || TEAMS.dire.every(stayedAway);
}

/** The game's own score, which also counts heroes that towers and creeps killed. */
export function teamKillsOf(match: Match, side: Side): number {
  return Math.max(
    match.score?.[side] ?? 0,
    sumBy(teamOf(side), ally => at(match.players, ally).kills),
  );
}
