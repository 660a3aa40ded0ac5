import {z} from 'zod';
import {Tone} from './common';

export const ItemVerdict = z.enum(['right', 'late', 'wrong']);
export type ItemVerdict = z.infer<typeof ItemVerdict>;

export const ReviewItem = z.object({
  key: z.string(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  /** Null without a replay. */
  timeSec: z.int().nullable(),
  /** For this hero, position and rank. Null where there is no fair time to compare with. */
  usualSec: z.int().nullable(),
  /** For this game. Null where the match gives no case either way. */
  verdict: ItemVerdict.nullable(),
  /** For a wrong item, the name of the one to buy in its place. */
  instead: z.string().nullable(),
});
export type ReviewItem = z.infer<typeof ReviewItem>;

export const ReviewBuild = z.object({
  /** Every big item in the order bought; without a replay, those held at the end. */
  items: z.array(ReviewItem).default([]),
  /** The verdicts that matter, the weightiest first. */
  buildChecks: z.array(
    z.object({kind: z.string(), tone: Tone, text: z.string()}),
  ),
  /** `buildChecks` as one paragraph, or why there are none. */
  buildNotes: z.string(),
});
export type ReviewBuild = z.infer<typeof ReviewBuild>;
