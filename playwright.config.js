import { defineConfig } from '@playwright/test';
import { ports } from './dev/localEnvironment.js';
import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${ports.app}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.js' },
    { name: 'screens', testDir: 'test/screens', testMatch: '*.screens.js', timeout: 400_000 },
  ],
});
