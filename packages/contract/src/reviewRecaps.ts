import {z} from 'zod';
import {HeroState} from './recording';
import {Place} from './reviewPictures';

export const RecapSecond = z.object({
  /** Percentages. */
  health: z.int(),
  mana: z.int(),
  /** The one that limited the player most. */
  state: HeroState.nullable(),
});
export type RecapSecond = z.infer<typeof RecapSecond>;

/** A death as the player's own game showed it. */
export const Recap = z.object({
  /** That of the mistake, where the death is one. */
  timeSec: z.int(),
  text: z.string(),
  /** The spells and items that were ready, could have been pressed, and would have helped. */
  unused: z.array(z.string()),
  place: Place,
  /** Such as "in their jungle". */
  where: z.string(),
  /** The last ten seconds, oldest first. Null for one that was not recorded. */
  seconds: z.array(RecapSecond.nullable()),
  /** The saves that `text` names, and whether each was ready in each of `seconds`. */
  saves: z.array(z.object({name: z.string(), ready: z.array(z.boolean())})),
});
export type Recap = z.infer<typeof Recap>;

/** The defaults are for what was stored or cached before there were recordings. */
export const ReviewRecaps = z.object({
  /** In time order. Empty without a recording. */
  recaps: z.array(Recap).default([]),
  /** Where the player kept dying, and how many deaths the recording missed. */
  recapNote: z.string().nullable().default(null),
});
export type ReviewRecaps = z.infer<typeof ReviewRecaps>;
