import type {Queue, Side} from '@gma/contract';
import type {Timeline} from './timeline';

export type * from './timeline';

/**
 * A match in our own form: plain JSON.
 * Times are game-clock seconds, negative before the horn. A `player` field is an index into `players`.
 */
export interface Match {
  /** The `MATCH_FORMAT` of the reader that read it. An older one left out some kinds of data. */
  format: number;
  id: number;
  /** Unix seconds. */
  startedAt: number;
  durationSec: number;
  queue: Queue;
  /** Valve's ID of the game mode. */
  gameMode: number;
  /** Valve's ID of the lobby type, if known. */
  lobbyType: number | null;
  /** The bot lobbies, and any game with more heroes than people. */
  hasBots: boolean;
  /** Such as `7.41`, without the letter. Null for one newer than our tables. */
  patch: string | null;
  /** Null for a game that was not scored. */
  winner: Side | null;
  /** The kill score that the game showed. It also counts deaths to towers and creeps, so it is not the sum of the kills. */
  score: Record<Side, number> | null;
  /** Picks and bans in their order. Empty where the source has none. */
  draft: DraftChoice[];
  /** Always ten: Radiant at 0 to 4, Dire at 5 to 9. */
  players: MatchPlayer[];
  /** Null unless a replay was parsed and its totals can be trusted. */
  timeline: Timeline | null;
  /** Why a parsed replay was set aside. Null with a timeline, and where none was parsed. */
  replayFault: ReplayFault | null;
}

/**
 * `playersMixedUp`: its players' totals or kills are not those of the scoreboard.
 * `playerMissing`: it has nothing for some player. `badClock`: its samples start mid-game, or are out of order.
 */
export type ReplayFault = 'playersMixedUp' | 'playerMissing' | 'badClock';

export interface DraftChoice {
  heroId: number;
  /** Means nothing for a ban in All Pick, where the game bans by vote. */
  side: Side;
  isPick: boolean;
}

export interface MatchPlayer {
  /** Valve's `player_slot`: 0 to 4, 128 to 132. */
  slot: number;
  side: Side;
  /** Null for a hidden profile. */
  accountId: number | null;
  name: string | null;
  /** 1 (Herald) to 8 (Immortal), when the match was downloaded. */
  bracket: number | null;
  /** 0 where the player left before picking. */
  heroId: number;
  abandoned: boolean;
  level: number;
  kills: number;
  deaths: number;
  assists: number;
  lastHits: number;
  denies: number;
  gpm: number;
  xpm: number;
  netWorth: number | null;
  heroDamage: number | null;
  towerDamage: number | null;
  healing: number | null;
  /** Item IDs held at the end: inventory, backpack, Spirit Bear, and a consumed Scepter or Shard. */
  items: number[];
  /** Ability IDs in the order learnt, talents included. The index is not the level. */
  skills: number[];
}
