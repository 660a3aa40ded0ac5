import {and, eq, inArray, ne, notExists, notInArray} from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import {HOUR_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {userBeingDeleted} from '../auth/hooks';
import {users} from '../auth/tables';
import {friendBeingRemoved} from '../friends/hooks';
import {follows} from '../friends/tables';
import {gamesImported} from '../import/hooks';
import {endOf} from '../matches/replayLife';
import {accountsIn} from '../matches/study';
import {notify, ROWS_AT_ONCE} from './notify';
import {announceInboxes} from './openApps';
import {mentions, notifications} from './tables';

const FRESH_MS = 2 * HOUR_MS;

/**
 * The match is the cause, so a second friend in it joins the notification that the first one made.
 * Of several games that come at once, only the newest was just finished.
 */
export const notifyFollowers = gamesImported.subscribe(
  async (ctx, tx, {user: friend, games}) => {
    const match = games.find(
      game => game.arrival === 'new' && game.result,
    )?.match;
    if (!match) {
      return;
    }
    // The lock holds off an unfollow or a deletion, which would break the rows written below.
    const followers = await tx
      .select({id: users.id})
      .from(users)
      .innerJoin(follows, eq(follows.userId, users.id))
      .where(
        and(
          eq(follows.friendId, friend.id),
          eq(follows.notify, true),
          notInArray(users.accountId, accountsIn(match)),
        ),
      )
      .orderBy(users.id)
      .for('key share');
    const news = followers.map(({id: userId}) => ({
      userId,
      cause: String(match.id),
      content: null,
      expiresAt: new Date(endOf(match).getTime() + FRESH_MS),
    }));
    const stored = await notify(ctx, tx, 'friend_finished', news);
    for (const some of chunk(stored, ROWS_AT_ONCE)) {
      await tx
        .insert(mentions)
        .values(
          some.map(({id, userId}) => ({
            notificationId: id,
            userId,
            friendId: friend.id,
            matchId: match.id,
          })),
        )
        .onConflictDoNothing();
    }
  },
);

export const forgetFormerFriends = [
  userBeingDeleted.subscribe((ctx, tx, {user}) => forget(ctx, tx, user.id)),
  friendBeingRemoved.subscribe((ctx, tx, {userId, friendId}) =>
    forget(ctx, tx, friendId, userId),
  ),
];

/** Their mentions are about to cascade. This removes the notifications that name nobody else. */
async function forget(
  ctx: Context,
  tx: Tx,
  friendId: string,
  followerId?: string,
): Promise<void> {
  const isTheirs = and(
    eq(mentions.friendId, friendId),
    followerId ? eq(mentions.userId, followerId) : undefined,
  );
  const affected = await tx
    .selectDistinct({userId: mentions.userId})
    .from(mentions)
    .where(isTheirs);
  const named = {id: mentions.notificationId};
  const others = and(
    eq(mentions.notificationId, notifications.id),
    ne(mentions.friendId, friendId),
  );
  await tx
    .delete(notifications)
    .where(
      and(
        inArray(
          notifications.id,
          tx.select(named).from(mentions).where(isTheirs),
        ),
        notExists(tx.select(named).from(mentions).where(others)),
      ),
    );
  await announceInboxes(
    ctx,
    tx,
    affected.map(row => row.userId),
  );
}
