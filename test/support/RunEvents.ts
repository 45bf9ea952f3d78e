import type {Instant} from '../../App/Models/Instant';
import {
  applyRunEvent,
  createRunState,
  summarizeRun,
  type RunEvent,
} from '../../App/Models/RunStateMachine';

export const WALL_START_MS = Date.UTC(2027, 0, 12, 9, 0);

export function createInstant(monotonicMs: number, wallOffsetMs = 0): Instant {
  return {monotonicMs, wallMs: WALL_START_MS + monotonicMs + wallOffsetMs};
}

export function createReading(timeMs: number, tempC: number, wallOffsetMs = 0): RunEvent {
  return {type: 'reading', timestamp: createInstant(timeMs, wallOffsetMs), tempC};
}

export function createTick(timeMs: number, wallOffsetMs = 0): RunEvent {
  return {type: 'tick', timestamp: createInstant(timeMs, wallOffsetMs)};
}

export function createStop(timeMs: number): RunEvent {
  return {type: 'stop', timestamp: createInstant(timeMs)};
}

/** One reading each second, from `firstSecond` to `lastSecond` inclusive. */
export function createReadings(firstSecond: number, lastSecond: number, tempC = 72) {
  return Array.from({length: lastSecond - firstSecond + 1}, (_, index) =>
    createReading((firstSecond + index) * 1000, tempC),
  );
}

/** Applies the events to a run that entered Waiting at 0 ms. */
export function summarizeEvents(events: RunEvent[]) {
  return summarizeRun(events.reduce(applyRunEvent, createRunState(createInstant(0))));
}
