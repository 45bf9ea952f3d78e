import type {Instant} from '../Models/Instant';
import type {Unsubscribe} from './Unsubscribe';

export interface Clock {
  getInstant(): Instant;
  subscribeToTicks(intervalMs: number, listener: (timestamp: Instant) => void): Unsubscribe;
}

export const systemClock: Clock = {
  getInstant: () => ({monotonicMs: performance.now(), wallMs: Date.now()}),

  subscribeToTicks(intervalMs, listener) {
    const timerId = setInterval(() => listener(systemClock.getInstant()), intervalMs);
    return () => clearInterval(timerId);
  },
};
