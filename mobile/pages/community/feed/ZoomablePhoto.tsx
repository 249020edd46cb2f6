import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface ZoomablePhotoProps {
  url: string;
  label: string;
  width: number;
  height: number;
}

/** A photo that follows a pinch and returns when the fingers lift, which leaves swipes to the pager. */
export function ZoomablePhoto({ url, label, width, height }: ZoomablePhotoProps): ReactNode {
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  /** The point between the fingers at the start of the pinch, relative to the photo's center. */
  const anchor = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      anchor.set({ x: focalX - width / 2, y: focalY - height / 2 });
    })
    .onUpdate((event) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return;
      scale.set(Math.max(1, event.scale));
      translateX.set(event.focalX - width / 2 - anchor.get().x * scale.get());
      translateY.set(event.focalY - height / 2 - anchor.get().y * scale.get());
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
      translateX.set(withTiming(0));
      translateY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={zoomStyle}>
          <Image
            accessible
            alt={label}
            source={url}
            contentFit="contain"
            style={{ width, height }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
