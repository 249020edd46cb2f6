import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';

import { RADII } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The gradient card for a screen's main figure. Text on it is white. */
export function HeroCard({ children }: PropsWithChildren): ReactNode {
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: RADII.hero, padding: 20, gap: 10 }}>
      {children}
    </LinearGradient>
  );
}
