import type {CrashReporter, CrashSource} from '../../../App/Services/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
  userId: string | null = null;
  readonly reports: {source: CrashSource; error: unknown}[] = [];

  setUserId(userId: string | null) {
    this.userId = userId;
  }

  recordError(source: CrashSource, error: unknown) {
    this.reports.push({source, error});
  }
}
