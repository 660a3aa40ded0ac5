import {eq, or, sql} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {signedOut} from '../../core/http';
import {SESSION_ENDED} from '../../core/http/sockets';
import {userBeingDeleted} from '../auth/hooks';
import {signInCodes, users} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {follows} from '../friends/tables';

/** pg-boss moves a job to the second when its process has died on every try. */
const JOB_TABLES = [sql`pgboss.job`, sql`pgboss.archive`];

export async function deleteUser(ctx: Context, id: string): Promise<void> {
  await ctx.db.transaction(async tx => {
    // A follow is a record of both its users, and so is what it has put in an inbox.
    const ties = await tx
      .select()
      .from(follows)
      .where(or(eq(follows.userId, id), eq(follows.friendId, id)));
    const locked = await lockUsers(tx, [
      id,
      ...ties.map(tie => (tie.userId === id ? tie.friendId : tie.userId)),
    ]);
    const user = locked.find(each => each.id === id);
    if (!user) {
      throw signedOut();
    }
    await userBeingDeleted.run(ctx, tx, {user});
    await tx
      .delete(signInCodes)
      .where(eq(signInCodes.accountId, user.accountId));
    await tx.delete(users).where(eq(users.id, id));
    await forgetQueuedJobs(tx, id);
    await ctx.bus.publish(tx, SESSION_ENDED, id);
  });
}

/**
 * A job names its user in `userId`, or several in `userIds`; the others keep their turn. A job whose
 * row is locked is not waited for: it is about to run, finds no user, and is deleted then.
 */
async function forgetQueuedJobs(tx: Tx, userId: string): Promise<void> {
  for (const table of JOB_TABLES) {
    await tx.execute(sql`
      delete from ${table} where id in (
        select id from ${table} where data ->> 'userId' = ${userId} for update skip locked)`);
    await tx.execute(sql`
      update ${table}
      set data = jsonb_set(data, '{userIds}', (data -> 'userIds') - ${userId}::text)
      where id in (
        select id from ${table} where data -> 'userIds' ? ${userId} for update skip locked)`);
  }
}
