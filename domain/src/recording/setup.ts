import { ACTIVITIES, type ActivityType } from '../activity';
import type { PlanStep } from '../schemas/plan';
import type { WorkoutProfile } from '../schemas/profile';
import type { Zone } from '../zones';

/** What the user chooses before a workout. */
export interface WorkoutOptions {
  type: ActivityType;
  indoor: boolean;
  usesLocation: boolean;
  /** Starts at the chosen step, and is empty without a plan. */
  planSteps: PlanStep[];
  targetZone: Zone | null;
}

/** Everything that is fixed when a recording starts. */
export interface RecordingSetup extends WorkoutOptions {
  workoutId: string;
  startTimeMs: number;
  timeZone: string;
  profile: WorkoutProfile;
  runningStrideM: number;
  walkingStrideM: number;
}

/** Returns the distance per step, or null when steps do not measure this workout's distance. */
export function getStrideM(setup: RecordingSetup): number | null {
  if (!setup.indoor || !ACTIVITIES[setup.type].isOnFoot) return null;
  return setup.type === 'run' ? setup.runningStrideM : setup.walkingStrideM;
}

export function measuresDistance(setup: RecordingSetup): boolean {
  return setup.usesLocation || getStrideM(setup) !== null;
}

/** Formats as "Outdoor run". */
export function formatRecordingTitle({
  type,
  indoor,
}: Pick<WorkoutOptions, 'type' | 'indoor'>): string {
  return `${indoor ? 'Indoor' : 'Outdoor'} ${ACTIVITIES[type].noun}`;
}
