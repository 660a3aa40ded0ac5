import type {Entitlement} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Platform} from 'react-native';
import {queryClient, readEverythingAgain} from '../api';
import {entitlementQuery, isRunning, watchEntitlement} from './entitlement';
import {localBilling} from './localBilling';
import {nativeStore} from './nativeStore';
import {storeBilling} from './storeBilling';
import type {BillingService} from './types';

export {entitlementQuery, isRunning};
export * from './types';

const phoneBilling =
  nativeStore &&
  storeBilling(Platform.OS === 'ios' ? 'apple' : 'google', nativeStore);

/** The one place that chooses an adapter. Null where the backend accepts no store that this device has. */
export function billingFor({stores}: Entitlement): BillingService | null {
  return (
    [phoneBilling, localBilling].find(
      service => service && stores.includes(service.store),
    ) ?? null
  );
}

/** Mounted while signed in. Reads the entitlement at once, and reloads every screen's data when the plan changes. */
export function PlanWatcher(): null {
  const {data} = useQuery(entitlementQuery);
  const service = data && billingFor(data);
  useEffect(() => {
    let plan = queryClient.getQueryData(entitlementQuery.queryKey)?.plan;
    // A plan bought on another device changes where nothing is sold, too.
    const watch = service ? service.onChange : watchEntitlement;
    return watch(entitlement => {
      const changed = plan !== undefined && plan !== entitlement.plan;
      plan = entitlement.plan;
      if (changed) {
        readEverythingAgain(entitlementQuery.queryKey);
      }
    });
  }, [service]);
  return null;
}
