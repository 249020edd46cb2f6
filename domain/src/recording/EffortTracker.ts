import { calculateCaloriesPerSecond } from '../calories';
import { SECOND_MS } from '../clock';
import { calculateEffort, calculateEffortPoints } from '../effort';
import { calculateMean } from '../math';
import type { WorkoutProfile } from '../schemas/profile';

/** The last valid heart rate holds for this long. After that the sensor is lost. */
export const HEART_RATE_HOLD_SEC = 10;
const HEART_RATE_HOLD_MS = HEART_RATE_HOLD_SEC * SECOND_MS;

const SMOOTHING_SAMPLE_COUNT = 5;
const MAX_TREND_POINT_COUNT = 96;

type MonitorStatus = 'searching' | 'connected' | 'lost';

interface EffortSample {
  hr: number | null;
  effort: number | null;
}

export interface EffortFigures extends EffortSample {
  monitorStatus: MonitorStatus;
  /** The number of samples that have a heart rate. */
  measuredSec: number;
  effortPoints: number;
  calories: number;
  /** Evenly spaced efforts from the start until now. */
  effortTrend: (number | null)[];
}

/** Turns heart rate readings into one effort sample per active second. */
export class EffortTracker {
  readonly samples: EffortSample[] = [];
  private lastReading: { hr: number; elapsedMs: number } | null = null;
  private segmentStartElapsedMs = 0;
  private recentHeartRates: number[] = [];
  private measuredSec = 0;
  private effortSec = 0;
  private calories = 0;

  constructor(private readonly profile: WorkoutProfile) {}

  addHeartRate(hr: number, elapsedMs: number): void {
    this.lastReading = { hr: Math.round(hr), elapsedMs };
  }

  /** Restarts the moving average, and gives a disconnected monitor time to reconnect. */
  startSegment(elapsedMs: number): void {
    this.recentHeartRates = [];
    this.segmentStartElapsedMs = elapsedMs;
  }

  /** Appends the sample of the active second that ends at `elapsedMs`. */
  appendSample(elapsedMs: number): void {
    const hr = this.getHeartRate(elapsedMs);
    this.recentHeartRates =
      hr === null ? [] : [...this.recentHeartRates, hr].slice(-SMOOTHING_SAMPLE_COUNT);
    const effort = this.getEffort(calculateMean(this.recentHeartRates));
    this.samples.push({ hr, effort });
    this.calories += calculateCaloriesPerSecond(hr, this.profile);
    if (effort === null) return;
    this.measuredSec += 1;
    this.effortSec += effort;
  }

  /** A pause has no samples to average, so its effort follows the latest reading. */
  getFigures(elapsedMs: number, isPaused: boolean): EffortFigures {
    const hr = this.getHeartRate(elapsedMs);
    const smoothedHr = hr === null || isPaused ? null : calculateMean(this.recentHeartRates);
    return {
      hr,
      effort: this.getEffort(smoothedHr ?? hr),
      monitorStatus: this.getMonitorStatus(elapsedMs),
      measuredSec: this.measuredSec,
      effortPoints: calculateEffortPoints(this.effortSec),
      calories: Math.round(this.calories),
      effortTrend: this.getTrend(),
    };
  }

  private getHeartRate(elapsedMs: number): number | null {
    const reading = this.lastReading;
    return reading && elapsedMs - reading.elapsedMs <= HEART_RATE_HOLD_MS ? reading.hr : null;
  }

  private getEffort(hr: number | null): number | null {
    return hr === null ? null : calculateEffort(hr, this.profile);
  }

  private getMonitorStatus(elapsedMs: number): MonitorStatus {
    if (this.getHeartRate(elapsedMs) !== null) return 'connected';
    const isOverdue = elapsedMs - this.segmentStartElapsedMs > HEART_RATE_HOLD_MS;
    return this.lastReading && isOverdue ? 'lost' : 'searching';
  }

  /** The stride is a power of two, so that the same samples stay selected as the workout grows. */
  private getTrend(): (number | null)[] {
    const sampleCount = this.samples.length;
    const stride = 2 ** Math.max(0, Math.ceil(Math.log2(sampleCount / MAX_TREND_POINT_COUNT)));
    const trend: (number | null)[] = [];
    for (let t = 0; t < sampleCount; t += stride) trend.push(this.samples[t]?.effort ?? null);
    return trend;
  }
}
