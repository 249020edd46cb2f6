import type { ActivityType } from '@exerta/domain/activity';
import { calculateEffort } from '@exerta/domain/effort';
import { METERS_PER_DEGREE } from '@exerta/domain/geo';
import { roundTo, sumBy } from '@exerta/domain/math';
import type { WorkoutProfile } from '@exerta/domain/schemas/profile';
import type { Sample } from '@exerta/domain/schemas/timeline';

const ROUTE_CENTER = { lat: 52.52, lon: 13.35 };

/** Heart rate closes this fraction of the gap to its target every second. */
const HEART_RATE_RESPONSE = 1 / 28;

/** Speed at effort 60, and steps per meter. Other types do not move. */
const MOVEMENT: Partial<Record<ActivityType, { speedMps: number; stepsPerMeter: number }>> = {
  run: { speedMps: 2.9, stepsPerMeter: 0.95 },
  walk: { speedMps: 1.7, stepsPerMeter: 1.33 },
  hike: { speedMps: 1.3, stepsPerMeter: 1.45 },
  cycle: { speedMps: 7.2, stepsPerMeter: 0 },
};

export interface EffortSegment {
  durationSec: number;
  effort: number;
  isSensorLost?: boolean;
}

export interface Recording {
  type: ActivityType;
  segments: EffortSegment[];
  /** Selects the route and the noise. */
  seed: number;
  /** Scales the speed; 1.05 is 5% faster at the same effort. */
  speedFactor?: number;
}

/** Returns the samples of a believable recording: a lagging heart rate on an irregular loop. */
export function generateSamples(recording: Recording, profile: WorkoutProfile): Sample[] {
  const { restingHr, maxHr } = profile;
  const seconds = recording.segments.flatMap((segment) =>
    Array<EffortSegment>(segment.durationSec).fill(segment),
  );
  const track = generateTrack(recording, seconds);

  let effort = 25;
  return seconds.map((segment, t) => {
    effort +=
      (segment.effort + 4 * getNoise(t / 30, recording.seed) - effort) * HEART_RATE_RESPONSE;
    const hr = Math.round(restingHr + (effort / 100) * (maxHr - restingHr));
    const reading = segment.isSensorLost
      ? { hr: null, effort: null }
      : { hr, effort: calculateEffort(hr, profile) };
    return { t, ...reading, ...track[t] };
  });
}

function generateTrack(
  { type, seed, speedFactor = 1 }: Recording,
  seconds: EffortSegment[],
): Partial<Sample>[] {
  const movement = MOVEMENT[type];
  if (!movement) return [];
  const speeds = seconds.map(
    ({ effort }, t) =>
      movement.speedMps *
      speedFactor *
      (1 + (effort - 60) / 110 + 0.04 * getNoise(t / 45, seed + 1)),
  );
  const loopRadiusM = sumBy(speeds, (speedMps) => speedMps) / (2 * Math.PI);

  let angle = seed;
  let distanceM = 0;
  return speeds.map((speedMps) => {
    const point = getLoopPoint(angle, loopRadiusM, seed);
    const nextPoint = getLoopPoint(angle + 0.001, loopRadiusM, seed);
    angle +=
      (0.001 * speedMps) /
      Math.hypot(nextPoint.eastM - point.eastM, nextPoint.northM - point.northM);
    distanceM += speedMps;
    return {
      lat: roundTo(ROUTE_CENTER.lat + point.northM / METERS_PER_DEGREE, 6),
      lon: roundTo(
        ROUTE_CENTER.lon +
          point.eastM / (METERS_PER_DEGREE * Math.cos((ROUTE_CENTER.lat * Math.PI) / 180)),
        6,
      ),
      altM: roundTo(60 + 22 * getNoise(distanceM / 900, seed + 2), 1),
      distanceM: roundTo(distanceM, 1),
      steps: Math.round(distanceM * movement.stepsPerMeter) || undefined,
    };
  });
}

function getLoopPoint(
  angle: number,
  radiusM: number,
  seed: number,
): { eastM: number; northM: number } {
  const scale =
    radiusM * (1 + 0.16 * Math.sin(3 * angle + seed) + 0.07 * Math.sin(5 * angle + 2 * seed));
  return { eastM: 1.2 * scale * Math.cos(angle), northM: 0.7 * scale * Math.sin(angle) };
}

/** Smooth and repeatable, between −1 and 1. */
export function getNoise(position: number, seed: number): number {
  return (
    0.5 * Math.sin(position + seed) +
    0.3 * Math.sin(2.3 * position + 1.7 * seed) +
    0.2 * Math.sin(5.1 * position + 2.9 * seed)
  );
}
