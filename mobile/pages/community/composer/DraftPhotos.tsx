import { MAX_PHOTO_COUNT } from '@exerta/domain/schemas/post';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { useServices } from '@/hooks/useRuntime';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { DraftEditor } from './useDraftEditor';

export function DraftPhotos({ editor }: { editor: DraftEditor }): ReactNode {
  const { photos: photoService } = useServices();
  const colors = useThemeColors();
  const { draft, canAddPhoto, isAddingPhotos, addPhotos, removePhoto } = editor;
  const photoCount = draft.photos.length;
  return (
    <View className="gap-2.5">
      <ListRow
        icon="images"
        iconColor="zone1Text"
        title={canAddPhoto ? 'Add photos' : 'Photos'}
        subtitle={
          photoCount === 0 ? `Up to ${MAX_PHOTO_COUNT}` : `${photoCount} of ${MAX_PHOTO_COUNT}`
        }
        accessory={
          isAddingPhotos ? (
            <ActivityIndicator aria-label="Adding photos" color={colors.muted} />
          ) : undefined
        }
        onPress={canAddPhoto && !isAddingPhotos ? addPhotos : undefined}
      />
      {photoCount > 0 && (
        <View className="flex-row gap-2">
          {draft.photos.map((photo, index) => (
            <Pressable
              key={photo.fileName}
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => removePhoto(photo)}
              className="h-20 max-w-28 flex-1 items-end overflow-hidden rounded-xl bg-raised p-1">
              <Image
                source={photoService.getPhotoUri(photo.fileName)}
                style={StyleSheet.absoluteFill}
              />
              <View className="rounded-full bg-card p-1">
                <Icon name="close" size={14} />
              </View>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}
