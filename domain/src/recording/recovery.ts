import { SECOND_MS } from '../clock';
import type { RecordingSetup } from './setup';
import type { LiveFigures } from './WorkoutTracker';
import { clamp } from '../math';
import { MAX_WORKOUT_SEC } from '../schemas/timeline';

/**
 * Returns how many whole minutes of `interruptionMs`, the time since the last checkpoint, the user
 * may add to a recovered workout. iOS suspends an app that receives neither heart rate nor GPS, so
 * only such a workout can have continued after its last checkpoint.
 */
export function getMaxUnrecordedMinutes(
  { setup, figures }: { setup: RecordingSetup; figures: LiveFigures },
  interruptionMs: number,
): number {
  const hadGps = setup.usesLocation && figures.distanceM !== null;
  if (figures.isPaused || figures.measuredSec > 0 || hadGps) return 0;
  const remainingSec = MAX_WORKOUT_SEC - figures.durationSec;
  return Math.floor(clamp(interruptionMs / SECOND_MS, 0, remainingSec) / 60);
}
