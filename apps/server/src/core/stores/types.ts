import type {StoreProduct} from '@gma/contract';

/** A subscription as its store sees it now. */
export interface SubscriptionState extends StoreProduct {
  /** False once it is refunded, lapsed, paused or on hold. */
  paid: boolean;
  trial: boolean;
  renews: boolean;
  /** Includes the store's grace period after a failed payment. */
  expiresAt: Date;
  /** The user that the app named when it bought. Never store it: that user may have been deleted. */
  buyerId?: string;
  /** The key of a subscription that this one took the place of. */
  replaces?: string;
  /** Bought for no money, on a server that accepts only a few such purchases at a time. */
  isLimitedTest?: boolean;
  /** Present while the store waits to hear that the plan was delivered. */
  acknowledge?: () => Promise<void>;
}

/** A store's notification. It only names the subscription, whose state is then read from the store. */
export interface Notice {
  id: string;
  /** Absent when it is about no subscription, as a test is. */
  key?: string;
}

/** Every method throws when the store cannot be reached. */
export interface Store {
  /** The lasting key of the subscription behind a phone's proof, or null for a false proof. */
  keyOf(proof: string): Promise<string | null>;
  /** Null when the store knows no completed purchase of our products that this server accepts. */
  read(key: string): Promise<SubscriptionState | null>;
  /** Null unless the store itself sent it. */
  readNotice?(body: unknown, authorization?: string): Promise<Notice | null>;
}

export const STORE_TIMEOUT_MS = 8000;
