/* global jest */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keychain', () => {
  const stored = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
    getGenericPassword: async ({service}) => stored.get(service) ?? false,
    setGenericPassword: async (username, password, {service}) =>
      stored.set(service, {username, password}),
    resetGenericPassword: async ({service}) => stored.delete(service),
  };
});
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('expo-notifications', () => {
  const listen = () => jest.fn(() => ({remove: jest.fn()}));
  const call = result => jest.fn(async () => result);
  return {
    AndroidImportance: {DEFAULT: 5, HIGH: 6},
    addNotificationReceivedListener: listen(),
    addNotificationResponseReceivedListener: listen(),
    addPushTokenListener: listen(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: call(),
    getDevicePushTokenAsync: call({type: 'ios', data: 'ab'.repeat(32)}),
    getLastNotificationResponse: jest.fn(() => null),
    getPresentedNotificationsAsync: call([]),
    scheduleNotificationAsync: call(),
    setNotificationChannelAsync: call(),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: call(),
  };
});
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1, Failed: 2},
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:1';
