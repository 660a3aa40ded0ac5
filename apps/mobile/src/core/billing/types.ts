import type {
  BillingPeriod,
  Entitlement,
  PaidPlan,
  StoreName,
  StoreProduct,
} from '@gma/contract';

export interface Offer extends StoreProduct {
  /** As the store words it, in the buyer's currency. Null in local mode. */
  price: string | null;
  /** 0 unless this buyer may have a trial. */
  trialDays: number;
}

/** `pending` waits for the payment's approval, and `deferred` for the next renewal. */
export type Outcome =
  | 'purchased'
  | 'cancelled'
  | 'pending'
  | 'deferred'
  | 'restored'
  | 'nothingToRestore';

/** A refusal or a failure rejects, and leaves the last known plan. */
export interface BillingService {
  readonly store: StoreName;
  getOffers(): Promise<Offer[]>;
  getEntitlement(): Promise<Entitlement>;
  purchase(plan: PaidPlan, period: BillingPeriod): Promise<Outcome>;
  restore(): Promise<Outcome>;
  /** Hears each reading of the entitlement, until the returned function is called. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}

/** The store took the payment, but the backend has not yet confirmed it. */
export class UnconfirmedPurchase extends Error {}
