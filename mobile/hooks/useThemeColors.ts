import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';
import type { Unsubscribe } from '@/services/subscription';

/** Returns the colors for props that take no class name, such as those of SVG elements. */
export function useThemeColors(): ThemeColors {
  return useSyncExternalStore(subscribeToAppearance, getThemeColors);
}

function getThemeColors(): ThemeColors {
  return Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

function subscribeToAppearance(listener: () => void): Unsubscribe {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}
