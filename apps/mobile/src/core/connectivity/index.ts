import {onlineManager} from '@tanstack/react-query';
import random from 'lodash/random';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {API_URL} from '../config';
import {withTimeout} from './withTimeout';

const PROBE_TIMEOUT_MS = 5_000;
/** A range, so that a restarted backend is not met by every phone at once. */
const PROBE_EVERY_MS = [2_000, 5_000] as const;

let isProbing = false;

/** Finds out whether the backend answers. One failed call proves nothing, so only this says "offline". */
export async function checkConnection(): Promise<void> {
  if (isProbing) {
    return;
  }
  isProbing = true;
  const isReachable = await withTimeout(
    PROBE_TIMEOUT_MS,
    async signal => (await fetch(`${API_URL}/health`, {signal})).ok,
  ).catch(() => false);
  isProbing = false;
  onlineManager.setOnline(isReachable);
}

/** Checks when the app returns to the front, and again and again while it is there and offline. Returns how to stop. */
export function watchConnection(): () => void {
  const timer = setInterval(
    () => {
      if (!onlineManager.isOnline() && AppState.currentState === 'active') {
        void checkConnection();
      }
    },
    random(...PROBE_EVERY_MS),
  );
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      void checkConnection();
    }
  });
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

const subscribe = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

/** Whether the backend is out of reach, with or without a network. */
export function useOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
}
