import {APP_SIGN_IN_LINK} from '@gma/contract';
import {getVersion} from 'react-native-device-info';

const address = process.env.EXPO_PUBLIC_API_URL?.trim();
// Plain HTTP would expose the session token, so only a development build may use it.
if (!address || !(__DEV__ || address.startsWith('https://'))) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the backend's https:// address, and build again.",
  );
}

export const API_URL = address.replace(/\/+$/, '');
export const APP_VERSION = getVersion();
export const SIGN_IN = {client: 'phone', returnUrl: APP_SIGN_IN_LINK};
