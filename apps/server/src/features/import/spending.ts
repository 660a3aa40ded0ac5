import {eq} from 'drizzle-orm';
import type {Db} from '../../core/database';
import type {UpdateSpending} from '../../core/upstream';
import {upstreamSpending} from './tables';

/** Keeps the count of upstream calls in the database. */
export function spendingIn(db: Db): UpdateSpending {
  return (upstream, change) =>
    db.transaction(async tx => {
      const [locked] = await tx
        .insert(upstreamSpending)
        .values({upstream, spending: {}})
        .onConflictDoUpdate({
          target: upstreamSpending.upstream,
          set: {upstream},
        })
        .returning();
      const outcome = change(locked?.spending ?? {});
      if (outcome.spending) {
        await tx
          .update(upstreamSpending)
          .set({spending: outcome.spending})
          .where(eq(upstreamSpending.upstream, upstream));
      }
      return outcome;
    });
}
