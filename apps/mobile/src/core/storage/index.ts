import AsyncStorage from '@react-native-async-storage/async-storage';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {ZodType} from 'zod';

/** Everything under this prefix belongs to the signed-in account. */
export const ACCOUNT_PREFIX = 'gma.account.';

export async function clearAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(key => key.startsWith(ACCOUNT_PREFIX)),
  );
}

/**
 * State that survives a restart and ends at sign-out, shared by all who use its name.
 * It is `undefined` until read, and `initial` where nothing valid is stored.
 */
export function useStoredState<Value>(
  name: string,
  schema: ZodType<Value>,
  initial: Value,
): [Value | undefined, (value: Value) => void] {
  const client = useQueryClient();
  const queryKey = ['stored', name];
  const {data} = useQuery({
    queryKey,
    queryFn: () =>
      AsyncStorage.getItem(ACCOUNT_PREFIX + name)
        .then(text => schema.parse(JSON.parse(text ?? '')))
        .catch(() => initial),
    staleTime: 'static',
    networkMode: 'always',
  });
  const store = (value: Value): void => {
    client.setQueryData(queryKey, value);
    void AsyncStorage.setItem(ACCOUNT_PREFIX + name, JSON.stringify(value));
  };
  return [data, store];
}
