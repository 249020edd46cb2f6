import { clamp } from '@exerta/domain/math';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ProgressRingProps {
  /** 0 to 1; a larger value closes the ring. */
  fraction: number;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative ring around `children`. The text beside it states the progress. */
export function ProgressRing({
  fraction,
  color = 'primary',
  size = 56,
  strokeWidth = 6,
  children,
}: PropsWithChildren<ProgressRingProps>): ReactNode {
  const colors = useThemeColors();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.raised} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[clamp(fraction, 0, 1) * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
