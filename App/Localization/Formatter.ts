import moment, {type Moment} from 'moment';

import type {Language, RunOutline} from '../Models/Records';
import {i18n} from './index';

export type Formatter = ReturnType<typeof createFormatter>;

/** Numbers, dates and run outcomes in one language. Without `utcOffsetMinutes`, times are local. */
export function createFormatter(language: Language) {
  const t = i18n.getFixedT(language);

  /** `70.4` or `70,4`. */
  function formatDecimal(value: number): string {
    const text = (Math.round(value * 10) / 10).toFixed(1).replace('-', '−');
    return language === 'de' ? text.replace('.', ',') : text;
  }

  function formatTemperature(tempC: number): string {
    return `${formatDecimal(tempC)}\u00A0°C`;
  }

  function formatDate(timestamp: number, utcOffsetMinutes?: number): string {
    return toMoment(timestamp, utcOffsetMinutes).format(t('dateFormat.date'));
  }

  function formatDayAndMonth(timestamp: number, utcOffsetMinutes?: number): string {
    return toMoment(timestamp, utcOffsetMinutes).format(t('dateFormat.dayAndMonth'));
  }

  /** `Today`, `Yesterday`, `8 Jan`, or the full date in another year. */
  function formatRelativeDay(timestamp: number, nowMs: number): string {
    const day = moment(timestamp);
    if (day.isSame(nowMs, 'day')) {
      return t('common.today');
    }
    if (day.isSame(moment(nowMs).subtract(1, 'day'), 'day')) {
      return t('common.yesterday');
    }
    return day.isSame(nowMs, 'year') ? formatDayAndMonth(timestamp) : formatDate(timestamp);
  }

  /** One short phrase, such as `69.5 °C after 1:30`. */
  function formatRunOutcome(run: RunOutline, duration = formatLogDuration(run)): string {
    if (run.result === 'passed') {
      return t('runOutcome.passed');
    }
    return t(`runOutcome.${run.failReason ?? 'interrupted'}`, {
      // The failing reading is the run's minimum.
      temperature: run.minC === null ? '' : formatTemperature(run.minC),
      duration,
    });
  }

  return {
    language,
    formatDecimal,
    formatTemperature,
    formatDate,
    formatDayAndMonth,
    formatRelativeDay,
    formatRunOutcome,
  };
}

/** `1:08`, rounded down. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatLogDuration(run: RunOutline): string {
  return formatDuration((run.logEndAt ?? 0) - (run.logStartAt ?? 0));
}

export function formatTime(timestamp: number, utcOffsetMinutes?: number): string {
  return toMoment(timestamp, utcOffsetMinutes).format('HH:mm');
}

export function formatTimeWithSeconds(timestamp: number, utcOffsetMinutes?: number): string {
  return toMoment(timestamp, utcOffsetMinutes).format('HH:mm:ss');
}

/** `10:47:12 – 10:50:12` in the site's time, or the start of waiting for a run without a log. */
export function formatRunTimes(run: RunOutline): string {
  const times =
    run.logStartAt !== null && run.logEndAt !== null
      ? [run.logStartAt, run.logEndAt]
      : [run.startedWaitAt];
  return times.map(time => formatTimeWithSeconds(time, run.utcOffsetMinutes)).join(' – ');
}

function toMoment(timestamp: number, utcOffsetMinutes?: number): Moment {
  return utcOffsetMinutes === undefined
    ? moment(timestamp)
    : moment.utc(timestamp + utcOffsetMinutes * 60_000);
}
