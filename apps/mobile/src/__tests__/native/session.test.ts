import {focusManager, onlineManager} from '@tanstack/react-query';
import {getGenericPassword} from 'react-native-keychain';
import {queryClient, request, send} from '@core/api';
import {beginSession, currentToken, endSession} from '@core/session';
import {
  sendUnsentSignOuts,
  signOut,
  signOutEverywhere,
} from '@features/auth/services/signOut';
import {z} from 'zod';

const reply = (status, body = {}) => ({
  status,
  ok: status < 400,
  json: async () => body,
});

beforeEach(async () => {
  global.fetch = jest.fn();
  await endSession();
});

it('empties the keystore and the cache on a 401', async () => {
  await beginSession('old');
  queryClient.setQueryData(['me'], {playerId: '1001'});
  fetch.mockResolvedValue(reply(401));
  await expect(send('GET', '/me')).rejects.toMatchObject({status: 401});
  expect(await getGenericPassword({service: 'gma.session'})).toBe(false);
  expect(queryClient.getQueryData(['me'])).toBeUndefined();
});

it('ignores a late 401 that was meant for an earlier session', async () => {
  await beginSession('old');
  fetch.mockImplementation(() => beginSession('new').then(() => reply(401)));
  await expect(send('GET', '/me')).rejects.toMatchObject({status: 401});
  expect(currentToken()).toBe('new');
});

it('gives up on a reply that stops halfway, as on one that never starts', async () => {
  jest.useFakeTimers();
  fetch.mockImplementation(async (_url, {signal}) => ({
    ok: true,
    json: () =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  }));
  const failure = request(z.unknown(), 'GET', '/me').catch(error => error);
  await jest.advanceTimersByTimeAsync(20_000);
  jest.useRealTimers();
  expect(await failure).toMatchObject({code: 'unreachable'});
});

describe('signing out', () => {
  const settle = () => new Promise(resolve => setTimeout(resolve, 10));
  const unsent = () => getGenericPassword({service: 'gma.unsentSignOuts'});
  /** Answers every call with a status from now on, and collects the sign-outs' tokens. */
  function backend(status) {
    const tokens = [];
    fetch.mockImplementation(async (_url, {method, headers}) => {
      if (method === 'DELETE') {
        tokens.push(headers.Authorization);
      }
      return status ? reply(status) : Promise.reject(new Error('No network'));
    });
    return tokens;
  }
  async function signOutOffline(token) {
    backend(0);
    await beginSession(token);
    await signOut();
    await settle();
    expect(currentToken()).toBeNull();
  }

  it('offline is sent once the backend answers, and leaves the next session alone', async () => {
    const stop = sendUnsentSignOuts();
    await signOutOffline('first');
    await signOutOffline('second');
    await beginSession('third');
    const told = backend(401);
    onlineManager.setOnline(true);
    await settle();
    stop();
    expect(told).toEqual(['Bearer first', 'Bearer second']);
    expect([currentToken(), await unsent()]).toEqual(['third', false]);
  });

  it('offline is sent at the next start, and again until the backend has it', async () => {
    await signOutOffline('first');
    const refused = backend(429);
    const stop = sendUnsentSignOuts();
    await settle();
    expect(refused).toEqual(['Bearer first']);
    const told = backend(204);
    focusManager.setFocused(true);
    await settle();
    stop();
    expect([told, await unsent()]).toEqual([['Bearer first'], false]);
  });

  it('everywhere keeps the player signed in until the backend has done it', async () => {
    await beginSession('only');
    backend(0);
    await expect(signOutEverywhere()).rejects.toMatchObject({status: 0});
    expect(currentToken()).toBe('only');
    backend(204);
    await signOutEverywhere();
    expect(currentToken()).toBeNull();
  });
});
