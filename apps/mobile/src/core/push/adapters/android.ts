import {Inbox, NotificationKind, type PushAlert} from '@gma/contract';
import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import {
  AndroidImportance,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import {defineTask} from 'expo-task-manager';
import {getI18n} from 'react-i18next';
import {request} from '../../api';
import {currentToken, restoreSession} from '../../session';
import {claimAlerts} from '../announced';
import {PUSH_KINDS} from '../strings';
import type {PushAdapter} from '../types';
import {phoneAdapter} from './phone';

const INBOX_CHECK = 'gma.inboxCheck';
/** The shortest that Android allows. */
const CHECK_EVERY_MINUTES = 15;

const IMPORTANCE = {
  review_ready: AndroidImportance.HIGH,
  weekly_report: AndroidImportance.DEFAULT,
  friend_finished: AndroidImportance.DEFAULT,
};

async function raise(alert: PushAlert): Promise<void> {
  await scheduleNotificationAsync({
    // A notification replaces the one with the same identifier.
    identifier: alert.collapseId,
    content: {
      title: alert.title,
      body: alert.body,
      sound: !alert.silent,
      data: alert,
    },
    trigger: {channelId: alert.kind},
  });
}

// Android may start the app's code for this alone, with no screen, so it is defined on import.
defineTask(INBOX_CHECK, async () => {
  if (currentToken() === undefined) {
    await restoreSession();
  }
  const token = currentToken();
  if (!token) {
    return BackgroundTaskResult.Success;
  }
  const inbox = await request(Inbox, 'GET', '/notifications').catch(() => null);
  if (!inbox || token !== currentToken()) {
    return BackgroundTaskResult.Failed;
  }
  for (const alert of await claimAlerts(inbox.alerts)) {
    await raise(alert);
  }
  return BackgroundTaskResult.Success;
});

/** Android's only push transport is Firebase, which we do not use. A background task reads the inbox instead. */
export const androidAdapter: PushAdapter = {
  ...phoneAdapter,
  getToken: async () => null,
  async setDelivery(isOn) {
    if (!isOn) {
      return unregisterTaskAsync(INBOX_CHECK);
    }
    for (const kind of NotificationKind.options) {
      await setNotificationChannelAsync(kind, {
        name: getI18n().t(kind, {ns: PUSH_KINDS}),
        importance: IMPORTANCE[kind],
      });
    }
    await registerTaskAsync(INBOX_CHECK, {
      minimumInterval: CHECK_EVERY_MINUTES,
    });
  },
  raise,
  async forgetAccount() {
    await unregisterTaskAsync(INBOX_CHECK);
    await phoneAdapter.withdrawAllBut([]);
  },
};
