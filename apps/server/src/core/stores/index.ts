import type {StoreName} from '@gma/contract';
import {perServer} from '../context';
import {localStore} from './local';
import {readStoreSettings} from './settings';
import type {Store} from './types';

export {localReceipt} from './local';
export type {SubscriptionState, Store} from './types';

export function noticePath(store: StoreName): string {
  return `/billing/${store}/notifications`;
}

/** The stores that are switched on. A store's library is slow to load, so only theirs are. */
export const storesOf = perServer(async ({config}) => {
  const {apple, google} = readStoreSettings(config.env);
  const stores = new Map<StoreName, Store>();
  if (apple) {
    const {appleStore} = await import('./apple');
    stores.set('apple', appleStore(apple));
  }
  if (google) {
    const {googleStore} = await import('./google');
    const audience = (config.publicUrl ?? '') + noticePath('google');
    stores.set('google', googleStore(google, audience));
  }
  if (config.isLocal) {
    stores.set('local', localStore);
  }
  return stores;
});
