import {z} from 'zod';
import {Rate, Tone} from './common';
import {Depth, MatchId, Position, Result} from './game';
import {ReviewBuild} from './reviewBuild';
import {ReviewPictures} from './reviewPictures';
import {ReviewRecaps} from './reviewRecaps';
import {ReviewStory} from './reviewStory';

/** The team's chance just before a moment and 30 s after it; for a won fight, after the whole fight. */
const PricedMoment = z.object({
  timeSec: z.int(),
  wpBefore: Rate,
  wpAfter: Rate,
});

export const Severity = z.enum(['minor', 'mistake', 'blunder']);
export type Severity = z.infer<typeof Severity>;

export const Mistake = PricedMoment.extend({
  rank: z.int(),
  /** Starts with `death` when the moment is the player's own death. */
  kind: z.string(),
  /** Percentage points of win chance lost. */
  wpDelta: z.number(),
  /** The part of `wpDelta` that is the player's own; it sets the severity. Null only in what an app has cached from 0.2.0. */
  ownDelta: z.number().nullable().default(null),
  /** What the alternative was worth, in percentage points, where the model can price one. */
  betterMove: z
    .object({text: z.string(), estimatedPoints: z.number()})
    .nullable()
    .default(null),
  severity: Severity,
  title: z.string(),
  happened: z.string(),
  advice: z.string(),
  /** `happened`, then `advice`. */
  text: z.string(),
});
export type Mistake = z.infer<typeof Mistake>;

export const Strength = z.object({
  kind: z.string(),
  title: z.string(),
  text: z.string(),
  /** Null for a strength of the whole game. `wpGain` is in percentage points. */
  moment: PricedMoment.extend({wpGain: z.number()}).nullable(),
  /** The praised figure, which is always better than `usual`. Null for a moment or a lane. */
  figure: z
    .object({
      value: z.number(),
      usual: z.number(),
      better: z.enum(['higher', 'lower']),
    })
    .nullable()
    .default(null),
});
export type Strength = z.infer<typeof Strength>;

/** A cost with no single moment, such as slow farm. Its points are an estimate. */
export const Leak = z.object({
  kind: z.string(),
  title: z.string(),
  text: z.string(),
  /** Null in a scoreboard review, which has no win chance. */
  estimatedPoints: z.number().nullable(),
});
export type Leak = z.infer<typeof Leak>;

export const HabitPlan = z.object({
  title: z.string(),
  evidence: z.string(),
  /** Such as "Third time in your last 5 games." */
  recurrence: z.string().nullable(),
  /** What to do next game. It holds no target. */
  drill: z.string(),
  /** Such as "Pick-offs: at most 2." Where the habit is the open weekly focus, show the focus's target instead. */
  target: z.string().nullable().default(null),
});
export type HabitPlan = z.infer<typeof HabitPlan>;

export const Outcome = z.enum(['won', 'even', 'lost']);
export type Outcome = z.infer<typeof Outcome>;

export const LaneReport = z.object({
  /** Null where the player had no lane opponent. */
  outcome: Outcome.nullable(),
  summary: z.string(),
  /** Figures at 10:00, each beside that of the player's peers. */
  figures: z.array(
    z.object({
      label: z.string(),
      value: z.number(),
      benchmark: z.number().nullable(),
      tone: Tone,
    }),
  ),
});
export type LaneReport = z.infer<typeof LaneReport>;

export const FightReport = z.object({
  startSec: z.int(),
  endSec: z.int(),
  outcome: Outcome,
  kills: z.int(),
  losses: z.int(),
  /** Percentage points of win chance, positive for a gain. */
  wpSwing: z.number(),
  /** The player's part in it. */
  part: z.string(),
});
export type FightReport = z.infer<typeof FightReport>;

/** All that the coach says about one player's game; also a line of `gma review --json`. */
export const ReviewContent = z.object({
  /** Figures from two versions of the analysis are not comparable. The default is for what an app has cached from 0.2.0. */
  analysisVersion: z.int().default(1),
  matchId: MatchId,
  slot: z.int(),
  heroId: z.int(),
  heroName: z.string(),
  /** Null in a walkover, where nobody played one. */
  position: Position.nullable(),
  imp: z.int(),
  /** Null for a game that was not scored. */
  result: Result.nullable(),
  durationSec: z.int(),
  depth: Depth,
  /** The game in one line. */
  verdict: z.string(),
  /** What limits this review: an abandon, a missing replay, deaths without a time. */
  caveats: z.array(z.string()),
  /** The player's team, in time order. Empty without a timeline. */
  winProbability: z.array(z.object({timeSec: z.int(), p: Rate})),
  mistakes: z.array(Mistake).max(5),
  /** Who kept killing the player, with what, and what stops it. Where no killer stands out, the hero whose spell hurt most. */
  topKiller: z
    .object({heroId: z.int(), deaths: z.int(), text: z.string()})
    .nullable()
    .default(null),
  /** How the player did their hero's job, and one adjustment against this line-up. Null without a replay. */
  heroNotes: z.string().nullable().default(null),
  strengths: z.array(Strength),
  /** Each strength as one paragraph; with no strengths, one line that says so. */
  positives: z.array(z.string()),
  ...ReviewStory.shape,
  leaks: z.array(Leak),
  habitKind: z.string(),
  habitPlan: HabitPlan,
  /** `habitPlan` as one paragraph. */
  habit: z.string(),
  /** The player's earlier results on this hero and against theirs. Null with too few games. */
  recordNote: z.string().nullable().default(null),
  ...ReviewBuild.shape,
  lane: LaneReport.nullable(),
  /** `lane` as one paragraph, or why it is null. */
  laneNotes: z.string(),
  fights: z.array(FightReport),
  /** The fights taken together, or why there are none. */
  fightNotes: z.string(),
  ...ReviewPictures.shape,
  ...ReviewRecaps.shape,
});
export type ReviewContent = z.infer<typeof ReviewContent>;
