import {z} from 'zod';
import {Timestamp} from './common';
import {Plan} from './session';

export const PaidPlan = Plan.exclude(['free']);
export type PaidPlan = z.infer<typeof PaidPlan>;

export const BillingPeriod = z.enum(['monthly', 'yearly']);
export type BillingPeriod = z.infer<typeof BillingPeriod>;

/** `local` charges nothing, and exists only in local mode. */
export const StoreName = z.enum(['apple', 'google', 'local']);
export type StoreName = z.infer<typeof StoreName>;

export const TRIAL_DAYS = 7;

/** Also the body of `POST /local/purchases`, whose reply is a StorePurchase. */
export const StoreProduct = z.object({plan: PaidPlan, period: BillingPeriod});
export type StoreProduct = z.infer<typeof StoreProduct>;

export const STORE_PRODUCTS: readonly StoreProduct[] = PaidPlan.options.flatMap(
  plan => BillingPeriod.options.map(period => ({plan, period})),
);

/** The same in both stores. */
export function storeProductId({plan, period}: StoreProduct): string {
  return `${plan}_${period}`;
}

export function storeProductOf(
  id: string | undefined,
): StoreProduct | undefined {
  return STORE_PRODUCTS.find(product => storeProductId(product) === id);
}

/** Body of `POST /billing/purchases`, whose reply is the Entitlement. */
export const StorePurchase = z.object({
  store: StoreName,
  /** Apple's signed transaction, or Google's purchase token. */
  proof: z.string().min(1).max(20_000),
});
export type StorePurchase = z.infer<typeof StorePurchase>;

export const PlanSubscription = StoreProduct.extend({
  store: StoreName,
  active: z.boolean(),
  trial: z.boolean(),
  renews: z.boolean(),
  expiresAt: Timestamp,
});
export type PlanSubscription = z.infer<typeof PlanSubscription>;

/** Reply of `GET /billing`. */
export const Entitlement = z.object({
  plan: Plan,
  /** The one that gives the plan, or else the last that ended. */
  subscription: PlanSubscription.nullable(),
  /** True once the account has had any subscription. */
  trialUsed: z.boolean(),
  /** Given to the store with a purchase, to tie it to this account. */
  accountToken: z.uuid(),
  /** The stores that this server accepts. */
  stores: z.array(StoreName),
  /** The operator's terms of use and privacy policy, where they are set. */
  termsUrl: z.string().nullable().default(null),
  privacyUrl: z.string().nullable().default(null),
});
export type Entitlement = z.infer<typeof Entitlement>;
