import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CARD_GAP } from '@/constants/theme';

/** Pulsing placeholders, one per entry of `heights`, for the cards that are loading. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const opacity = useSharedValue(0.4);
  useEffect(() => opacity.set(withRepeat(withTiming(0.9, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: CARD_GAP }, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-border" style={{ height }} />
      ))}
    </Animated.View>
  );
}
