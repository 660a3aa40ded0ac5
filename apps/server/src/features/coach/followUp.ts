import {gameAgainstFocus, suggestGoal} from '@gma/analysis';
import type {GameFollowUp} from '@gma/contract';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {coversSome, reports} from '../reports/tables';
import {latestGames, oneGame} from './coachGames';
import {coachings} from './tables';

/** A game is held against the focus of its week. One from before any focus is held against today's. */
export async function followUpOn(
  db: Db,
  userId: string,
  matchId: number,
  habitKind: string | undefined,
): Promise<GameFollowUp> {
  const game = await oneGame(db, userId, matchId);
  if (!game) {
    throw notFound('match');
  }
  const startedAt = new Date(game.startedAt);
  const [past] = await db
    .select({focus: reports.focus})
    .from(reports)
    .where(and(eq(reports.userId, userId), coversSome([startedAt])));
  const [open] = await db
    .select({focus: coachings.focus})
    .from(coachings)
    .where(eq(coachings.userId, userId));
  const ownWeek = (past ?? open)?.focus;
  const counts = !!ownWeek && game.startedAt >= ownWeek.from;
  const plan = counts ? ownWeek : open?.focus;
  return {
    focus: plan ? gameAgainstFocus(plan, game, counts) : null,
    goal: habitKind
      ? suggestGoal(habitKind, await latestGames(db, userId))
      : null,
  };
}
