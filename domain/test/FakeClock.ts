import type { Clock } from '../src/clock';

/** A Wednesday. */
export const TEST_START_TIME = '2027-01-06T12:00:00.000Z';

export class FakeClock implements Clock {
  private timeMs = Date.parse(TEST_START_TIME);

  now(): number {
    return this.timeMs;
  }

  setTime(instant: string): void {
    this.timeMs = Date.parse(instant);
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
