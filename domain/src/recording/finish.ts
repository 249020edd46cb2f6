import { formatInstant } from '../clock';
import type { Recording } from './events';
import { WorkoutTracker, type LiveFigures } from './WorkoutTracker';
import { MIN_WORKOUT_SEC } from '../schemas/timeline';
import { EARLIEST_START_MS, type WorkoutUpload } from '../schemas/workoutUpload';

const MIN_MEASURED_FRACTION = 0.5;

type FinishStatus = 'tooShort' | 'unmeasured' | 'partlyMeasured' | 'measured';

/** An `unmeasured` workout needs an effort estimate, and a `partlyMeasured` one may take one. */
export function getFinishStatus({
  durationSec,
  measuredSec,
}: Pick<LiveFigures, 'durationSec' | 'measuredSec'>): FinishStatus {
  if (durationSec < MIN_WORKOUT_SEC) return 'tooShort';
  if (measuredSec === 0) return 'unmeasured';
  return measuredSec < durationSec * MIN_MEASURED_FRACTION ? 'partlyMeasured' : 'measured';
}

/** `estimatedEffort` replaces the measured effort unless it is null. */
export function buildUpload(recording: Recording, estimatedEffort: number | null): WorkoutUpload {
  const { setup } = recording;
  const tracker = new WorkoutTracker(recording);
  const { durationSec, measuredSec, distanceM, steps, elevGainM } = tracker.getFigures();
  const status = getFinishStatus({ durationSec, measuredSec });
  if (status === 'tooShort') {
    throw new Error(`durationSec must be at least ${MIN_WORKOUT_SEC}, received ${durationSec}`);
  }
  if (status === 'unmeasured' && estimatedEffort === null) {
    throw new Error('estimatedEffort must be a number when measuredSec is 0, received null');
  }

  return {
    id: setup.workoutId,
    type: setup.type,
    indoor: setup.indoor,
    source: estimatedEffort === null ? 'sensor' : 'gps',
    // A phone whose battery ran out can restart with its clock in 1970.
    startedAt: formatInstant(Math.max(setup.startTimeMs, EARLIEST_START_MS)),
    timeZone: setup.timeZone,
    profile: setup.profile,
    planStepId: setup.planSteps[0]?.id ?? null,
    durationSec,
    estimatedEffort,
    distanceM,
    steps,
    elevGainM,
    ...tracker.buildTimeline(),
  };
}
