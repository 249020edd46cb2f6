import type { PhotoService } from '@/services/photos';

export class FakePhotos implements PhotoService {
  /** What the user chooses in the picker. Each URI is also the name of its stored copy. */
  pickedUris = ['summit.jpg'];
  readonly storedFileNames = new Set<string>();

  async pickImages() {
    return this.pickedUris;
  }

  async storePhoto(uri) {
    this.storedFileNames.add(uri);
    return { fileName: uri, aspectRatio: 1.5 };
  }

  getPhotoUri(fileName) {
    return `file:///photos/${fileName}`;
  }

  async createUploadForm(fileName) {
    return this.storedFileNames.has(fileName) ? new FormData() : null;
  }

  async deletePhoto(fileName) {
    this.storedFileNames.delete(fileName);
  }
}
