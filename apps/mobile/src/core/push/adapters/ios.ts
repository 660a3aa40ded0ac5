import {
  addPushTokenListener,
  getDevicePushTokenAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import noop from 'lodash/noop';
import {send} from '../../api';
import type {PushAdapter} from '../types';
import {phoneAdapter} from './phone';

const DEVICE_PATH = '/notifications/device';

async function getToken(): Promise<string> {
  return (await getDevicePushTokenAsync()).data;
}

function register(token: string): Promise<unknown> {
  return send('PUT', DEVICE_PATH, {token});
}

/** The backend pushes through APNs, to the device's own token. */
export const iosAdapter: PushAdapter = {
  ...phoneAdapter,
  getToken,
  listen(listener) {
    const stop = phoneAdapter.listen(listener);
    // A failure is made good by `setDelivery`, which follows every reconnect.
    const renewals = addPushTokenListener(({data}) =>
      register(data).catch(noop),
    );
    return () => {
      stop();
      renewals.remove();
    };
  },
  async setDelivery(isOn) {
    await (isOn ? register(await getToken()) : send('DELETE', DEVICE_PATH));
  },
  raise: async () => {},
  async forgetAccount() {
    await unregisterForNotificationsAsync();
    await phoneAdapter.withdrawAllBut([]);
  },
};
