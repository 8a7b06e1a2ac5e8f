import { defineConfig } from '@playwright/test';

// Playwright only runs these tests. The browsers are the system's own, driven over WebDriver.
export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [{ name: 'WebKitGTK' }, { name: 'Firefox' }],
});
