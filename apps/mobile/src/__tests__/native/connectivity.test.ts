import {onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {send} from '@core/api';
import {checkConnection, noteReply, watchConnection} from '@core/connectivity';

let states;
let stops;

/** A backend that answers `/health`, and all else, after these times. */
function answerAfter(healthMs, otherMs) {
  global.fetch = (url, {signal}) =>
    new Promise((resolve, reject) => {
      setTimeout(resolve, url.endsWith('/health') ? healthMs : otherMs, {
        ok: true,
      });
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
}
const NEVER = 1e9;
const call = () => void send('GET', '/matches').catch(() => {});
const wait = ms => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  answerAfter(0, 0);
  void checkConnection();
  await wait(1);
  states = [];
  stops = [
    watchConnection(),
    onlineManager.subscribe(isOnline => states.push(isOnline)),
  ];
});
afterEach(async () => {
  stops.forEach(stop => stop());
  await wait(30_000);
  jest.useRealTimers();
});

it('is offline within 5 s of a call that hangs, and online again when the backend answers', async () => {
  answerAfter(NEVER, NEVER);
  call();
  await wait(4_999);
  expect(states).toEqual([false]);
  answerAfter(50, 50);
  await wait(10_000);
  expect(states).toEqual([false, true]);
});

it.each([
  ['one route takes 15 s', 50, 15_000],
  ['everything takes 3 s', 3_000, 3_000],
  ['everything takes 4 s', 4_000, 4_000],
])('stays online when %s', async (_case, healthMs, otherMs) => {
  answerAfter(healthMs, otherMs);
  for (let second = 0; second < 30; second += 5) {
    call();
    await wait(5_000);
  }
  expect(states).toEqual([]);
});

it('stays online while a socket is heard, though slow calls hold up the probe', async () => {
  answerAfter(NEVER, 15_000);
  call();
  for (let pong = 0; pong < 10; pong++) {
    await wait(1_500);
    noteReply();
  }
  expect(states).toEqual([]);
});

it('does not take a stay in the background for silence', async () => {
  answerAfter(NEVER, NEVER);
  call();
  AppState.currentState = 'background';
  AppState.addEventListener.mock.lastCall[1]('background');
  await wait(10_000);
  expect(states).toEqual([]);
});
