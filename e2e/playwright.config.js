import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { formatLocalUrl } from '../dev/environment/network.js';
import { ARTIFACTS_DIRECTORY } from '../dev/environment/paths.js';
import { PORTS } from './support/environment.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
};

export default defineConfig({
  outputDir: path.join(ARTIFACTS_DIRECTORY, 'playwright'),
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: formatLocalUrl(PORTS.preview),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    {
      name: 'screenshots-390',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-320',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: {
    command: 'node support/startEnvironment.js',
    url: formatLocalUrl(PORTS.preview),
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    timeout: 600_000,
  },
});
