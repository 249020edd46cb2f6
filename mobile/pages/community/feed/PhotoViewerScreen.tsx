import { clamp } from '@exerta/domain/math';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/stack';

import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { photoUrls, initialIndex } = route.params;
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<FlatList<string>>(null);
  const [pagerHeight, setPagerHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const lastIndex = photoUrls.length - 1;

  return (
    <View
      className="flex-1 bg-black"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <View className="px-5 py-3">
        <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      </View>
      <FlatList
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        style={{ flex: 1 }}
        data={photoUrls}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onLayout={({ nativeEvent }) => setPagerHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastIndex))
        }
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            url={item}
            label={`Photo ${index + 1}`}
            width={width}
            height={pagerHeight}
          />
        )}
      />
      <View className="h-[68px] flex-row items-center justify-between px-5">
        {lastIndex > 0 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              isDisabled={currentIndex === 0}
              onPress={() => pagerRef.current?.scrollToIndex({ index: currentIndex - 1 })}
            />
            <Text color="white" weight="semibold" isTabular aria-live="polite">
              {`${currentIndex + 1} of ${photoUrls.length}`}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              isDisabled={currentIndex === lastIndex}
              onPress={() => pagerRef.current?.scrollToIndex({ index: currentIndex + 1 })}
            />
          </>
        )}
      </View>
    </View>
  );
}
