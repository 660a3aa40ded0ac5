import {
  and,
  arrayContains,
  asc,
  eq,
  inArray,
  ne,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import type {Tx} from '../../core/database';
import {userBeingDeleted} from '../auth/hooks';
import {users, type UserRow} from '../auth/tables';
import {hidePlayers} from './hidePlayers';
import {gamesBeingDeleted} from './hooks';
import {columnsOf, STORED_MATCH} from './storedMatch';
import {games, matches} from './tables';

const MATCHES_AT_ONCE = 100;

/** Removes the matches that nobody else holds, and makes the user an anonymous player in the rest. */
export const forgetPlayer = userBeingDeleted.subscribe(
  async (ctx, tx, {user}) => {
    const named = await tx
      .select({id: matches.id})
      .from(matches)
      .where(arrayContains(matches.accountIds, [user.accountId]));
    await gamesBeingDeleted.run(ctx, tx, {user});
    // A copy stored while they were hidden does not name them.
    const played = await tx
      .delete(games)
      .where(eq(games.userId, user.id))
      .returning({id: games.matchId});
    const ids = [...new Set([...named, ...played].map(row => row.id))].sort(
      (a, b) => a - b,
    );
    for (const some of chunk(ids, MATCHES_AT_ONCE)) {
      await forgetIn(tx, user, some);
    }
  },
);

async function forgetIn(tx: Tx, user: UserRow, ids: number[]): Promise<void> {
  const isAmong = inArray(matches.id, ids);
  // Waits for a teammate's import or deletion, so that the next statement sees who holds each match.
  await tx
    .select({id: matches.id})
    .from(matches)
    .where(isAmong)
    .orderBy(asc(matches.id))
    .for('update');

  const holders = tx
    .select({id: games.userId})
    .from(games)
    .where(eq(games.matchId, matches.id));
  const otherUsers = tx
    .select({id: users.id})
    .from(users)
    .where(
      and(
        ne(users.id, user.id),
        sql`${users.accountId} = any(${matches.accountIds})`,
      ),
    );
  // An unscored match from 0.2.0 or before has no holders until the upgrade gives it to its players.
  await tx
    .delete(matches)
    .where(
      and(
        isAmong,
        notExists(holders),
        or(eq(matches.isScored, true), notExists(otherUsers)),
      ),
    );

  const kept = await tx
    .select({data: STORED_MATCH})
    .from(matches)
    .where(isAmong);
  for (const {data} of kept) {
    const match = hidePlayers(data, [user.accountId]);
    await tx
      .update(matches)
      .set(columnsOf(match))
      .where(eq(matches.id, match.id));
  }
}
