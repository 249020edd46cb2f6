import { SECOND_MS } from '../clock';
import { MAX_WORKOUT_SEC, type Pause } from '../schemas/timeline';

const MAX_ACTIVE_MS = MAX_WORKOUT_SEC * SECOND_MS;

/** The time between two pauses. */
export interface ActiveInterval {
  startElapsedMs: number;
  /** Until a pause sets it, the time at which the workout reaches `MAX_WORKOUT_SEC`. */
  endElapsedMs: number;
  startActiveMs: number;
}

/** Converts elapsed time, which includes pauses, to active time, which does not. */
export class ActiveTime {
  elapsedMs = 0;
  private currentInterval = createInterval(0, 0);
  private readonly intervals = [this.currentInterval];
  private readonly pauses: Pause[] = [];

  get activeMs(): number {
    return getActiveMs(this.currentInterval, this.elapsedMs);
  }

  get durationSec(): number {
    return Math.floor(this.activeMs / SECOND_MS);
  }

  get isPaused(): boolean {
    return this.elapsedMs >= this.currentInterval.endElapsedMs;
  }

  /** 0 until the first resume. */
  get resumeElapsedMs(): number {
    return this.currentInterval.startElapsedMs;
  }

  get isAtLimit(): boolean {
    return this.activeMs >= MAX_ACTIVE_MS;
  }

  advanceTime(elapsedMs: number): void {
    this.elapsedMs = Math.max(this.elapsedMs, elapsedMs);
  }

  startPause(): void {
    if (!this.isPaused) this.currentInterval.endElapsedMs = this.elapsedMs;
  }

  endPause(): void {
    if (!this.isPaused || this.isAtLimit) return;
    const pausedMs = this.elapsedMs - this.currentInterval.endElapsedMs;
    this.pauses.push({ t: this.durationSec, durationSec: Math.round(pausedMs / SECOND_MS) });
    this.currentInterval = createInterval(this.elapsedMs, this.activeMs);
    this.intervals.push(this.currentInterval);
  }

  /** Returns undefined when `elapsedMs` is before the start or within a pause. */
  findInterval(elapsedMs: number): ActiveInterval | undefined {
    const interval = this.intervals.findLast(({ startElapsedMs }) => startElapsedMs <= elapsedMs);
    return interval && elapsedMs <= interval.endElapsedMs ? interval : undefined;
  }

  /** Returns the elapsed time at the end of sample `t`, which must end in the current interval. */
  getSampleEndMs(t: number): number {
    const { startElapsedMs, startActiveMs } = this.currentInterval;
    return startElapsedMs + (t + 1) * SECOND_MS - startActiveMs;
  }

  /** Omits pauses that no sample follows. */
  getPauses(): Pause[] {
    return this.pauses.filter(({ t }) => t < this.durationSec);
  }
}

export function getActiveMs(interval: ActiveInterval, elapsedMs: number): number {
  const { startActiveMs, startElapsedMs, endElapsedMs } = interval;
  return startActiveMs + Math.min(elapsedMs, endElapsedMs) - startElapsedMs;
}

function createInterval(startElapsedMs: number, startActiveMs: number): ActiveInterval {
  const endElapsedMs = startElapsedMs + MAX_ACTIVE_MS - startActiveMs;
  return { startElapsedMs, endElapsedMs, startActiveMs };
}
