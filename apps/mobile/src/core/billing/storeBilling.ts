import {
  STORE_PRODUCTS,
  storeProductId,
  storeProductOf,
  type StoreProduct,
} from '@gma/contract';
import moment from 'moment';
import {ApiError} from '../api';
import {
  claim,
  getEntitlement,
  isRunning,
  restoreOutcome,
  watchEntitlement,
} from './entitlement';
import type {NativePurchase, NativeStore} from './nativeStore';
import {UnconfirmedPurchase, type BillingService, type Outcome} from './types';

/** The phone's own store takes the money; only the backend, having asked that store, gives the plan. */
export function storeBilling(
  store: 'apple' | 'google',
  native: NativeStore,
): BillingService {
  /** Finished only once the backend has it, so that a crash loses nothing. One failure holds up no other. */
  async function deliver(purchases: NativePurchase[]): Promise<unknown[]> {
    const failures: unknown[] = [];
    for (const {id, proof} of purchases) {
      await claim({store, proof})
        .then(() => native.finish(id))
        .catch(error => failures.push(error));
    }
    return failures;
  }

  async function deliverOwned(): Promise<void> {
    const [failure] = await deliver(await native.owned());
    if (failure) {
      throw failure;
    }
  }

  /** A failure matters only if the plan just bought is missing: older purchases may be waiting too. */
  async function confirm(product: StoreProduct): Promise<Outcome> {
    const [failure] = await deliver(await native.unfinished());
    const entitlement = await getEntitlement();
    if (isRunning(product, entitlement)) {
      return 'purchased';
    }
    if (failure || !entitlement.subscription?.active) {
      throw failure ?? new UnconfirmedPurchase();
    }
    return 'deferred';
  }

  async function catchUp(): Promise<void> {
    const waiting = await native.unfinished();
    if (waiting.length > 0) {
      await deliver(waiting);
      await getEntitlement();
    }
  }

  return {
    store,
    getEntitlement,

    async getOffers() {
      const found = await native.products(STORE_PRODUCTS.map(storeProductId));
      return found.flatMap(({id, price, trial}) => {
        const product = storeProductOf(id);
        const trialDays = trial ? moment.duration(trial).asDays() : 0;
        return product ? [{...product, price, trialDays}] : [];
      });
    },

    async purchase(plan, period) {
      // Before any money moves: the backend is there, and this store account pays for no other player.
      await deliverOwned();
      const product = {plan, period};
      const entitlement = await getEntitlement();
      if (isRunning(product, entitlement)) {
        return 'restored';
      }
      const outcome = await native.purchase(
        storeProductId(product),
        entitlement.accountToken,
      );
      if (outcome !== 'purchased') {
        return outcome;
      }
      return confirm(product).catch(error => {
        throw error instanceof ApiError && error.refused
          ? error
          : new UnconfirmedPurchase();
      });
    },

    async restore() {
      if (await native.sync()) {
        await deliverOwned();
      }
      return restoreOutcome();
    },

    onChange(listener) {
      // What fails here stays unfinished, and is tried at the next start.
      const tryCatchUp = (): void => void catchUp().catch(() => undefined);
      const updates = native.addListener('onUpdate', tryCatchUp);
      const stopWatching = watchEntitlement(listener);
      tryCatchUp();
      return () => {
        updates.remove();
        stopWatching();
      };
    },
  };
}
