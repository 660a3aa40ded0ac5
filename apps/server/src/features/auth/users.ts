import {cleanName} from '@gma/contract';
import {eq} from 'drizzle-orm';
import moment from 'moment-timezone';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {ApiError} from '../../core/http';
import type {Urgency} from '../../core/matchSource';
import {timeZoneChanged} from './hooks';
import {users, type UserRow} from './tables';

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
  return cleanName(name) || `Player ${accountId}`;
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
