import AsyncStorage from '@react-native-async-storage/async-storage';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, render, waitFor} from '@testing-library/react-native';
import {registerTaskAsync} from 'expo-background-task';
import * as system from 'expo-notifications';
import {defineTask} from 'expo-task-manager';
import {AppState} from 'react-native';
import {checkNotifications} from 'react-native-permissions';
import {queryClient} from '@core/api';
import {push} from '@core/push';
import {androidAdapter} from '@core/push/adapters/android';
import {createPushService} from '@core/push/createPushService';
import {beginSession, endSession} from '@core/session';
import {NotificationHost} from '@features/notifications/components/NotificationHost';
import {navigationRef} from '@shared/routes';
import {meQuery} from '@shared/queries/me';

jest.mock('@core/socket', () => ({openSocket: () => () => {}}));

const uuid = (n: number) =>
  `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const ME = uuid(900);
const alertOf = (n: number, change = {}) => ({
  id: uuid(n),
  collapseId: uuid(n),
  userId: ME,
  kind: 'review_ready',
  title: `Review ${n}`,
  body: 'Habit',
  target: {type: 'review', reviewId: uuid(100 + n)},
  silent: false,
  ...change,
});
const shown = alert => ({
  request: {identifier: alert.id, content: {data: alert}},
});
const lastArgument = mock => mock.mock.calls.at(-1).at(-1);
const checkInbox = lastArgument(defineTask);

let alerts = [];
let calls = [];

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  alerts = [];
  calls = [];
  global.fetch = async (url, {method, body}) => {
    calls.push(
      [method, url.replace('http://127.0.0.1:1', ''), body].join(' ').trim(),
    );
    return {
      ok: true,
      json: async () => ({notifications: [], unread: 0, alerts}),
    };
  };
  await beginSession('token');
});
afterEach(() => queryClient.clear());

describe('a tap that starts the app', () => {
  const Stack = createNativeStackNavigator();
  const Blank = () => null;

  async function launch(alert) {
    queryClient.setDefaultOptions({
      queries: {gcTime: Infinity, staleTime: Infinity, retry: false},
      mutations: {gcTime: Infinity},
    });
    queryClient.setQueryData(meQuery.queryKey, {id: ME});
    system.getLastNotificationResponse.mockReturnValueOnce({
      notification: shown(alert),
    });
    const app = render(
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigationRef}>
          <NotificationHost>
            <Stack.Navigator>
              <Stack.Screen name="Home" component={Blank} />
              <Stack.Screen name="Review" component={Blank} />
            </Stack.Navigator>
          </NotificationHost>
        </NavigationContainer>
      </QueryClientProvider>,
    );
    await waitFor(() => expect(calls).toContain('GET /notifications'));
    await act(async () => {});
    return app;
  }

  it('opens its review, and marks it read', async () => {
    await launch(alertOf(1));
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Review',
      params: {reviewId: uuid(101)},
    });
    expect(calls).toContain(`POST /notifications/read {"ids":["${uuid(1)}"]}`);
    expect(system.clearLastNotificationResponse).toHaveBeenCalled();
  }, 120_000);

  it("opens nothing if it was another account's", async () => {
    const app = await launch(alertOf(1, {userId: uuid(901)}));
    expect(navigationRef.getCurrentRoute().name).toBe('Home');
    expect(calls.filter(call => call.startsWith('POST'))).toEqual([]);

    await act(endSession);
    app.unmount();
    expect(system.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  }, 120_000);
});

describe('on iOS', () => {
  it('registers the token and its renewals, and withdraws it with the permission', async () => {
    const stop = push.onMessage(jest.fn());
    await push.setDelivery(true);
    await lastArgument(system.addPushTokenListener)({data: 'cd'});
    await push.setDelivery(false);
    stop();
    expect(calls).toEqual([
      `PUT /notifications/device {"token":"${await push.getToken()}"}`,
      'PUT /notifications/device {"token":"cd"}',
      'DELETE /notifications/device',
    ]);
  });

  it('announces once what both APNs and the socket bring', async () => {
    const listener = jest.fn();
    const stop = push.onMessage(listener);
    lastArgument(system.addNotificationReceivedListener)(shown(alertOf(1)));
    await push.receive([alertOf(2), alertOf(1)]);
    stop();
    expect(listener.mock.calls.map(([{alert}]) => alert.title)).toEqual([
      'Review 1',
      'Review 2',
    ]);
  });
});

describe('on Android', () => {
  const android = createPushService(androidAdapter);
  const raised = () =>
    system.scheduleNotificationAsync.mock.calls.map(
      ([{identifier, content, trigger}]) => [
        identifier,
        content.sound,
        trigger.channelId,
      ],
    );

  it('has a channel for each kind, and a background task', async () => {
    await android.setDelivery(true);
    expect(
      system.setNotificationChannelAsync.mock.calls.map(([, {name}]) => name),
    ).toEqual(['Review ready', 'Weekly report', 'Friend finished a game']);
    expect(lastArgument(registerTaskAsync)).toEqual({minimumInterval: 15});
  });

  it('raises each alert once, silent at night and within a burst, and none after sign-out', async () => {
    AppState.currentState = 'background';
    alerts = [alertOf(2, {kind: 'weekly_report', silent: true}), alertOf(1)];
    await android.receive([alertOf(1)]);
    await checkInbox();
    await checkInbox();
    alerts = [alertOf(3, {collapseId: uuid(1)})];
    await checkInbox();
    await endSession();
    alerts = [alertOf(4)];
    await checkInbox();
    expect(raised()).toEqual([
      [uuid(1), true, 'review_ready'],
      [uuid(2), false, 'weekly_report'],
      [uuid(1), false, 'review_ready'],
    ]);
  });

  it('tells a refusal from a question not yet asked', async () => {
    checkNotifications.mockResolvedValue({status: 'denied'});
    expect(await android.checkPermission()).toBe('unasked');
    await android.requestPermission();
    expect(await android.checkPermission()).toBe('denied');
  });
});
