import {Inbox, PushSettings, type PushAlert} from '@gma/contract';
import noop from 'lodash/noop';
import {AppState} from 'react-native';
import {request, send} from '../api';
import {claimAlerts} from './announced';
import type {PushAdapter, PushMessage, PushService} from './types';

export function createPushService({
  listen,
  raise,
  ...adapter
}: PushAdapter): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let hasUnshown = false;

  async function receive(alerts: PushAlert[]): Promise<void> {
    if (
      AppState.currentState === 'background' &&
      (await adapter.checkPermission()) !== 'granted'
    ) {
      hasUnshown = true;
      return;
    }
    for (const alert of await claimAlerts(alerts)) {
      if (AppState.currentState === 'background') {
        await raise(alert);
      } else {
        listeners.forEach(listener => listener({alert, tapped: false}));
      }
    }
  }

  /** What the system would not show waits for the player's return. The inbox says what is still due by then. */
  async function receiveUnshown(): Promise<void> {
    const {alerts} = await request(Inbox, 'GET', '/notifications');
    hasUnshown = false;
    await receive(alerts);
  }

  return {
    ...adapter,
    receive,
    skip: async alerts => void (await claimAlerts(alerts)),
    onMessage(listener) {
      listeners.add(listener);
      const stop = listen(message =>
        message.tapped ? listener(message) : void receive([message.alert]),
      );
      const appState = AppState.addEventListener('change', state => {
        if (state === 'active' && hasUnshown) {
          receiveUnshown().catch(noop);
        }
      });
      return () => {
        appState.remove();
        listeners.delete(listener);
        stop();
      };
    },
    setPrefs: change =>
      request(PushSettings, 'PATCH', '/notifications/settings', change),
    fireTest: async kind =>
      void (await send('POST', '/local/notifications', {kind})),
  };
}
