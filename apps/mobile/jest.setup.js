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
  let stored = false;
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
    getGenericPassword: async () => stored,
    setGenericPassword: async (username, password) =>
      (stored = {username, password}),
    resetGenericPassword: async () => (stored = false),
  };
});
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:1';
