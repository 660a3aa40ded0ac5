import {useSyncExternalStore} from 'react';

let isConnected = false;
const listeners = new Set<() => void>();

export function setSocketConnected(value: boolean): void {
  isConnected = value;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** While true the backend tells the app of changes, so nothing needs to poll. */
export function useSocketConnected(): boolean {
  return useSyncExternalStore(subscribe, () => isConnected);
}
