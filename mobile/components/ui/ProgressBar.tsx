import { clamp } from '@exerta/domain/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1; a larger value fills the bar. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  height = 10,
}: ProgressBarProps): ReactNode {
  const colors = useThemeColors();
  const percent = Math.floor(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden rounded-full ${color === 'heroAccent' ? 'bg-white/20' : 'bg-raised'}`}
      style={{ height }}>
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
