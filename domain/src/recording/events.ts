import { VALID_HEART_RATE } from '../effort';
import type { Coordinate } from '../geo';
import type { RecordingSetup } from './setup';

export const MAX_ACCURACY_M = 25;

/** From below the Dead Sea to above Mount Everest. */
const VALID_ALTITUDE_M = { min: -1000, max: 10_000 } as const;

export interface LocationReading extends Coordinate {
  kind: 'location';
  accuracyM: number;
  speedMps: number | null;
  altitudeM: number | null;
}

export type SensorReading =
  | LocationReading
  | { kind: 'heartRate'; hr: number }
  | { kind: 'barometer'; altitudeM: number }
  | { kind: 'steps'; addedStepCount: number };

export type UserAction = 'pause' | 'resume' | 'lap' | 'nextStep';

/**
 * `elapsedMs` is wall-clock time since the start, including pauses.
 * A `checkpoint` only records that the workout was still running.
 */
export type RecordingEvent = (SensorReading | { kind: UserAction | 'checkpoint' }) & {
  elapsedMs: number;
};

/** An unsaved workout. `events` is an append-only log in order of arrival. */
export interface Recording {
  setup: RecordingSetup;
  events: RecordingEvent[];
}

/** Only valid readings enter the log. Each comparison is written so that NaN fails it. */
export function isValidReading(reading: SensorReading): boolean {
  switch (reading.kind) {
    case 'heartRate':
      return reading.hr >= VALID_HEART_RATE.min && reading.hr <= VALID_HEART_RATE.max;
    case 'location':
      return (
        isValidCoordinate(reading) && reading.accuracyM > 0 && reading.accuracyM <= MAX_ACCURACY_M
      );
    case 'barometer':
      return isValidAltitude(reading.altitudeM);
    case 'steps':
      return Number.isSafeInteger(reading.addedStepCount) && reading.addedStepCount > 0;
  }
}

export function isValidAltitude(altitudeM: number | null): altitudeM is number {
  return (
    altitudeM !== null && altitudeM >= VALID_ALTITUDE_M.min && altitudeM <= VALID_ALTITUDE_M.max
  );
}

/** Receivers report 0,0 when they have no position. */
function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}
