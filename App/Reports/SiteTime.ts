import minBy from 'lodash/minBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import moment from 'moment';

import type {RunHeader} from '../Models/Records';
import type {HistoryEntry} from '../Models/TapStatus';

const DAY_MS = 86_400_000;

export type SiteTime = {timestamp: number; utcOffsetMinutes: number};

type RunStart = Pick<RunHeader, 'startedWaitAt' | 'utcOffsetMinutes'>;

/**
 * When the entry began, as printed. A skip stores no offset, so it takes that of the nearest run,
 * else the phone's.
 *
 * @param runs All runs of the report, sorted by `startedWaitAt`.
 */
export function getEntryTime(entry: HistoryEntry, runs: RunStart[]): SiteTime {
  if (entry.kind === 'run') {
    const {logStartAt, startedWaitAt, utcOffsetMinutes} = entry.record;
    return {timestamp: logStartAt ?? startedWaitAt, utcOffsetMinutes};
  }
  const {skippedAt} = entry.record;
  const nearestRun = findNearestRun(runs, skippedAt);
  return nearestRun
    ? {timestamp: skippedAt, utcOffsetMinutes: nearestRun.utcOffsetMinutes}
    : getPhoneTime(skippedAt);
}

export function getPhoneTime(timestamp: number): SiteTime {
  return {timestamp, utcOffsetMinutes: moment(timestamp).utcOffset()};
}

/** Days since 1970 on the site's calendar. */
export function getDayNumber({timestamp, utcOffsetMinutes}: SiteTime): number {
  return Math.floor((timestamp + utcOffsetMinutes * 60_000) / DAY_MS);
}

export function getYear({timestamp, utcOffsetMinutes}: SiteTime): number {
  return moment.utc(timestamp).add(utcOffsetMinutes, 'minutes').year();
}

/** `UTC+1`, `UTC−3:30` or `UTC`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  if (utcOffsetMinutes === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  const minutesText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${utcOffsetMinutes > 0 ? '+' : '−'}${hours}${minutesText}`;
}

function findNearestRun(runs: RunStart[], timestamp: number): RunStart | undefined {
  const nextIndex = sortedIndexBy<Partial<RunStart>>(
    runs,
    {startedWaitAt: timestamp},
    run => run.startedWaitAt,
  );
  const neighbors = runs.slice(Math.max(0, nextIndex - 1), nextIndex + 1);
  return minBy(neighbors, run => Math.abs(run.startedWaitAt - timestamp));
}
