import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export async function readSecret(name: string): Promise<string | null> {
  const entry = await getGenericPassword({service: name});
  return entry ? entry.password : null;
}

export async function writeSecret(name: string, value: string): Promise<void> {
  await setGenericPassword('token', value, {
    service: name,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function eraseSecret(name: string): Promise<void> {
  await resetGenericPassword({service: name});
}
