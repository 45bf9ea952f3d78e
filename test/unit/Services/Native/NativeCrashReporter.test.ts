import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';

import {
  installUnhandledErrorReporting,
  nativeCrashReporter,
} from '../../../../App/Services/Native/NativeCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

type RejectionTracker = {onUnhandled(rejectionId: number, reason: unknown): void};

const CUSTOMER_ERROR = new TypeError('Müller GmbH');

function getRecordedMessages(): string[] {
  return jest.mocked(recordError).mock.calls.map(([, error]) => error.message);
}

beforeEach(() => {
  jest.resetAllMocks();
});

it('records an error without its message', () => {
  nativeCrashReporter.recordError('database', CUSTOMER_ERROR);

  expect(getRecordedMessages()).toEqual(['database: TypeError']);
});

it('clears the user id with an empty string, since the library refuses null', () => {
  nativeCrashReporter.setUserId(null);

  expect(jest.mocked(setUserId).mock.lastCall?.[1]).toBe('');
});

describe('installUnhandledErrorReporting', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  const crashlyticsHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn<void, [RejectionTracker]>();

  beforeEach(() => {
    Object.assign(globalThis, {HermesInternal: {enablePromiseRejectionTracker}});
    jest.mocked(getCrashlytics).mockImplementationOnce(() => {
      ErrorUtils.setGlobalHandler(crashlyticsHandler);
      return {} as ReturnType<typeof getCrashlytics>;
    });
    installUnhandledErrorReporting();
  });

  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  it("passes an uncaught error to Crashlytics' handler without its message", () => {
    ErrorUtils.getGlobalHandler()(CUSTOMER_ERROR, true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('app: TypeError'), true);
  });

  it('records an unhandled rejection without its message', () => {
    enablePromiseRejectionTracker.mock.lastCall?.[0].onUnhandled(1, CUSTOMER_ERROR);

    expect(getRecordedMessages()).toEqual(['app: TypeError']);
  });
});
