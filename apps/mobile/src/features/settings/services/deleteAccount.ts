import {send} from '@core/api';
import {endSession} from '@core/session';

/** Deletes the account on the backend, and then on this phone. If that fails, the player stays signed in. */
export async function deleteAccount(): Promise<void> {
  await send('DELETE', '/me');
  await endSession();
}
