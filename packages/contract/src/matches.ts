import {z} from 'zod';
import {Timestamp} from './common';
import {Depth, GameKind, MatchId, Position, Queue, Result, Side} from './game';
import {ReviewStatus} from './reviews';

/** Reply of `POST /import/refresh` and `GET /import`. */
export const ImportStatus = z.object({
  running: z.boolean(),
  total: z.int(),
  imported: z.int(),
  private: z.boolean(),
  /** The last look failed at the match source, so "no matches" would be a guess. */
  sourceDown: z.boolean(),
  /** Older games are still being filled in, after `running` has ended. */
  backfilling: z.boolean(),
});
export type ImportStatus = z.infer<typeof ImportStatus>;

const PlayerLine = z.object({
  hero: z.int(),
  position: Position,
  kills: z.int(),
  deaths: z.int(),
  assists: z.int(),
  gpm: z.int(),
  xpm: z.int(),
  imp: z.int().min(-100).max(100),
});

export const MatchRow = PlayerLine.extend({
  id: MatchId,
  /** Null for a game that was not scored. */
  result: Result.nullable(),
  queue: Queue,
  /** The default is for what an app has cached from 0.2.0. */
  kind: GameKind.default('normal'),
  durationSec: z.int(),
  startedAt: Timestamp,
});
export type MatchRow = z.infer<typeof MatchRow>;

/** A row of the player's own list. The defaults are for what an app has cached from 0.2.0. */
export const ListedMatch = MatchRow.extend({
  /** `awaited` while its replay is being parsed, or may still be. */
  replay: z.enum(['parsed', 'awaited', 'none']).nullable().default(null),
  reviewed: z.boolean().default(false),
});
export type ListedMatch = z.infer<typeof ListedMatch>;

export const MAX_MATCH_PAGE = 200;

export const MatchPageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_MATCH_PAGE).default(50),
  cursor: z.string().max(100).optional(),
});

/** Reply of `GET /matches`, newest first. */
export const MatchPage = z.object({
  matches: z.array(ListedMatch),
  nextCursor: z.string().nullable(),
  private: z.boolean(),
});
export type MatchPage = z.infer<typeof MatchPage>;

export const ScoreboardLine = PlayerLine.extend({
  slot: z.int(),
  side: Side,
  name: z.string().nullable(),
  level: z.int(),
  lastHits: z.int(),
  denies: z.int(),
  netWorth: z.int().nullable(),
  heroDamage: z.int().nullable(),
  abandoned: z.boolean(),
});
export type ScoreboardLine = z.infer<typeof ScoreboardLine>;

/** Reply of `GET /matches/:id`. */
export const MatchDetail = MatchRow.extend({
  slot: z.int(),
  winner: Side.nullable(),
  depth: Depth,
  /** No timeline yet, but the replay may still bring one. */
  replayExpected: z.boolean(),
  scoreboard: z.array(ScoreboardLine),
  /** Purchases worth showing, in order; the final inventory, without times, where there is no timeline. */
  items: z.array(
    z.object({
      itemId: z.int(),
      timeSec: z.int().nullable(),
      name: z.string(),
      imageUrl: z.string().nullable(),
    }),
  ),
  /** Ability IDs in the order learnt. The data has no levels. */
  skills: z.array(z.int()),
  abilities: z.array(
    z.object({
      id: z.int(),
      name: z.string(),
      imageUrl: z.string().nullable(),
      isTalent: z.boolean(),
    }),
  ),
  review: z.object({id: z.uuid(), status: ReviewStatus}).nullable(),
});
export type MatchDetail = z.infer<typeof MatchDetail>;
