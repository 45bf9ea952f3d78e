import type {TapWithPath} from './LocationTree';
import type {ClosingWork, Project, ProjectStatus} from './Records';
import type {StatusCounts, TapStatus} from './TapStatus';

export type CompletionBlocker = 'pullIncomplete' | 'noTaps' | 'openTaps';

export const CLOSING_WORK_FIELDS = [
  'heaterReset',
  'scaldProtectionRestored',
  'hotWaterDrained',
] as const;

export const UNANSWERED_CLOSING_WORK: ClosingWork = {
  heaterReset: null,
  scaldProtectionRestored: null,
  hotWaterDrained: null,
};

export function isOpenStatus(status: TapStatus): boolean {
  return status === 'pending' || status === 'failed';
}

export function listOpenTaps(
  taps: TapWithPath[],
  statusByTapId: ReadonlyMap<string, TapStatus>,
): (TapWithPath & {status: TapStatus})[] {
  return taps
    .map(entry => ({...entry, status: statusByTapId.get(entry.tap.id) ?? 'pending'}))
    .filter(({status}) => isOpenStatus(status));
}

export function countOpenTaps(counts: StatusCounts): number {
  return counts.pending + counts.failed;
}

/** Null when the project can be marked completed. */
export function getCompletionBlocker(
  counts: StatusCounts,
  isPullIncomplete: boolean,
): CompletionBlocker | null {
  if (isPullIncomplete) {
    return 'pullIncomplete';
  }
  if (counts.total === 0) {
    return 'noTaps';
  }
  return countOpenTaps(counts) > 0 ? 'openTaps' : null;
}

/** A pull can bring pending or failed taps into a project that is already completed. */
export function isCompletionOutdated(project: Project, counts: StatusCounts): boolean {
  return project.completedAt !== null && countOpenTaps(counts) > 0;
}

export function getUnarchivedStatus(project: Project): ProjectStatus {
  return project.completedAt === null ? 'active' : 'completed';
}
