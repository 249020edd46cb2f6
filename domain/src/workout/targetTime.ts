import type { Timeline } from '../schemas/timeline';

/** Seconds by where the effort lay relative to the target range. */
export type TargetTime = Record<'below' | 'on' | 'above', number>;

/** Seconds without a target or without a reading are not counted. */
export function calculateTargetTime({ samples, targets }: Timeline): TargetTime {
  const targetTime = { below: 0, on: 0, above: 0 };
  for (const { startT, endT, targetLow, targetHigh } of targets) {
    for (const { effort } of samples.slice(startT, endT)) {
      if (effort === null) continue;
      if (effort < targetLow) targetTime.below += 1;
      else if (effort > targetHigh) targetTime.above += 1;
      else targetTime.on += 1;
    }
  }
  return targetTime;
}
