import { MAX_PHOTO_COUNT } from '@exerta/domain/schemas/post';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useRuntime';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { DraftEditor } from './useDraftEditor';

export function DraftPhotos({ editor }: { editor: DraftEditor }): ReactNode {
  const { photos: photoService } = useServices();
  const colors = useThemeColors();
  const { draft, canAddPhoto, isAddingPhotos, addPhotos, removePhoto } = editor;
  const photoCount = draft.photos.length;
  return (
    <Card>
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
        <View className="flex-row flex-wrap justify-between gap-y-2">
          {draft.photos.map((photo, index) => (
            <View
              key={photo.fileName}
              className="aspect-square w-[48.7%] items-end overflow-hidden rounded-2xl bg-raised p-1.5">
              <Image
                accessible
                alt={`Photo ${index + 1}`}
                source={photoService.getPhotoUri(photo.fileName)}
                style={StyleSheet.absoluteFill}
              />
              <IconButton
                icon="close"
                label={`Remove photo ${index + 1}`}
                onPress={() => removePhoto(photo)}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
