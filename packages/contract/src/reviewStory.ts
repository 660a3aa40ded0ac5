import {z} from 'zod';

/** One link in the chain of what decided a game. */
export const CauseReport = z.object({
  kind: z.string(),
  /** Null for the draft, and in a scoreboard review. */
  timeSec: z.int().nullable(),
  /** Whom it is about, the main hero first. */
  heroIds: z.array(z.int()),
  /** `good` where it helped the player's team: a win has both what won it and what nearly lost it. */
  tone: z.enum(['good', 'bad']),
  title: z.string(),
  text: z.string(),
});
export type CauseReport = z.infer<typeof CauseReport>;

/** Why the game went as it did. The defaults are for what an app has cached from 0.2.0. */
export const ReviewStory = z.object({
  /** The kill score as the game showed it. */
  score: z.object({own: z.int(), enemy: z.int()}).nullable().default(null),
  /** At most four, in time order. */
  causes: z.array(CauseReport).default([]),
  /** The weightiest cause, in at most 14 words. */
  mainCause: z.string().nullable().default(null),
  /** The player's part in the causes. */
  ownPart: z.string().nullable().default(null),
  /** The texts of `causes`, then `ownPart`; with no causes, why there are none. In a win: what won it, and what nearly lost it. */
  whatLostTheGame: z.string(),
  /** The stretch of the chart in which the game turned; in a win, its worst scare. */
  turningPoint: z.object({fromSec: z.int(), toSec: z.int()}).nullable(),
  /** An estimate from the line-ups. Null where they were close, or the draft is among `causes`. */
  draftNote: z.string().nullable().default(null),
  /** Only for a player whose job the wards were, and only where something stood out. */
  wardNotes: z.string().nullable().default(null),
});
export type ReviewStory = z.infer<typeof ReviewStory>;
