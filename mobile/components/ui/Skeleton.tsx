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
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: CARD_GAP }, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-card px-4" style={{ height }}>
          <View className="max-h-20 flex-1 flex-row items-center gap-3">
            <View className="h-9 w-9 rounded-xl bg-border" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-3/5 rounded-full bg-border" />
              <View className="h-2.5 w-2/5 rounded-full bg-raised" />
            </View>
          </View>
        </View>
      ))}
    </Animated.View>
  );
}
