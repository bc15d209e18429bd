import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_URL,
  DATABASE_URL,
  findChromium,
  PREVIEW_PORT,
} from './e2e/support/environment';

const apiServer = {
  command: 'npm run --silent dev:server -- --reset',
  env: { PORT: String(API_PORT), HOST: '127.0.0.1', DATABASE_URL, ASSISTANT_BASE_URL: '' },
  url: `${API_URL}/health`,
  timeout: 180_000,
  stderr: 'ignore',
} as const;

const previewServer = {
  command: `expo export --platform web --output-dir dist/web && sirv dist/web --single --quiet --port ${PREVIEW_PORT}`,
  env: { EXPO_PUBLIC_API_URL: '', EXPO_NO_DOTENV: '1' },
  url: APP_URL,
  timeout: 900_000,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: process.env.E2E_APP_URL ? [apiServer] : [apiServer, previewServer],
  use: {
    baseURL: APP_URL,
    viewport: { width: 393, height: 852 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // The app calls its development default, localhost:5100; this sends it to the tests' own server.
        `--host-resolver-rules=MAP localhost:5100 127.0.0.1:${API_PORT}`,
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 600_000 },
    { name: 'screenshots-393', testMatch: '*.screens.ts' },
    { name: 'screenshots-320', testMatch: '*.screens.ts', use: { viewport: { width: 320, height: 568 } } },
  ],
});
