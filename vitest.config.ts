import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,tools}/**/__tests__/**/*.test.ts'],
    exclude: ['apps/mobile/**', '**/node_modules/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
