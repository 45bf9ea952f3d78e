import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../CrashReporter';
import {redactError} from './RedactError';

// Hermes reports unhandled rejections only through this hook, which React Native sets in debug builds only.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

/** Needs the Firebase configuration files from its first call on. */
export const nativeCrashReporter: CrashReporter = {
  setUserId(userId) {
    void setUserId(getCrashlytics(), userId ?? '');
  },

  recordError(source, error) {
    recordError(getCrashlytics(), redactError(source, error));
  },
};

/** Sends uncaught errors and unhandled rejections to Crashlytics, without their messages. */
export function installUnhandledErrorReporting(): void {
  // The first call installs Crashlytics' global handler, which sends an error's message as it is.
  getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    crashlyticsHandler(redactError('app', error), isFatal);
  });

  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => nativeCrashReporter.recordError('app', reason),
  });
}
