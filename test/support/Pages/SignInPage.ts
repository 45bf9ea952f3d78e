import {ApiError} from '../../../App/Services/ApiClient';
import {press, typeText} from '../Interactions';
import {createTestDevice, startApp, type TestDevice} from '../TestApp';
import {TEST_SESSION} from '../TestSession';

export const TEST_PASSWORD = 'correct horse battery';

export const signInPage = {
  async signIn(email = TEST_SESSION.email, password = TEST_PASSWORD) {
    await typeText('E-mail', email);
    await typeText('Password', password);
    await press('Sign in');
  },

  async createAccount(email = TEST_SESSION.email, password = TEST_PASSWORD) {
    await press('Create a new account');
    await typeText('E-mail', email);
    await typeText('Password', password);
    await press('Create account');
  },
};

export async function startSignedOutApp() {
  const device = await createTestDevice();
  device.services.sessionStore.session = null;
  return startApp(device);
}

/**
 * Answers every `/auth/` request with `response`: a body, or the status of an error. Other
 * requests get no answer. Returns the list to which each `/auth/` request is appended.
 */
export function stubAuthRoutes({services}: TestDevice, response: object | string | number | null) {
  const requests: {url: string; body: unknown}[] = [];
  services.apiClient.defaults.adapter = async config => {
    if (!config.url?.startsWith('/auth/')) {
      throw new ApiError(null);
    }
    requests.push({url: config.url, body: JSON.parse(config.data)});
    if (typeof response === 'number' || response === null) {
      throw new ApiError(response);
    }
    return {data: response, status: 200, statusText: 'OK', headers: {}, config};
  };
  return requests;
}
