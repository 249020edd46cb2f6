import { MAX_PHOTO_COUNT, TOO_MANY_PHOTOS_MESSAGE } from '@exerta/domain/schemas/post';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { UserFacingError } from '@/api/errors';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/useAccount';
import type { StoredPhoto } from '@/services/photos';
import type { Account } from '@/store/account';
import { deleteStoredPhotos } from '@/store/outbox/postPhotos';
import { EMPTY_DRAFT, type PostDraft } from '@/store/postDraft';

const ADD_PHOTOS_KEY = ['addDraftPhotos'];

export interface DraftEditor {
  draft: PostDraft;
  canAddPhoto: boolean;
  isAddingPhotos: boolean;
  editDraft: (update: Partial<PostDraft>) => void;
  /** Adds the image at `imageUri`, or without it the images that the user picks. */
  addPhotos: (imageUri?: string) => void;
  removePhoto: (photo: StoredPhoto) => void;
  discardDraft: () => void;
}

/** Edits the account's one draft, and shows each failure as a toast. */
export function useDraftEditor(): DraftEditor {
  const account = useAccount();
  const { showError } = useToast();
  const { draft, updateDraft } = useStore(account.draftStore);
  // Unlike `isPending`, this includes a call from before the composer was closed and reopened.
  const isAddingPhotos = useIsMutating({ mutationKey: ADD_PHOTOS_KEY }) > 0;
  const { mutate: addPhotos } = useMutation({
    mutationKey: ADD_PHOTOS_KEY,
    mutationFn: (imageUri: string | void) => addDraftPhotos(account, imageUri),
    onError: showError,
  });
  const editDraft = useCallback(
    (update: Partial<PostDraft>) => void updateDraft(update).catch(showError),
    [updateDraft, showError],
  );

  function editAndDeletePhotos(update: Partial<PostDraft>, photos: StoredPhoto[]): void {
    updateDraft(update)
      .then(() => deleteStoredPhotos(account, photos))
      .catch(showError);
  }

  return {
    draft,
    canAddPhoto: draft.photos.length < MAX_PHOTO_COUNT,
    isAddingPhotos,
    editDraft,
    addPhotos,
    removePhoto: (photo) =>
      editAndDeletePhotos({ photos: draft.photos.filter((other) => other !== photo) }, [photo]),
    discardDraft: () => editAndDeletePhotos(EMPTY_DRAFT, draft.photos),
  };
}

async function addDraftPhotos(
  { services, draftStore }: Account,
  imageUri: string | void,
): Promise<void> {
  const freeSlotCount = MAX_PHOTO_COUNT - draftStore.getState().draft.photos.length;
  const uris = imageUri ? [imageUri] : await services.photos.pickImages(freeSlotCount);
  for (const uri of uris.slice(0, freeSlotCount)) {
    const photo = await services.photos.storePhoto(uri).catch((cause: unknown) => {
      throw new UserFacingError('This photo could not be added. Try another one.', { cause });
    });
    const { draft, updateDraft } = draftStore.getState();
    await updateDraft({ photos: [...draft.photos, photo] });
  }
  // Android's older document picker ignores the limit that it is given.
  if (uris.length > freeSlotCount) throw new UserFacingError(TOO_MANY_PHOTOS_MESSAGE);
}
