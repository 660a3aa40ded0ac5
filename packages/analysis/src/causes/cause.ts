import type {Position, Side} from '@gma/contract';
import type {MapArea} from '../game/mapAreas';
import type {Lane, Match} from '../match/types';
import type {Objective} from '../study/objectives';
import type {Replay} from '../study/replay';
import type {FightDeciders} from './fightDeciders';

/** One reason why a team won, or nearly did. The same fact serves both teams. */
export type Cause =
  | DraftCause
  | LaneCause
  | RichHeroCause
  | UnusedLeadCause
  | FightCause
  | PickOffCause
  | PushCause
  | StolenAegisCause
  | BuybackCause
  | CarryCause
  | OutfarmedCause
  | BuildingDamageCause;

export type CauseKind = Cause['kind'];

interface CauseOf<Kind extends string, Time extends number | null = number> {
  kind: Kind;
  /** The team that it helped. */
  side: Side;
  timeSec: Time;
  /** Whom it is about, the main one first. */
  players: number[];
  /** Roughly the points of win chance that it explains. It orders the causes, and is never shown. */
  weight: number;
}

/** The line-up of `players` was the stronger one at the stage where the game was decided. */
export interface DraftCause extends CauseOf<'draft', null> {
  stage: 'early' | 'late';
  /** The time that the stage is rated at. */
  stageSec: number;
  /** An estimate, for `side` with even gold. */
  chance: number;
}

/** `players` won a lane by 10:00, the richest of them first. */
export interface LaneCause extends CauseOf<'lane'> {
  lane: Lane;
  losers: number[];
  goldLead: number;
  /** The lead is between each side's richest hero, since the numbers were unequal. */
  comparesCores: boolean;
  /** Of the losers, by the winners. */
  kills: number;
  lanesWon: number;
}

/** Where one hero stood at `timeSec`, a whole minute. */
export interface RichHeroCause extends CauseOf<'rich_hero'> {
  /** The enemy of the same position. */
  rival: number;
  /** In gold earned, over `rival`. */
  goldLead: number;
  lastHits: number;
  /** One for each kill. */
  victims: number[];
  /** On the final scoreboard. */
  final: {kills: number; deaths: number};
}

/** The other team led from `timeSec` to `untilSec`, and took no barracks. `players` is its richest hero. */
export interface UnusedLeadCause extends CauseOf<'unused_lead'> {
  untilSec: number;
  /** Its highest in that time. */
  chance: number;
  goldLead: number;
}

/** What came of some deaths, before their heroes were back. */
export interface Aftermath {
  untilSec: number;
  /** The other team's chance. */
  chance: {before: number; after: number};
  taken: Objective[];
}

export interface FightCause extends CauseOf<'fight'>, Aftermath, FightDeciders {
  /** Of `side`. */
  kills: number;
  losses: number;
  area: MapArea | null;
  /** A hero of `side` who had taken an Aegis just before. */
  aegisTaker: number | null;
  /** A core of the other team who was dead as it began. */
  missing: number | null;
}

/** `players` killed `victims` outside any fight. */
export interface PickOffCause extends CauseOf<'pick_off'>, Aftermath {
  victims: number[];
}

/** Buildings of the base that fell with no fight or pick-off before them. `players` had the last hits. */
export interface PushCause extends CauseOf<'push'>, Aftermath {}

export type StolenAegisCause = CauseOf<'stolen_aegis'>;

/** `players`, of the other team, died again soon after buying back; the first of them at `timeSec`. */
export interface BuybackCause extends CauseOf<'buyback_death'> {
  afterSec: number;
  killer: number | null;
}

/** The winners' best scoreboard line. */
export interface CarryCause extends CauseOf<'carry', null> {
  kills: number;
  deaths: number;
  assists: number;
  /** Of the team's hero damage. Null where the scoreboard has none. */
  damageShare: number | null;
  /** The dearest held at the end. */
  items: string[];
}

export interface OutfarmedCause extends CauseOf<'outfarmed', null> {
  /** Cores first, then the widest. Where positions are unknown, the one gap is between each team's richest hero. */
  gaps: {
    position: Position | null;
    player: number;
    rival: number;
    gpm: number;
  }[];
}

/** The losers had as many kills, but `players` hit the buildings. */
export interface BuildingDamageCause extends CauseOf<'building_damage', null> {
  damage: number;
  /** Of the whole other team. */
  rivalDamage: number;
}

/** Where to look for causes that helped `side`. */
export interface CauseSearch {
  match: Match;
  positions: readonly Position[];
  replay: Replay;
  side: Side;
  untilSec: number;
  /** The other team's chance at each whole minute up to `untilSec`. */
  chances: number[];
}
