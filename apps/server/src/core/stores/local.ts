import {randomUUID} from 'node:crypto';
import {
  storeProductId,
  storeProductOf,
  TRIAL_DAYS,
  type StoreProduct,
} from '@gma/contract';
import moment from 'moment';
import type {Store} from './types';

const RECEIPT = /^(\w{1,20})\.(trial|paid)\.(\d{1,14})\.[\w-]{36}$/;

/** A receipt says all that there is to know of its purchase, so this store keeps nothing. */
export function localReceipt(
  product: StoreProduct,
  trial: boolean,
  now: Date,
): string {
  const start = moment.utc(now);
  const end = trial
    ? start.add(TRIAL_DAYS, 'days')
    : start.add(1, product.period === 'yearly' ? 'year' : 'month');
  return `${storeProductId(product)}.${trial ? 'trial' : 'paid'}.${end.valueOf()}.${randomUUID()}`;
}

/** Local mode's store. It charges nothing and renews nothing, so that an expiry can be seen. */
export const localStore: Store = {
  keyOf: async proof => proof,
  async read(key) {
    const [, productId, kind, end] = RECEIPT.exec(key) ?? [];
    const product = storeProductOf(productId);
    return product
      ? {
          ...product,
          paid: true,
          trial: kind === 'trial',
          renews: false,
          expiresAt: new Date(Number(end)),
        }
      : null;
  },
};
