import {
  gameAgainstFocus,
  suggestGoal,
  type CoachGame,
  type GameAgainstFocus,
} from '@gma/analysis';
import type {GameFollowUp} from '@gma/contract';
import {sayGameAgainstFocus, saySuggestedGoal} from '@gma/wording';
import {and, eq, or} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {notFound} from '../../core/http';
import {coversSome, handsOverAfterSome, reports} from './tables';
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

/** A game is judged by the focus that was on screen as it began. One from before any focus is only compared with today's. */
export async function gameAgainstItsFocus(
  db: Db,
  userId: string,
  game: CoachGame,
): Promise<GameAgainstFocus | null> {
  const startedAt = new Date(game.startedAt);
  const past = await db
    .select({focus: reports.focus})
    .from(reports)
    .where(
      and(
        eq(reports.userId, userId),
        or(coversSome([startedAt]), handsOverAfterSome([startedAt])),
      ),
    )
    .orderBy(reports.weekStart);
  const [open] = await db
    .select({focus: coachings.focus})
    .from(coachings)
    .where(eq(coachings.userId, userId));
  const onScreen = [...past, open].find(
    row => row?.focus && game.startedAt >= row.focus.from,
  )?.focus;
  const plan = onScreen ?? open?.focus;
  return plan ? gameAgainstFocus(plan, game, !!onScreen) : null;
}
