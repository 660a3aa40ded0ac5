import {
  advanceGoal,
  goalMeasureOf,
  type CoachGame,
  type GoalCheck,
} from '@gma/analysis';
import type {GameCheck} from '@gma/contract';
import {sayGoalCheck} from '@gma/wording';
import {and, eq, isNotNull, isNull, or} from 'drizzle-orm';
import type {Tx} from '../../core/database';
import {latestGames} from '../matches/coachGames';
import {gamesImported, timelineArrived} from '../import/hooks';
import {gameRecorded, gamesRestudied} from '../matches/hooks';
import {factsOf, holdsMetRun} from './queries';
import {goals, type GoalRow} from './tables';

export function judged(row: GoalRow, played: CoachGame[]): GoalRow {
  const {metAt, games, answers, ...held} = advanceGoal(factsOf(row), played);
  const worded = (checks: GoalCheck[]): GameCheck[] =>
    checks.map(check => sayGoalCheck(goalMeasureOf(row), check));
  return {
    ...row,
    games: row.metAt && holdsMetRun(row) ? row.games : worded(games),
    judgement: {...held, answers: worded(answers)},
    metAt: metAt === null ? null : new Date(metAt),
  };
}

export function openGoalsOf(tx: Tx, userId: string): Promise<GoalRow[]> {
  return tx
    .select()
    .from(goals)
    .where(and(eq(goals.userId, userId), isNull(goals.archivedAt)));
}

async function judgeAll(
  tx: Tx,
  userId: string,
  rows: GoalRow[],
): Promise<void> {
  const played = rows.length > 0 ? await latestGames(tx, userId) : [];
  for (const row of rows) {
    await tx.update(goals).set(judged(row, played)).where(eq(goals.id, row.id));
  }
}

async function advanceGoals(tx: Tx, userId: string): Promise<void> {
  await judgeAll(tx, userId, await openGoalsOf(tx, userId));
}

/** Finds the run that met a goal of 0.2.0, and the games that are open to an answer. */
export const completeOldGoals = gamesRestudied.subscribe(
  async (_ctx, tx, {user}) => {
    const old = await tx
      .select()
      .from(goals)
      .where(
        and(
          eq(goals.userId, user.id),
          isNull(goals.judgement),
          or(isNull(goals.archivedAt), isNotNull(goals.metAt)),
        ),
      );
    await judgeAll(tx, user.id, old);
  },
);

export const advanceOnImport = gamesImported.subscribe(
  async (_ctx, tx, {user, games}) => {
    // A backfill lies beyond the hundred games that a goal looks at.
    if (games.some(game => game.arrival !== 'backfill')) {
      await advanceGoals(tx, user.id);
    }
  },
);

export const advanceOnRecording = gameRecorded.subscribe((_ctx, tx, {user}) =>
  advanceGoals(tx, user.id),
);

export const advanceOnTimeline = timelineArrived.subscribe(
  async (_ctx, tx, {games}) => {
    for (const {userId} of games) {
      await advanceGoals(tx, userId);
    }
  },
);
