import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharing } from '../imageSharing';

export const deviceImageSharing: ImageSharing = {
  async captureView(viewRef) {
    const location = await captureRef(viewRef, { format: 'png' });
    // view-shot returns a path on iOS and a file URI on Android.
    return Platform.OS === 'ios' ? `file://${location}` : location;
  },

  shareImage: (imageUri) => shareAsync(imageUri, { mimeType: 'image/png', UTI: 'public.png' }),
};
