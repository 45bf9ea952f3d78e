export type CrashSource = 'app' | 'render' | 'database' | 'sync' | 'bluetooth';

export interface CrashReporter {
  /** The user id is the only identifier in a report. */
  setUserId(userId: string | null): void;
  /** Sends the error's name, code and stack frames, never its message, which can hold user data. */
  recordError(source: CrashSource, error: unknown): void;
}
