import {createHash} from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {openAuthSessionAsync} from 'expo-web-browser';
import {getGenericPassword} from 'react-native-keychain';
import {queryClient, request, send} from '@core/api';
import {beginSession, currentToken, endSession} from '@core/session';
import {signIn} from '@features/auth/services/signIn';
import {z} from 'zod';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {SHA256: 'sha256'},
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const NOW = '2026-03-01T00:00:00Z';
const user = {
  id: '3f0c8f0e-6a55-4a56-9d0e-0a4f6f1f7c11',
  playerId: '1001',
  displayName: 'Player',
  avatarUrl: '',
  bracket: 4,
  plan: 'free',
  trialUsed: false,
  reviewsUsedThisMonth: 0,
  quotaResetAt: NOW,
  createdAt: NOW,
  timeZone: 'UTC',
  simulated: true,
};
const reply = (status, body = {}) => ({
  status,
  ok: status < 400,
  json: async () => body,
});

beforeEach(async () => {
  global.fetch = jest.fn();
  openAuthSessionAsync.mockReset();
  await endSession();
});

it("proves the sign-in with its challenge's secret, and keeps the token in the keystore alone", async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'gma://sign-in?code=abc',
  });
  fetch.mockResolvedValue(reply(200, {token: 'secret', user}));
  await signIn();

  const [startUrl, returnUrl] = openAuthSessionAsync.mock.calls[0];
  const {code, verifier} = JSON.parse(fetch.mock.calls[0][1].body);
  expect([code, returnUrl]).toEqual(['abc', 'gma://sign-in']);
  expect(startUrl).toContain(
    `challenge=${createHash('sha256').update(verifier).digest('hex')}&client=phone`,
  );
  expect(await getGenericPassword()).toMatchObject({password: 'secret'});
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('stays signed out when the browser is closed', async () => {
  openAuthSessionAsync.mockResolvedValue({type: 'cancel'});
  await signIn();
  expect(fetch).not.toHaveBeenCalled();
  expect(currentToken()).toBeNull();
});

it('empties the keystore and the cache on a 401', async () => {
  await beginSession('old');
  queryClient.setQueryData(['me'], user);
  fetch.mockResolvedValue(reply(401));
  await expect(send('GET', '/me')).rejects.toMatchObject({status: 401});
  expect(await getGenericPassword()).toBe(false);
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
