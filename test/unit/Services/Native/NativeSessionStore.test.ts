import {nativeSessionStore} from '../../../../App/Services/Native/NativeSessionStore';

type Options = {service: string; accessible?: string};

const mockEntriesByService = new Map<string, Options & {password: string}>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: ({service}: Options) =>
    Promise.resolve(mockEntriesByService.get(service) ?? false),
  setGenericPassword: (_username: string, password: string, options: Options) =>
    Promise.resolve(mockEntriesByService.set(options.service, {...options, password})),
  resetGenericPassword: ({service}: Options) =>
    Promise.resolve(mockEntriesByService.delete(service)),
}));

const SESSION = {token: 'token', userId: 'u1', email: 'office@example.com'};

beforeEach(() => mockEntriesByService.clear());

it('loads the saved session', async () => {
  await nativeSessionStore.saveSession(SESSION);

  expect(await nativeSessionStore.loadSession()).toEqual(SESSION);
});

it('loads null after the session is cleared', async () => {
  await nativeSessionStore.saveSession(SESSION);

  await nativeSessionStore.clearSession();

  expect(await nativeSessionStore.loadSession()).toBeNull();
});

it('keeps the session readable while the phone is locked', async () => {
  await nativeSessionStore.saveSession(SESSION);

  expect([...mockEntriesByService.values()]).toMatchObject([
    {accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  ]);
});
