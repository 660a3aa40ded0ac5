import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {dehydrate} from '@tanstack/react-query';
import {CryptoDigestAlgorithm, digestStringAsync} from 'expo-crypto';
import {queryClient} from '../query/queryClient';
import {readCache, writeCache} from './cacheFormat';
import {ACCOUNT_PREFIX} from './index';
import {keptKindOf} from './keptQueries';

const KEY = `${ACCOUNT_PREFIX}cache`;

/** The open cache's end. Each opening has its own, so a late write can tell that it is not wanted. */
let current: (() => void) | undefined;

/** Loads what this session stored earlier, and stores each kept reply from now on. */
export async function openOfflineCache(token: string): Promise<void> {
  const owner = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  const text = await AsyncStorage.getItem(KEY).catch(() => null);
  closeOfflineCache();
  for (const {key, data, readAt} of readCache(owner, text ?? '')) {
    if (queryClient.getQueryData(key) === undefined) {
      queryClient.setQueryData(key, data, {updatedAt: readAt});
    }
  }
  // Anything can have changed while the app was closed.
  await queryClient.invalidateQueries({refetchType: 'none'});

  const persister = createAsyncStoragePersister({
    key: KEY,
    storage: {
      ...AsyncStorage,
      setItem: (key, value) =>
        current === stop ? AsyncStorage.setItem(key, value) : undefined,
    },
    serialize: ({clientState}) =>
      writeCache(
        owner,
        clientState.queries.map(({queryKey, state}) => ({
          key: [...queryKey],
          readAt: state.dataUpdatedAt,
          data: state.data,
        })),
      ),
  });
  const stop = queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      keptKindOf(event.query.queryKey)
    ) {
      void persister.persistClient({
        timestamp: Date.now(),
        buster: '',
        clientState: dehydrate(queryClient, {
          // Also those whose last refetch failed, which the library would leave out.
          shouldDehydrateQuery: ({state}) => state.data !== undefined,
          shouldDehydrateMutation: () => false,
        }),
      });
    }
  });
  current = stop;
}

export function closeOfflineCache(): void {
  current?.();
  current = undefined;
}
