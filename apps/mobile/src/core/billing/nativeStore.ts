import {requireOptionalNativeModule} from 'expo';

export interface NativePurchase {
  id: string;
  proof: string;
}

/** What modules/store-billing offers, in Swift and in Kotlin. */
export interface NativeStore {
  /** `trial` is an ISO 8601 duration, given only if this store account may have it. */
  products(
    ids: string[],
  ): Promise<{id: string; price: string; trial?: string | null}[]>;
  /** What was bought then appears in `unfinished`. */
  purchase(
    productId: string,
    accountToken: string,
  ): Promise<'purchased' | 'cancelled' | 'pending'>;
  /** The store account's running subscriptions. */
  owned(): Promise<NativePurchase[]>;
  /** Paid for, but not yet delivered. */
  unfinished(): Promise<NativePurchase[]>;
  finish(id: string): Promise<void>;
  /** May ask the player to sign in to the store. False if they decline. */
  sync(): Promise<boolean>;
  /** A renewal, an approved payment or a purchase made outside the app. */
  addListener(event: 'onUpdate', listener: () => void): {remove(): void};
}

/** Null in the browser. */
export const nativeStore =
  requireOptionalNativeModule<NativeStore>('StoreBilling');
