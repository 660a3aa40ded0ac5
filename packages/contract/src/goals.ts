import {z} from 'zod';
import {Rate, Timestamp} from './common';
import {fixed} from './format';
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

/** The lowest and highest figure that one game can have. */
const FigureRange = z.object({lowest: z.number(), highest: z.number()});
export type FigureRange = z.infer<typeof FigureRange>;
/** Set for a habit's or a pattern's own figure. */
const HabitRange = FigureRange.nullable().default(null);

export const GoalSuggestion = GoalRule.extend({
  habitRange: HabitRange,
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
  habitRange: HabitRange,
  /** The start of the game that met it. */
  metAt: Timestamp.nullable().default(null),
  /** Oldest first: the run that met it, or until then its latest window. */
  games: z.array(GameCheck),
  /** For a yes or no: the recent games that the player can answer for, newest first. */
  answers: z.array(GameCheck).default([]),
  /** Where it stands, and what is left to do. */
  note: z.string(),
  createdAt: Timestamp,
});
export type Goal = z.infer<typeof Goal>;

/** Reply of `GET /goals`, newest first. */
export const GoalList = z.object({goals: z.array(Goal)});
export type GoalList = z.infer<typeof GoalList>;

const MAX_GOAL_LABEL = 80;
const METRIC_RANGES: Record<GoalMetric, FigureRange> = {
  deaths: {lowest: 0, highest: 50},
  // Every hero earns about this much without moving.
  gpm: {lowest: 100, highest: 3000},
  imp: {lowest: -100, highest: 100},
  custom: {lowest: 0, highest: 100_000},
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

/** A goal that the player answers for each game. It has no comparator or target. */
export function isYesOrNo(goal: {
  metric: GoalMetric;
  habitKind?: string | null;
}): boolean {
  return goal.metric === 'custom' && (goal.habitKind ?? null) === null;
}

/** Why every game would pass the rule, or none. Null where games can do both. */
export function emptyRuleReason(
  {metric, comparator, target}: Omit<GoalRule, 'windowGames' | 'habitKind'>,
  habitRange: FigureRange | null,
): string | null {
  const {lowest, highest} = habitRange ?? METRIC_RANGES[metric];
  if (comparator === 'lte') {
    return target >= highest
      ? `No game could fail this. Enter less than ${highest}.`
      : target < lowest
        ? `No game could pass this. Enter ${lowest} or more.`
        : null;
  }
  return target <= lowest
    ? `No game could fail this. Enter more than ${lowest}.`
    : target > highest
      ? `No game could pass this. Enter ${highest} or less.`
      : null;
}

const TypedGoal = GoalFields.partial({
  comparator: true,
  target: true,
  label: true,
  habitKind: true,
});

/** What is wrong with one field in the light of the others. */
function faultOf(
  goal: z.output<typeof TypedGoal>,
  habitRange: FigureRange | null,
): [field: string, message: string | null] {
  const {metric, comparator, target, label} = goal;
  if (isYesOrNo(goal)) {
    return ['label', label ? null : 'Say what you will do in each game.'];
  }
  if (comparator === undefined) {
    return ['comparator', 'Choose at most (lte) or at least (gte).'];
  }
  if (target === undefined) {
    return ['target', NOT_A_NUMBER];
  }
  return [
    'target',
    Number(fixed(target, 2)) === target
      ? emptyRuleReason({metric, comparator, target}, habitRange)
      : 'Use at most two decimals.',
  ];
}

/** The goal form's rules. Every field at fault is named at once. */
export function goalInputWithin(
  habitRange: FigureRange | null,
): z.ZodType<GoalInput, z.input<typeof TypedGoal>> {
  return TypedGoal.superRefine(
    (goal, ctx) => {
      const [field, message] = faultOf(goal, habitRange);
      if (message && !ctx.issues.some(({path}) => path?.[0] === field)) {
        ctx.addIssue({code: 'custom', path: [field], message});
      }
    },
    // By default, a fault in any other field would skip this check.
    {
      when: ({value}) =>
        GoalFields.pick({metric: true}).safeParse(value).success,
    },
  ).transform(goal => ({
    ...goal,
    comparator: goal.comparator ?? 'gte',
    target: goal.target ?? 1,
    label: goal.label ?? '',
    habitKind: goal.habitKind ?? null,
  }));
}

/** Body of `POST /goals`. Sending an open goal again returns that goal. */
export const GoalInput = goalInputWithin(null);
export type GoalInput = GoalRule & {label: string};

/** Body of `PATCH /goals/:id`. A new rule starts it afresh. `active` restores an archived goal, met if it was met. */
export const GoalChange = GoalFields.extend({status: GoalStatus}).partial();
export type GoalChange = z.output<typeof GoalChange>;

/** Body of `PUT /goals/:id/games/:matchId`. */
export const GoalTick = z.object({passed: z.boolean()});
