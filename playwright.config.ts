import {availableParallelism} from 'node:os';

import {defineConfig} from '@playwright/test';

import {chromiumOptions} from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/browser-results',
  projects: [
    {name: 'checks', testMatch: '*.spec.ts'},
    {name: 'pictures', testMatch: 'pictures.ts', timeout: 600_000},
  ],
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  // The named groups reach the tests as environment variables.
  webServer: {
    command: 'node --import tsx test/browser/serve.mts',
    cwd: __dirname,
    wait: {stdout: /ready (?<app_url>\S+) (?<api_url>\S+) (?<test_database_url>\S+)\n/},
    gracefulShutdown: {signal: 'SIGINT', timeout: 20_000},
    timeout: 180_000,
  },
});
