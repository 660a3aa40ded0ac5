import type {ItemVerdict, Position, Tone} from '@gma/contract';
import type {AnswerReason} from '../heroes';
import type {Death, Match} from '../match/types';
import type {Benchmarks} from '../peers/benchmarks';
import type {PeerContext} from '../peers/context';

export interface BuildStudy {
  match: Match;
  contexts: readonly PeerContext[];
  benchmarks: Benchmarks;
  replay: {deathsOf: readonly Pick<Death, 'timeSec' | 'killer'>[][]} | null;
}

/** Items, skills and talents are keys, such as `black_king_bar`. */
export interface BuildFacts {
  items: JudgedItem[];
  /** The few worth saying, the weightiest first. Null for a game that gets no build advice. */
  findings: BuildFinding[] | null;
}

export interface JudgedItem {
  item: string;
  timeSec: number | null;
  usualSec: number | null;
  verdict: ItemVerdict | null;
  instead: string | null;
}

export type BuildFinding = {tone: Tone} & (
  | MissingAnswer
  | NextAnswer
  | LateAnswer
  | RightAnswer
  | CounteredItem
  | ItemTiming
  | ItemsBought
  | UsualItems
  | SkillOrder
  | RareTalent
);

export interface HeroRole {
  heroId: number;
  position: Position;
}

/** An enemy's spell or item. */
export interface EnemyDanger {
  enemy: number;
  heroId: number;
  key: string;
  isItem: boolean;
}

/** What the match shows of a danger. Shares are of the damage that enemy heroes dealt to the player. */
export type HarmDone =
  | {kind: 'magical' | 'physical'; share: number}
  | {kind: 'damage'; heroId: number; share: number}
  | {kind: 'kills'; heroId: number; kills: number}
  | {kind: 'score'; heroId: number; kills: number; deaths: number};

/** Why an item fits this game. */
export interface ItemCase {
  item: string;
  reason: AnswerReason;
  /** The worst first. */
  dangers: EnemyDanger[];
  harm: HarmDone | null;
}

export interface MissingAnswer extends HeroRole, ItemCase {
  kind: 'missingAnswer';
  /** Of this hero and position's games, those with the item. Null where the tables cannot say. */
  share: number | null;
  /** Null where the item is not for staying alive. */
  deaths: number | null;
  /** True where one serves the team, and no teammate had one either. */
  forTeam: boolean;
  /** False where only the final inventory is known. */
  hasLog: boolean;
  /** The item whose gold would have paid for most of it. The time and the deaths are null without a replay. */
  inPlaceOf: {
    item: string;
    timeSec: number | null;
    deathsAfter: number | null;
  } | null;
}

/** What the line-up called for next, in a game that gives no ground to call it missing. */
export interface NextAnswer extends ItemCase {
  kind: 'nextAnswer';
}

export interface LateAnswer extends ItemCase {
  kind: 'lateAnswer';
  boughtSec: number;
  usualSec: number;
  /** Between the usual time and the purchase. */
  deaths: number;
}

export interface RightAnswer extends ItemCase {
  kind: 'answered';
  boughtSec: number | null;
}

/** An item bought when the enemy already had its counter. */
export interface CounteredItem {
  kind: 'itemCountered';
  item: string;
  boughtSec: number;
  counter: EnemyDanger;
  counterSec: number;
  instead: string | null;
}

export interface ItemTiming extends HeroRole {
  kind: 'itemEarly' | 'itemOnTime' | 'itemLate';
  item: string;
  boughtSec: number;
  usualSec: number;
  againSec: number[];
  /** The big items that came first but usually come later, or not at all. */
  delayedBy: string[];
  /** Null without the deaths' times. */
  deathsBefore: number | null;
  /** Whose usual time it is. Null where no rank is known. */
  peers: number | 'turbo' | null;
}

/** Times with no verdict: there is no fair benchmark, or the item was bought again. */
export interface ItemsBought {
  kind: 'itemsBought';
  purchases: {item: string; timesSec: number[]}[];
}

/** The build beside the items in most of this hero and position's games that were due by this one's end. */
export interface UsualItems extends HeroRole {
  kind: 'finalItems';
  items: string[];
  staplesOwned: string[];
  staplesLacking: string[];
  /** Owned, and in hardly any of those games. */
  rare: string[];
}

/** A choice beside the commonest one, among the hero's games as a core or as a support. */
export interface UsualChoice {
  key: string;
  games: number;
  usualGames: number;
  ownGames: number;
}

export interface SkillOrder extends HeroRole {
  kind: 'skillOrder';
  /** The one maxed first. */
  skill: string;
  /** Null where the tables cannot say. */
  usual: UsualChoice | null;
}

export interface RareTalent extends HeroRole {
  kind: 'rareTalent';
  talent: string;
  usual: UsualChoice;
}
