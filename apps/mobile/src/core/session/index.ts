import {useSyncExternalStore} from 'react';
import {queryClient} from '../api/queryClient';
import {clearAccountStorage} from '../storage';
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
  publish(await readToken().catch(() => null));
}

export async function beginSession(newToken: string): Promise<void> {
  await forgetAccount();
  await writeToken(newToken);
  publish(newToken);
}

/** Signs out on this phone, and leaves nothing of the account on it. */
export async function endSession(): Promise<void> {
  publish(null);
  await Promise.all([eraseToken(), forgetAccount()]);
}

async function forgetAccount(): Promise<void> {
  await clearAccountStorage();
  queryClient.removeQueries();
}
