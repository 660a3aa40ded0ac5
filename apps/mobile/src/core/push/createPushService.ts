import {PushSettings, type PushAlert} from '@gma/contract';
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

  async function receive(alerts: PushAlert[]): Promise<void> {
    for (const alert of await claimAlerts(alerts)) {
      if (AppState.currentState === 'background') {
        await raise(alert);
      } else {
        listeners.forEach(listener => listener({alert, tapped: false}));
      }
    }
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
      return () => {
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
