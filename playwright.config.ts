import {defineConfig} from '@playwright/test';
import {findBrowser, NO_BROWSER} from './scripts/lib/browser.js';

const executablePath = findBrowser();
if (!executablePath) {
  throw new Error(NO_BROWSER);
}

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: {executablePath},
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
});
