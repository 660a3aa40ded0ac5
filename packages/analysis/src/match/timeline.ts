import type {Side} from '@gma/contract';

/** What a timeline can hold. Without a kind its fields are empty, and that proves nothing. */
export type DataKind =
  /** `deaths` and `buybacks`. */
  | 'kills'
  | 'purchases'
  /** `observerTimes` and `sentryTimes`. */
  | 'wardTimes'
  /** `wards`, with their places. */
  | 'wardPlaces'
  /** Each ward's `end`. */
  | 'wardEnds'
  | 'fights'
  /** A fight's `spellsCast` and `victims`. */
  | 'fightDetails'
  /** A fight's `deathPlaces`. */
  | 'deathPlaces'
  /** The whole game's `spellsCast` and `itemUses`. */
  | 'casts'
  | 'spellTargets'
  /** `damageDealt`, and so `damageTaken()`. */
  | 'damage'
  | 'nonHeroKillers'
  | 'lanePlaces'
  | 'connections';

export interface Timeline {
  /** When the totals in `PlayerTimeline` were sampled: once a minute, but not always from 0. */
  sampleTimes: number[];
  /** Ask with `holds()`. */
  dataKinds: DataKind[];
  /** Where the replay stops before the game did. Nothing is known of the time after it. */
  cutOffAtSec: number | null;
  players: PlayerTimeline[];
  /** Every logged death in time order. It can disagree with the scoreboard: cite `confirmedDeaths`. */
  deaths: Death[];
  buybacks: PlayerEvent[];
  buildings: BuildingFall[];
  roshanKills: TeamEvent[];
  tormentorKills: TeamEvent[];
  /** Pick-ups. The logs do not say when one was spent. */
  aegises: AegisPickup[];
  /** An Aegis destroyed on the ground, and by whom. */
  aegisDenials: PlayerEvent[];
  fights: Fight[];
  /** Everyone's wards, in the order placed. */
  wards: Ward[];
  /** Most reconnects come without the disconnect before them. */
  connections: Connection[];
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
  /** By ability key. It includes what is not the hero's own, such as `twin_gate_portal_warp`. */
  spellsCast: Counts;
  /** By item key. */
  itemUses: Counts;
  /** By ability key: how often it was aimed at each player. Only spells that take a unit as target. */
  spellTargets: ByTarget;
  /** By ability key, item key or `ATTACKS`: the damage dealt to each other player in the whole game. */
  damageDealt: ByTarget;
  /** Deaths that no hero got the kill for. They have no times. */
  nonHeroKillers: Partial<Record<NonHeroKiller, number>>;
  /** Where the first ten minutes were spent, in squares of `LANE_SQUARE`, longest stay first. */
  lanePlaces: LanePlace[];
}

export type Counts = Record<string, number>;

/** Each list has ten entries, by player index. */
export type ByTarget = Record<string, number[]>;

export type NonHeroKiller =
  'tower' | 'creep' | 'neutral' | 'roshan' | 'tormentor' | 'fountain' | 'other';

/** On OpenDota's grid, about 60 to 196 each way. Radiant's base is at low x and y. */
export interface Place {
  x: number;
  y: number;
}

/** The place is the square's centre. */
export interface LanePlace extends Place {
  /** Of the player's time, in whole percent. */
  percent: number;
}

export interface Ward extends PlayerEvent, Place {
  kind: 'observer' | 'sentry';
  /** Null where it outlasted the game, or its end was not logged. */
  end: WardEnd | null;
}

export interface WardEnd {
  timeSec: number;
  /** It went before its time was up. */
  destroyed: boolean;
  /** Who destroyed it: nearly always an enemy, but allies can deny. Null for a creep, summon or tower. */
  destroyer: number | null;
}

export interface Connection extends PlayerEvent {
  kind: 'disconnect' | 'reconnect';
}

export interface AegisPickup extends PlayerEvent {
  /** The other team killed that Roshan. */
  stolen: boolean;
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
  /** By ability key, without order or times. */
  spellsCast: Counts;
  /** The players that this one killed, once for each kill. Revivals can be among them. */
  victims: number[];
  /** One for each of `deaths`, in no order. */
  deathPlaces: Place[];
}
