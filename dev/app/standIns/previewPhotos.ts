import { devicePhotos } from '@exerta/mobile/services/device/devicePhotos';
import { convertToJpeg, pickImages } from '@exerta/mobile/services/device/images';
import type { PhotoService } from '@exerta/mobile/services/photos';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

export const previewPhotos = Platform.OS === 'web' ? createBrowserPhotos() : devicePhotos;

/** Keeps photos in Cache Storage, which survives a reload as the phone's files survive a restart. */
function createBrowserPhotos(): PhotoService {
  const objectUrls = new Map<string, string>();
  void restoreObjectUrls(objectUrls);

  return {
    pickImages,

    async storePhoto(uri) {
      const image = await convertToJpeg(uri);
      const fileName = `${randomUUID()}.jpg`;
      await (await openPhotoCache()).put(`/${fileName}`, await fetch(image.uri));
      objectUrls.set(fileName, image.uri);
      return { fileName, aspectRatio: image.width / image.height };
    },

    getPhotoUri: (fileName) => objectUrls.get(fileName) ?? '',

    async createUploadForm(fileName, fieldName) {
      const blob = await readPhoto(fileName);
      if (!blob) return null;
      const form = new FormData();
      form.append(fieldName, blob, fileName);
      return form;
    },

    async deletePhoto(fileName) {
      await (await openPhotoCache()).delete(`/${fileName}`);
    },
  };
}

function openPhotoCache(): Promise<Cache> {
  return caches.open('photos');
}

async function readPhoto(fileName: string): Promise<Blob | undefined> {
  const response = await (await openPhotoCache()).match(`/${fileName}`);
  return response?.blob();
}

async function restoreObjectUrls(objectUrls: Map<string, string>): Promise<void> {
  for (const request of await (await openPhotoCache()).keys()) {
    const fileName = new URL(request.url).pathname.slice(1);
    const blob = await readPhoto(fileName);
    if (blob) objectUrls.set(fileName, URL.createObjectURL(blob));
  }
}
