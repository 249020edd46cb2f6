import { MAX_PHOTO_COUNT } from '@exerta/domain/schemas/post';
import { useEffect, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ScreenProps } from '@/navigation/stack';

import type { DraftEditor } from './useDraftEditor';

/**
 * Adds the workout or image that the composer was opened with to the draft. Where that would
 * replace something, it shows a notice and waits for the user.
 */
export function IncomingAttachment({
  editor: { draft, canAddPhoto, editDraft, addPhotos },
  route,
  navigation,
}: ScreenProps<'Composer'> & { editor: DraftEditor }): ReactNode {
  const { workoutId, imageUri } = route.params ?? {};
  const canAddWorkout = draft.workoutId === null || draft.workoutId === workoutId;

  useEffect(() => {
    if (workoutId === undefined || !canAddWorkout) return;
    navigation.setParams({ workoutId: undefined });
    editDraft({ workoutId });
  }, [workoutId, canAddWorkout, navigation, editDraft]);

  useEffect(() => {
    if (imageUri === undefined || !canAddPhoto) return;
    navigation.setParams({ imageUri: undefined });
    addPhotos(imageUri);
  }, [imageUri, canAddPhoto, navigation, addPhotos]);

  if (workoutId !== undefined && !canAddWorkout) {
    return (
      <Banner
        icon="swap-horizontal"
        message="Your draft already has another workout."
        action={{ label: 'Replace', onPress: () => editDraft({ workoutId }) }}
      />
    );
  }
  if (imageUri !== undefined && !canAddPhoto) {
    return (
      <Banner
        icon="images"
        message={`Your draft already has ${MAX_PHOTO_COUNT} photos. Remove one to add the new image.`}
      />
    );
  }
  return null;
}
