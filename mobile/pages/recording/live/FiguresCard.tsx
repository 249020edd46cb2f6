import { formatElapsedTime } from '@exerta/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatGrid } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import { expectsHeartRate, type LiveWorkout } from '@/recording/liveWorkout';

import { EffortSparkline } from './EffortSparkline';
import { LiveCard } from './LiveCard';
import { buildLiveStats } from './liveStats';
import { useIsCompact } from './useIsCompact';

export function FiguresCard({ workout }: { workout: LiveWorkout }): ReactNode {
  const { units } = useUser();
  const isCompact = useIsCompact();
  const { durationSec, lapNumber, effortTrend } = workout.figures;
  const time = formatElapsedTime(durationSec);
  return (
    <LiveCard>
      {expectsHeartRate(workout) && (
        <View className="flex-row items-center gap-4">
          <View
            accessible
            role="timer"
            aria-label={`Time: ${time}, lap ${lapNumber}`}
            className={isCompact ? 'flex-row items-baseline gap-2' : 'min-w-[44%]'}>
            <Text variant={isCompact ? 'title' : 'hero'} isTabular>
              {time}
            </Text>
            <Text variant="label" color="muted" className={isCompact ? '' : '-mt-1'}>
              {lapNumber > 1 ? `Time · lap ${lapNumber}` : 'Time'}
            </Text>
          </View>
          <EffortSparkline efforts={effortTrend} height={isCompact ? 32 : 56} />
        </View>
      )}
      <StatGrid stats={buildLiveStats(workout, units)} />
    </LiveCard>
  );
}
