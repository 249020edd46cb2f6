import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import type { ColoredPoint } from './coloredLines';

const MARKER_SIZE = 18;

/** A dot over a drawing. It is a view, because any change inside an SVG redraws all of it. */
export function PointMarker({ x, y, color }: ColoredPoint): ReactNode {
  const colors = useThemeColors();
  return (
    <View
      testID="point-marker"
      className="absolute left-0 top-0 rounded-full border-[3px] border-card"
      style={{
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        backgroundColor: colors[color],
        transform: [{ translateX: x - MARKER_SIZE / 2 }, { translateY: y - MARKER_SIZE / 2 }],
      }}
    />
  );
}
