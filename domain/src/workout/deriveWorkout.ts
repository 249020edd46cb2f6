import { getDefaultTitle } from '../activity';
import { formatInstant } from '../clock';
import type { LocalDate } from '../localDate';
import { summarizeWorkout } from './summary';
import { buildTimeline, getEndTime } from './timeline';
import type { Timeline } from '../schemas/timeline';
import type { Workout } from '../schemas/workout';
import type { WorkoutUpload } from '../schemas/workoutUpload';

/** `localDate` and `localHour` describe `startedAt` in the workout's time zone. */
interface WorkoutContext {
  userId: string;
  localDate: LocalDate;
  localHour: number;
}

/** Turns an upload into the saved workout. The app and the server both use it, so they agree. */
export function deriveWorkout(
  upload: WorkoutUpload,
  { userId, localDate, localHour }: WorkoutContext,
): { workout: Workout; timeline: Timeline } {
  const timeline = buildTimeline(upload);
  const workout: Workout = {
    id: upload.id,
    userId,
    type: upload.type,
    indoor: upload.indoor,
    source: upload.source,
    status: 'saved',
    startedAt: formatInstant(Date.parse(upload.startedAt)),
    endedAt: formatInstant(getEndTime(upload)),
    timeZone: upload.timeZone,
    localDate,
    durationSec: upload.durationSec,
    distanceM: upload.distanceM ?? null,
    steps: upload.steps ?? null,
    elevGainM: upload.elevGainM ?? null,
    planStepId: upload.planStepId ?? null,
    title: upload.title || getDefaultTitle(upload.type, localHour),
    notes: upload.notes || null,
    profile: upload.profile,
    ...summarizeWorkout(upload, timeline.samples),
  };
  return { workout, timeline };
}
