import {
  Entitlement,
  type StoreProduct,
  type StorePurchase,
} from '@gma/contract';
import {QueryObserver, queryOptions} from '@tanstack/react-query';
import {queryClient, request} from '../api';
import type {Outcome} from './types';

/** How soon an open app notices that its subscription has ended. */
const WATCH_MS = 5 * 60_000;

const read = (): Promise<Entitlement> =>
  request(Entitlement, 'GET', '/billing');

/** The backend decides the plan. This holds its last answer, which a failed read leaves in place. */
export const entitlementQuery = queryOptions({
  queryKey: ['billing'],
  queryFn: read,
  staleTime: 0,
});

/** Always a read of its own: one that began before a purchase must not stand for one after it. */
export async function getEntitlement(): Promise<Entitlement> {
  const entitlement = await read();
  await queryClient.cancelQueries(entitlementQuery);
  queryClient.setQueryData(entitlementQuery.queryKey, entitlement);
  return entitlement;
}

/** Reads it now, whenever the app returns to the front, and now and then while subscribed. */
export function watchEntitlement(
  listener: (entitlement: Entitlement) => void,
): () => void {
  return new QueryObserver(queryClient, {
    ...entitlementQuery,
    refetchInterval: ({state}) =>
      state.data?.subscription?.active ? WATCH_MS : false,
  }).subscribe(({data}) => data && listener(data));
}

export async function claim(purchase: StorePurchase): Promise<void> {
  await request(Entitlement, 'POST', '/billing/purchases', purchase);
}

export async function restoreOutcome(): Promise<Outcome> {
  const {subscription} = await getEntitlement();
  return subscription?.active ? 'restored' : 'nothingToRestore';
}

export function isRunning(
  {plan, period}: StoreProduct,
  {subscription}: Entitlement,
): boolean {
  return (
    !!subscription?.active &&
    subscription.plan === plan &&
    subscription.period === period
  );
}
