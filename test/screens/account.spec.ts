import type {Page} from '@playwright/test';

import {SessionActions} from '../../App/Stores/Session/Actions';
import {createUniqueEmail, TEST_PASSWORD} from '../browser/Account';
import {captureScreen} from '../browser/captureScreen';
import {drawPicture, pickFiles} from '../browser/Pictures';
import {
  dispatchAction,
  expect,
  getButton,
  navigateTo,
  openSignedIn,
  openSignedOut,
  seedProject,
  test,
} from '../browser/Preview';

function getField(page: Page, label: string) {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

test('sign-in and password reset', async ({page, t}) => {
  await openSignedOut(page);
  await captureScreen(page, 'account-01-sign-in');

  await getField(page, t('credentials.email')).fill(createUniqueEmail());
  await getField(page, t('credentials.password')).fill('wrong');
  await getButton(page, t('signIn.submit')).click();
  await expect(page.getByText(t('authFailure.wrongCredentials'))).toBeVisible();
  await captureScreen(page, 'account-02-wrong-credentials');

  await getButton(page, t('signIn.switchToCreate')).click();
  await getButton(page, t('signIn.create')).click();
  await captureScreen(page, 'account-03-create-invalid');

  await getButton(page, t('signIn.switchToSignIn')).click();
  await getButton(page, t('signIn.forgotPassword')).click();
  await captureScreen(page, 'account-04-reset-request');

  await getButton(page, t('passwordReset.sendCode')).click();
  await getField(page, t('passwordReset.code')).fill('12345678');
  await getField(page, t('passwordReset.newPassword')).fill(TEST_PASSWORD);
  await getButton(page, t('passwordReset.submit')).click();
  await expect(page.getByText(t('authFailure.wrongCode'))).toBeVisible();
  await captureScreen(page, 'account-05-reset-wrong-code');
});

test('settings and profile', async ({page, t}) => {
  await openSignedIn(page);
  await seedProject(page);
  await navigateTo(page, 'Settings');
  await captureScreen(page, 'account-06-settings-new');

  await getButton(page, new RegExp(t('settings.addName'))).click();
  await captureScreen(page, 'account-07-profile-empty');

  await getField(page, t('profileEditor.displayName')).fill('Site technician');
  await getField(page, t('profileEditor.company')).fill(
    'Example Sanitär- und Heizungstechnik GmbH & Co. KG',
  );
  const logo = await drawPicture(page, {text: 'Example', width: 900, height: 400, format: 'png'});
  await pickFiles(getButton(page, t('profileEditor.chooseLogo')), [logo]);
  await captureScreen(page, 'account-08-profile');

  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'account-09-settings');

  await getButton(page, t('settings.signOut')).click();
  await captureScreen(page, 'account-10-sign-out');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('deleteAccount.title')).click();
  await captureScreen(page, 'account-11-delete-account');
});

test('expired session and failure', async ({page, t}) => {
  await openSignedIn(page);
  await navigateTo(page, 'Settings');
  await dispatchAction(page, SessionActions.expired());
  await captureScreen(page, 'account-12-expired');

  await getButton(page, t('signIn.later')).click();
  await captureScreen(page, 'account-13-settings-expired');

  await dispatchAction(page, SessionActions.failed());
  await captureScreen(page, 'account-14-failure');
});
