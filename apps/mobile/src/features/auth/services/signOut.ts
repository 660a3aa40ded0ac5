import {focusManager, onlineManager} from '@tanstack/react-query';
import noop from 'lodash/noop';
import {ApiError, send} from '@core/api';
import {currentToken, endSession} from '@core/session';
import {eraseSecret, readSecret, writeSecret} from '@core/session/keystore';

/** The tokens, one a line, of sessions that this phone has left and the backend has yet to end. */
const UNSENT = 'gma.unsentSignOuts';

let lastChange: Promise<void> = Promise.resolve();

/** The phone forgets the account at once. If the backend is out of reach, it is told later. */
export async function signOut(): Promise<void> {
  const token = currentToken();
  if (token) {
    await changeUnsent(tokens => [...tokens, token]);
    void sendSignOut(token);
  }
  await endSession();
}

/** It needs the backend, so a failure leaves the player signed in to try again. */
export async function signOutEverywhere(): Promise<void> {
  await send('DELETE', '/sessions');
  await endSession();
}

/** Sends them now, when the backend answers again, and when the app returns to the front. Returns how to stop. */
export function sendUnsentSignOuts(): () => void {
  function sendIf(isPossible: boolean): void {
    if (isPossible) {
      readUnsent().then(tokens => tokens.forEach(sendSignOut), noop);
    }
  }
  sendIf(true);
  const stops = [
    onlineManager.subscribe(sendIf),
    focusManager.subscribe(sendIf),
  ];
  return () => stops.forEach(stop => stop());
}

async function sendSignOut(token: string): Promise<void> {
  const hasEnded = await send('DELETE', '/session', undefined, token).then(
    () => true,
    error => error instanceof ApiError && error.status === 401,
  );
  if (hasEnded) {
    await changeUnsent(tokens => tokens.filter(each => each !== token));
  }
}

async function readUnsent(): Promise<string[]> {
  return (await readSecret(UNSENT))?.split('\n') ?? [];
}

/** Changes take turns, so that none undoes another. A failing keystore must not stop a sign-out. */
function changeUnsent(change: (tokens: string[]) => string[]): Promise<void> {
  lastChange = lastChange
    .then(async () => {
      const text = change(await readUnsent()).join('\n');
      await (text ? writeSecret(UNSENT, text) : eraseSecret(UNSENT));
    })
    .catch(noop);
  return lastChange;
}
