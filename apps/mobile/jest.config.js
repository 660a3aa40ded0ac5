module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!src/__tests__/**'],
};
