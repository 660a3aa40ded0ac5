import {eq, or} from 'drizzle-orm';
import type {Context} from '../../core/context';
import {signedOut} from '../../core/http';
import {SESSION_ENDED} from '../../core/http/sockets';
import {forgetJobsOf} from '../../core/jobs';
import {rememberDeletion} from '../auth/deletedPlayers';
import {userBeingDeleted} from '../auth/hooks';
import {signInCodes, users} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {follows} from '../friends/tables';
import {quotaOf} from '../reviews/quota';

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
    const quota = await quotaOf(tx, user, ctx.clock.now());
    await rememberDeletion(ctx, tx, user.accountId, quota);
    await userBeingDeleted.run(ctx, tx, {user});
    await tx
      .delete(signInCodes)
      .where(eq(signInCodes.accountId, user.accountId));
    await tx.delete(users).where(eq(users.id, id));
    await forgetJobsOf(tx, id);
    await ctx.bus.publish(tx, SESSION_ENDED, id);
  });
}
