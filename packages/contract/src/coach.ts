import {z} from 'zod';
import {Rate, Timestamp} from './common';
import {MatchId, Result} from './game';
import {GameCheck, GoalSuggestion} from './goals';

/** The Monday that begins a week, in the player's time zone. */
export const WeekStart = z.iso.date();

/** Each 0..1, before its weight. */
export const ScoreParts = z.object({
  winRate: Rate,
  imp: Rate,
  deaths: Rate,
  goals: Rate,
});
export type ScoreParts = z.infer<typeof ScoreParts>;

export const ScoreStory = z.object({
  /** The games behind the score. */
  games: z.int(),
  breakdown: z.array(
    z.object({
      part: ScoreParts.keyof(),
      earned: z.number(),
      available: z.number(),
      /** The figure behind it. */
      detail: z.string(),
    }),
  ),
  /** The score after each game, oldest first. */
  history: z.array(z.object({at: Timestamp, score: z.int()})),
  /** Null for a first score. `steady` unless the change is beyond luck. */
  trend: z
    .object({
      change: z.int(),
      direction: z.enum(['up', 'down', 'steady']),
      text: z.string(),
    })
    .nullable(),
  /** Which part offers the most points. */
  opportunity: z.string(),
});
export type ScoreStory = z.infer<typeof ScoreStory>;

export const Focus = z.object({
  kind: z.string(),
  title: z.string(),
  why: z.string(),
  /** 1 in its first week. */
  week: z.int(),
  measure: z.string(),
  /** A game's average when it was set, the target and the peers' figure, in words. */
  baseline: z.string(),
  target: z.string(),
  peers: z.string(),
  /** How often the target must be hit for the week to count. */
  aim: z.string(),
  drill: z.string(),
  steps: z.array(z.string()),
  /** The games judged so far, oldest first. */
  games: z.array(GameCheck),
  standing: z.string(),
});
export type Focus = z.infer<typeof Focus>;

export const Pattern = z.object({
  id: z.uuid(),
  kind: z.string(),
  title: z.string(),
  evidence: z.string(),
  steps: z.array(z.string()),
  gamesAffected: z.int(),
  gamesMeasured: z.int(),
  /** Null where the player is compared with their own other games. */
  peerRate: Rate.nullable(),
  /** Estimated points of win chance lost in an average game. */
  costPerGame: z.number(),
  course: z.enum(['improving', 'steady', 'worsening']),
  courseText: z.string(),
  /** The affected games, newest first. */
  matches: z.array(
    z.object({
      matchId: MatchId,
      heroId: z.int(),
      result: Result,
      startedAt: Timestamp,
      figure: z.string().nullable(),
      momentsSec: z.array(z.number()),
    }),
  ),
  goal: GoalSuggestion.nullable(),
});
export type Pattern = z.infer<typeof Pattern>;

/** Reply of `GET /coach`. */
export const Coach = z.object({
  /** Null under five games. */
  score: z.int().min(0).max(100).nullable(),
  parts: ScoreParts,
  /** Games still to play before there is a score. */
  gamesNeeded: z.int(),
  story: ScoreStory.nullable(),
  computedAt: Timestamp,
  weekStart: WeekStart,
  /** `focus` in one line. */
  weeklyFocus: z.string(),
  /** Null until a game has shown a habit. */
  focus: Focus.nullable(),
  /** Costliest first. */
  patterns: z.array(Pattern),
});
export type Coach = z.infer<typeof Coach>;

/** Reply of `GET /coach/games/:matchId`: what the coach adds to a review. */
export const GameFollowUp = z.object({
  focus: z
    .object({
      title: z.string(),
      /** Null where the game cannot show it. */
      passed: z.boolean().nullable(),
      text: z.string(),
    })
    .nullable(),
  goal: GoalSuggestion.nullable(),
});
export type GameFollowUp = z.infer<typeof GameFollowUp>;
