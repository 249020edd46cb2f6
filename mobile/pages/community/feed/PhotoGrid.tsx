import { clamp } from '@exerta/domain/math';
import type { Post } from '@exerta/domain/schemas/post';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';

const GRID_ASPECT_RATIO = 4 / 3;
const SINGLE_PHOTO_ASPECT_RATIO = { min: 0.7, max: 2 };

/** For each number of photos, the indexes of the photos in each column. */
const COLUMN_LAYOUTS: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

export function PhotoGrid({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const { photoUrls } = post;
  return (
    <View
      className="w-full flex-row gap-[3px] overflow-hidden rounded-2xl"
      style={{ aspectRatio: getAspectRatio(post) }}>
      {COLUMN_LAYOUTS[photoUrls.length]?.map((photoIndexes, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-[3px]">
          {photoIndexes.map((index) => (
            <Pressable
              key={index}
              aria-label={`Open photo ${index + 1} of ${photoUrls.length}`}
              onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
              className="flex-1 items-center justify-center bg-raised">
              <Icon name="image-outline" size={28} color="muted" />
              <Image
                source={photoUrls[index]}
                recyclingKey={photoUrls[index]}
                style={StyleSheet.absoluteFill}
              />
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

function getAspectRatio({ photoUrls, firstPhotoAspectRatio }: Post): number {
  if (photoUrls.length > 1 || firstPhotoAspectRatio === null) return GRID_ASPECT_RATIO;
  return clamp(firstPhotoAspectRatio, SINGLE_PHOTO_ASPECT_RATIO.min, SINGLE_PHOTO_ASPECT_RATIO.max);
}
