import {fork} from 'node:child_process';
import {once} from 'node:events';
import {request} from 'node:http';
import {text} from 'node:stream/consumers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {render, screen, waitFor} from '@testing-library/react-native';
import * as system from 'expo-notifications';
import {defineTask} from 'expo-task-manager';
import {AppState} from 'react-native';
import {queryClient, send} from '@core/api';
import {androidAdapter} from '@core/push/adapters/android';
import {iosAdapter} from '@core/push/adapters/ios';
import {beginSession} from '@core/session';
import {navigationRef} from '@shared/routes';
import {App} from '../../App';

// The app is closed when the news comes, so no socket brings it.
jest.mock('@core/socket', () => ({openSocket: () => () => {}}));
jest.setTimeout(180_000);

const PATIENCE = {timeout: 60_000};
const checkInbox = defineTask.mock.calls.at(-1).at(-1);
let backend;
/** The latest of each thing that the backend's process has sent. */
const heard = {};
const hear = name =>
  waitFor(() => {
    expect(heard[name]).toBeDefined();
    return heard[name];
  }, PATIENCE);
const readInbox = async () => (await send('GET', '/notifications')).json();

beforeAll(async () => {
  backend = fork(`${__dirname}/../support/pushingBackend.mts`, {
    execArgv: ['--import', 'tsx'],
  });
  backend.on('message', message => Object.assign(heard, message));
  const url = await hear('url');
  // The preset's fetch needs a phone's native module.
  global.fetch = async (address, {method, headers, body}) => {
    const sent = request(address.replace('http://127.0.0.1:1', url), {
      method,
      headers,
      agent: false,
    });
    const [reply] = await once(sent.end(body), 'response');
    const content = await text(reply);
    return {
      ok: reply.statusCode < 300,
      status: reply.statusCode,
      json: async () => JSON.parse(content),
    };
  };
  queryClient.setDefaultOptions({
    ...queryClient.getDefaultOptions(),
    mutations: {gcTime: Infinity},
  });
  await beginSession(heard.token);
  await AsyncStorage.setItem('gma.account.importChecked', 'true');
});
afterEach(() => queryClient.clear());
afterAll(async () => {
  backend.disconnect();
  await once(backend, 'exit');
});

function friendFinishes() {
  AppState.currentState = 'background';
  delete heard.matchId;
  backend.send('play');
  return hear('matchId');
}

async function expectTapOpens(data, matchId) {
  AppState.currentState = 'active';
  system.getLastNotificationResponse.mockReturnValueOnce({
    notification: {request: {content: {data}}},
  });
  render(<App />);
  await screen.findByText(/^Player \d+'s game$/, {}, PATIENCE);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'FriendGame',
    params: {matchId},
  });
  await waitFor(
    async () => expect((await readInbox()).unread).toBe(0),
    PATIENCE,
  );
}

it("takes a friend's game through APNs to its screen", async () => {
  await iosAdapter.setDelivery(true);
  const matchId = await friendFinishes();
  const {token, payload} = await hear('push');
  expect(token).toBe(await iosAdapter.getToken());
  expect(payload.aps.alert.title).toMatch(/^Player \d+ (won|lost) as /);
  await expectTapOpens(payload.body, matchId);
});

it("takes a friend's game through Android's background task to its screen, once", async () => {
  await androidAdapter.setDelivery(true);
  const matchId = await friendFinishes();
  await waitFor(
    async () => expect((await readInbox()).unread).toBe(1),
    PATIENCE,
  );
  await checkInbox();
  await checkInbox();
  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  const [{content, trigger}] = system.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({channelId: 'friend_finished'});
  expect(content.title).toMatch(/^Player \d+ (won|lost) as /);
  await expectTapOpens(content.data, matchId);
});
