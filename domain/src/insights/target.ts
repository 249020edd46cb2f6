import type { ReportSummary } from '../schemas/insightReport';

/** A usual week meets the target with room to spare. */
const TARGET_FRACTION = 0.9;

export type TargetProgress = Pick<ReportSummary, 'effortPoints' | 'target'>;

interface NextTargetInput extends TargetProgress {
  /** The mean of the active weeks among the four that end with this one, or null without any. */
  meanPoints: number | null;
  hasCautionTip: boolean;
  isCappedAtWeekPoints: boolean;
}

/** Compares rounded points, which are what the user sees. */
export function isTargetMet({ effortPoints, target }: TargetProgress): boolean {
  return target !== null && Math.round(effortPoints) >= target;
}

export function calculateNextTarget(week: NextTargetInput): number | null {
  if (week.meanPoints === null) return null;
  let nextTarget = Math.round(TARGET_FRACTION * week.meanPoints);
  if (week.target !== null) {
    const isMet = isTargetMet(week);
    if (isMet) nextTarget = Math.max(nextTarget, week.target);
    if (!isMet || week.hasCautionTip) nextTarget = Math.min(nextTarget, week.target);
  }
  if (week.isCappedAtWeekPoints) nextTarget = Math.min(nextTarget, Math.round(week.effortPoints));
  return Math.max(1, nextTarget);
}
