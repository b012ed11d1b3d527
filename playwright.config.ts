import { defineConfig } from '@playwright/test';

import { LAUNCH } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: LAUNCH,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Only offline.spec.ts needs the app's files copied into each test's profile.
    serviceWorkers: 'block',
    actionTimeout: 10_000,
  },
  projects: [
    { name: 'app' },
    {
      name: 'stale engine zone',
      testMatch: 'time*.spec.ts',
      use: { engineZone: 'Pacific/Pago_Pago' },
    },
  ],
});
