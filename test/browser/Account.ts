import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import {getButton} from './Preview';

export const TEST_PASSWORD = 'correct horse battery';

export function createUniqueEmail() {
  return `technician-${randomUUID()}@example.com`;
}

/** Creates an account on the English Sign-in screen and waits until it is signed in. */
export async function signUp(page: Page, email: string, password = TEST_PASSWORD) {
  await getButton(page, 'Create a new account').click();
  await submitCredentials(page, 'Create account', email, password);
  await waitUntilSignedIn(page);
}

/** Signs in on the English Sign-in screen and waits until the session has started. */
export async function signIn(page: Page, email: string, password = TEST_PASSWORD) {
  await submitCredentials(page, 'Sign in', email, password);
  await waitUntilSignedIn(page);
}

export async function submitCredentials(
  page: Page,
  buttonLabel: string,
  email: string,
  password: string,
) {
  await page.getByLabel('E-mail', {exact: true}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await getButton(page, buttonLabel).click();
}

export async function waitUntilSignedIn(page: Page) {
  await page.waitForFunction(() => {
    const {status, isExpired} = window.preview.store.getState().session;
    return status === 'signedIn' && !isExpired;
  });
}
