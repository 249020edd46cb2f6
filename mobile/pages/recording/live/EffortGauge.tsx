import { MISSING_VALUE } from '@exerta/domain/format';
import type { LiveFigures } from '@exerta/domain/recording/WorkoutTracker';
import { formatZone, getZone, ZONE_NUMBERS } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { buildArcPath, buildZoneArcPath, getArcPoint } from '@/components/charts/effortArc';
import { Icon } from '@/components/ui/Icon';
import { getZoneColor, getZoneTextColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { ARC_RADIUS, ARC_WIDTH, GaugeFrame } from './GaugeFrame';
import { GaugeText } from './GaugeText';

const TARGET_RADIUS = 152;
const MARKER_SIZE = 30;
const MARKER_ANIMATION_MS = 700;

export function EffortGauge({ figures }: { figures: LiveFigures }): ReactNode {
  const { effort, hr, isPaused } = figures;
  const zone = effort === null ? null : getZone(effort);
  const reading = zone ? `Effort ${effort}, zone ${zone}, ${hr} bpm` : 'Effort: no reading';
  return (
    <GaugeFrame
      label={isPaused ? `Paused. ${reading}` : reading}
      arcs={<EffortArcs figures={figures} />}
      renderMarker={(scale) => effort !== null && <EffortMarker effort={effort} scale={scale} />}
      renderContent={(scale) => (
        <>
          <GaugeText
            variant="label"
            scale={scale}
            weight="semibold"
            color={isPaused ? 'warning' : 'muted'}
            className="tracking-[1px]">
            {isPaused ? 'PAUSED' : 'EFFORT'}
          </GaugeText>
          <View style={{ marginVertical: -8 * scale }}>
            <GaugeText
              variant="effort"
              scale={scale}
              color={zone && !isPaused ? getZoneTextColor(zone) : 'muted'}>
              {effort ?? `${MISSING_VALUE} ${MISSING_VALUE}`}
            </GaugeText>
          </View>
          <GaugeText variant="heading" scale={scale}>
            {zone ? formatZone(zone) : 'No reading'}
          </GaugeText>
          <View className="flex-row items-center gap-1.5" style={{ marginTop: 4 * scale }}>
            <Icon name="heart" size={18 * scale} color={hr === null ? 'muted' : 'zone5'} />
            <GaugeText variant="section" scale={scale}>
              {hr ?? MISSING_VALUE}
            </GaugeText>
            <GaugeText variant="label" scale={scale} color="muted">
              bpm
            </GaugeText>
          </View>
        </>
      )}
    />
  );
}

function EffortArcs({ figures: { effort, target } }: { figures: LiveFigures }): ReactNode {
  const colors = useThemeColors();
  return (
    <G fill="none" strokeLinecap="round">
      {ZONE_NUMBERS.map((zone) => (
        <Path
          key={zone}
          d={buildZoneArcPath(zone, ARC_RADIUS, ARC_WIDTH)}
          stroke={colors[getZoneColor(zone)]}
          strokeWidth={ARC_WIDTH}
          strokeOpacity={effort !== null && zone === getZone(effort) ? 1 : 0.3}
        />
      ))}
      {target && (
        <Path
          d={buildArcPath(target.targetLow, target.targetHigh, TARGET_RADIUS)}
          stroke={colors.text}
          strokeWidth={4}
        />
      )}
    </G>
  );
}

function EffortMarker({ effort, scale }: { effort: number; scale: number }): ReactNode {
  const colors = useThemeColors();
  const { x, y } = getArcPoint(effort, 1);
  const targetAngle = Math.atan2(x, -y);
  const radius = ARC_RADIUS * scale;
  const size = MARKER_SIZE * scale;
  const angle = useDerivedValue(() => withTiming(targetAngle, { duration: MARKER_ANIMATION_MS }));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: radius * Math.sin(angle.get()) },
      { translateY: -radius * Math.cos(angle.get()) },
    ],
  }));
  return (
    <Animated.View
      style={[
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          borderWidth: 4 * scale,
          borderColor: colors.background,
          backgroundColor: colors.text,
        },
        positionStyle,
      ]}
    />
  );
}
