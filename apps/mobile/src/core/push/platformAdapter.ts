import {Platform} from 'react-native';
import {androidAdapter} from './adapters/android';
import {iosAdapter} from './adapters/ios';

export const platformAdapter =
  Platform.OS === 'ios' ? iosAdapter : androidAdapter;
