import type {LiveChoices, LivePulse, LiveSession, Plan} from '@gma/contract';
import {eq, ne, sql} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import {perServer, type Context} from '../../core/context';
import {ApiError, notFound} from '../../core/http';
import {users} from '../auth/tables';
import {announceChange} from './news';
import {liveSessions, type LiveSessionRow} from './tables';

/** After this long without a post, a game is no longer shown as going on. */
const ABANDONED_MS = 30 * MINUTE_MS;

export const NO_CHOICES: LiveChoices = {
  position: null,
  turbo: false,
  allies: [],
  enemies: [],
  bans: [],
};

export interface OwnedSession {
  session: LiveSessionRow;
  plan: Plan;
}

const lookups = perServer(({db}) => {
  const by = (
    column: 'userId' | 'tokenHash',
  ): {execute(values: {value: string}): Promise<OwnedSession[]>} =>
    db
      .select({session: liveSessions, plan: users.plan})
      .from(liveSessions)
      .innerJoin(users, eq(users.id, liveSessions.userId))
      .where(eq(liveSessions[column], sql.placeholder('value')))
      .prepare(`live_by_${column}`);
  return {userId: by('userId'), tokenHash: by('tokenHash')};
});

export async function findSession(
  ctx: Context,
  column: 'userId' | 'tokenHash',
  value: string,
): Promise<OwnedSession | undefined> {
  const [found] = await lookups(ctx)[column].execute({value});
  return found;
}

export function requireUltimate(plan: Plan): void {
  if (plan !== 'ultimate') {
    throw new ApiError(403, 'plan_required', 'Live help comes with Ultimate.');
  }
}

export function describeSession(
  {clock}: Context,
  {id, pairCode, codeExpiresAt, state, lastEventAt}: LiveSessionRow,
): LiveSession {
  const isAbandoned = lastEventAt && lastEventAt < clock.after(-ABANDONED_MS);
  return {
    id,
    pairCode,
    state: isAbandoned ? 'waiting' : state,
    codeExpiresAt: codeExpiresAt?.toISOString() ?? null,
    lastEventAt: isAbandoned ? null : (lastEventAt?.toISOString() ?? null),
  };
}

export function pulseOf({clockSec, paused, gold}: LivePulse): LivePulse {
  return {clockSec, paused, gold};
}

export async function setChoices(
  ctx: Context,
  userId: string,
  choices: LiveChoices,
): Promise<void> {
  const changed = await ctx.db
    .update(liveSessions)
    .set({choices})
    .where(eq(liveSessions.userId, userId))
    .returning({id: liveSessions.id});
  if (changed.length === 0) {
    throw notFound('live session');
  }
  await announceChange(ctx, ctx.db, userId);
}

export async function unpair(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(liveSessions).where(eq(liveSessions.userId, userId));
  await announceChange(ctx, ctx.db, userId);
}

/** So that a token does not come back to life with a later subscription. */
export async function unpairLapsedPlans(ctx: Context): Promise<void> {
  const lapsed = await ctx.db
    .select({userId: liveSessions.userId})
    .from(liveSessions)
    .innerJoin(users, eq(users.id, liveSessions.userId))
    .where(ne(users.plan, 'ultimate'));
  for (const {userId} of lapsed) {
    await unpair(ctx, userId);
  }
}
