import {goalProgressOf, type GoalLife} from '@gma/analysis';
import type {Goal} from '@gma/contract';
import {sayGoal} from '@gma/wording';
import {and, eq, inArray} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {goals, type GoalRow} from './tables';

export function lifeOf(row: Pick<GoalRow, keyof GoalLife>): GoalLife {
  return {
    windowGames: row.windowGames,
    setAt: row.setAt.getTime(),
    metAt: row.metAt?.getTime() ?? null,
    archivedAt: row.archivedAt?.getTime() ?? null,
  };
}

/** Reads the goals of many users at once, and returns a look-up. */
export async function goalLivesOf(
  db: Db,
  userIds: string[],
): Promise<(userId: string) => GoalLife[]> {
  const {userId, windowGames, setAt, metAt, archivedAt} = goals;
  const rows = await db
    .select({userId, windowGames, setAt, metAt, archivedAt})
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

export function toGoal(row: GoalRow): Goal {
  const {label, measure, note} = sayGoal(
    goalProgressOf({...row, ...lifeOf(row)}, row.games),
  );
  return {
    ...row,
    label: row.label || label,
    isNamed: row.label !== '',
    measure,
    status: row.archivedAt ? 'archived' : row.metAt ? 'met' : 'active',
    progress: row.games.filter(({passed}) => passed).length / row.windowGames,
    note,
    createdAt: row.createdAt.toISOString(),
  };
}
