import {defineConfig} from '@playwright/test';

import {getChromiumLaunchOptions} from './dev/Chromium';
import {API_PORT, PREVIEW_PORT} from './dev/Ports';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';
const VIEWPORTS = {
  small: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 820, height: 1180},
};

const screenshotProjects = ['en', 'de'].flatMap(locale =>
  Object.entries(VIEWPORTS).map(([size, viewport]) => ({
    name: `screens-${locale}-${size}`,
    testDir: 'test/screens',
    use: {locale, viewport},
  })),
);

export default defineConfig({
  outputDir: '.artifacts/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'line',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en',
    timezoneId: 'Europe/Berlin',
    viewport: VIEWPORTS.phone,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {name: 'bench', testDir: 'benchmarks', testMatch: '*.bench.ts', timeout: 900_000},
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      port: PREVIEW_PORT,
      timeout: 180_000,
    },
    {
      command: `server/.venv/bin/python dev/server/run.py --port ${API_PORT} --temporary-database`,
      url: `http://127.0.0.1:${API_PORT}/health`,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
      stderr: 'ignore',
    },
  ],
});
