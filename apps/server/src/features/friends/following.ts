import {MAX_FRIENDS} from '@gma/contract';
import {and, eq, type SQL} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Db} from '../../core/database';
import {ApiError, type Caller} from '../../core/http';
import {users, type UserRow} from '../auth/tables';
import {holdUser, lockCaller} from '../auth/userLocks';
import {imports} from '../import/tables';
import {friendBeingRemoved} from './hooks';
import {follows} from './tables';

export function isFollow(userId: string, friendId: string): SQL | undefined {
  return and(eq(follows.userId, userId), eq(follows.friendId, friendId));
}

/** Throws a 404 unless the user follows this account. */
export async function followed(
  db: Db,
  userId: string,
  accountId: number,
): Promise<UserRow & {isPrivate: boolean}> {
  const [found] = await db
    .select({friend: users, isPrivate: imports.isPrivate})
    .from(follows)
    .innerJoin(users, eq(users.id, follows.friendId))
    .leftJoin(imports, eq(imports.userId, users.id))
    .where(and(eq(follows.userId, userId), eq(users.accountId, accountId)));
  if (!found) {
    throw new ApiError(
      404,
      'not_found',
      'You do not follow this player, or they have left Match Coach.',
    );
  }
  return {...found.friend, isPrivate: found.isPrivate ?? false};
}

/** Returns the friend's user ID. The follower's lock keeps the limit exact. */
export async function follow(
  ctx: Context,
  caller: Caller,
  accountId: number,
): Promise<string> {
  if (accountId === caller.accountId) {
    throw new ApiError(400, 'own_player_id', 'That is your own player ID.');
  }
  return ctx.db.transaction(async tx => {
    await lockCaller(tx, caller.id);
    const friend = await holdUser(tx, accountId);
    if (!friend) {
      throw new ApiError(
        404,
        'not_signed_in',
        `Player ${accountId} has not signed in to Match Coach. You can follow them once they have.`,
      );
    }
    if (await tx.$count(follows, isFollow(caller.id, friend.id))) {
      throw new ApiError(
        409,
        'already_followed',
        `You already follow ${friend.displayName}.`,
      );
    }
    const isPrivate = and(
      eq(imports.userId, friend.id),
      eq(imports.isPrivate, true),
    );
    if (await tx.$count(imports, isPrivate)) {
      throw new ApiError(
        409,
        'private_player',
        `Player ${accountId} keeps their match data private, so there are no games to follow.`,
      );
    }
    if (
      (await tx.$count(follows, eq(follows.userId, caller.id))) >= MAX_FRIENDS
    ) {
      throw new ApiError(
        409,
        'too_many_friends',
        `You can follow up to ${MAX_FRIENDS} players. Remove one first.`,
      );
    }
    await tx.insert(follows).values({userId: caller.id, friendId: friend.id});
    return friend.id;
  });
}

export async function unfollow(
  ctx: Context,
  userId: string,
  accountId: number,
): Promise<void> {
  await ctx.db.transaction(async tx => {
    await lockCaller(tx, userId);
    const {id: friendId} = await followed(tx, userId, accountId);
    await friendBeingRemoved.run(ctx, tx, {userId, friendId});
    await tx.delete(follows).where(isFollow(userId, friendId));
  });
}
