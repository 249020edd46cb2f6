import { clamp } from '@exerta/domain/math';
import { formatStepGoal, getStepZone } from '@exerta/domain/plan';
import type { PlanStep } from '@exerta/domain/schemas/plan';
import { ZONE_NUMBERS, ZONES } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, getZoneColor, getZoneTextColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon } from './ui/Icon';
import { Pressable } from './ui/Pressable';
import { Text } from './ui/Text';

interface PlanStepRowProps {
  step: PlanStep;
  onPress?: () => void;
}

/** A step's name, its duration or reps, and its target range on the effort scale. */
export function PlanStepRow({ step, onPress }: PlanStepRowProps): ReactNode {
  const { name, targetLow, targetHigh } = step;
  const goal = formatStepGoal(step);
  const label = `${name}, ${goal}, target effort ${targetLow} to ${targetHigh}`;
  const content = (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <View>
          <Text weight="semibold">{name}</Text>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label" color="muted">
              {goal}
            </Text>
            <Text
              variant="label"
              weight="bold"
              color={getZoneTextColor(
                getStepZone(step),
              )}>{`Effort ${targetLow}–${targetHigh}`}</Text>
          </View>
        </View>
        <TargetRangeBar step={step} />
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </View>
  );
  return onPress ? (
    <Pressable aria-label={label} onPress={() => onPress()}>
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

/** The five zones in proportion, dimmed outside the target range. */
function TargetRangeBar({ step }: { step: PlanStep }): ReactNode {
  const colors = useThemeColors();
  return (
    <View className="h-2 flex-row gap-0.5">
      {ZONE_NUMBERS.map((zone) => {
        const { minEffort, maxEffort } = ZONES[zone];
        const zoneSize = maxEffort - minEffort + 1;
        const color = colors[getZoneColor(zone)];
        return (
          <View
            key={zone}
            className="overflow-hidden rounded-full"
            style={{ flex: zoneSize, backgroundColor: applyOpacity(color, 0.18) }}>
            <View
              className="absolute h-full"
              style={{
                left: `${clamp((step.targetLow - minEffort) / zoneSize, 0, 1) * 100}%`,
                right: `${clamp((maxEffort - step.targetHigh) / zoneSize, 0, 1) * 100}%`,
                backgroundColor: color,
              }}
            />
          </View>
        );
      })}
    </View>
  );
}
