import { SECOND_MS } from '@exerta/domain/clock';
import type { Sample } from '@exerta/domain/schemas/timeline';
import type { Unsubscribe } from '@exerta/mobile/services/subscription';

import { generateSamples } from '../../../seed/generateSamples';
import { simulatedClock, subscribeToSimulatedSeconds } from '../../simulation';

const WARM_UP = { durationSec: 180, effort: 55 };
const INTERVALS = [74, 80, 88, 78, 90, 76].flatMap((effort) => [
  { durationSec: 150, effort },
  { durationSec: 120, effort: 57 },
]);

/** Half an hour of intervals around a loop of about 6 km. */
const RUN_SAMPLES = generateSamples(
  { type: 'run', segments: [WARM_UP, ...INTERVALS], seed: 7 },
  { age: 30, sex: 'female', weightKg: 61, restingHr: 60, maxHr: 187 },
);

// The runner turns back at the end, so the route repeats without a jump.
const ROUND_TRIP_SAMPLES = [...RUN_SAMPLES, ...[...RUN_SAMPLES].reverse()];

/** Plays the run from its start, one sample per simulated second. */
export function subscribeToRun(listener: (sample: Sample, timeMs: number) => void): Unsubscribe {
  const startTimeMs = simulatedClock.now();
  return subscribeToSimulatedSeconds(() => {
    const timeMs = simulatedClock.now();
    const t = Math.round((timeMs - startTimeMs) / SECOND_MS);
    const sample = ROUND_TRIP_SAMPLES[t % ROUND_TRIP_SAMPLES.length];
    if (sample) listener({ ...sample, t }, timeMs);
  });
}
