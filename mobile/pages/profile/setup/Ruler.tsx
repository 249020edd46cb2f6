import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { G, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

const TICK_SPACING = 12;
const TICKS_PER_SIDE = 11;
const TICK_OFFSETS = Array.from(
  { length: 2 * TICKS_PER_SIDE + 1 },
  (_, index) => index - TICKS_PER_SIDE,
);
const CENTER_X = (TICKS_PER_SIDE + 1.5) * TICK_SPACING;
const HEIGHT = 64;
const TICK_BASE_Y = 42;

interface RulerProps {
  value: number;
  range: { min: number; max: number };
  /** Receives whole numbers, which can lie outside `range`. */
  onChange: (value: number) => void;
}

/** A scale that is dragged under a fixed marker. Screen readers use the field beside it. */
export function Ruler({ value, range, onChange }: RulerProps): ReactNode {
  const colors = useThemeColors();
  const [dragStartValue, setDragStartValue] = useState(value);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    // A vertical drag scrolls the screen.
    .activeOffsetX([-6, 6])
    .failOffsetY([-16, 16])
    .onBegin(() => setDragStartValue(value))
    .onUpdate(({ translationX }) =>
      onChange(Math.round(dragStartValue - translationX / TICK_SPACING)),
    );
  const ticks = TICK_OFFSETS.map((offset) => Math.round(value) + offset).filter(
    (tick) => tick >= range.min && tick <= range.max,
  );

  return (
    <GestureDetector gesture={dragGesture}>
      <View aria-hidden collapsable={false} className="items-center self-stretch">
        <Svg width={2 * CENTER_X} height={HEIGHT}>
          {ticks.map((tick) => {
            const x = CENTER_X + (tick - value) * TICK_SPACING;
            const isLabeled = tick % 5 === 0;
            const length = isLabeled ? 26 : 14;
            return (
              <G key={tick} opacity={1 - (Math.abs(tick - value) / (TICKS_PER_SIDE + 1)) ** 3}>
                <Rect
                  x={x - 1}
                  y={TICK_BASE_Y - length}
                  width={2}
                  height={length}
                  rx={1}
                  fill={colors.muted}
                  opacity={0.5}
                />
                {isLabeled && (
                  <SvgText
                    x={x}
                    y={HEIGHT - 4}
                    textAnchor="middle"
                    fontFamily={FONT_FAMILIES.medium}
                    fontSize={TEXT_STYLES.caption.fontSize}
                    fill={colors.muted}>
                    {tick}
                  </SvgText>
                )}
              </G>
            );
          })}
          <Rect x={CENTER_X - 2} width={4} height={TICK_BASE_Y} rx={2} fill={colors.primary} />
        </Svg>
      </View>
    </GestureDetector>
  );
}
