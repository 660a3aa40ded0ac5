import {
  goalProgressOf,
  habitRangeOf,
  type GoalLife,
  type JudgedGoal,
} from '@gma/analysis';
import {emptyRuleReason, isYesOrNo, type Goal} from '@gma/contract';
import {sayGoal} from '@gma/wording';
import {and, eq, inArray} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {goals, type GoalRow} from './tables';

function lifeOf(
  row: Pick<
    GoalRow,
    'windowGames' | 'setAt' | 'metAt' | 'archivedAt' | 'judgement'
  >,
): GoalLife {
  return {
    windowGames: row.windowGames,
    setAt: row.setAt.getTime(),
    metAt: row.metAt?.getTime() ?? null,
    heldAt: row.judgement?.heldAt,
    archivedAt: row.archivedAt?.getTime() ?? null,
  };
}

export function factsOf(row: GoalRow): JudgedGoal & GoalLife {
  const isEmptyRule =
    !isYesOrNo(row) && emptyRuleReason(row, habitRangeOf(row)) !== null;
  return {...row, ...lifeOf(row), isEmptyRule};
}

/** Reads the goals of many users at once, and returns a look-up. */
export async function goalLivesOf(
  db: Db,
  userIds: string[],
): Promise<(userId: string) => GoalLife[]> {
  const {userId, windowGames, setAt, metAt, archivedAt, judgement} = goals;
  const rows = await db
    .select({userId, windowGames, setAt, metAt, archivedAt, judgement})
    .from(goals)
    .where(inArray(userId, userIds));
  return owner => rows.filter(row => row.userId === owner).map(lifeOf);
}

export async function ownGoal(
  db: Db,
  userId: string,
  id: string,
): Promise<GoalRow> {
  const [row] = await db
    .select()
    .from(goals)
    .where(and(eq(goals.id, id), eq(goals.userId, userId)));
  if (!row) {
    throw notFound('goal');
  }
  return row;
}

/** 0.2.0 kept a met goal's latest window, in place of the run that met it. */
export function holdsMetRun({games, metAt}: GoalRow): boolean {
  return (
    games.every(({passed}) => passed) &&
    games.at(-1)?.startedAt === metAt?.toISOString()
  );
}

export function toGoal(row: GoalRow): Goal {
  const {metAt, judgement} = row;
  const passes = row.games.filter(({passed}) => passed).length;
  const {label, measure, note} = sayGoal(
    goalProgressOf(factsOf(row), row.games, judgement?.gamesLeft ?? null),
  );
  return {
    ...row,
    label: row.label || label,
    isNamed: row.label !== '',
    measure,
    status: row.archivedAt ? 'archived' : row.metAt ? 'met' : 'active',
    progress: metAt ? 1 : passes / row.windowGames,
    habitRange: habitRangeOf(row),
    metAt: metAt?.toISOString() ?? null,
    games: metAt && !holdsMetRun(row) ? [] : row.games,
    answers: judgement?.answers ?? [],
    note,
    createdAt: row.createdAt.toISOString(),
  };
}
