import type {RunOutline, Skip} from './Records';

export const TAP_STATUSES = ['passed', 'failed', 'skipped', 'pending'] as const;
export type TapStatus = (typeof TAP_STATUSES)[number];

export type StatusCounts = Record<TapStatus | 'total', number>;

export type HistoryEntry<RunType extends RunOutline = RunOutline> =
  {kind: 'run'; record: RunType} | {kind: 'skip'; record: Skip};

// With equal sortTimestamps from two phones, a pass sorts first so that it never hides a failure.
const TIE_ORDER: Record<TapStatus, number> = {pending: 0, passed: 1, skipped: 2, failed: 3};

/** Each tap's runs and skips, oldest first, by tap id. A tap without history has no key. */
export function groupHistoryByTap<RunType extends RunOutline>(
  runs: RunType[],
  skips: Skip[],
): Map<string, HistoryEntry<RunType>[]> {
  const entries: HistoryEntry<RunType>[] = [
    ...runs.map(record => ({kind: 'run' as const, record})),
    ...skips.map(record => ({kind: 'skip' as const, record})),
  ];
  const historyByTapId = new Map<string, HistoryEntry<RunType>[]>();
  for (const entry of entries.sort(compareEntries)) {
    const history = historyByTapId.get(entry.record.tapId) ?? [];
    history.push(entry);
    historyByTapId.set(entry.record.tapId, history);
  }
  return historyByTapId;
}

/** The latest skip, passed run or failed run. Aborted runs are history only. */
export function getDecidingEntry<RunType extends RunOutline>(
  history: HistoryEntry<RunType>[] = [],
): HistoryEntry<RunType> | undefined {
  return history.filter(entry => getEntryStatus(entry) !== 'pending').at(-1);
}

export function getTapStatus(history: HistoryEntry[] = []): TapStatus {
  const entry = getDecidingEntry(history);
  return entry ? getEntryStatus(entry) : 'pending';
}

export function countStatuses(statuses: TapStatus[]): StatusCounts {
  const counts = {passed: 0, failed: 0, skipped: 0, pending: 0, total: statuses.length};
  for (const status of statuses) {
    counts[status] += 1;
  }
  return counts;
}

function getEntryStatus(entry: HistoryEntry): TapStatus {
  if (entry.kind === 'skip') {
    return 'skipped';
  }
  const {result} = entry.record;
  return result === 'passed' || result === 'failed' ? result : 'pending';
}

function compareEntries(first: HistoryEntry, second: HistoryEntry): number {
  return (
    first.record.sortTimestamp - second.record.sortTimestamp ||
    TIE_ORDER[getEntryStatus(first)] - TIE_ORDER[getEntryStatus(second)] ||
    (first.record.id < second.record.id ? -1 : 1)
  );
}
