import type { ActivityType } from '../activity';
import { SECOND_MS } from '../clock';
import { calculateDistanceM, type Coordinate } from '../geo';
import { clamp } from '../math';
import { MAX_ACCURACY_M } from './events';
import type { TimedValue } from './timedValues';

const MAX_SPEED_MPS = 12;
const MAX_CONFIRMED_RIDE_SPEED_MPS = 35;
const REPORTED_SPEED_TOLERANCE = 1.5;

/** This many consecutive rejected fixes that agree with each other replace the last position. */
const RELOCATION_FIX_COUNT = 10;

interface Fix extends Coordinate {
  activeMs: number;
  speedMps: number | null;
}

type FixResult = 'accepted' | 'rejected' | 'relocated';

/** An accepted fix. `value` is the cumulative distance in meters. */
type TrackPoint = Coordinate & TimedValue;

/** Sums the distance between fixes, which must be added in order of time, and drops jumps. */
export class RouteTracker {
  readonly points: TrackPoint[] = [];
  private segmentStartIndex = 0;
  private rejectedFixes: Fix[] = [];

  constructor(private readonly type: ActivityType) {}

  /** Makes the next fix add no distance. */
  startSegment(): void {
    this.segmentStartIndex = this.points.length;
    this.rejectedFixes = [];
  }

  addFix(fix: Fix): FixResult {
    const lastPoint = this.points.at(-1);
    if (!lastPoint || this.points.length === this.segmentStartIndex) {
      return this.acceptFix(fix, lastPoint?.value ?? 0);
    }
    if (this.isJump(lastPoint, fix) || this.continuesJump(lastPoint, fix)) {
      return this.rejectFix(fix);
    }
    return this.acceptFix(fix, lastPoint.value + calculateDistanceM(lastPoint, fix));
  }

  private acceptFix({ lat, lon, activeMs }: Fix, distanceM: number): FixResult {
    this.points.push({ lat, lon, activeMs, value: distanceM });
    this.rejectedFixes = [];
    return 'accepted';
  }

  private rejectFix(fix: Fix): FixResult {
    const previousFix = this.rejectedFixes.at(-1);
    if (previousFix && this.isJump(previousFix, fix)) this.rejectedFixes = [];
    this.rejectedFixes.push(fix);
    if (this.rejectedFixes.length < RELOCATION_FIX_COUNT) return 'rejected';
    this.relocateRoute(this.rejectedFixes);
    return 'relocated';
  }

  private relocateRoute(fixes: Fix[]): void {
    // A segment with fewer fixes than contradict it was wrong, and would distort the map.
    const segmentLength = this.points.length - this.segmentStartIndex;
    if (segmentLength < fixes.length) this.points.splice(this.segmentStartIndex);
    this.startSegment();
    fixes.forEach((fix) => this.addFix(fix));
  }

  private isJump(start: Fix | TrackPoint, end: Fix): boolean {
    return calculateSpeedMps(start, end) > this.getMaxSpeedMps(end);
  }

  /**
   * Given enough time, any jump falls below the speed limit. So `fix` is still part of a jump if it
   * is easier to reach from the last rejected fix than from `lastPoint`.
   */
  private continuesJump(lastPoint: TrackPoint, fix: Fix): boolean {
    const [firstRejectedFix] = this.rejectedFixes;
    const lastRejectedFix = this.rejectedFixes.at(-1);
    if (!firstRejectedFix || !lastRejectedFix) return false;
    // A jump within the accuracy limit is a receiver that catches up with real movement.
    if (calculateDistanceM(lastPoint, firstRejectedFix) <= MAX_ACCURACY_M) return false;
    return calculateSpeedMps(lastRejectedFix, fix) < calculateSpeedMps(lastPoint, fix);
  }

  /** A descent on a bicycle exceeds `MAX_SPEED_MPS`, so the receiver's own speed can confirm it. */
  private getMaxSpeedMps({ speedMps }: Fix): number {
    if (this.type !== 'cycle' || !speedMps) return MAX_SPEED_MPS;
    return clamp(speedMps * REPORTED_SPEED_TOLERANCE, MAX_SPEED_MPS, MAX_CONFIRMED_RIDE_SPEED_MPS);
  }
}

function calculateSpeedMps(start: Fix | TrackPoint, end: Fix): number {
  return (calculateDistanceM(start, end) * SECOND_MS) / (end.activeMs - start.activeMs);
}
