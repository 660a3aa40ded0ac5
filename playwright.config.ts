import {defineConfig} from '@playwright/test';
import {findBrowser} from './scripts/lib/browser.js';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: {executablePath: findBrowser()},
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
});
