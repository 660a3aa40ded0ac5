import {
  gameAgainstFocus,
  suggestGoal,
  type CoachGame,
  type GameAgainstFocus,
} from '@gma/analysis';
import type {GameFollowUp} from '@gma/contract';
import {sayGameAgainstFocus, saySuggestedGoal} from '@gma/wording';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {coversSome, reports} from './tables';
import {latestGames, oneGame} from '../matches/coachGames';
import {coachings} from '../coach/tables';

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
  const focus = await gameAgainstItsFocus(db, userId, game);
  const goal = habitKind
    ? suggestGoal(habitKind, await latestGames(db, userId))
    : null;
  return {
    focus: focus ? sayGameAgainstFocus(focus) : null,
    goal: goal && saySuggestedGoal(goal),
  };
}

/** A game is judged against the focus of its week. One from before any focus is judged against today's. */
export async function gameAgainstItsFocus(
  db: Db,
  userId: string,
  game: CoachGame,
): Promise<GameAgainstFocus | null> {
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
  const isInFocusWeek = !!ownWeek && game.startedAt >= ownWeek.from;
  const plan = isInFocusWeek ? ownWeek : open?.focus;
  return plan ? gameAgainstFocus(plan, game, isInFocusWeek) : null;
}
