import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {ApiError} from './ApiError';

const FRESH_MS = 30_000;
const RETRIES = 2;

// Calls are tried even with no network, so that they fail with a message rather than wait unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      gcTime: Infinity,
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < RETRIES &&
        onlineManager.isOnline() &&
        error instanceof ApiError &&
        !error.refused,
      retryDelay: failures => 500 * 2 ** failures,
    },
    mutations: {networkMode: 'always'},
  },
});

AppState.addEventListener('change', state =>
  focusManager.setFocused(state === 'active'),
);
