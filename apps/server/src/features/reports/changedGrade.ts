import {nextFocus, type CoachGame} from '@gma/analysis';
import type {NextFocus, WeekInReview} from '@gma/contract';
import {sayFocusStands, sayNextFocus} from '@gma/wording';
import {and, eq, gte} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {coachings} from '../coach/tables';
import {outdateViews} from '../coach/view';
import {games} from '../matches/tables';
import type {ReportRow} from './tables';

/**
 * A report's next focus, once late games may have changed its grade. Monday's decision is taken
 * again, unless a game has been played under it: that game's target must not move.
 */
export async function followGrade(
  ctx: Context,
  tx: Tx,
  report: ReportRow,
  amended: WeekInReview,
  played: readonly CoachGame[],
): Promise<NextFocus | null> {
  const {userId, focus: plan} = report;
  const formerGrade = report.content.focusVerdict?.grade ?? 'untested';
  const grade = amended.focusVerdict?.grade ?? 'untested';
  if (!plan || !report.nextFocus || grade === formerGrade) {
    return report.nextFocus;
  }
  const until = plan.until ?? report.weekUntil.getTime();
  const [open] = await tx
    .select({focus: coachings.focus})
    .from(coachings)
    .where(
      and(
        eq(coachings.userId, userId),
        eq(coachings.weekFrom, report.weekUntil),
      ),
    );
  const [gameSince] = await tx
    .select({matchId: games.matchId})
    .from(games)
    .where(and(eq(games.userId, userId), gte(games.startedAt, new Date(until))))
    .limit(1);
  const decision =
    open && !gameSince
      ? nextFocus({plan, grade}, played, ctx.clock.now().getTime())
      : null;
  if (decision) {
    await outdateViews(tx, [userId], {focus: decision.plan});
    return sayNextFocus(decision);
  }
  if (open?.focus && open.focus.from < until) {
    // Its games were carried over for want of a grade, and now they have one.
    await outdateViews(tx, [userId], {focus: {...open.focus, from: until}});
  }
  return sayFocusStands(report.nextFocus, formerGrade);
}
