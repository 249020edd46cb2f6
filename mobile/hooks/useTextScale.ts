import { useWindowDimensions } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '@/constants/theme';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Returns the factor by which the system's text size enlarges `variant`. */
export function useTextScale(variant: TextVariant): number {
  return Math.min(useWindowDimensions().fontScale, TEXT_STYLES[variant].maxScale);
}

/** Returns whether the system's text size needs a layout with fewer columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
