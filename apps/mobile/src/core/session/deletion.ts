import AsyncStorage from '@react-native-async-storage/async-storage';
import {send} from '../api';
import {endSession} from './index';

/** It outlives the account, so it says nothing of whose data it was. */
const KEY = 'gma.importOnHold';

/** Deletes the account on the backend, and then on this phone. If that fails, the player stays signed in. */
export async function deleteAccount(): Promise<void> {
  // Noted first: the deletion can succeed and its reply be lost.
  await AsyncStorage.setItem(KEY, 'true');
  await send('DELETE', '/me');
  await endSession();
}

/** After a deletion, a sign-in must not fetch the games again unasked. */
export async function isImportOnHold(): Promise<boolean> {
  return (await AsyncStorage.getItem(KEY)) !== null;
}

export function releaseImport(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
