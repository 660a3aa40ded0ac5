import {registerRootComponent} from 'expo';
import {maybeCompleteAuthSession} from 'expo-web-browser';
import {App} from './src/App';

// In the browser build, the sign-in window lands on this app and hands its code to the opener.
maybeCompleteAuthSession();
registerRootComponent(App);
