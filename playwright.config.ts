import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/node/chromium';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8790';
const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: getLaunchOptions(
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
    ),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
  },
  webServer: {
    command: 'npm run -s -w dev export:preview && tsx e2e/support/previewServer.ts',
    url: baseURL,
    env: { PREVIEW_PORT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: 300_000,
  },
});
