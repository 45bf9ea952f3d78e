import compact from 'lodash/compact';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import {i18n} from '../Localization';
import {
  createFormatter,
  formatLogDuration,
  formatRunTimes,
  formatTime,
  formatTimeWithSeconds,
} from '../Localization/Formatter';
import {isFalseStart} from '../Models/AutoRetry';
import type {Language, RunHeader} from '../Models/Records';
import type {HistoryEntry, TapStatus} from '../Models/TapStatus';
import type {ReportData} from './ReportData';
import {
  formatUtcOffset,
  getDayNumber,
  getEntryTime,
  getPhoneTime,
  getYear,
  type SiteTime,
} from './SiteTime';

export type RowStatus = TapStatus | 'aborted';

// With its word, a symbol tells the statuses apart in black and white.
const STATUS_SYMBOLS: Record<RowStatus, string> = {
  passed: '✓',
  failed: '✕',
  skipped: '–',
  pending: '○',
  aborted: '■',
};

export type ReportTexts = ReturnType<typeof createReportTexts>;

/** The wording that depends on the report as a whole, such as whether times need their offset. */
export function createReportTexts({taps, runs}: ReportData, language: Language) {
  const t = i18n.getFixedT(language);
  const {formatDate, formatDayAndMonth, formatDecimal, formatRunOutcome} =
    createFormatter(language);

  const entries = taps.flatMap(tap => tap.history);
  const times = sortBy(
    entries.map(entry => getEntryTime(entry, runs)),
    time => time.timestamp,
  );
  const [firstTime, lastTime] = [times[0], times.at(-1)];
  const spansYears = firstTime && lastTime && getYear(firstTime) !== getYear(lastTime);
  const offsetNames = uniq(times.map(time => time.utcOffsetMinutes)).map(formatUtcOffset);
  const technicianNames = compact(uniq(runs.map(run => run.technicianName)));
  const hasSeveralProbes = uniq(runs.map(getProbeLabel)).length > 1;

  // Every row needs these, and a translation costs more than laying out a cell.
  const continuedText = t('reportDocument.continued');
  const formatStatus = memoize(
    (status: RowStatus) => `${STATUS_SYMBOLS[status]} ${t(`tapStatus.${status}`)}`,
  );
  const formatDay = memoize(
    ({timestamp, utcOffsetMinutes}: SiteTime) =>
      (spansYears ? formatDate : formatDayAndMonth)(timestamp, utcOffsetMinutes),
    getDayNumber,
  );

  function formatDateRange(): string {
    if (!firstTime || !lastTime) {
      return t('reportDocument.notStarted');
    }
    const lastDate = formatDate(lastTime.timestamp, lastTime.utcOffsetMinutes);
    return formatDate(firstTime.timestamp, firstTime.utcOffsetMinutes) === lastDate
      ? lastDate
      : `${formatDay(firstTime)} – ${lastDate}`;
  }

  function formatTimeZoneNote(): string {
    const count = offsetNames.length;
    return count === 0 ? '' : t('reportDocument.timeZone', {count, names: offsetNames.join(', ')});
  }

  /** `11 Jan, 10:39:02 – 10:42:02`, with the UTC offset when the report has several. */
  function formatEntryTime(entry: HistoryEntry): string {
    const {timestamp, utcOffsetMinutes} = getEntryTime(entry, runs);
    const timeText =
      entry.kind === 'run'
        ? formatRunTimes(entry.record)
        : formatTimeWithSeconds(timestamp, utcOffsetMinutes);
    const offsetText = offsetNames.length > 1 ? ` (${formatUtcOffset(utcOffsetMinutes)})` : '';
    return `${formatDay({timestamp, utcOffsetMinutes})}, ${timeText}${offsetText}`;
  }

  function formatCreationTime(createdAt: number): string {
    const offsetName = formatUtcOffset(getPhoneTime(createdAt).utcOffsetMinutes);
    return `${formatDate(createdAt)}, ${formatTime(createdAt)} (${offsetName})`;
  }

  /** Why the run did not pass; empty when it did. */
  function formatRunReason(run: RunHeader): string {
    if (run.result === 'passed') {
      return '';
    }
    if (isFalseStart(run)) {
      return t('reportDocument.falseStart');
    }
    const duration = t('reportDocument.duration', {duration: formatLogDuration(run)});
    const outcome = formatRunOutcome(run, duration);
    return run.failReason === 'belowThreshold' ? t('reportDocument.fellTo', {outcome}) : outcome;
  }

  /** The run's technician and probe, each only when the report has several. */
  function formatRunOrigin(run: RunHeader): string {
    return compact([
      technicianNames.length > 1 && run.technicianName,
      hasSeveralProbes && getProbeLabel(run),
    ]).join(' · ');
  }

  return {
    t,
    technicianNames,
    formatDecimal,
    formatStatus,
    formatContinued: (title: string) => `${title} ${continuedText}`,
    formatDateRange,
    formatTimeZoneNote,
    formatEntryTime,
    formatCreationTime,
    formatRunReason,
    formatRunOrigin,
  };
}

/** The probe's name, with its serial number unless the name holds it. */
export function getProbeLabel({probeName, probeSerial, deviceId}: RunHeader): string {
  const serialText = probeName.includes(probeSerial) ? '' : `S/N ${probeSerial}`;
  return compact([probeName, serialText]).join(', ') || deviceId;
}
