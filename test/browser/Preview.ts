import {test as base, expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {i18n} from '../../App/Localization';
import type {RecordChange} from '../../App/Models/RecordChange';
import {SESSION_STORAGE_KEY} from '../../dev/preview/Services/BrowserStorage';
import {
  buildSampleProject,
  createSampleInserts,
  type SampleOptions,
} from '../../dev/SampleData/SampleProject';
import {TEST_SESSION} from '../support/TestSession';

/** `t` translates into the language of the Playwright project. An uncaught error fails the test. */
export const test = base.extend<{t: TFunction}>({
  t: ({locale}, provide) => provide(i18n.getFixedT(locale ?? 'en')),
  page: async ({page}, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export {expect};

/** Opens the app without a stored session, online against the real server. */
export async function openSignedOut(page: Page) {
  await page.goto('/app.html');
  await page.waitForFunction(() => window.preview?.store.getState().session.status === 'signedOut');
}

/** Takes effect when the page next loads. */
export async function storeTestSession(page: Page) {
  await page.addInitScript(
    ([key, session]) => localStorage.setItem(key, session),
    [SESSION_STORAGE_KEY, JSON.stringify(TEST_SESSION)],
  );
}

/** Opens the app offline with a stored session, so it needs no account on the server. */
export async function openSignedIn(page: Page) {
  await storeTestSession(page);
  await page.goto('/app.html?offline');
  await page.waitForFunction(() => window.preview?.store.getState().session.status === 'signedIn');
}

export async function seedRecords(page: Page, changes: RecordChange[]) {
  // One string crosses into the page far faster than many objects.
  await page.evaluate(
    json => window.preview.seedRecords(JSON.parse(json)),
    JSON.stringify(changes),
  );
}

export async function seedProject(page: Page, options?: SampleOptions) {
  const sample = buildSampleProject(options);
  await seedRecords(page, createSampleInserts(sample));
  return sample;
}

export async function dispatchAction(page: Page, action: {type: string}) {
  await page.evaluate(value => window.preview.store.dispatch(value), action);
}

export async function setOnline(page: Page, isOnline: boolean) {
  await page.evaluate(value => window.preview.phone.setOnline(value), isOnline);
}

/** Matches a button by its whole label, or by a pattern. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Opens a screen without passing through the screens that lead to it. */
export async function navigateTo(page: Page, screen: string, params?: object) {
  await page.waitForFunction(() => window.preview.navigationRef.isReady());
  await page.evaluate(route => window.preview.navigationRef.navigate(route.screen, route.params), {
    screen,
    params,
  });
}
