import type { TargetInterval } from '../schemas/timeline';

/** An inclusive effort range. */
export type Target = Pick<TargetInterval, 'targetLow' | 'targetHigh'>;

export type TargetStatus = 'below' | 'on' | 'above';

export function getTargetStatus(effort: number, { targetLow, targetHigh }: Target): TargetStatus {
  if (effort < targetLow) return 'below';
  return effort > targetHigh ? 'above' : 'on';
}
