import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // A test spends much of its time waiting, as a person would, so half the cores would leave the rest idle.
  workers: '100%',
  forbidOnly: !!process.env.CI,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testIgnore: 'release/**' },
    { name: 'release', testMatch: 'release/*.spec.ts', timeout: 20 * 60_000 },
  ],
  use: { viewport: { width: 390, height: 844 }, actionTimeout: 20_000 },
});
