import { getTargetStatus, type TargetStatus } from '../recording/target';
import type { Timeline } from '../schemas/timeline';

/** Returns the seconds per status. Seconds without a target or a reading are not counted. */
export function calculateTargetTime({ samples, targets }: Timeline): Record<TargetStatus, number> {
  const targetTime = { below: 0, on: 0, above: 0 };
  for (const target of targets) {
    for (const { effort } of samples.slice(target.startT, target.endT)) {
      if (effort !== null) targetTime[getTargetStatus(effort, target)] += 1;
    }
  }
  return targetTime;
}
