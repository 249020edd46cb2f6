import { UserFacingError } from '@/api/errors';
import { uploadPhoto } from '@/api/posts';
import type { StoredPhoto } from '@/services/photos';

import type { Account } from '../account';

/** Returns the URLs of `photos`. It remembers each one, so a retry continues where it stopped. */
export async function uploadPhotos(account: Account, photos: StoredPhoto[]): Promise<string[]> {
  const urls: string[] = [];
  for (const photo of photos) {
    const storedUrl = await account.storage.getItem(getUrlKey(photo));
    urls.push(storedUrl ?? (await uploadStoredPhoto(account, photo)));
  }
  return urls;
}

export async function removePhotoUrls({ storage }: Account, photos: StoredPhoto[]): Promise<void> {
  for (const photo of photos) await storage.removeItem(getUrlKey(photo));
}

export async function deleteStoredPhotos(account: Account, photos: StoredPhoto[]): Promise<void> {
  for (const photo of photos) await account.services.photos.deletePhoto(photo.fileName);
  await removePhotoUrls(account, photos);
}

/** Deletes the photos of the account's draft and of its unsent posts. */
export function deleteAllStoredPhotos(account: Account): Promise<void> {
  const unsentPhotos = account.outbox.items.flatMap(({ mutation }) =>
    mutation.resource === 'post' && mutation.action === 'create' ? mutation.photos : [],
  );
  const { draft } = account.draftStore.getState();
  return deleteStoredPhotos(account, [...draft.photos, ...unsentPhotos]);
}

async function uploadStoredPhoto(
  { api, services, storage }: Account,
  photo: StoredPhoto,
): Promise<string> {
  const form = await services.photos.createUploadForm(photo.fileName, 'photo');
  if (!form) throw new UserFacingError('A photo of this post is no longer on your phone.');
  const url = await uploadPhoto(api, form);
  await storage.setItem(getUrlKey(photo), url);
  return url;
}

function getUrlKey({ fileName }: StoredPhoto): string {
  return `photo-urls/${fileName}`;
}
