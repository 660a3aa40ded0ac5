import {randomUUID} from 'node:crypto';
import {
  habitOrRoutineByKind,
  goalMeasureOf,
  isTurboPlayer,
} from '@gma/analysis';
import {GoalInput, GoalRule, type GoalChange} from '@gma/contract';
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

/** Sets a goal going from now, and judges it on the games so far. */
async function start(
  ctx: Context,
  tx: Tx,
  goal: GoalInput & Pick<GoalRow, 'id' | 'userId' | 'ticks' | 'createdAt'>,
): Promise<GoalRow> {
  if (goal.habitKind !== null && !habitOrRoutineByKind(goal.habitKind)) {
    throw badRequest(GOAL_REFUSALS.unknownHabit);
  }
  const open = await openGoalsOf(tx, goal.userId);
  if (open.filter(({id}) => id !== goal.id).length >= MAX_OPEN_GOALS) {
    throw tooMany(GOAL_REFUSALS.tooManyOpen(MAX_OPEN_GOALS));
  }
  const played = await latestGames(tx, goal.userId);
  const fresh = {
    ...goal,
    turbo: isTurboPlayer(played),
    games: [],
    setAt: ctx.clock.now(),
    metAt: null,
    archivedAt: null,
  };
  return judged(fresh, played);
}

export function createGoal(
  ctx: Context,
  userId: string,
  input: GoalInput,
): Promise<GoalRow> {
  return changing(ctx, userId, async tx => {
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
    const {data: input, error} = GoalInput.safeParse({
      ...stored,
      habitKind: keepsMetric ? stored.habitKind : null,
      ...change,
    });
    if (error) {
      const [{path = [], message = ''} = {}] = error.issues;
      throw badRequest(`${path.join('.')}: ${message}`);
    }
    const edited = {...stored, ...input};
    const isRestored = status === 'active' && stored.archivedAt !== null;
    const hasNewRule = GoalRule.keyof().options.some(
      field => input[field] !== stored[field],
    );
    const row =
      hasNewRule || isRestored ? await start(ctx, tx, edited) : edited;
    const archivedAt =
      status === 'archived' || (stored.archivedAt && !isRestored)
        ? (stored.archivedAt ?? ctx.clock.now())
        : row.archivedAt;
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
    if (!stored.games.some(game => game.matchId === matchId)) {
      throw notFound("game in this goal's window");
    }
    // Changing a yes to a no can undo the run that met the goal.
    const ticked = {
      ...stored,
      ticks: {...stored.ticks, [matchId]: passed},
      metAt: !passed && stored.ticks[matchId] ? null : stored.metAt,
    };
    return save(tx, judged(ticked, await latestGames(tx, userId)));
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
