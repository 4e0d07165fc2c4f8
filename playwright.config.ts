import { defineConfig } from '@playwright/test';
import { chromiumOptions, SHELL_FIRST } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/browserSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(SHELL_FIRST),
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
