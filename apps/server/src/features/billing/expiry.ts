import {DAY_MS, MINUTE_MS} from '../../core/clock';
import type {SubscriptionState} from '../../core/stores';

/** How long past its date a renewing plan waits for a store that is down, or late to renew. */
const RENEWAL_WAIT_MS = DAY_MS;
const RETRY_MS = 15 * MINUTE_MS;
/** Catches a refund or a recovery whose notification was lost. */
export const ROUTINE_CHECK_MS = DAY_MS;
/** Both stores retry a failed payment for up to this long. */
const RECOVERY_MS = 60 * DAY_MS;

/** Whether a subscription gives its plan now, and when to ask its store again. `shouldRetry` asks again soon. */
export function planStatusOf(
  {
    paid,
    renews,
    expiresAt,
  }: Pick<SubscriptionState, 'paid' | 'renews' | 'expiresAt'>,
  now: Date,
  shouldRetry: boolean,
): {active: boolean; checkAt: Date | null} {
  const leftMs = expiresAt.getTime() - now.getTime();
  const lastMs = leftMs + (renews ? RENEWAL_WAIT_MS : 0);
  const active = paid && lastMs > 0;
  if (leftMs < -RECOVERY_MS) {
    return {active, checkAt: null};
  }
  const waitMs = Math.min(
    shouldRetry ? RETRY_MS : ROUTINE_CHECK_MS,
    ...(active ? [leftMs > 0 ? leftMs : RETRY_MS, lastMs] : []),
  );
  return {active, checkAt: new Date(now.getTime() + waitMs)};
}
