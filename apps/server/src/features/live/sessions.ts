import {
  LIVE_ABANDONED_MS,
  type LiveChoices,
  type LivePulse,
  type LiveSession,
  type Plan,
} from '@gma/contract';
import {LIVE_REFUSALS} from '@gma/wording';
import {eq, lt, ne, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import type {Db} from '../../core/database';
import {ApiError, notFound} from '../../core/http';
import {signedOutEverywhere} from '../auth/hooks';
import {users} from '../auth/tables';
import {batched} from './batched';
import {announceChange} from './news';
import {liveSessions, type LiveSessionRow} from './tables';

export const NO_CHOICES: LiveChoices = {
  position: null,
  turbo: false,
  allies: [],
  enemies: [],
  bans: [],
};

interface OwnedSession {
  session: LiveSessionRow;
  plan: Plan;
}

type Lookup = (value: string) => Promise<OwnedSession | undefined>;

export const findSession = perServer(({db}) => {
  function by(column: 'userId' | 'tokenHash'): Lookup {
    const query = db
      .select({session: liveSessions, plan: users.plan})
      .from(liveSessions)
      .innerJoin(users, eq(users.id, liveSessions.userId))
      .where(sql`${liveSessions[column]} = any(${sql.placeholder('values')})`)
      .prepare(`live_by_${column}`);
    return batched(async values => {
      const rows = await query.execute({values});
      return values.map(value =>
        rows.find(({session}) => session[column] === value),
      );
    });
  }
  return {byUser: by('userId'), byTokenHash: by('tokenHash')};
});

export function requireUltimate(plan: Plan): void {
  if (plan !== 'ultimate') {
    throw new ApiError(403, 'plan_required', LIVE_REFUSALS.needsUltimate);
  }
}

export function describeSession({
  id,
  pairCode,
  codeExpiresAt,
  state,
  lastEventAt,
}: LiveSessionRow): LiveSession {
  return {
    id,
    pairCode,
    state,
    codeExpiresAt: codeExpiresAt?.toISOString() ?? null,
    lastEventAt: lastEventAt?.toISOString() ?? null,
  };
}

/** A session whose feed has long been silent goes back to waiting. Its game is kept, as the player can still reconnect. */
export async function endSilentGames(ctx: Context): Promise<void> {
  const silent = await ctx.db
    .update(liveSessions)
    .set({state: 'waiting', lastEventAt: null})
    .where(lt(liveSessions.lastEventAt, ctx.clock.after(-LIVE_ABANDONED_MS)))
    .returning({userId: liveSessions.userId});
  for (const {userId} of silent) {
    await announceChange(ctx, ctx.db, userId);
  }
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

export async function unpair(
  ctx: Context,
  userId: string,
  db: Db = ctx.db,
): Promise<void> {
  await db.delete(liveSessions).where(eq(liveSessions.userId, userId));
  await announceChange(ctx, db, userId);
}

/** Whoever found a lost phone could have paired their own computer. */
export const unpairOnSignOut = signedOutEverywhere.subscribe(
  (ctx, tx, {userId}) => unpair(ctx, userId, tx),
);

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
