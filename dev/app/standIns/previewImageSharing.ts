import { deviceImageSharing } from '@exerta/mobile/services/device/deviceImageSharing';
import type { ImageSharing } from '@exerta/mobile/services/imageSharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A browser has neither temporary files nor a share sheet, so the image is downloaded. */
const browserImageSharing: ImageSharing = {
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),

  async shareImage(imageUri) {
    const link = document.createElement('a');
    link.href = imageUri;
    link.download = 'exerta.png';
    link.click();
  },
};

export const previewImageSharing = Platform.OS === 'web' ? browserImageSharing : deviceImageSharing;
