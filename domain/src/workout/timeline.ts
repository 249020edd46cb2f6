import { MINUTE_MS, SECOND_MS } from '../clock';
import { sumBy } from '../math';
import type { Pause, Sample, Timeline } from '../schemas/timeline';
import type { WorkoutSource } from '../schemas/workout';
import type { WorkoutUpload } from '../schemas/workoutUpload';

/** Tolerates a phone clock that runs ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

export const FUTURE_WORKOUT_MESSAGE =
  'This workout ends more than 10 minutes in the future. Check its start time and duration.';

interface WorkoutTiming {
  startedAt: string;
  durationSec: number;
  pauses?: Pause[];
}

export function isEstimated({ source }: { source: WorkoutSource }): boolean {
  return source !== 'sensor';
}

/** Returns the complete timeline of `upload`. Every sample of an estimated workout is its estimate. */
export function buildTimeline(upload: WorkoutUpload): Timeline {
  const { samples = [], laps = [], pauses = [], targets = [] } = upload;
  return { samples: isEstimated(upload) ? applyEstimate(upload) : samples, laps, pauses, targets };
}

/** Returns the wall-clock end, including pauses, in milliseconds since the Unix epoch. */
export function getEndTime({ startedAt, durationSec, pauses = [] }: WorkoutTiming): number {
  const pausedSec = sumBy(pauses, (pause) => pause.durationSec);
  return Date.parse(startedAt) + (durationSec + pausedSec) * SECOND_MS;
}

export function endsInFuture(workout: WorkoutTiming, now: number): boolean {
  return getEndTime(workout) > now + MAX_CLOCK_SKEW_MS;
}

function applyEstimate({ samples = [], durationSec, estimatedEffort }: WorkoutUpload): Sample[] {
  const effort = estimatedEffort ?? null;
  return Array.from({ length: durationSec }, (_, t) => ({ ...samples[t], t, effort }));
}
