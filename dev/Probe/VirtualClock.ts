import minBy from 'lodash/minBy';

import type {Instant} from '../../App/Models/Instant';
import type {Clock} from '../../App/Services/Clock';
import type {Unsubscribe} from '../../App/Services/Unsubscribe';

type Timer = {intervalMs: number; dueMs: number; listener: (timestamp: Instant) => void};

/** A clock that moves only in `advance`, and stops at each tick's exact time on the way. */
export class VirtualClock implements Clock {
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private readonly startWallMs: number) {}

  getInstant(): Instant {
    return {monotonicMs: this.elapsedMs, wallMs: this.startWallMs + this.elapsedMs};
  }

  subscribeToTicks(intervalMs: number, listener: (timestamp: Instant) => void): Unsubscribe {
    const timer = {intervalMs, dueMs: this.elapsedMs + intervalMs, listener};
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  advance(durationMs: number): void {
    const endMs = this.elapsedMs + durationMs;
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.elapsedMs = timer.dueMs;
      timer.dueMs += timer.intervalMs;
      timer.listener(this.getInstant());
    }
    this.elapsedMs = endMs;
  }

  private findDueTimer(endMs: number): Timer | undefined {
    return minBy(
      [...this.timers].filter(({dueMs}) => dueMs <= endMs),
      'dueMs',
    );
  }
}
