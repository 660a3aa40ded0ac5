/**
 * Every lock on a user's row is taken here. No two transactions deadlock while all lock in one order:
 *
 * 1. in one call, every user whose records they change;
 * 2. matches, by ID;
 * 3. those users' records;
 * 4. jobs.
 */
import {asc, eq, inArray} from 'drizzle-orm';
import type {Tx} from '../../core/database';
import {signedOut} from '../../core/http';
import {users, type UserRow} from './tables';

/** Makes changes to these users' records take turns, and holds off their deletion. Deleted users are left out. */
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

/**
 * For a user whom a new row only refers to. It holds off their deletion, and waits for nothing else,
 * so it can follow `lockUsers`.
 */
export async function holdUser(
  tx: Tx,
  accountId: number,
): Promise<UserRow | undefined> {
  const [user] = await tx
    .select()
    .from(users)
    .where(eq(users.accountId, accountId))
    .for('key share');
  return user;
}
