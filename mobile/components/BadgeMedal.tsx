import type { BadgeCode } from '@exerta/domain/badges';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './ui/Icon';

const MEDAL_STYLES: Record<BadgeCode, { icon: IconName; color: ColorName }> = {
  first_workout: { icon: 'footsteps', color: 'primary' },
  workouts_10: { icon: 'barbell', color: 'zone1' },
  workouts_100: { icon: 'diamond', color: 'violet' },
  streak_3: { icon: 'sparkles', color: 'zone3' },
  streak_7: { icon: 'flame', color: 'zone4' },
  streak_30: { icon: 'bonfire', color: 'zone5' },
  first_challenge: { icon: 'ribbon', color: 'violet' },
  challenges_5: { icon: 'trophy', color: 'zone3' },
  zone5_60: { icon: 'heart', color: 'zone5' },
  points_1000: { icon: 'flash', color: 'zone4' },
  marathon_distance: { icon: 'map', color: 'zone2' },
  everest_climb: { icon: 'flag', color: 'zone1' },
};

// Coordinates are in a 100 × 100 view box.
const CENTER = { cx: 50, cy: 43 };
const ROSETTE_RADIUS = 38;
const SCALLOP_COUNT = 14;
const RIBBON_PATH = 'M29 62 L17 92 L31 89 L39 100 L50 72 L61 100 L69 89 L83 92 L71 62 Z';
const ROSETTE_PATH = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / SCALLOP_COUNT;
  const x = (CENTER.cx + ROSETTE_RADIUS * Math.sin(angle)).toFixed(2);
  const y = (CENTER.cy - ROSETTE_RADIUS * Math.cos(angle)).toFixed(2);
  return index === 0 ? `M${x} ${y}` : `A11 11 0 0 1 ${x} ${y}`;
}).join(' ');

interface BadgeMedalProps {
  code: BadgeCode;
  isLocked?: boolean;
  size?: number;
}

/** A decorative medal. The text beside it names the badge. */
export function BadgeMedal({ code, isLocked = false, size = 56 }: BadgeMedalProps): ReactNode {
  const colors = useThemeColors();
  const gradientId = useId();
  // A newer server can send a code that this version of the app does not have.
  const { icon, color } = MEDAL_STYLES[code] ?? MEDAL_STYLES.first_challenge;
  const fill = colors[isLocked ? 'border' : color];
  const highlight = isLocked ? colors.card : colors.white;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={highlight} stopOpacity={0.65} />
            <Stop offset="0.8" stopColor={highlight} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={RIBBON_PATH} fill={fill} />
        <Path d={RIBBON_PATH} fill={colors.black} fillOpacity={isLocked ? 0.06 : 0.24} />
        <Path d={ROSETTE_PATH} fill={fill} />
        <Circle {...CENTER} r={32} fill={colors.black} fillOpacity={isLocked ? 0.04 : 0.14} />
        <Circle {...CENTER} r={28.5} fill={fill} />
        <Circle
          {...CENTER}
          r={28.5}
          fill={`url(#${gradientId})`}
          stroke={highlight}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
      </Svg>
      <View className="items-center justify-center" style={{ height: `${2 * CENTER.cy}%` }}>
        <Icon name={icon} size={size * 0.32} color={isLocked ? 'muted' : 'onPrimary'} />
      </View>
      {isLocked && (
        <View className="absolute bottom-[14%] right-[4%] h-[30%] w-[30%] items-center justify-center rounded-full bg-muted">
          <Icon name="lock-closed" size={size * 0.16} color="card" />
        </View>
      )}
    </View>
  );
}
