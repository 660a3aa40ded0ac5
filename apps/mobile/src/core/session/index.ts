import noop from 'lodash/noop';
import {useSyncExternalStore} from 'react';
import {queryClient} from '../query/queryClient';
import {clearAccountStorage} from '../storage';
import {closeOfflineCache, openOfflineCache} from '../storage/offlineCache';
import {eraseToken, readToken, writeToken} from './tokenStore';

/** `undefined` until the keystore has answered; `null` when signed out. */
type Token = string | null | undefined;

let token: Token;
const listeners = new Set<() => void>();

function publish(next: Token): void {
  token = next;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function currentToken(): Token {
  return token;
}

export function useToken(): Token {
  return useSyncExternalStore(subscribe, currentToken);
}

export async function restoreSession(): Promise<void> {
  const stored = await readToken().catch(() => null);
  return stored ? enter(stored) : publish(null);
}

export async function beginSession(newToken: string): Promise<void> {
  await forgetAccount();
  await writeToken(newToken);
  await enter(newToken);
}

/** The cache comes first, so that no screen starts empty. Without it, the app still works online. */
async function enter(next: string): Promise<void> {
  await openOfflineCache(next).catch(noop);
  publish(next);
}

/** Signs out on this phone, and leaves nothing of the account on it. */
export async function endSession(): Promise<void> {
  publish(null);
  await Promise.all([eraseToken(), forgetAccount()]);
}

async function forgetAccount(): Promise<void> {
  closeOfflineCache();
  await clearAccountStorage();
  queryClient.removeQueries();
}
