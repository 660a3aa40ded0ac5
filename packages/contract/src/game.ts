import {z} from 'zod';

export const MatchId = z.int().positive();

export const Side = z.enum(['radiant', 'dire']);
export type Side = z.infer<typeof Side>;

export const Result = z.enum(['win', 'loss']);
export type Result = z.infer<typeof Result>;

export const Queue = z.enum(['ranked', 'unranked', 'turbo', 'other']);
export type Queue = z.infer<typeof Queue>;

export const GameKind = z.enum([
  'normal',
  'turbo',
  'ability_draft',
  'bots',
  'event',
  'walkover',
  'unscored',
]);
export type GameKind = z.infer<typeof GameKind>;

/** Ability Draft counts for its result only. The kinds not listed count in no stat, score, focus or goal, and their review is free. */
export const COUNTED_KINDS: readonly GameKind[] = [
  'normal',
  'turbo',
  'ability_draft',
];

export const Position = z.literal([1, 2, 3, 4, 5]);
export type Position = z.infer<typeof Position>;

/** 1 is Herald, 8 is Immortal. */
export const Bracket = z.int().min(1).max(8);

/** `scoreboard` means that no replay was parsed, so nothing has a time. */
export const Depth = z.enum(['full', 'scoreboard']);
export type Depth = z.infer<typeof Depth>;

const CatalogEntry = z.object({
  id: z.int(),
  name: z.string(),
  imageUrl: z.string().nullable(),
});

/** Reply of `GET /heroes`: the names and pictures behind every hero ID. */
export const HeroCatalog = z.object({heroes: z.array(CatalogEntry)});
export type HeroCatalog = z.infer<typeof HeroCatalog>;
