import {WEB_SIGN_IN_PATH} from '@gma/contract';
import manifest from '../../../package.json';

/** The backend serves the browser build itself. */
export const API_URL = window.location.origin;
export const APP_VERSION = manifest.version;
export const SIGN_IN = {client: 'web', returnUrl: API_URL + WEB_SIGN_IN_PATH};
