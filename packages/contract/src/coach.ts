import {z} from 'zod';
import {Rate, Timestamp} from './common';
import {MatchId, Position, Result} from './game';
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
  /** Who, when and on which hero. */
  cause: z.string().nullable().default(null),
  /** What last week's misses shared. */
  misses: z.string().nullable().default(null),
  /** Only games in this role are judged. */
  role: z.enum(['core', 'support']).nullable().default(null),
  /** 1 in its first week. */
  week: z.int(),
  measure: z.string(),
  /** A game's average when it was set, the target and the peers' figure, in words. */
  baseline: z.string(),
  target: z.string(),
  peers: z.string(),
  /** Only recorded games are judged, and `peers` is the figure of the better half of them. */
  isRecorded: z.boolean().default(false),
  /** The first row that fits a game's hero or position judges it. Empty when `target` serves every game. */
  targets: z
    .array(
      z.object({
        heroId: z.int().nullable(),
        position: Position.nullable(),
        label: z.string(),
        target: z.string(),
      }),
    )
    .default([]),
  /** How often the target must be hit for the week to count. */
  aim: z.string(),
  drill: z.string(),
  /** Where the drill stands on its ladder. */
  drillLabel: z.string().nullable().default(null),
  heroAdvice: z.string().nullable().default(null),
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

const HeroNote = z.object({
  heroId: z.int(),
  record: z.string(),
  advice: z.string().nullable(),
});

export const HeroPool = z.object({
  /** The record that each hero's is held against. */
  basis: z.string(),
  /** The most played first. */
  pool: z.array(HeroNote.extend({verdict: z.enum(['keep', 'rest', 'even'])})),
  /** Those that keep beating the player. */
  enemies: z.array(HeroNote),
  /** What there is too little to tell. */
  note: z.string().nullable(),
});
export type HeroPool = z.infer<typeof HeroPool>;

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
  /** Retired focuses, the latest first. */
  pastFocuses: z
    .array(
      z.object({
        title: z.string(),
        status: z.enum(['tooEarly', 'held', 'slipped', 'better', 'unchanged']),
        text: z.string(),
      }),
    )
    .default([]),
  /** Null with too few games. `rest` speaks for all that has not moved. */
  trends: z
    .object({
      moved: z.array(z.object({isBetter: z.boolean(), text: z.string()})),
      rest: z.string(),
    })
    .nullable()
    .default(null),
  heroes: HeroPool.nullable().default(null),
});
export type Coach = z.infer<typeof Coach>;

/** Reply of `GET /coach/games/:matchId`: what the coach adds to a review. */
export const GameFollowUp = z.object({
  focus: z
    .object({
      title: z.string(),
      /** Null where the game does not count. */
      passed: z.boolean().nullable(),
      text: z.string(),
    })
    .nullable(),
  goal: GoalSuggestion.nullable(),
});
export type GameFollowUp = z.infer<typeof GameFollowUp>;
