import type {StoreName} from '@gma/contract';
import {and, eq, lt} from 'drizzle-orm';
import {DAY_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {ApiError} from '../../core/http';
import type {Sweep} from '../../core/jobs';
import {setAlarm} from './checks';
import {recordStoreAnswer} from './subscriptions';
import {askStore, requireStore} from './purchases';
import {storeNotices} from './tables';

/** Longer than either store keeps sending one. */
const REMEMBERED_MS = 30 * DAY_MS;

/**
 * A notification only says where to look, so their order cannot matter.
 * It counts as seen once acted on: after a failure, the store sends it again.
 */
export async function receiveNotice(
  ctx: Context,
  name: StoreName,
  body: unknown,
  authorization: string | undefined,
): Promise<void> {
  const store = await requireStore(ctx, name);
  const notice = await askStore(ctx, store.readNotice?.(body, authorization));
  if (!notice) {
    throw new ApiError(
      401,
      'notice_unverified',
      'This notification is not from the store.',
    );
  }
  const {id, key} = notice;
  const seen = await ctx.db.$count(
    storeNotices,
    and(eq(storeNotices.store, name), eq(storeNotices.id, id)),
  );
  if (seen || !key) {
    return;
  }
  const readAt = ctx.clock.now();
  const state = await askStore(ctx, store.read(key));
  if (state) {
    await recordStoreAnswer(ctx, {store: name, key, state, readAt});
    await setAlarm(ctx);
  }
  await ctx.db
    .insert(storeNotices)
    .values({store: name, id, receivedAt: readAt})
    .onConflictDoNothing();
}

export const dropOldNotices: Sweep = async ({db, clock}) => {
  await db
    .delete(storeNotices)
    .where(lt(storeNotices.receivedAt, clock.after(-REMEMBERED_MS)));
};
