import {z} from 'zod';
import {useStoredState} from '@core/storage';

/** Whether this account has passed Import Check on this phone, so that it starts on Home even offline. */
export function useImportChecked(): [
  boolean | undefined,
  (checked: boolean) => void,
] {
  return useStoredState('importChecked', z.boolean(), false);
}
