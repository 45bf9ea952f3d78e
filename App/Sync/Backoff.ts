import random from 'lodash/random';

const FIRST_BACKOFF_MS = 2000;
export const MAX_BACKOFF_MS = 120_000;

/** Doubles with each failure. The jitter spreads the retries of many phones after an outage. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failureCount - 1));
  return random(ceilingMs / 2, ceilingMs);
}
