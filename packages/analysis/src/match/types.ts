import type {Queue, Side} from '@gma/contract';

/**
 * A match in our own compact form: plain JSON, stored as it is.
 * Times are game-clock seconds, negative before the horn. A `player` field is an index into `players`.
 */
export interface Match {
  id: number;
  /** Unix seconds. */
  startedAt: number;
  durationSec: number;
  queue: Queue;
  /** Valve's ID of the game mode. */
  gameMode: number;
  /** Null for a game that was not scored. */
  winner: Side | null;
  /** Always ten: Radiant at 0 to 4, Dire at 5 to 9. */
  players: MatchPlayer[];
  /** Null unless a replay was parsed and its totals can be trusted. */
  timeline: Timeline | null;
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

export interface Timeline {
  /** When the totals in `PlayerTimeline` were sampled: once a minute, but not always from 0. */
  sampleTimes: number[];
  players: PlayerTimeline[];
  /** False where the source stripped the kill, buyback and ward logs: their empty lists then prove nothing. */
  hasLogs: boolean;
  /** Every logged death in time order. It can disagree with the scoreboard: cite `confirmedDeaths`. */
  deaths: Death[];
  buybacks: PlayerEvent[];
  buildings: BuildingFall[];
  roshanKills: TeamEvent[];
  tormentorKills: TeamEvent[];
  /** Pick-ups. The logs do not say when one was spent. */
  aegises: PlayerEvent[];
  fights: Fight[];
}

export type Lane = 'bottom' | 'middle' | 'top';

export interface PlayerTimeline {
  /** Gold earned so far, which is not net worth: it never falls. */
  gold: number[];
  /** Only in parses since August 2026. */
  netWorth: number[] | null;
  xp: number[];
  lastHits: number[];
  denies: number[];
  /** Null for the jungle, or unknown. */
  lane: Lane | null;
  /** Parts and finished items alike, in time order. Empty where the log was stripped. */
  purchases: Purchase[];
  observerTimes: number[];
  sentryTimes: number[];
  runeTimes: number[];
  observersKilled: number;
  campsStacked: number;
  stunSec: number | null;
  /** When a player who abandoned stopped playing, if the data shows it. */
  leftAtSec: number | null;
}

export interface Purchase {
  timeSec: number;
  /** Valve's name without `item_`, such as `black_king_bar`. */
  item: string;
}

export interface PlayerEvent {
  timeSec: number;
  player: number;
}

export interface TeamEvent {
  timeSec: number;
  side: Side;
}

export interface Death extends PlayerEvent {
  /** Null when no enemy hero made the kill. */
  killer: number | null;
  /** Old parses log some revivals as deaths. This says, from earlier events alone, what could have revived the hero. */
  possibleRevival: 'aegis' | 'reincarnation' | null;
}

export interface BuildingFall {
  timeSec: number;
  /** The side that lost it. */
  owner: Side;
  kind: 'tower' | 'meleeBarracks' | 'rangedBarracks' | 'ancient';
  /** 1 to 4 for a tower; null for the rest, and in the oldest parses. */
  tier: number | null;
  lane: Lane | null;
  /** Null when a creep had the last hit. */
  killer: number | null;
}

/** Three or more deaths close in time, anywhere on the map. It starts 15 s before the first. */
export interface Fight {
  startSec: number;
  endSec: number;
  players: FightPart[];
}

export interface FightPart {
  deaths: number;
  damage: number;
  healing: number;
  goldDelta: number;
  /** Names of the items activated. */
  itemsUsed: string[];
}
