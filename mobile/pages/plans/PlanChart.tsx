import { getStepZone } from '@exerta/domain/plan';
import type { PlanStep } from '@exerta/domain/schemas/plan';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, getZoneColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The duration that sets the width of a step without `durationSec`. */
const UNTIMED_STEP_SEC = 120;

/** With more steps than this, gaps would leave no width for the bars. */
const MAX_SEPARATED_STEP_COUNT = 40;

/** One bar per step, as wide as its duration. The solid part is its target range. */
export function PlanChart({ steps, height }: { steps: PlanStep[]; height: number }): ReactNode {
  const colors = useThemeColors();
  const lowestEffort = Math.min(...steps.map((step) => step.targetLow));
  const highestEffort = Math.max(...steps.map((step) => step.targetHigh));
  return (
    <View
      accessible
      role="img"
      aria-label={`Target effort from ${lowestEffort} to ${highestEffort}`}
      className="flex-row items-end"
      style={{ height, gap: steps.length > MAX_SEPARATED_STEP_COUNT ? 0 : 2 }}>
      {steps.map((step) => {
        const color = colors[getZoneColor(getStepZone(step))];
        return (
          <View
            key={step.id}
            className="min-h-1 rounded"
            style={{
              flex: step.durationSec ?? UNTIMED_STEP_SEC,
              height: (height * step.targetHigh) / 100,
              backgroundColor: applyOpacity(color, 0.22),
            }}>
            <View
              className="min-h-1 rounded"
              style={{
                height: (height * (step.targetHigh - step.targetLow)) / 100,
                backgroundColor: color,
              }}
            />
          </View>
        );
      })}
    </View>
  );
}
