import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ImageSharing {
  /** Renders the mounted view to a temporary PNG, and returns its URI. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;

  /** Opens the system share sheet for an image from `captureView`. */
  shareImage(imageUri: string): Promise<void>;
}
