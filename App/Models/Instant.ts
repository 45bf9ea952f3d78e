/** One moment on both clocks: the monotonic one cannot be set, the wall clock runs during sleep. */
export type Instant = {monotonicMs: number; wallMs: number};

/** The larger of the two differences, because performance.now() pauses during device sleep. */
export function getElapsedMs(from: Instant, to: Instant): number {
  return Math.max(to.monotonicMs - from.monotonicMs, to.wallMs - from.wallMs);
}
