import { SECOND_MS } from '@exerta/domain/clock';
import type { Sample } from '@exerta/domain/schemas/timeline';
import type { Unsubscribe } from '@exerta/mobile/services/subscription';

import { sensorStore } from './sensorStore';
import { generateSamples } from '../../../seed/generateSamples';
import { simulatedClock, subscribeToSimulatedSeconds } from '../../simulation';

const WARM_UP = { durationSec: 180, effort: 55 };
const INTERVALS = [74, 80, 88, 78, 90, 76].flatMap((effort) => [
  { durationSec: 150, effort },
  { durationSec: 120, effort: 57 },
]);

/** Plays a workout from its start, one sample per simulated second. */
export function subscribeToWorkout(
  listener: (sample: Sample, timeMs: number) => void,
): Unsubscribe {
  const samples = generateRoundTrip();
  const startTimeMs = simulatedClock.now();
  return subscribeToSimulatedSeconds(() => {
    const timeMs = simulatedClock.now();
    const t = Math.round((timeMs - startTimeMs) / SECOND_MS);
    const sample = samples[t % samples.length];
    if (sample) listener({ ...sample, t }, timeMs);
  });
}

/** Returns half an hour of intervals and then its reverse, so the route repeats without a jump. */
function generateRoundTrip(): Sample[] {
  const samples = generateSamples(
    { type: sensorStore.getState().movementType, segments: [WARM_UP, ...INTERVALS], seed: 7 },
    { age: 30, sex: 'female', weightKg: 61, restingHr: 60, maxHr: 187 },
  );
  return [...samples, ...[...samples].reverse()];
}
