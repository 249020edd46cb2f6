import type { RecordingSetup } from '@exerta/domain/recording/setup';
import type { LiveFigures } from '@exerta/domain/recording/WorkoutTracker';

import type { SensorFailure } from './WorkoutSensors';

/** A paired monitor that has sent nothing after this long was probably left at home. */
const MONITOR_SEARCH_SEC = 30;

export type RecorderFailure = SensorFailure | 'checkpoint';

/** What screens and audio prompts know about the unsaved workout. */
export interface LiveWorkout {
  setup: RecordingSetup;
  figures: LiveFigures;
  /** The time that `figures` describe, which is the last checkpoint if `isInterrupted`. */
  timeMs: number;
  hasMonitor: boolean;
  failures: RecorderFailure[];
  /** A killed process left the workout, and the user has not yet chosen what to do with it. */
  isInterrupted: boolean;
}

export function expectsHeartRate({ figures, hasMonitor }: LiveWorkout): boolean {
  if (figures.measuredSec > 0 || figures.hr !== null) return true;
  return hasMonitor && figures.durationSec < MONITOR_SEARCH_SEC;
}
