import {act, screen} from '@testing-library/react-native';

import * as settingsScreenParts from '../../App/Containers/SettingsScreen/LanguageCard';
import type {Tap} from '../../App/Models/Records';
import * as photoSaga from '../../App/Sagas/PhotoSaga';
import {SessionActions} from '../../App/Stores/Session/Actions';
import {advanceTime, press, typeText} from '../support/Interactions';
import {settingsPage} from '../support/Pages/SettingsPage';
import {signInPage, stubAuthRoutes} from '../support/Pages/SignInPage';
import {openTapEditor} from '../support/Pages/TapEditorPage';
import {createTestDevice, startApp, type TestApp} from '../support/TestApp';
import {seedProject} from '../support/TestDatabase';
import {TEST_SESSION} from '../support/TestSession';

const PROJECT_NAME = 'Care home Lindenhof';
const RENEWED_SESSION = {token: 'renewed-token', userId: TEST_SESSION.userId};
const OTHER_SESSION = {token: 'other-token', userId: '7d1f6a52-3b0c-4e7e-8a55-0c9e2b6f4d11'};

afterEach(() => jest.restoreAllMocks());

async function startAppWithProject() {
  const device = await createTestDevice();
  const {taps} = await seedProject(device.database, {project: {name: PROJECT_NAME}});
  return {...(await startApp(device)), tap: taps[0] as Tap};
}

async function expireSession(app: TestApp) {
  act(() => {
    app.store.dispatch(SessionActions.expired());
  });
  await advanceTime(0);
}

function getRouteName(app: TestApp) {
  return app.navigationRef.getCurrentRoute()?.name;
}

describe('an expired session', () => {
  it('asks for the password of the same address', async () => {
    const app = await startAppWithProject();

    await expireSession(app);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_SESSION.email);
  });

  it('returns to the interrupted screen after signing in, without reopening the database', async () => {
    const app = await startAppWithProject();
    const openDatabase = jest.spyOn(app.services.sqlDriver, 'openDatabase');
    await app.navigateTo('Settings');
    await expireSession(app);
    stubAuthRoutes(app, RENEWED_SESSION);

    await signInPage.signIn();

    expect(getRouteName(app)).toBe('Settings');
    expect(openDatabase).not.toHaveBeenCalled();
  });

  it('sends the new token after signing in', async () => {
    const app = await startAppWithProject();
    await app.navigateTo('Settings');
    await expireSession(app);
    stubAuthRoutes(app, RENEWED_SESSION);
    await signInPage.signIn();
    const post = jest.spyOn(app.services.apiClient, 'post');

    await settingsPage.deleteAccount();

    expect(post).toHaveBeenCalledWith('/auth/delete-account', expect.anything(), {
      headers: {Authorization: 'Bearer renewed-token'},
    });
  });

  it('does not ask again after "Later"', async () => {
    const app = await startAppWithProject();
    await expireSession(app);
    await press('Later');

    await expireSession(app);

    expect(screen.getByText(PROJECT_NAME)).toBeOnTheScreen();
  });

  it('can be renewed from Settings after "Later"', async () => {
    const app = await startAppWithProject();
    await expireSession(app);
    await press('Later');
    await app.navigateTo('Settings');

    await press('Sign in again');

    expect(getRouteName(app)).toBe('SignIn');
  });

  it('waits until a form is saved', async () => {
    const {app} = await openTapEditor();
    await typeText('Notes', 'Mixer is stiff');
    await expireSession(app);
    expect(getRouteName(app)).toBe('TapEditor');

    await press('Save');

    expect(getRouteName(app)).toBe('SignIn');
  });

  it('does not interrupt the wizard', async () => {
    const app = await startAppWithProject();
    await app.navigateTo('RunWizard', {projectId: app.tap.projectId});

    await expireSession(app);

    expect(getRouteName(app)).toBe('RunWizard');
  });

  it("shows none of the user's data when another user signs in", async () => {
    const app = await startAppWithProject();
    await expireSession(app);
    stubAuthRoutes(app, OTHER_SESSION);

    await signInPage.signIn('office@example.com');

    expect(app.navigationRef.getRootState().routes.map(route => route.name)).toEqual(['Projects']);
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('after signing out', () => {
  it.each([
    ['the same', RENEWED_SESSION, PROJECT_NAME],
    ['another', OTHER_SESSION, 'No projects yet'],
  ])('%s account sees its own data', async (_account, response, expectedText) => {
    const app = await startAppWithProject();
    await app.navigateTo('Settings');
    await settingsPage.signOut();
    stubAuthRoutes(app, response);

    await signInPage.signIn();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  const error = new Error('simulated failure');

  function throwError(): never {
    throw error;
  }

  it.each<[string, (services: TestApp['services']) => unknown]>([
    [
      'the keychain',
      ({sessionStore}) => jest.spyOn(sessionStore, 'loadSession').mockRejectedValueOnce(error),
    ],
    [
      'the database',
      ({sqlDriver}) => jest.spyOn(sqlDriver, 'openDatabase').mockRejectedValueOnce(error),
    ],
    ['a user saga', () => jest.spyOn(photoSaga, 'watchPhotos').mockImplementationOnce(throwError)],
  ])('of %s is reported and can be retried', async (_part, injectFailure) => {
    const device = await createTestDevice();
    injectFailure(device.services);
    const app = await startApp(device);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await press('Try again');

    expect(app.services.crashReporter.reports).toContainEqual({source: 'app', error});
    expect(getRouteName(app)).toBe('Projects');
  });

  it('that persists can be left by signing in again', async () => {
    const device = await createTestDevice();
    jest.spyOn(device.services.sqlDriver, 'openDatabase').mockRejectedValue(error);
    const app = await startApp(device);

    await press('Sign in again');

    expect(getRouteName(app)).toBe('SignIn');
  });

  it('while rendering is reported and can be retried', async () => {
    const app = await startAppWithProject();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(settingsScreenParts, 'LanguageCard').mockImplementation(throwError);
    await app.navigateTo('Settings');

    await press('Try again');

    expect(app.services.crashReporter.reports).toContainEqual({source: 'render', error});
    expect(getRouteName(app)).toBe('Projects');
  });
});
