import {screen} from '@testing-library/react-native';

import {press, typeText} from '../support/Interactions';
import {
  signInPage,
  startSignedOutApp,
  stubAuthRoutes,
  TEST_PASSWORD,
} from '../support/Pages/SignInPage';
import {createTestDevice, startApp} from '../support/TestApp';
import {TEST_SESSION} from '../support/TestSession';

const SESSION_RESPONSE = {token: TEST_SESSION.token, userId: TEST_SESSION.userId};

describe('signing in', () => {
  it('opens Projects directly with a stored session and no server', async () => {
    const app = await startApp(await createTestDevice());

    expect(app.navigationRef.getCurrentRoute()?.name).toBe('Projects');
  });

  it('stores the session and opens Projects', async () => {
    const app = await startSignedOutApp();
    stubAuthRoutes(app, SESSION_RESPONSE);

    await signInPage.signIn();

    expect(app.services.sessionStore.session).toEqual(TEST_SESSION);
    expect(app.navigationRef.getCurrentRoute()?.name).toBe('Projects');
  });

  it('gives the crash reporter the user id', async () => {
    const app = await startSignedOutApp();
    stubAuthRoutes(app, SESSION_RESPONSE);

    await signInPage.signIn();

    expect(app.services.crashReporter.userId).toBe(TEST_SESSION.userId);
  });

  it('trims and lower-cases the address, but not the password', async () => {
    const requests = stubAuthRoutes(await startSignedOutApp(), SESSION_RESPONSE);

    await signInPage.signIn(' Office@Example.com ', ' Secret 123 ');

    expect(requests).toEqual([
      {url: '/auth/login', body: {email: 'office@example.com', password: ' Secret 123 '}},
    ]);
  });

  it.each([
    [401, /address or the password is wrong/],
    [422, /cannot receive e-mail/],
    [429, /Too many wrong passwords/],
    [503, /server is not available/],
    ['<html>Guest Wi-Fi</html>', /server is not available/],
    [null, /No connection to the server/],
  ])('explains the response %s and keeps the input', async (response, expectedMessage) => {
    stubAuthRoutes(await startSignedOutApp(), response);

    await signInPage.signIn();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
  });

  it('stays signed out when the keychain refuses the session', async () => {
    const app = await startSignedOutApp();
    stubAuthRoutes(app, SESSION_RESPONSE);
    jest.spyOn(app.services.sessionStore, 'saveSession').mockRejectedValue(new Error('locked'));

    await signInPage.signIn();

    expect(app.store.getState().notice.latest?.tone).toBe('negative');
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeEnabled();
  });

  it('reveals the password on request', async () => {
    await startSignedOutApp();

    await press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('creating an account', () => {
  it('registers and opens Projects', async () => {
    const app = await startSignedOutApp();
    const requests = stubAuthRoutes(app, SESSION_RESPONSE);

    await signInPage.createAccount();

    expect(requests.map(request => request.url)).toEqual(['/auth/register']);
    expect(app.navigationRef.getCurrentRoute()?.name).toBe('Projects');
  });

  it('says when the address is taken', async () => {
    stubAuthRoutes(await startSignedOutApp(), 409);

    await signInPage.createAccount();

    expect(screen.getByText(/already an account for this address/)).toBeOnTheScreen();
  });

  it('sends no request for a password that is too short', async () => {
    const requests = stubAuthRoutes(await startSignedOutApp(), SESSION_RESPONSE);

    await signInPage.createAccount(TEST_SESSION.email, 'short');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });
});

describe('resetting the password', () => {
  async function requestCode() {
    await typeText('E-mail', TEST_SESSION.email);
    await press('Forgot password?');
    await press('Send code');
  }

  async function submitNewPassword() {
    await typeText('Code', '1234 5678');
    await typeText('New password', TEST_PASSWORD);
    await press('Save and sign in');
  }

  it('requests a code for the typed address in the language of the app', async () => {
    const requests = stubAuthRoutes(await startSignedOutApp(), {});

    await requestCode();

    expect(requests).toEqual([
      {url: '/auth/password-reset/request', body: {email: TEST_SESSION.email, language: 'en'}},
    ]);
  });

  it('does not ask for a code that could not be requested', async () => {
    await startSignedOutApp();

    await requestCode();

    expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Code')).toBeNull();
  });

  it('signs in with the code and the new password', async () => {
    const app = await startSignedOutApp();
    const requests = stubAuthRoutes(app, SESSION_RESPONSE);
    await requestCode();

    await submitNewPassword();

    expect(requests.at(-1)?.body).toMatchObject({code: '12345678', password: TEST_PASSWORD});
    expect(app.navigationRef.getCurrentRoute()?.name).toBe('Projects');
  });

  it('explains a wrong code', async () => {
    const app = await startSignedOutApp();
    stubAuthRoutes(app, {});
    await requestCode();
    stubAuthRoutes(app, 400);

    await submitNewPassword();

    expect(screen.getByText(/code is wrong or has expired/)).toBeOnTheScreen();
  });
});
