import { defineConfig } from '@playwright/test'

import { getChromiumOptions } from './scripts/chromium'

const PREVIEW_URL = 'http://127.0.0.1:4173'

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'bench', testDir: 'bench', timeout: 1_200_000 },
  ],
  webServer: {
    command:
      'expo export dev --platform web && serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:4173',
    env: { NO_UPDATE_CHECK: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
})
