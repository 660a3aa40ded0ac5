import type {Position, Tone} from '@gma/contract';
import type {Match} from '../match/types';
import type {Benchmarks} from '../peers/benchmarks';
import type {PeerContext} from '../peers/context';
import type {ThreatName} from '../heroes/threats';

export interface BuildStudy {
  match: Match;
  contexts: readonly PeerContext[];
  benchmarks: Benchmarks;
}

/** Items are keys, such as `black_king_bar`. */
export type BuildFinding = {tone: Tone} & (
  ItemTiming | ItemsBought | MissingAnswer | Answered | SkillOrder | FinalItems
);

interface HeroRole {
  heroId: number;
  position: Position;
}

export interface ItemTiming extends HeroRole {
  kind: 'itemEarly' | 'itemOnTime' | 'itemLate';
  item: string;
  boughtSec: number;
  usualSec: number;
  againSec: number[];
  /** The big items that came first but usually come later, or not at all. */
  delayedBy: string[];
  /** Whose usual time it is. Null where no rank is known. */
  peers: number | 'turbo' | null;
  /** The finding before it has already said whose usual times these are. */
  isSecond?: true;
}

/** Times with no verdict: there is no fair benchmark, or the item was bought again. */
export interface ItemsBought {
  kind: 'itemsBought';
  purchases: {item: string; timesSec: number[]}[];
}

export interface LineUpThreat {
  threat: ThreatName;
  enemyHeroIds: number[];
  /** Set where an item made those heroes the threat. */
  enemyItem: string | null;
}

export interface MissingAnswer extends HeroRole, LineUpThreat {
  kind: 'missingAnswer';
  /** Best first. None was owned. */
  items: string[];
  /** Of this hero and position's games, those with the first item. Null for detection. */
  share: number | null;
  deaths: number;
}

export interface Answered extends LineUpThreat {
  kind: 'answered';
  item: string;
}

export interface SkillOrder extends HeroRole {
  kind: 'skillOrder';
  skill: string;
  /** Null where the tables cannot say. `games` are those in which some skill was maxed. */
  usual: {
    skill: string;
    games: number;
    usualGames: number;
    ownGames: number;
  } | null;
}

export interface FinalItems extends HeroRole {
  kind: 'finalItems';
  items: string[];
  /** The items in most of this hero and position's games, and due by this one's end: those owned, and those not. */
  staplesOwned: string[];
  staplesLacking: string[];
}
