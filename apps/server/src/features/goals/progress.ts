import {advanceGoal, goalMeasureOf, type CoachGame} from '@gma/analysis';
import {sayGoalCheck} from '@gma/wording';
import {and, eq, isNull} from 'drizzle-orm';
import type {Tx} from '../../core/database';
import {latestGames} from '../matches/coachGames';
import {gamesImported, timelineArrived} from '../import/hooks';
import {lifeOf} from './queries';
import {goals, type GoalRow} from './tables';

export function judged(row: GoalRow, played: CoachGame[]): GoalRow {
  const {metAt, archivedAt, games} = advanceGoal(
    {...row, ...lifeOf(row)},
    played,
  );
  return {
    ...row,
    games: games.map(check => sayGoalCheck(goalMeasureOf(row), check)),
    metAt: metAt === null ? null : new Date(metAt),
    archivedAt: archivedAt === null ? null : new Date(archivedAt),
  };
}

export function openGoalsOf(tx: Tx, userId: string): Promise<GoalRow[]> {
  return tx
    .select()
    .from(goals)
    .where(and(eq(goals.userId, userId), isNull(goals.archivedAt)));
}

async function advanceGoals(tx: Tx, userId: string): Promise<void> {
  const open = await openGoalsOf(tx, userId);
  const played = open.length > 0 ? await latestGames(tx, userId) : [];
  for (const row of open) {
    await tx.update(goals).set(judged(row, played)).where(eq(goals.id, row.id));
  }
}

export const advanceOnImport = gamesImported.subscribe(
  async (_ctx, tx, {user, games}) => {
    // A backfill lies beyond the hundred games that a goal looks at.
    if (games.some(game => game.arrival !== 'backfill')) {
      await advanceGoals(tx, user.id);
    }
  },
);

export const advanceOnTimeline = timelineArrived.subscribe(
  async (_ctx, tx, {games}) => {
    for (const {userId} of games) {
      await advanceGoals(tx, userId);
    }
  },
);
