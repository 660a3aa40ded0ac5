import {createHmac} from 'node:crypto';
import {at} from '@gma/analysis';
import {and, eq, gt, inArray, lte} from 'drizzle-orm';
import {z} from 'zod';
import {DAY_MS} from '../../core/clock';
import {readSettings} from '../../core/config';
import {perServer, type Context} from '../../core/context';
import type {Db, Tx} from '../../core/database';
import {newSecret} from '../../core/secrets';
import {deletedPlayers, deletionKey, users, type UserRow} from './tables';

/** A deletion must be complete within 30 days. */
const REMEMBERED_MS = 29 * DAY_MS;

const Settings = z.object({
  DELETION_KEY: z
    .string()
    .min(32, 'expected at least 32 random characters')
    .optional(),
});

/** First called at the server's start, so that no transaction has to wait for the key. */
export const playerHasher = perServer(async ({config, db}) => {
  const key =
    readSettings(Settings, config.env).DELETION_KEY ?? (await storedKey(db));
  return (accountId: number): string =>
    createHmac('sha256', key).update(String(accountId)).digest('hex');
});

async function storedKey(db: Db): Promise<string> {
  await db.insert(deletionKey).values({key: newSecret()}).onConflictDoNothing();
  return at(await db.select().from(deletionKey), 0).key;
}

export async function rememberDeletion(
  ctx: Context,
  tx: Tx,
  accountId: number,
  quota: {month: Date; used: number},
): Promise<void> {
  const hash = await playerHasher(ctx);
  const record = {
    quotaMonth: quota.month,
    reviewsUsed: quota.used,
    expiresAt: ctx.clock.after(REMEMBERED_MS),
  };
  await tx
    .insert(deletedPlayers)
    .values({playerHash: hash(accountId), ...record})
    .onConflictDoUpdate({target: deletedPlayers.playerHash, set: record});
}

/** Those of the players who lately deleted their data, and have not asked for an import since. */
export async function deletedAmong(
  ctx: Context,
  db: Db,
  accountIds: number[],
): Promise<Map<number, typeof deletedPlayers.$inferSelect>> {
  const hash = await playerHasher(ctx);
  const accountOf = new Map(accountIds.map(id => [hash(id), id]));
  const rows = await db
    .select()
    .from(deletedPlayers)
    .where(
      and(
        inArray(deletedPlayers.playerHash, [...accountOf.keys()]),
        gt(deletedPlayers.expiresAt, ctx.clock.now()),
      ),
    );
  return new Map(
    rows.flatMap(row => {
      const accountId = accountOf.get(row.playerHash);
      return accountId === undefined ? [] : [[accountId, row] as const];
    }),
  );
}

/** At sign-in: a player who lately deleted their data gets its used reviews, and no import until they ask. */
export async function carryOverDeletion(
  ctx: Context,
  tx: Tx,
  {id, accountId}: UserRow,
): Promise<void> {
  const deletion = (await deletedAmong(ctx, tx, [accountId])).get(accountId);
  if (deletion) {
    await tx
      .update(users)
      .set({
        isImportOnHold: true,
        carriedMonth: deletion.quotaMonth,
        carriedReviews: deletion.reviewsUsed,
      })
      .where(eq(users.id, id));
  }
}

/** The player has asked for their matches, so they are no longer hidden in them. The user must be locked. */
export async function releaseImportHold(
  ctx: Context,
  tx: Tx,
  {id, accountId, isImportOnHold}: UserRow,
): Promise<void> {
  if (isImportOnHold) {
    const hash = await playerHasher(ctx);
    await tx
      .delete(deletedPlayers)
      .where(eq(deletedPlayers.playerHash, hash(accountId)));
    await tx.update(users).set({isImportOnHold: false}).where(eq(users.id, id));
  }
}

export async function dropOldDeletions({db, clock}: Context): Promise<void> {
  await db
    .delete(deletedPlayers)
    .where(lte(deletedPlayers.expiresAt, clock.now()));
}
