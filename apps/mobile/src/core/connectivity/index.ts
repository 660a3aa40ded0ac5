import {onlineManager} from '@tanstack/react-query';
import random from 'lodash/random';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {API_URL} from '../config';
import {withTimeout} from './withTimeout';

/** A network that hangs fails no call, so the app is offline once the backend has been silent this long. */
export const SILENCE_LIMIT_MS = 4_500;
/** A slow reply is no outage while `/health` answers, so it is asked this far into a silence. */
const PROBE_AFTER_MS = 1_000;
const PROBE_TIMEOUT_MS = 5_000;
/** A range, so that a restarted backend is not met by every phone at once. */
const PROBE_EVERY_MS = [2_000, 5_000] as const;
/** Silence is counted in ticks, so that a frozen app does not blame the network. */
const TICK_MS = 250;

let isProbing = false;
let silenceTimer: ReturnType<typeof setInterval> | undefined;
/** Offline for silence alone, which any reply ends. */
let isSilent = false;

/** Something was sent. Unless the backend answers it, or anything else, within the limit, the app is offline. */
export function expectReply(limitMs = SILENCE_LIMIT_MS): void {
  if (
    silenceTimer !== undefined ||
    !onlineManager.isOnline() ||
    AppState.currentState === 'background'
  ) {
    return;
  }
  let silentMs = 0;
  silenceTimer = setInterval(() => {
    silentMs += TICK_MS;
    if (silentMs >= limitMs) {
      setState('silent');
    } else if (silentMs === PROBE_AFTER_MS) {
      void checkConnection();
    }
  }, TICK_MS);
}

/** The backend itself has answered, by HTTP or on a socket. */
export function noteReply(): void {
  stopWaiting();
  if (isSilent) {
    setState('online');
  }
}

/** Asks whether the backend answers. One failed call proves nothing, so only this says that it is unreachable. */
export async function checkConnection(): Promise<void> {
  if (isProbing) {
    return;
  }
  isProbing = true;
  expectReply();
  await withTimeout(PROBE_TIMEOUT_MS, async signal => {
    try {
      const {ok} = await fetch(`${API_URL}/health`, {signal});
      setState(ok ? 'online' : 'unreachable');
    } catch {
      // A probe that times out may only have queued behind slow calls.
      if (!signal.aborted) {
        setState('unreachable');
      }
    }
  });
  isProbing = false;
}

function setState(state: 'online' | 'silent' | 'unreachable'): void {
  stopWaiting();
  isSilent = state === 'silent';
  onlineManager.setOnline(state === 'online');
}

function stopWaiting(): void {
  clearInterval(silenceTimer);
  silenceTimer = undefined;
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
    stopWaiting();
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
