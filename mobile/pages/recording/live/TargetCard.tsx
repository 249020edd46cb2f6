import { formatCount, formatElapsedTime } from '@exerta/domain/format';
import type { TargetStatus } from '@exerta/domain/recording/target';
import { getZone } from '@exerta/domain/zones';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useWorkoutAction } from '@/hooks/useRecorder';
import type { LiveWorkout } from '@/recording/liveWorkout';

import { LiveCard } from './LiveCard';

const STATUS_TAGS: Record<TargetStatus, ComponentProps<typeof Tag>> = {
  below: { label: 'Below target', icon: 'caret-down', color: 'zone1Text' },
  on: { label: 'On target', icon: 'checkmark', color: 'success' },
  above: { label: 'Above target', icon: 'caret-up', color: 'warning' },
};

/** The current plan step or target zone, and how the effort compares with it. */
export function TargetCard({ workout: { setup, figures } }: { workout: LiveWorkout }): ReactNode {
  const applyAction = useWorkoutAction();
  const { step, stepIndex, stepDurationSec, target, targetStatus } = figures;
  if (!target) {
    return (
      setup.planSteps.length > 0 && (
        <Banner
          icon="checkmark-circle"
          color="success"
          title="Plan complete"
          message="Keep going, or finish when you’re ready."
        />
      )
    );
  }

  const nextStep = setup.planSteps[stepIndex + 1];
  const details = [
    `Target ${target.targetLow}–${target.targetHigh}`,
    step?.reps && formatCount(step.reps, 'rep'),
    step?.durationSec && `${formatElapsedTime(step.durationSec - stepDurationSec)} left`,
  ];
  return (
    <LiveCard>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {step?.name ?? `Aim for zone ${getZone(target.targetLow)}`}
          </Text>
          <Text variant="label" color="muted" isTabular>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {targetStatus && !figures.isPaused && <Tag {...STATUS_TAGS[targetStatus]} />}
      </View>
      {step?.durationSec === null && (
        <Button
          variant="raised"
          size="small"
          icon={nextStep ? 'play-skip-forward' : 'checkmark'}
          label={nextStep ? `Next: ${nextStep.name}` : 'Complete plan'}
          onPress={() => applyAction('nextStep')}
        />
      )}
      {step && step.durationSec !== null && (
        <ProgressBar
          label="Step progress"
          fraction={stepDurationSec / step.durationSec}
          height={5}
        />
      )}
    </LiveCard>
  );
}
