import { formatElapsedTime } from '@exerta/domain/format';
import { formatRecordingTitle } from '@exerta/domain/recording/setup';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { ActivityIcon } from '@/components/ActivityTile';
import { getArcPoint } from '@/components/charts/effortArc';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { LiveWorkout } from '@/recording/liveWorkout';

import { ARC_RADIUS, ARC_WIDTH, GaugeFrame } from './GaugeFrame';
import { GaugeText } from './GaugeText';

/** One tick for each second of a minute. */
const TICK_PATHS = Array.from({ length: 60 }, (_, second) => {
  const arcPercent = (second / 59) * 100;
  const start = getArcPoint(arcPercent, ARC_RADIUS);
  const end = getArcPoint(arcPercent, ARC_RADIUS + ARC_WIDTH);
  return `M ${start.x} ${start.y} L ${end.x} ${end.y}`;
});

/** Takes the place of the effort gauge in a workout without heart rate. */
export function TimerGauge({ workout: { setup, figures } }: { workout: LiveWorkout }): ReactNode {
  const colors = useThemeColors();
  const { durationSec, isPaused } = figures;
  const time = formatElapsedTime(durationSec);
  const caption = isPaused ? 'Paused' : formatRecordingTitle(setup);
  const timeScale = durationSec < 3600 ? 1.5 : 1.05;
  return (
    <GaugeFrame
      label={`${caption}, time ${time}`}
      arcs={
        <G strokeWidth={4} strokeLinecap="round">
          <Path d={TICK_PATHS.join(' ')} stroke={colors.muted} strokeOpacity={0.25} />
          <Path
            d={TICK_PATHS.slice(0, (durationSec % 60) + 1).join(' ')}
            stroke={isPaused ? colors.muted : colors.primary}
          />
        </G>
      }
      renderContent={(scale) => (
        <View className="items-center" style={{ marginBottom: 36 * scale }}>
          <ActivityIcon type={setup.type} size={40 * scale} />
          <GaugeText variant="hero" scale={scale * timeScale} color={isPaused ? 'muted' : 'text'}>
            {time}
          </GaugeText>
          <GaugeText variant="heading" scale={scale} color={isPaused ? 'warning' : 'muted'}>
            {caption}
          </GaugeText>
        </View>
      )}
    />
  );
}
