import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

/** In the units of `VIEW_BOX`, whose origin is the center of the arc. */
export const ARC_RADIUS = 132;
export const ARC_WIDTH = 15;
const VIEW_BOX = { x: -156, y: -156, width: 312, height: 252 };

interface GaugeFrameProps {
  /** Read by screen readers instead of the content. */
  label: string;
  arcs: ReactNode;
  /** `scale` converts the units of the arcs to points. The content is aligned to the bottom. */
  renderContent: (scale: number) => ReactNode;
  /** Drawn around the center of the arc. */
  renderMarker?: (scale: number) => ReactNode;
}

/** Sizes a gauge to the space that the rest of the screen leaves. */
export function GaugeFrame({
  label,
  arcs,
  renderContent,
  renderMarker,
}: GaugeFrameProps): ReactNode {
  const [scale, setScale] = useState(1);
  const { x, y, width, height } = VIEW_BOX;
  const size = { width: width * scale, height: height * scale };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="min-h-[180px] grow items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report a size of 0.
        if (layout.width > 0) setScale(Math.min(layout.width / width, layout.height / height));
      }}>
      <View className="absolute items-center justify-end" style={size}>
        <Svg {...size} viewBox={`${x} ${y} ${width} ${height}`} style={StyleSheet.absoluteFill}>
          {arcs}
        </Svg>
        <View
          className="absolute h-0 w-0 items-center justify-center"
          style={{ left: -x * scale, top: -y * scale }}>
          {renderMarker?.(scale)}
        </View>
        {renderContent(scale)}
      </View>
    </View>
  );
}
