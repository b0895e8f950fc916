import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './scripts/chromiumPath';

const PREVIEW_ADDRESS = '127.0.0.1:8123';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'test' },
    { name: 'bench', testMatch: '*.bench.ts', workers: 1 },
  ],
  use: {
    baseURL: `http://${PREVIEW_ADDRESS}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: {
    command: `npx expo export --platform web && npx serve --no-clipboard --listen tcp://${PREVIEW_ADDRESS} dist`,
    cwd: 'dev',
    env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
    url: `http://${PREVIEW_ADDRESS}`,
    timeout: 600_000,
  },
});
