import sum from 'lodash/sum';

import type {RunOutline} from './Records';

/** A longer interval between the starts of two runs contains a break. */
const MAX_WORKING_INTERVAL_MS = 30 * 60_000;

/**
 * Extrapolates the working time per passed run, which includes failed attempts and the walk from
 * tap to tap. Null until a run has passed, and when no tap is open.
 */
export function estimateRemainingMs(runs: RunOutline[], openTapCount: number): number | null {
  const passedRunCount = runs.filter(run => run.result === 'passed').length;
  if (passedRunCount === 0 || openTapCount === 0) {
    return null;
  }
  const sortedRuns = [...runs].sort((first, second) => first.startedWaitAt - second.startedWaitAt);
  const durationsMs = sortedRuns.map((run, index) => {
    const intervalMs = (sortedRuns[index + 1]?.startedWaitAt ?? Infinity) - run.startedWaitAt;
    const runDurationMs = (run.logEndAt ?? run.startedWaitAt) - run.startedWaitAt;
    return intervalMs <= MAX_WORKING_INTERVAL_MS ? intervalMs : runDurationMs;
  });
  return (sum(durationsMs) / passedRunCount) * openTapCount;
}

/** Rounds up to 5 minutes below 90 minutes, and to the nearest hour from there. */
export function roundEstimate(durationMs: number): {unit: 'minutes' | 'hours'; value: number} {
  const minutes = Math.ceil(durationMs / 300_000) * 5;
  return minutes < 90
    ? {unit: 'minutes', value: minutes}
    : {unit: 'hours', value: Math.round(minutes / 60)};
}
