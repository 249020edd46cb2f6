import { formatCount } from './format';
import { sumBy } from './math';
import type { PlanStep } from './schemas/plan';
import { getZone, type Zone } from './zones';

/** Returns the zone at the middle of the step's target range. */
export function getStepZone({ targetLow, targetHigh }: PlanStep): Zone {
  return getZone((targetLow + targetHigh) / 2);
}

/** Formats as "4 min", "12 reps", "12 reps in 45 sec" or, with neither, "No time limit". */
export function formatStepGoal({ durationSec, reps }: PlanStep): string {
  const goals = [
    reps !== null && formatCount(reps, 'rep'),
    durationSec !== null && formatExactDuration(durationSec),
  ];
  return goals.filter(Boolean).join(' in ') || 'No time limit';
}

/** Formats as "9 steps · 40 min". With an untimed step, the duration is unknown and left out. */
export function formatPlanSummary(steps: PlanStep[]): string {
  const isTimed = steps.every((step) => step.durationSec !== null);
  const repCount = sumBy(steps, (step) => step.reps ?? 0);
  const totals = [
    formatCount(steps.length, 'step'),
    isTimed && formatExactDuration(sumBy(steps, (step) => step.durationSec ?? 0)),
    repCount > 0 && formatCount(repCount, 'rep'),
  ];
  return totals.filter(Boolean).join(' · ');
}

function formatExactDuration(durationSec: number): string {
  const parts = [
    { amount: Math.floor(durationSec / 3600), unit: 'h' },
    { amount: Math.floor(durationSec / 60) % 60, unit: 'min' },
    { amount: durationSec % 60, unit: 'sec' },
  ];
  return parts
    .filter(({ amount }) => amount > 0)
    .map(({ amount, unit }) => `${amount} ${unit}`)
    .join(' ');
}
