import {Entitlement, type StorePurchase} from '@gma/contract';
import {QueryObserver, queryOptions} from '@tanstack/react-query';
import {queryClient, request} from '../api';
import type {RestoreOutcome} from './types';

/** How soon an open app notices that its subscription has ended. */
const WATCH_MS = 5 * 60_000;

/** The backend decides the plan. This holds its last answer, which a failed read leaves in place. */
export const entitlementQuery = queryOptions({
  queryKey: ['billing'],
  queryFn: () => request(Entitlement, 'GET', '/billing'),
  staleTime: 0,
});

export async function getEntitlement(): Promise<Entitlement> {
  // A read that began before a purchase must not stand for one after it.
  await queryClient.cancelQueries(entitlementQuery);
  return queryClient.fetchQuery(entitlementQuery);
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

export async function restoreOutcome(): Promise<RestoreOutcome> {
  const {subscription} = await getEntitlement();
  return subscription?.active ? 'restored' : 'nothingToRestore';
}
