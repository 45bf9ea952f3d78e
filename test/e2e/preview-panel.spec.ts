import type {Page} from '@playwright/test';

import {SESSION_STORAGE_KEY} from '../../dev/preview/Services/BrowserStorage';
import {expect, test} from '../browser/Preview';
import {TEST_SESSION} from '../support/TestSession';

async function openDeviceBesidePanel(page: Page) {
  await page.route('**/sync/**', route => route.abort());
  await page.addInitScript(
    ([key, session]) => localStorage.setItem(key, session),
    [SESSION_STORAGE_KEY, JSON.stringify(TEST_SESSION)],
  );
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', {name: 'Probe: No probe'}).click();
  return app;
}

test('the simulated probe reads room temperature without a touch of the panel', async ({page}) => {
  const app = await openDeviceBesidePanel(page);

  await app.getByRole('button', {name: /^Probe 24061187,/}).click();

  await expect(app.getByText(/^21\.\d$/)).toBeVisible();
});

test('the panel switches Bluetooth off in the app', async ({page}) => {
  const app = await openDeviceBesidePanel(page);

  await page.getByRole('radio', {name: 'Bluetooth off'}).check();

  await expect(app.getByRole('heading', {name: 'Bluetooth is off'})).toBeVisible();
});
