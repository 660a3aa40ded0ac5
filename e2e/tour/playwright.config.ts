import {defineConfig} from '@playwright/test';
import config from '../../playwright.config';

export default defineConfig(config, {
  testDir: '.',
  testMatch: 'screenshots.ts',
  use: {deviceScaleFactor: 1.5, permissions: ['notifications']},
});
