import {createHash, randomUUID} from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {QueryClientProvider} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {openAuthSessionAsync} from 'expo-web-browser';
import {Linking} from 'react-native';
import {getGenericPassword} from 'react-native-keychain';
import {queryClient} from '@core/api';
import {currentToken, endSession} from '@core/session';
import {WelcomeScreen} from '@features/auth/screens/WelcomeScreen';
import {eraseVerifier, readVerifier} from '@features/auth/services/verifier';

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
jest.setTimeout(120_000);
queryClient.setDefaultOptions({
  mutations: {gcTime: Infinity, networkMode: 'always'},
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
const PATIENCE = {timeout: 30_000};

/** The backend's unredeemed codes, each with its challenge. */
const codes = new Map();
let hearLink;

/** The link that a sign-in page returns by, once the player is done on it. */
function finishOn(page) {
  const code = randomUUID();
  codes.set(code, new URL(page).searchParams.get('challenge'));
  return `gma://sign-in?code=${code}`;
}

beforeEach(async () => {
  global.fetch = jest.fn(async (_url, {body}) => {
    const {code, verifier} = JSON.parse(body);
    const ok =
      codes.get(code) === createHash('sha256').update(verifier).digest('hex') &&
      codes.delete(code);
    const refusal = {error: {code: 'bad_code', message: 'Sign in again.'}};
    return {
      ok,
      status: ok ? 200 : 401,
      json: async () => (ok ? {token: 'secret', user} : refusal),
    };
  });
  openAuthSessionAsync.mockReset().mockResolvedValue({type: 'dismiss'});
  Linking.addEventListener = (_event, listener) => {
    hearLink = url => act(async () => listener({url}));
    return {remove() {}};
  };
  await endSession();
  await eraseVerifier();
});

const settle = () => act(() => new Promise(resolve => setTimeout(resolve, 20)));

async function launch(link = null) {
  Linking.getInitialURL = async () => link;
  render(
    <QueryClientProvider client={queryClient}>
      <WelcomeScreen />
    </QueryClientProvider>,
  );
  await settle();
}

/** Returns the address of the page that opened. */
async function tapSignIn() {
  fireEvent.press(screen.getByText('Sign in with game account'));
  await settle();
  return openAuthSessionAsync.mock.lastCall[0];
}

const signedIn = () =>
  waitFor(() => expect(currentToken()).toBe('secret'), PATIENCE);

it('redeems a link once though it arrives twice, and keeps only the token, in the keystore', async () => {
  openAuthSessionAsync.mockImplementation(async page => {
    const url = finishOn(page);
    Linking.emit(url);
    return {type: 'success', url};
  });
  Linking.addEventListener = (_event, listener) => {
    Linking.emit = url => listener({url});
    return {remove() {}};
  };
  await launch();
  await tapSignIn();
  await signedIn();
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(await getGenericPassword({service: 'gma.session'})).toMatchObject({
    password: 'secret',
  });
  expect([await readVerifier(), await AsyncStorage.getAllKeys()]).toEqual([
    null,
    [],
  ]);
});

it("survives a return by the app's icon, and a second tap, before the first page is done", async () => {
  await launch();
  const page = await tapSignIn();
  expect([currentToken(), fetch.mock.calls]).toEqual([null, []]);
  await tapSignIn();
  await hearLink(finishOn(page));
  await signedIn();
});

it('survives a killed process', async () => {
  await launch();
  const page = await tapSignIn();
  screen.unmount();
  await launch(finishOn(page));
  await signedIn();
});

it("shows a refusal, and is not ended by someone else's link", async () => {
  await launch();
  const page = await tapSignIn();
  await hearLink('gma://sign-in?error=refused');
  await screen.findByText('Sign-in did not finish. Try again.', {}, PATIENCE);
  await hearLink(finishOn('https://coach.example.test/?challenge=other'));
  await screen.findByText('Sign in again.', {}, PATIENCE);
  await hearLink(finishOn(page));
  await signedIn();
});

it('ignores a link when no sign-in was begun in the last 35 minutes', async () => {
  await launch('gma://sign-in?code=stray');
  const page = await tapSignIn();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 35 * 60_000);
  await hearLink(finishOn(page));
  await settle();
  now.mockRestore();
  expect(fetch).not.toHaveBeenCalled();
});
