import {z} from 'zod';
import {Rate, Timestamp} from './common';
import {MatchId, Result} from './game';
import {visibleText} from './visibleText';

export const GoalMetric = z.enum(['deaths', 'gpm', 'imp', 'custom']);
export type GoalMetric = z.infer<typeof GoalMetric>;

export const Comparator = z.enum(['lte', 'gte']);
export type Comparator = z.infer<typeof Comparator>;

const GoalStatus = z.enum(['active', 'met', 'archived']);

/** One game, held against a goal or the weekly focus. */
export const GameCheck = z.object({
  matchId: MatchId,
  heroId: z.int(),
  result: Result,
  startedAt: Timestamp,
  /** Null until the player says, for a goal that they tick themselves. */
  passed: z.boolean().nullable(),
  /** The figure that decided it, in words. */
  figure: z.string().nullable(),
});
export type GameCheck = z.infer<typeof GameCheck>;

export const GoalRule = z.object({
  metric: GoalMetric,
  comparator: Comparator,
  target: z.number(),
  windowGames: z.int(),
  /** The habit that it came from. Its detector ticks a custom goal. */
  habitKind: z.string().nullable(),
});
export type GoalRule = z.infer<typeof GoalRule>;

export const GoalSuggestion = GoalRule.extend({
  /** What the target is a figure of: `Pick-offs`. */
  measure: z.string(),
  /** How the player has done against it lately. */
  note: z.string(),
});
export type GoalSuggestion = z.infer<typeof GoalSuggestion>;

export const Goal = GoalRule.extend({
  id: z.uuid(),
  /** The player's name for it, else the rule in words. */
  label: z.string(),
  isNamed: z.boolean(),
  /** What the target is a figure of. Null for a yes or no that the player ticks. */
  measure: z.string().nullable(),
  status: GoalStatus,
  progress: Rate,
  /** The games in its window, oldest first. */
  games: z.array(GameCheck),
  /** Where it stands, and what is left to do. */
  note: z.string(),
  createdAt: Timestamp,
});
export type Goal = z.infer<typeof Goal>;

/** Reply of `GET /goals`, newest first. */
export const GoalList = z.object({goals: z.array(Goal)});
export type GoalList = z.infer<typeof GoalList>;

const MAX_GOAL_LABEL = 80;
const TARGET_RANGES: Record<GoalMetric, [number, number]> = {
  deaths: [0, 50],
  gpm: [0, 3000],
  imp: [-100, 100],
  custom: [0, 100_000],
};
const NOT_A_NUMBER = 'Enter a number, such as 5 or 5.5.';
const BAD_WINDOW = 'Enter a whole number of games, from 5 to 20.';

/** A number as people type it: ` 5.5 `, `5,5`, `−3`. `1,200` could be either of two, so it is refused. */
function typedNumber(error: string): z.ZodType<number, number | string> {
  return z.union([z.number(), z.string()], {error}).transform((typed, ctx) => {
    if (typeof typed === 'number') {
      return typed;
    }
    const text = typed
      .normalize('NFKC')
      .trim()
      .replace(',', '.')
      .replace(/^[−–]/, '-');
    if (/^[+-]?[1-9]\d{0,2}\.\d{3}$/.test(text)) {
      ctx.addIssue('Leave out the thousands separator, or use fewer decimals.');
    } else if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(text)) {
      ctx.addIssue(error);
    }
    return Number(text);
  });
}

const GoalFields = z.object({
  metric: GoalMetric,
  comparator: Comparator,
  target: typedNumber(NOT_A_NUMBER),
  windowGames: typedNumber(BAD_WINDOW).pipe(
    z.int(BAD_WINDOW).min(5, BAD_WINDOW).max(20, BAD_WINDOW),
  ),
  label: z
    .string()
    .refine(
      text => text.trim() === '' || visibleText(text) !== '',
      'Use letters or signs that can be seen.',
    )
    .transform(visibleText)
    .pipe(
      z
        .string()
        .max(MAX_GOAL_LABEL, `Use at most ${MAX_GOAL_LABEL} characters.`),
    ),
  habitKind: z.string().max(40).nullable(),
});

/** Body of `POST /goals`, and the goal form. A yes or no needs no comparator or target. */
export const GoalInput = GoalFields.partial({
  comparator: true,
  target: true,
  label: true,
  habitKind: true,
}).transform((goal, ctx) => {
  const {metric, comparator, target, label = '', habitKind = null} = goal;
  const refuse = (field: string, message: string): void =>
    ctx.addIssue({code: 'custom', path: [field], message});
  const [low, high] = TARGET_RANGES[metric];
  if (metric === 'custom' && habitKind === null) {
    if (!label) {
      refuse('label', 'Say what you will do in each game.');
    }
  } else if (comparator === undefined) {
    refuse('comparator', 'Choose at most (lte) or at least (gte).');
  } else if (target === undefined) {
    refuse('target', NOT_A_NUMBER);
  } else if (target < low || target > high) {
    refuse('target', `Enter a number from ${low} to ${high}.`);
  }
  return {
    ...goal,
    comparator: comparator ?? 'gte',
    target: target ?? 1,
    label,
    habitKind,
  };
});
export type GoalInput = z.output<typeof GoalInput>;

/** Body of `PATCH /goals/:id`. A new rule, or `active` on an archived goal, starts it afresh. */
export const GoalChange = GoalFields.extend({status: GoalStatus}).partial();
export type GoalChange = z.output<typeof GoalChange>;

/** Body of `PUT /goals/:id/games/:matchId`. */
export const GoalTick = z.object({passed: z.boolean()});
