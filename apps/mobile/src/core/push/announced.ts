import type {PushAlert} from '@gma/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import union from 'lodash/union';
import {ACCOUNT_PREFIX} from '../storage';

const KEY = `${ACCOUNT_PREFIX}announcedAlerts`;
const REMEMBERED = 300;

let lastClaim: Promise<unknown> = Promise.resolve();

/**
 * Returns the alerts that this phone has not announced yet, oldest first, and remembers them across
 * restarts. One whose burst has sounded already comes back silent.
 */
export function claimAlerts(alerts: PushAlert[]): Promise<PushAlert[]> {
  // Two channels can bring one alert at the same moment, so claims take turns.
  const claim = lastClaim.then(async () => {
    const known = (await AsyncStorage.getItem(KEY))?.split(' ') ?? [];
    const fresh = alerts.filter(alert => !known.includes(alert.id));
    const ids = fresh.flatMap(alert => [alert.id, alert.collapseId]);
    await AsyncStorage.setItem(
      KEY,
      union(ids, known).slice(0, REMEMBERED).join(' '),
    );
    return fresh.reverse().map(alert => ({
      ...alert,
      silent: alert.silent || known.includes(alert.collapseId),
    }));
  });
  lastClaim = claim.catch(noop);
  return claim;
}
