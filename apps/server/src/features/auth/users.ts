import type {User} from '@gma/contract';
import {asc, eq, inArray, sql} from 'drizzle-orm';
import moment from 'moment-timezone';
import {perServer, type Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {ApiError, signedOut} from '../../core/http';
import type {Urgency} from '../../core/matchSource';
import {quotaOf} from '../reviews/quota';
import {timeZoneChanged} from './hooks';
import {users, type UserRow} from './tables';

/**
 * Makes changes to these users' records take turns, and holds off their deletion. Deleted users are
 * left out. No two transactions deadlock while all lock in one order: first, in one call, every user
 * whose records they change; then matches, by ID; then those records; then jobs.
 */
export function lockUsers(tx: Tx, ids: string[]): Promise<UserRow[]> {
  return tx
    .select()
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(asc(users.id))
    .for('no key update');
}

/** `lockUsers` for the user behind a request. */
export async function lockCaller(tx: Tx, id: string): Promise<UserRow> {
  const [user] = await lockUsers(tx, [id]);
  if (!user) {
    throw signedOut();
  }
  return user;
}

const userQuery = perServer(({db}) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('user'),
);

export async function describeUser(ctx: Context, id: string): Promise<User> {
  const [user] = await userQuery(ctx).execute({id});
  if (!user) {
    throw signedOut();
  }
  const quota = await quotaOf(ctx.db, id, ctx.clock.now());
  return {
    id,
    playerId: String(user.accountId),
    displayName: user.displayName,
    avatarUrl: user.avatarUrl,
    bracket: user.bracket,
    plan: user.plan,
    trialUsed: user.trialUsed,
    reviewsUsedThisMonth: quota.used,
    quotaResetAt: quota.resetAt.toISOString(),
    createdAt: user.createdAt.toISOString(),
    timeZone: user.timeZone,
    simulated: user.simulated,
  };
}

/** The columns that follow the public profile. Empty in an outage, which must not stop a sign-in or an import. */
export async function readProfile(
  ctx: Context,
  accountId: number,
  urgency: Urgency,
): Promise<Partial<UserRow>> {
  try {
    const profile = await ctx.source.profile(accountId, urgency);
    const profileReadAt = ctx.clock.now();
    if (!profile) {
      return {profileReadAt};
    }
    const {name, ...rest} = profile;
    return {...rest, profileReadAt, displayName: shownName(name, accountId)};
  } catch (err) {
    ctx.log.warn({err}, 'Could not read a profile');
    return {};
  }
}

export function shownName(name: string, accountId: number): string {
  return name.replace(/\p{Cc}/gu, '').trim() || `Player ${accountId}`;
}

/** The IANA name in its usual spelling, or null. */
export function knownTimeZone(name: string): string | null {
  const trimmed = name.trim().toLowerCase();
  return moment.tz.names().find(zone => zone.toLowerCase() === trimmed) ?? null;
}

export function requireTimeZone(name: string): string {
  const zone = knownTimeZone(name);
  if (!zone) {
    throw new ApiError(
      400,
      'bad_time_zone',
      'timeZone: expected an IANA name, such as Europe/Berlin.',
    );
  }
  return zone;
}

export async function setTimeZone(
  ctx: Context,
  tx: Tx,
  user: UserRow,
  timeZone: string,
): Promise<UserRow> {
  const moved = {...user, timeZone};
  if (timeZone !== user.timeZone) {
    await tx.update(users).set({timeZone}).where(eq(users.id, user.id));
    await timeZoneChanged.run(ctx, tx, {user: moved});
  }
  return moved;
}
