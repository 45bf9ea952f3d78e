import type {CrashReporter} from '../../App/Services/CrashReporter';

/** Replaces Crashlytics, so that a debug build needs no Firebase configuration files. */
export const consoleCrashReporter: CrashReporter = {
  setUserId: userId => console.info('Crash reports would name the user', userId),
  recordError: (source, error) => console.warn(`Recorded ${source} error`, error),
};
