import {z} from 'zod';
import {WeekStart} from './coach';
import {Rate} from './common';
import {MatchId, Result} from './game';
import {GameCheck} from './goals';

export const FocusGrade = z.enum(['met', 'closer', 'missed', 'untested']);
export type FocusGrade = z.infer<typeof FocusGrade>;

export const NextFocus = z.object({
  step: z.enum(['first', 'kept', 'raised', 'replaced']),
  title: z.string(),
  /** The measure and its target. */
  target: z.string(),
  reason: z.string(),
  /** Why the old focus ended, with its before and after. */
  retired: z.string().nullable().default(null),
  drill: z.string().nullable().default(null),
});
export type NextFocus = z.infer<typeof NextFocus>;

/** Something that the week's losses, or its wins, had in common, and where to see it. */
export const WeekCause = z.object({
  text: z.string(),
  games: z.array(
    GameCheck.omit({passed: true}).extend({timeSec: z.number().nullable()}),
  ),
});
export type WeekCause = z.infer<typeof WeekCause>;

/** What a week's games say. A game that arrives late rewrites it. */
export const WeekInReview = z.object({
  games: z.int(),
  wins: z.int(),
  /** 0 in a week without games. */
  winRate: Rate,
  headline: z.string(),
  bestMatchId: MatchId.nullable(),
  bestGame: z
    .object({heroId: z.int(), result: Result, text: z.string()})
    .nullable(),
  improved: z.array(z.string()),
  needsWork: z.array(z.string()),
  lossCauses: z.array(WeekCause).default([]),
  winCauses: z.array(WeekCause).default([]),
  /** At the week's end. */
  score: z.int().nullable(),
  scoreChange: z.int().nullable(),
  scoreNote: z.string().nullable(),
  focusVerdict: z
    .object({
      title: z.string(),
      target: z.string(),
      grade: FocusGrade,
      text: z.string(),
      games: z.array(GameCheck),
    })
    .nullable(),
});
export type WeekInReview = z.infer<typeof WeekInReview>;

/** Reply of `GET /reports/:id`. */
export const WeeklyReport = WeekInReview.extend({
  id: z.uuid(),
  weekStart: WeekStart,
  nextFocus: NextFocus.nullable(),
});
export type WeeklyReport = z.infer<typeof WeeklyReport>;

/** Reply of `GET /reports`, newest first. */
export const ReportList = z.object({
  reports: z.array(WeeklyReport),
  /** The `before` that reads on. Null at the end. */
  nextBefore: WeekStart.nullable(),
});
export type ReportList = z.infer<typeof ReportList>;
