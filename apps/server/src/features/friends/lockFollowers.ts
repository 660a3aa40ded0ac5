import {inArray} from 'drizzle-orm';
import {lockingForNewGames} from '../import/hooks';
import {follows} from './tables';

/** A new game notifies its player's followers, in the transaction that stores it. */
export const lockFollowers = lockingForNewGames.subscribe(
  async (_ctx, tx, {playerIds, alsoLock}) => {
    const followers = await tx
      .selectDistinct({id: follows.userId})
      .from(follows)
      .where(inArray(follows.friendId, playerIds));
    followers.forEach(({id}) => alsoLock.add(id));
  },
);
