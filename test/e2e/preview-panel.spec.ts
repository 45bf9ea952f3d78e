import type {Page} from '@playwright/test';

import {expect, storeTestSession, test} from '../browser/Preview';

async function openDeviceBesidePanel(page: Page) {
  await page.route('**/sync/**', route => route.abort());
  await storeTestSession(page);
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
