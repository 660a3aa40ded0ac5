import {and, eq, gt, inArray, lte, or} from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import type {Context} from '../../core/context';
import {timeZoneChanged} from '../auth/hooks';
import {coachings} from '../coach/tables';
import {importFinished} from '../import/hooks';
import {buildReports, RECHECK_MS} from './building';

/** They stay locked until the job ends, so their own requests wait for it. */
const USERS_PER_JOB = 50;

/** Each due user is claimed for a while, so that a long Monday run is not queued again every minute. */
export async function startDueReports(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db.transaction(async tx => {
    const due = tx
      .select({userId: coachings.userId})
      .from(coachings)
      .where(
        or(
          lte(coachings.reportCheckAt, now),
          ctx.config.isLocal ? gt(coachings.openedAt, now) : undefined,
        ),
      )
      .for('no key update', {skipLocked: true});
    const claimed = await tx
      .update(coachings)
      .set({reportCheckAt: ctx.clock.after(RECHECK_MS)})
      .where(inArray(coachings.userId, due))
      .returning({userId: coachings.userId});
    const userIds = claimed.map(({userId}) => userId).sort();
    const jobs = chunk(userIds, USERS_PER_JOB).map(some => ({userIds: some}));
    await ctx.jobs.enqueue(tx, buildReports, jobs);
  });
}

export const buildOnceImported = importFinished.subscribe(
  async (ctx, tx, {user}) => {
    const waiting = await tx
      .select({userId: coachings.userId})
      .from(coachings)
      .where(
        and(
          eq(coachings.userId, user.id),
          or(
            eq(coachings.awaitsImport, true),
            lte(coachings.reportCheckAt, ctx.clock.now()),
          ),
        ),
      );
    const jobs = waiting.map(({userId}) => ({userIds: [userId]}));
    await ctx.jobs.enqueue(tx, buildReports, jobs);
  },
);

export const moveWithTimeZone = timeZoneChanged.subscribe((ctx, tx, {user}) =>
  ctx.jobs.enqueue(tx, buildReports, [{userIds: [user.id]}]),
);
