import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';

const PORT = 8790;

/** Set BASE_URL to test a running `npm run dev` instead of a fresh export. */
const externalBaseUrl = process.env.BASE_URL;

export default defineConfig({
  testDir: '__tests__/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: externalBaseUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from both paths, so that any use of the device's zone shows up as a wrong time.
    timezoneId: 'America/Los_Angeles',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: externalBaseUrl
    ? undefined
    : {
        command: `npm run export:web && npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
        url: `http://127.0.0.1:${PORT}`,
        cwd: __dirname,
        timeout: 600_000,
      },
});
