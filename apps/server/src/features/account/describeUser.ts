import type {User} from '@gma/contract';
import {eq, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import {signedOut} from '../../core/http';
import {users} from '../auth/tables';
import {quotaOf} from '../reviews/quota';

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
  const quota = await quotaOf(ctx.db, user, ctx.clock.now());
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
    importOnHold: user.isImportOnHold,
  };
}
