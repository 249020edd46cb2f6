import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { PhotoService } from '../photos';
import { convertToJpeg, pickImages } from './images';

declare global {
  interface FormData {
    /** React Native streams a part of this form from its file. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export const devicePhotos: PhotoService = {
  pickImages,

  async storePhoto(uri) {
    const image = await convertToJpeg(uri);
    const file = getPhotoFile(`${randomUUID()}.jpg`);
    file.parentDirectory.create({ idempotent: true });
    await new File(image.uri).move(file);
    return { fileName: file.name, aspectRatio: image.width / image.height };
  },

  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

  async createUploadForm(fileName, fieldName) {
    const file = getPhotoFile(fileName);
    // React Native reports a missing file as a network error, which would be retried forever.
    if (!file.exists) return null;
    const form = new FormData();
    form.append(fieldName, { uri: file.uri, name: fileName, type: 'image/jpeg' });
    return form;
  },

  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};

/** The system may purge the cache directory, but never the document directory. */
function getPhotoFile(fileName: string): File {
  return new File(Paths.document, 'photos', fileName);
}
