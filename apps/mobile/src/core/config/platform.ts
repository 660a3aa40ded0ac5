import {APP_SIGN_IN_LINK} from '@gma/contract';
import {getVersion} from 'react-native-device-info';

const address = process.env.EXPO_PUBLIC_API_URL;
if (!address) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the backend's address, and build again.",
  );
}

export const API_URL = address.trim().replace(/\/+$/, '');
export const APP_VERSION = getVersion();
export const SIGN_IN = {client: 'phone', returnUrl: APP_SIGN_IN_LINK};
