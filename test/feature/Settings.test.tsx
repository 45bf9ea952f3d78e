import {screen} from '@testing-library/react-native';

import {selectRecord} from '../../App/Database/SelectRecords';
import {getDatabaseFileName} from '../../App/Database/UserDatabase';
import {writeRecords} from '../../App/Database/WriteRecords';
import {getPhotoPath} from '../../App/Models/MediaPaths';
import {createInsert} from '../../App/Models/RecordChange';
import type {Profile} from '../../App/Models/Records';
import {DAMAGED_IMAGE} from '../support/Fakes/FakeMedia';
import {press, typeText} from '../support/Interactions';
import {settingsPage} from '../support/Pages/SettingsPage';
import {stubAuthRoutes} from '../support/Pages/SignInPage';
import {createTestDevice, startApp} from '../support/TestApp';
import {TEST_SESSION} from '../support/TestSession';

const {userId} = TEST_SESSION;
const DATABASE_FILE_NAME = getDatabaseFileName(userId);
const STORED_PROFILE: Profile = {
  id: userId,
  displayName: 'Site technician',
  company: 'Example Plumbing',
  logoKey: 'stored-key',
  logoUri: `users/${userId}/logos/stored.png`,
};

async function openSettings(profile?: Profile) {
  const device = await createTestDevice();
  if (profile) {
    await writeRecords(device.database, null, [createInsert('profile', profile)]);
  }
  if (profile?.logoUri) {
    device.services.fileStore.files.set(profile.logoUri, Buffer.from('stored logo'));
  }
  const app = await startApp(device);
  await app.navigateTo('Settings');
  return {...app, loadProfile: () => selectRecord(device.database, 'profile', userId)};
}

describe('the profile', () => {
  it('is stored under the user id and shown in Settings', async () => {
    const app = await openSettings();
    await press(/^Add your name/);
    await typeText('Technician name', ' Site technician ');
    await typeText('Company', 'Example Plumbing');

    await press('Save');

    expect(await app.loadProfile()).toEqual({...STORED_PROFILE, logoKey: null, logoUri: null});
    expect(screen.getByText('Example Plumbing')).toBeOnTheScreen();
  });

  it('is not written when nothing changed', async () => {
    const app = await openSettings();
    await press(/^Add your name/);

    await press('Save');

    expect(await app.loadProfile()).toBeNull();
  });

  it('keeps a logo that is not downloaded yet when a text changes', async () => {
    const app = await openSettings({...STORED_PROFILE, logoUri: null});
    await press(/^Site technician/);
    await typeText('Company', 'Example Heating');

    await press('Save');

    expect(await app.loadProfile()).toMatchObject({
      company: 'Example Heating',
      logoKey: 'stored-key',
    });
  });

  it('replaces the logo with a small PNG that awaits its upload', async () => {
    const app = await openSettings(STORED_PROFILE);
    await press(/^Site technician/);
    await settingsPage.pickLogo(app, 'new logo');

    await press('Save');

    const {logoKey, logoUri} = (await app.loadProfile()) as Profile;
    expect(logoKey).toBeNull();
    expect([...app.services.fileStore.files.keys()]).toEqual([logoUri]);
    expect([...app.services.imageProcessor.optionsByPath]).toMatchObject([
      [logoUri, {maxSidePx: 600, format: 'png'}],
    ]);
  });

  it('removes the logo and its file', async () => {
    const app = await openSettings(STORED_PROFILE);
    await press(/^Site technician/);
    await press('Remove');

    await press('Save');

    expect(await app.loadProfile()).toMatchObject({logoKey: null, logoUri: null});
    expect(app.services.fileStore.files.size).toBe(0);
  });

  it('keeps the stored logo when the new one is unreadable', async () => {
    const app = await openSettings(STORED_PROFILE);
    await press(/^Site technician/);
    await settingsPage.pickLogo(app, DAMAGED_IMAGE);

    await press('Save');

    expect(screen.getByText(/picture could not be read/)).toBeOnTheScreen();
    expect(await app.loadProfile()).toEqual(STORED_PROFILE);
  });
});

describe('the language', () => {
  it('changes at once', async () => {
    await openSettings();

    await press('Deutsch', 'radio');

    expect(screen.getByRole('heading', {name: 'Einstellungen'})).toBeOnTheScreen();
  });

  it('returns to that of the phone', async () => {
    await openSettings();
    await press('Deutsch', 'radio');

    await press('Wie das Telefon', 'radio');

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('clears the session and opens Sign-in', async () => {
    const app = await openSettings();

    await settingsPage.signOut();

    expect(app.services.sessionStore.session).toBeNull();
    expect(app.services.crashReporter.userId).toBeNull();
    expect(app.navigationRef.getCurrentRoute()?.name).toBe('SignIn');
  });

  it('says that unsynced items stay on the phone', async () => {
    await openSettings({...STORED_PROFILE, logoKey: null, logoUri: null});

    await press('Sign out');

    expect(
      screen.getByText(/^1 item has not synced yet. It stays on this phone/),
    ).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it("removes the user's session, database and files, and no other user's files", async () => {
    const app = await openSettings(STORED_PROFILE);
    const {sessionStore, sqlDriver, fileStore} = app.services;
    const otherUserPath = getPhotoPath('other-user', 'photo');
    fileStore.files.set(otherUserPath, Buffer.from('photo'));
    stubAuthRoutes(app, {});

    await settingsPage.deleteAccount();

    expect(sessionStore.session).toBeNull();
    expect(sqlDriver.exportFile(DATABASE_FILE_NAME)).toBeUndefined();
    expect([...fileStore.files.keys()]).toEqual([otherUserPath]);
    expect(app.navigationRef.getCurrentRoute()?.name).toBe('SignIn');
  });

  it.each([
    [403, /This password is wrong/],
    [401, /sign in again, and then delete/],
    [429, /Too many wrong passwords/],
    [null, /No connection to the server/],
  ])('explains the response %s and deletes nothing', async (status, expectedMessage) => {
    const app = await openSettings();
    stubAuthRoutes(app, status);

    await settingsPage.deleteAccount();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.services.sqlDriver.exportFile(DATABASE_FILE_NAME)).toBeDefined();
  });
});
