import type {Match} from '@gma/analysis';
import type {Runtime} from '../runtime';
import type {UpdateSpending, Urgency} from '../upstream';

export interface SourceContext extends Runtime {
  updateSpending: UpdateSpending;
}

export type {Urgency};

export interface Profile {
  name: string;
  avatarUrl: string;
  /** Null for an unranked player; absent if the source cannot say. */
  bracket?: number | null;
  simulated: boolean;
}

export interface MatchRef {
  matchId: number;
  /** Whatever else the source needs to fetch it, such as Steam's sequence number. */
  locator?: string;
}

export interface MatchRequest extends MatchRef {
  /** The player whose share of the day's calls it draws on. */
  forAccount?: number;
}

export interface HistoryEntry extends MatchRef {
  /** Unix seconds. */
  startedAt: number;
  /** True only if the source knows that it has one. */
  hasTimeline?: boolean;
  /** The player's `player_slot`. A match fetched while they were private does not name them. */
  slot?: number;
}

export interface HistoryPage {
  /** Newest first. */
  games: HistoryEntry[];
  /** Leads to older games, also after a restart. Null at the end. */
  nextCursor: string | null;
  /** From a source that is free to read: when it changes, the whole history is read again. */
  revision?: string;
}

export interface KnownPlayer {
  accountId: number;
  name: string;
  bracket: number | null;
  games: number;
  note?: string;
}

export interface StreamPage {
  games: {
    /** Unix seconds. */
    endedAt: number;
    accountIds: number[];
    read(): Match | null;
  }[];
  /** The position of the next page. */
  next: number;
  /** More games are waiting behind it. */
  isFull: boolean;
}

/** Steam's stream of all finished matches, in the order in which they were recorded. A position is a sequence number. */
export interface MatchStream {
  /** The position of about the newest game. */
  end(): Promise<number>;
  page(from: number): Promise<StreamPage>;
}

export const HISTORY_PAGE_SIZE = 100;

/** Where games come from. An outage is always a thrown `UpstreamError`: never `private`, null or an empty page. */
export interface MatchSource {
  /** Whether a recent match without a timeline may get one later. */
  bringsReplays: boolean;
  /** The budget that polls draw on. Absent for a source that is free to read. */
  callsPerDay?: number;
  stream?: MatchStream;
  /** Null for an account that the source does not know. */
  profile(accountId: number, urgency: Urgency): Promise<Profile | null>;
  /** Up to `HISTORY_PAGE_SIZE` games; a null cursor asks for the newest. */
  history(
    accountId: number,
    cursor: string | null,
    urgency: Urgency,
  ): Promise<HistoryPage | 'private'>;
  /** Null while the source has no sound copy. Throws an `UnusableMatchError` for a game that cannot be coached, such as a 1v1. */
  match(request: MatchRequest, urgency: Urgency): Promise<Match | null>;
  /** Asks for the replay to be parsed. `match` shows the outcome later. */
  requestParse?(
    matchId: number,
    urgency: Urgency,
    forAccount?: number,
  ): Promise<void>;
  /** Only from the simulator: the game's state posts to a player who has a companion. Null for one who has none. */
  simulatedFeed?(match: Match, player: number): Iterable<unknown> | null;
  /** For the local sign-in page, in the order to show. */
  players?(): Promise<KnownPlayer[]>;
}
