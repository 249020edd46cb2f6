import type { Units } from '@exerta/domain/units';
import type { RoutePoint, RouteShape } from '@exerta/domain/workout/routeShape';
import { selectScaleBar } from '@exerta/domain/workout/scaleBar';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { buildLinePath, groupLinesByColor } from './coloredLines';
import { PointMarker } from './PointMarker';
import { buildRouteLayout, type RouteLayout } from './routeLayout';
import { useLayoutWidth } from './useLayoutWidth';
import { Text } from '../ui/Text';

const MAX_SCALE_BAR_WIDTH = 90;

interface RouteMapProps {
  shape: RouteShape;
  height?: number;
  marker?: RoutePoint | null;
  /** Adds a scale bar in these units under the route. */
  scaleUnits?: Units;
}

/** A route in true proportions, colored by effort. It fills the width of its parent. */
export function RouteMap({ shape, height = 160, marker, scaleUnits }: RouteMapProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const layout = useMemo(
    () => (width > 0 ? buildRouteLayout(shape, width, height) : null),
    [shape, width, height],
  );
  return (
    <View accessible role="img" aria-label="Route map, colored by effort" onLayout={onLayout}>
      <View style={{ height }}>
        {layout && <RouteLines layout={layout} />}
        {layout && marker && <PointMarker {...layout.projectPoint(marker)} />}
      </View>
      {scaleUnits && (
        <View className="h-5 flex-row items-center gap-1.5">
          {layout && <ScaleBar pixelsPerMeter={layout.pixelsPerMeter} units={scaleUnits} />}
        </View>
      )}
    </View>
  );
}

const RouteLines = memo(function RouteLines({ layout }: { layout: RouteLayout }): ReactNode {
  const colors = useThemeColors();
  const start = layout.segments[0]?.[0];
  return (
    <Svg width={layout.width} height={layout.height}>
      {groupLinesByColor(layout.segments).map((group) => (
        <Path
          key={group.color}
          d={buildLinePath(group)}
          fill="none"
          stroke={colors[group.color]}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {start && <Circle cx={start.x} cy={start.y} r={5} fill={colors.text} />}
    </Svg>
  );
});

function ScaleBar({ pixelsPerMeter, units }: { pixelsPerMeter: number; units: Units }): ReactNode {
  const { lengthM, label } = selectScaleBar(MAX_SCALE_BAR_WIDTH / pixelsPerMeter, units);
  return (
    <>
      <View
        className="h-1.5 border border-t-0 border-muted"
        style={{ width: lengthM * pixelsPerMeter }}
      />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </>
  );
}
