import {highlightOf, type Highlight} from '@gma/analysis';
import {and, eq, inArray, lte, ne, notExists, notInArray} from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import {HOUR_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {userBeingDeleted} from '../auth/hooks';
import {users} from '../auth/tables';
import {isFollow} from '../friends/following';
import {friendBeingRemoved} from '../friends/hooks';
import {follows} from '../friends/tables';
import {gamesImported, type ImportedGame} from '../import/hooks';
import {endOf} from '../matches/replayLife';
import {accountsIn} from '../matches/study';
import {games} from '../matches/tables';
import {COUNTS, NEWEST_FIRST} from '../matches/queries';
import {notify, ROWS_AT_ONCE} from './notify';
import {announceInboxes} from './openApps';
import {mentions, notifications} from './tables';

const FRESH_MS = 2 * HOUR_MS;
const LONGEST_STREAK = 100;

/**
 * The match is the cause, so a second friend in it joins the notification that the first one made.
 * Of several games that come at once, only the newest was just finished.
 */
export const notifyFollowers = gamesImported.subscribe(
  async (ctx, tx, {user: friend, games: imported}) => {
    const game = imported.find(
      ({arrival, result}) => arrival === 'new' && result,
    );
    if (!game) {
      return;
    }
    const {match} = game;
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
    const highlight = stored.length > 0 ? await highlightIn(tx, game) : null;
    for (const some of chunk(stored, ROWS_AT_ONCE)) {
      await tx
        .insert(mentions)
        .values(
          some.map(({id, userId}) => ({
            notificationId: id,
            userId,
            friendId: friend.id,
            matchId: match.id,
            highlight,
          })),
        )
        .onConflictDoNothing();
    }
  },
);

async function highlightIn(
  tx: Tx,
  {userId, startedAt, match, player}: ImportedGame,
): Promise<Highlight | null> {
  const latest = await tx
    .select({matchId: games.matchId, result: games.result})
    .from(games)
    .where(
      and(eq(games.userId, userId), lte(games.startedAt, startedAt), COUNTS),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(LONGEST_STREAK);
  // A game against bots, say, is part of no streak.
  const results =
    latest[0]?.matchId === match.id
      ? latest.flatMap(row => row.result ?? [])
      : [];
  return highlightOf(match, player, results);
}

export const forgetFormerFriends = [
  userBeingDeleted.subscribe((ctx, tx, {user}) => forget(ctx, tx, user.id)),
  friendBeingRemoved.subscribe((ctx, tx, {userId, friendId}) =>
    forget(ctx, tx, friendId, userId),
  ),
];

/** Their mentions are about to cascade. This removes the notifications that name nobody else, and tells the followers' open apps. */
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
    .select({userId: follows.userId})
    .from(follows)
    .where(
      followerId
        ? isFollow(followerId, friendId)
        : eq(follows.friendId, friendId),
    );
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
