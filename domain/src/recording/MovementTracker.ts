import { SECOND_MS } from '../clock';
import { roundTo } from '../math';
import { getActiveMs, type ActiveInterval, type ActiveTime } from './ActiveTime';
import { ElevationTracker, type AltitudeSource } from './ElevationTracker';
import { isValidAltitude, type LocationReading } from './events';
import { RouteTracker } from './RouteTracker';
import { getStrideM, type RecordingSetup } from './setup';
import { calculateRecentRate, interpolatePerSecond, type TimedValue } from './timedValues';
import { MAX_DISTANCE_M, MAX_STEP_COUNT, type Sample } from '../schemas/timeline';
import { calculateAverageSpeed } from '../workout/distances';

const GPS_TIMEOUT_MS = 15 * SECOND_MS;

/** While the app is visible, a step counter reports each step within this time. */
const STEP_LATENCY_MS = 10 * SECOND_MS;

/** About 1 m. More digits are noise that does not compress. */
const COORDINATE_DECIMAL_COUNT = 5;

/** A figure is null until its sensor reports. */
export interface MovementFigures {
  distanceM: number | null;
  /** Over the last 15 s. Null during a pause. */
  speedMps: number | null;
  avgSpeedMps: number | null;
  steps: number | null;
  elevGainM: number | null;
  hasGpsSignal: boolean;
}

type MovementSample = Pick<Sample, 'lat' | 'lon' | 'altM' | 'steps' | 'distanceM'>;

/** Measures distance, steps and elevation during active time. */
export class MovementTracker {
  private readonly route: RouteTracker;
  private readonly elevation = new ElevationTracker();
  private readonly strideM: number | null;
  private readonly stepPoints: TimedValue[] = [];
  private readonly strideDistancePoints: TimedValue[] = [];
  private lastStepsElapsedMs = 0;
  private lastFixElapsedMs = -Infinity;
  private lastFixInterval: ActiveInterval | null = null;
  private lastAltitudeInterval: ActiveInterval | null = null;

  constructor(
    setup: RecordingSetup,
    private readonly time: ActiveTime,
  ) {
    this.route = new RouteTracker(setup.type);
    this.strideM = getStrideM(setup);
  }

  private get distancePoints(): TimedValue[] {
    return this.strideM === null ? this.route.points : this.strideDistancePoints;
  }

  /** Counts a late fix at its own time, and ignores a fix that is not newer than the last one. */
  addFix({ lat, lon, speedMps, altitudeM }: LocationReading, elapsedMs: number): void {
    if (elapsedMs <= this.lastFixElapsedMs) return;
    this.lastFixElapsedMs = elapsedMs;

    const interval = this.time.findInterval(elapsedMs);
    if (!interval) return;
    if (interval !== this.lastFixInterval) this.route.startSegment();
    this.lastFixInterval = interval;
    const activeMs = getActiveMs(interval, elapsedMs);
    const result = this.route.addFix({ lat, lon, speedMps, activeMs });

    // The altitude of a wrong position is wrong too.
    if (result === 'rejected' || !isValidAltitude(altitudeM)) return;
    if (result === 'relocated') this.elevation.startSegment();
    this.addAltitude('gps', altitudeM, elapsedMs);
  }

  addAltitude(source: AltitudeSource, altitudeM: number, elapsedMs: number): void {
    const interval = this.time.findInterval(elapsedMs);
    if (!interval) return;
    if (interval !== this.lastAltitudeInterval) this.elevation.startSegment();
    this.lastAltitudeInterval = interval;
    this.elevation.addAltitude(source, getActiveMs(interval, elapsedMs), altitudeM);
  }

  addSteps(addedStepCount: number): void {
    const lastPoint = this.stepPoints.at(-1) ?? this.appendStepPoint(0, 0);
    const stepCount = lastPoint.value + addedStepCount * this.getActiveStepFraction(lastPoint);
    this.lastStepsElapsedMs = this.time.elapsedMs;
    this.appendStepPoint(this.time.activeMs, Math.min(stepCount, MAX_STEP_COUNT));
  }

  getFigures(): MovementFigures {
    const { activeMs, durationSec, elapsedMs, isPaused } = this.time;
    const { points, gainM } = this.elevation;
    const distanceM = roundOptional(this.distancePoints.at(-1)?.value, 1) ?? null;
    return {
      distanceM,
      avgSpeedMps: calculateAverageSpeed({ distanceM, durationSec }),
      speedMps: isPaused ? null : calculateRecentRate(this.distancePoints, activeMs),
      steps: roundOptional(this.stepPoints.at(-1)?.value, 0) ?? null,
      elevGainM: points.length === 0 ? null : roundTo(Math.min(gainM, MAX_DISTANCE_M), 1),
      hasGpsSignal: elapsedMs - this.lastFixElapsedMs <= GPS_TIMEOUT_MS,
    };
  }

  /** Returns one entry per active second. */
  buildSamples(): MovementSample[] {
    const { durationSec } = this.time;
    const distances = interpolatePerSecond(this.distancePoints, durationSec);
    const stepCounts = interpolatePerSecond(this.stepPoints, durationSec);
    const altitudes = interpolatePerSecond(this.elevation.points, durationSec);
    const positions = new Map(
      this.route.points.map((point) => [Math.floor(point.activeMs / SECOND_MS), point]),
    );
    // A position from before a pause would join the route across it.
    this.time.getPauses().forEach(({ t }) => positions.delete(t));

    return Array.from({ length: durationSec }, (_, t) => ({
      lat: roundOptional(positions.get(t)?.lat, COORDINATE_DECIMAL_COUNT),
      lon: roundOptional(positions.get(t)?.lon, COORDINATE_DECIMAL_COUNT),
      altM: roundOptional(altitudes[t], 1),
      steps: roundOptional(stepCounts[t], 0),
      distanceM: roundOptional(distances[t], 1),
    }));
  }

  /** Returns the fraction of the steps since `lastPoint` that were taken outside a pause. */
  private getActiveStepFraction(lastPoint: TimedValue): number {
    const { activeMs, elapsedMs, isPaused, resumeElapsedMs } = this.time;
    // The app is visible at Resume, so the steps of the pause have been reported by now.
    if (!isPaused && elapsedMs - resumeElapsedMs > STEP_LATENCY_MS) return 1;
    const spanMs = elapsedMs - this.lastStepsElapsedMs;
    if (spanMs === 0) return isPaused ? 0 : 1;
    return (activeMs - lastPoint.activeMs) / spanMs;
  }

  private appendStepPoint(activeMs: number, stepCount: number): TimedValue {
    const point = { activeMs, value: stepCount };
    this.stepPoints.push(point);
    if (this.strideM !== null) {
      this.strideDistancePoints.push({ activeMs, value: stepCount * this.strideM });
    }
    return point;
  }
}

function roundOptional(value: number | undefined, decimalCount: number): number | undefined {
  return value === undefined ? undefined : roundTo(value, decimalCount);
}
