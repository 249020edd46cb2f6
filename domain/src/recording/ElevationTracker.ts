import { SECOND_MS } from '../clock';
import { sumBy } from '../math';
import type { TimedValue } from './timedValues';

export type AltitudeSource = 'barometer' | 'gps';

const SMOOTHING_WINDOW_MS: Record<AltitudeSource, number> = {
  barometer: 5 * SECOND_MS,
  gps: 60 * SECOND_MS,
};

/** Android stops the barometer in the background, and GPS takes over after this long. */
const BAROMETER_TIMEOUT_MS = 15 * SECOND_MS;

/** The mean of the first few GPS altitudes is too noisy to measure a rise from. */
const GPS_SETTLING_TIME_MS = 15 * SECOND_MS;

const HYSTERESIS_M = 3;

/** Smooths altitude and sums its rises. A rise counts in full once it exceeds `HYSTERESIS_M`. */
export class ElevationTracker {
  /** Smoothed altitudes in meters. */
  readonly points: TimedValue[] = [];
  gainM = 0;

  private source: AltitudeSource | null = null;
  private lastBarometerActiveMs = -Infinity;
  /** Joins the altitudes of one source to those of the previous one. */
  private sourceOffsetM = 0;
  private recentReadings: TimedValue[] = [];
  private segmentStartActiveMs: number | null = null;
  /** The peak while `isClimbing`, otherwise the valley. */
  private extremeM: number | null = null;
  private isClimbing = false;

  /** Makes the next altitude add no gain. */
  startSegment(): void {
    this.recentReadings = [];
    this.segmentStartActiveMs = null;
    this.extremeM = null;
    this.isClimbing = false;
  }

  addAltitude(source: AltitudeSource, activeMs: number, altitudeM: number): void {
    if (source === 'barometer') this.lastBarometerActiveMs = activeMs;
    else if (activeMs - this.lastBarometerActiveMs <= BAROMETER_TIMEOUT_MS) return;

    if (source !== this.source) {
      this.source = source;
      this.sourceOffsetM = (this.points.at(-1)?.value ?? altitudeM) - altitudeM;
      this.startSegment();
    }
    this.recentReadings = [
      ...this.recentReadings.filter(
        (reading) => activeMs - reading.activeMs < SMOOTHING_WINDOW_MS[source],
      ),
      { activeMs, value: altitudeM + this.sourceOffsetM },
    ];
    const smoothedM = sumBy(this.recentReadings, ({ value }) => value) / this.recentReadings.length;
    this.points.push({ activeMs, value: smoothedM });

    this.segmentStartActiveMs ??= activeMs;
    const hasSettled = activeMs - this.segmentStartActiveMs >= GPS_SETTLING_TIME_MS;
    if (source === 'barometer' || hasSettled) this.updateGain(smoothedM);
  }

  private updateGain(altitudeM: number): void {
    this.extremeM ??= altitudeM;
    const riseM = altitudeM - this.extremeM;
    if (Math.abs(riseM) > HYSTERESIS_M) this.isClimbing = riseM > 0;

    if (!this.isClimbing) {
      this.extremeM = Math.min(this.extremeM, altitudeM);
    } else if (riseM > 0) {
      this.gainM += riseM;
      this.extremeM = altitudeM;
    }
  }
}
