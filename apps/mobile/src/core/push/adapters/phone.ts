import {PushAlert} from '@gma/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  setNotificationHandler,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import {AppState} from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  type NotificationsResponse,
} from 'react-native-permissions';
import type {PushAdapter, PushPermission} from '../types';

/** Android answers "denied" both before the question and after a no. */
const ASKED_KEY = 'gma.device.pushAsked';

// While it is in view the app shows its own banner, which knows what is on screen.
setNotificationHandler({
  async handleNotification() {
    const isShown = AppState.currentState === 'background';
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

function alertIn({request}: Notification): PushAlert | undefined {
  return PushAlert.safeParse(request.content.data).data;
}

async function permissionOf({
  status,
}: NotificationsResponse): Promise<PushPermission> {
  if (status === 'granted' || status === 'limited') {
    return 'granted';
  }
  return status === 'denied' && !(await AsyncStorage.getItem(ASKED_KEY))
    ? 'unasked'
    : 'denied';
}

/** What iOS and Android do alike. */
export const phoneAdapter = {
  checkPermission: async () => permissionOf(await checkNotifications()),
  async requestPermission() {
    const answer = await requestNotifications(['alert', 'sound']);
    await AsyncStorage.setItem(ASKED_KEY, 'true');
    return permissionOf(answer);
  },
  openSystemSettings: () => openSettings('notifications'),
  listen(listener) {
    function pass(notification: Notification, tapped: boolean): void {
      const alert = alertIn(notification);
      if (alert) {
        listener({alert, tapped});
      }
    }
    function passTap(response: NotificationResponse | null): void {
      if (response) {
        clearLastNotificationResponse();
        pass(response.notification, true);
      }
    }
    const subscriptions = [
      addNotificationReceivedListener(arrived => pass(arrived, false)),
      addNotificationResponseReceivedListener(passTap),
    ];
    passTap(getLastNotificationResponse());
    return () => subscriptions.forEach(each => each.remove());
  },
  async withdrawAllBut(collapseIds) {
    for (const notification of await getPresentedNotificationsAsync()) {
      if (!collapseIds.includes(alertIn(notification)?.collapseId ?? '')) {
        await dismissNotificationAsync(notification.request.identifier);
      }
    }
  },
} satisfies Partial<PushAdapter>;
