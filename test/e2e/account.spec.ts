import type {Page} from '@playwright/test';

import {
  createUniqueEmail,
  signIn,
  signUp,
  submitCredentials,
  TEST_PASSWORD,
} from '../browser/Account';
import {expect, getButton, openSignedOut, test} from '../browser/Preview';

async function openNewAccount(page: Page) {
  const email = createUniqueEmail();
  await openSignedOut(page);
  await signUp(page, email);
  await getButton(page, 'Settings').click();
  return email;
}

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await page.getByTestId('dialog').getByRole('button', {name: 'Sign out'}).click();
}

async function deleteAccount(page: Page, password: string) {
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Password', {exact: true}).fill(password);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
}

test('signs in with an address typed in capitals and with spaces', async ({page}) => {
  const email = await openNewAccount(page);
  await signOut(page);

  await signIn(page, ` ${email.toUpperCase()} `);

  await getButton(page, 'Settings').click();
  await expect(page.getByText(email, {exact: true})).toBeVisible();
});

test('opens directly when offline with a stored session', async ({page}) => {
  await openNewAccount(page);

  await page.goto('/app.html?offline');

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('refuses a second account for the same address', async ({page}) => {
  const email = await openNewAccount(page);
  await signOut(page);
  await getButton(page, 'Create a new account').click();

  await submitCredentials(page, 'Create account', email, TEST_PASSWORD);

  await expect(page.getByText('There is already an account for this address')).toBeVisible();
});

test('keeps the account when the password for its deletion is wrong', async ({page}) => {
  await openNewAccount(page);

  await deleteAccount(page, 'not the password');

  await expect(page.getByText('This password is wrong.')).toBeVisible();
});

test('cannot sign in to a deleted account', async ({page}) => {
  const email = await openNewAccount(page);
  await deleteAccount(page, TEST_PASSWORD);
  await getButton(page, 'Sign in').waitFor();

  await submitCredentials(page, 'Sign in', email, TEST_PASSWORD);

  await expect(page.getByText('The e-mail address or the password is wrong.')).toBeVisible();
});
