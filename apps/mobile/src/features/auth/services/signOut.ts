import noop from 'lodash/noop';
import {send} from '@core/api';
import {endSession} from '@core/session';

/** The phone forgets the session at once, whether or not the backend can be told. */
export async function signOut(): Promise<void> {
  send('DELETE', '/session').catch(noop);
  await endSession();
}
