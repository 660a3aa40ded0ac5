export {API_URL, APP_VERSION, SIGN_IN} from './platform';
