import noop from 'lodash/noop';
import {useEffect} from 'react';
import {push} from '@core/push';
import {currentToken} from '@core/session';
import {usePushPermission} from '../queries/settings';
import {useSocketConnected} from '../services/socketStatus';

/** Keeps delivery to the closed app in step with the permission and the session. */
export function useDelivery(): void {
  const permission = usePushPermission();
  const isConnected = useSocketConnected();

  // Each reconnect repeats it, which makes good a failure.
  useEffect(() => {
    if (permission && isConnected) {
      push.setDelivery(permission === 'granted').catch(noop);
    }
  }, [permission, isConnected]);

  // However the session ends: a sign-out, a deletion or a refusal.
  useEffect(() => {
    const token = currentToken();
    return () => {
      if (currentToken() !== token) {
        push.forgetAccount().catch(noop);
      }
    };
  }, []);
}
