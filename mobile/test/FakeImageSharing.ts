import type { ImageSharing } from '@/services/imageSharing';

export class FakeImageSharing implements ImageSharing {
  sharedImageUris: string[] = [];

  async captureView() {
    return 'file:///cache/capture.png';
  }

  async shareImage(imageUri: string) {
    this.sharedImageUris.push(imageUri);
  }
}
