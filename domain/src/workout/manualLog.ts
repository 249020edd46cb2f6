import { z } from 'zod';

import type { ActivityType } from '../activity';
import { formatInstant, SECOND_MS } from '../clock';
import { calculateEffortPoints } from '../effort';
import { parseDecimal } from '../parseDecimal';
import { endsInFuture, FUTURE_WORKOUT_MESSAGE, getEndTime } from './timeline';
import { effortSchema } from '../schemas/timeline';
import { activityTypeSchema, type Workout } from '../schemas/workout';
import {
  workoutDurationSchema,
  workoutStartSchema,
  type WorkoutUpload,
} from '../schemas/workoutUpload';
import { DISTANCE_UNITS, type Units } from '../units';

/** No workout averages more. It catches a distance that was typed in meters. */
const MAX_AVERAGE_SPEED_MPS = 35;

/** Parses a typed number. An empty field counts as 0. */
const amountSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? 0 : parseDecimal(text)))
  .pipe(z.number('Enter a number.'));

const durationFieldsSchema = z.object({ hours: amountSchema, minutes: amountSchema });

const formFieldsSchema = durationFieldsSchema.extend({
  type: activityTypeSchema,
  indoor: z.boolean(),
  /** Epoch milliseconds. Null makes the workout end now. */
  startTime: z.number().nullable(),
  distance: amountSchema,
  effort: effortSchema,
});

export type ManualLogForm = z.input<typeof formFieldsSchema>;
export type ManualLog = Pick<
  WorkoutUpload,
  'type' | 'indoor' | 'startedAt' | 'durationSec' | 'distanceM' | 'estimatedEffort'
>;

/** What an unfinished form implies. `durationSec` is 0 while the typed duration is invalid. */
export interface ManualLogPreview {
  startTime: number;
  durationSec: number;
  effortPoints: number;
}

export function hasDistance(type: ActivityType): boolean {
  return type !== 'strength' && type !== 'hiit';
}

export function createManualLogSchema(
  units: Units,
  now: number,
): z.ZodType<ManualLog, ManualLogForm> {
  const distanceUnit = DISTANCE_UNITS[units];
  return formFieldsSchema.transform((fields, context) => {
    function addIssue(field: keyof ManualLogForm, message: string | undefined): void {
      if (message !== undefined) context.addIssue({ code: 'custom', path: [field], message });
    }

    const durationSec = calculateDurationSec(fields);
    const durationError = workoutDurationSchema.safeParse(durationSec).error;
    if (durationError) {
      addIssue(fields.hours > 0 ? 'hours' : 'minutes', durationError.issues.at(-1)?.message);
      return z.NEVER;
    }

    const startedAt = formatInstant(getStartTime(fields.startTime, durationSec, now));
    const distanceM = fields.distance * distanceUnit.meters;
    addIssue('startTime', workoutStartSchema.safeParse(startedAt).error?.issues.at(-1)?.message);
    if (endsInFuture({ startedAt, durationSec }, now))
      addIssue('startTime', FUTURE_WORKOUT_MESSAGE);
    if (distanceM / durationSec > MAX_AVERAGE_SPEED_MPS) {
      addIssue('distance', `That’s too far for this duration. Enter it in ${distanceUnit.name}s.`);
    }
    return {
      type: fields.type,
      indoor: fields.indoor,
      startedAt,
      durationSec,
      distanceM: distanceM > 0 ? distanceM : null,
      estimatedEffort: fields.effort,
    };
  });
}

export function previewManualLog(form: ManualLogForm, now: number): ManualLogPreview {
  const { data: durationSec = 0 } = durationFieldsSchema
    .transform(calculateDurationSec)
    .pipe(workoutDurationSchema)
    .safeParse(form);
  return {
    startTime: getStartTime(form.startTime, durationSec, now),
    durationSec,
    effortPoints: calculateEffortPoints(form.effort * durationSec),
  };
}

/** Workouts that only touch, one ending as the other starts, do not overlap. */
export function findOverlappingWorkout(log: ManualLog, workouts: Workout[]): Workout | undefined {
  return workouts.find(
    ({ startedAt, endedAt }) =>
      Date.parse(startedAt) < getEndTime(log) && Date.parse(log.startedAt) < Date.parse(endedAt),
  );
}

function calculateDurationSec({ hours, minutes }: { hours: number; minutes: number }): number {
  return Math.round(hours * 3600 + minutes * 60);
}

function getStartTime(chosenTime: number | null, durationSec: number, now: number): number {
  return chosenTime ?? now - durationSec * SECOND_MS;
}
