import {randomUUID} from 'node:crypto';
import {
  habitOrRoutineByKind,
  habitRangeOf,
  goalMeasureOf,
  isTurboPlayer,
} from '@gma/analysis';
import {
  goalInputWithin,
  GoalRule,
  isYesOrNo,
  type GoalChange,
  type GoalInput,
} from '@gma/contract';
import {GOAL_REFUSALS} from '@gma/wording';
import {eq} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {ApiError, badRequest, notFound} from '../../core/http';
import {lockCaller} from '../auth/userLocks';
import {latestGames} from '../matches/coachGames';
import {goalsChanged} from './hooks';
import {judged, openGoalsOf} from './progress';
import {ownGoal} from './queries';
import {goals, type GoalRow} from './tables';

const MAX_OPEN_GOALS = 20;
const MAX_GOALS = 500;

function changing<Outcome>(
  ctx: Context,
  userId: string,
  work: (tx: Tx) => Promise<Outcome>,
): Promise<Outcome> {
  return ctx.db.transaction(async tx => {
    await lockCaller(tx, userId);
    await goalsChanged.run(ctx, tx, {userId});
    return work(tx);
  });
}

async function save(tx: Tx, row: GoalRow): Promise<GoalRow> {
  await tx
    .insert(goals)
    .values(row)
    .onConflictDoUpdate({target: goals.id, set: row});
  return row;
}

function tooMany(message: string): ApiError {
  return new ApiError(409, 'too_many_goals', message);
}

function checked(typed: GoalInput): GoalInput {
  if (typed.habitKind !== null && !habitOrRoutineByKind(typed.habitKind)) {
    throw badRequest(GOAL_REFUSALS.unknownHabit);
  }
  const {data, error} = goalInputWithin(habitRangeOf(typed)).safeParse(typed);
  if (error) {
    throw badRequest(
      error.issues
        .map(({path, message}) => `${path.join('.')}: ${message}`)
        .join('; '),
    );
  }
  return data;
}

function isSameRule(a: GoalRule, b: GoalRule): boolean {
  return isYesOrNo(a) && isYesOrNo(b)
    ? a.windowGames === b.windowGames
    : GoalRule.keyof().options.every(field => a[field] === b[field]);
}

function requireRoom(open: GoalRow[]): void {
  if (open.length >= MAX_OPEN_GOALS) {
    throw tooMany(GOAL_REFUSALS.tooManyOpen(MAX_OPEN_GOALS));
  }
}

/** Sets a goal going from now, and judges it on the games so far. */
async function start(
  ctx: Context,
  tx: Tx,
  goal: GoalInput & Pick<GoalRow, 'id' | 'userId' | 'ticks' | 'createdAt'>,
): Promise<GoalRow> {
  const played = await latestGames(tx, goal.userId);
  const fresh = {
    ...goal,
    turbo: isTurboPlayer(played),
    games: [],
    judgement: null,
    setAt: ctx.clock.now(),
    metAt: null,
    archivedAt: null,
  };
  return judged(fresh, played);
}

export function createGoal(
  ctx: Context,
  userId: string,
  typed: GoalInput,
): Promise<GoalRow> {
  return changing(ctx, userId, async tx => {
    const input = checked(typed);
    const open = await openGoalsOf(tx, userId);
    // A save whose reply was lost is sent again.
    const same = open.find(
      goal => goal.label === input.label && isSameRule(goal, input),
    );
    if (same) {
      return same;
    }
    requireRoom(open);
    if ((await tx.$count(goals, eq(goals.userId, userId))) >= MAX_GOALS) {
      throw tooMany(GOAL_REFUSALS.tooMany(MAX_GOALS));
    }
    const createdAt = ctx.clock.now();
    const goal = {...input, id: randomUUID(), userId, ticks: {}, createdAt};
    return save(tx, await start(ctx, tx, goal));
  });
}

export function changeGoal(
  ctx: Context,
  userId: string,
  id: string,
  {status, ...change}: GoalChange,
): Promise<GoalRow> {
  return changing(ctx, userId, async tx => {
    const stored = await ownGoal(tx, userId, id);
    if (status === 'met' && !stored.metAt) {
      throw badRequest(GOAL_REFUSALS.metByHand);
    }
    const keepsMetric = (change.metric ?? stored.metric) === stored.metric;
    const edited = {
      ...stored,
      habitKind: keepsMetric ? stored.habitKind : null,
      ...change,
    };
    const hasNewRule = !isSameRule(edited, stored);
    // A rule that an earlier release accepted can still be renamed and archived.
    if (hasNewRule || isYesOrNo(edited)) {
      checked(edited);
    }
    const isRestored = status === 'active' && stored.archivedAt !== null;
    if (isRestored) {
      requireRoom(await openGoalsOf(tx, userId));
    }
    const row =
      hasNewRule || (isRestored && !stored.metAt)
        ? await start(ctx, tx, edited)
        : isRestored
          ? judged(edited, await latestGames(tx, userId))
          : edited;
    const archivedAt = isRestored
      ? null
      : (stored.archivedAt ?? (status === 'archived' ? ctx.clock.now() : null));
    return save(tx, {...row, archivedAt});
  });
}

export function tickGoal(
  ctx: Context,
  userId: string,
  {id, matchId}: {id: string; matchId: number},
  passed: boolean,
): Promise<GoalRow> {
  return changing(ctx, userId, async tx => {
    const stored = await ownGoal(tx, userId, id);
    if (goalMeasureOf(stored) !== null || stored.archivedAt) {
      throw new ApiError(409, 'not_tickable', GOAL_REFUSALS.notTickable);
    }
    const played = await latestGames(tx, userId);
    const {games, judgement} = judged(stored, played);
    const isThis = (game: {matchId: number}): boolean =>
      game.matchId === matchId;
    if (!judgement?.answers.some(isThis)) {
      if (!games.some(isThis)) {
        throw notFound("game among this goal's recent ones");
      }
      if (!passed) {
        throw new ApiError(409, 'not_tickable', GOAL_REFUSALS.inMetRun);
      }
    }
    const ticks = {...stored.ticks, [matchId]: passed};
    return save(tx, judged({...stored, ticks}, played));
  });
}

export function deleteGoal(
  ctx: Context,
  userId: string,
  id: string,
): Promise<void> {
  return changing(ctx, userId, async tx => {
    await ownGoal(tx, userId, id);
    await tx.delete(goals).where(eq(goals.id, id));
  });
}
