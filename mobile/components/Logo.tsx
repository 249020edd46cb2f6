import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { DARK_COLORS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { buildLogoSvg } from './logoSvg';

/** `isOnDark` is for a surface that is dark in both themes. */
export function Logo({ size, isOnDark = false }: { size: number; isOnDark?: boolean }): ReactNode {
  const colors = useThemeColors();
  return <SvgXml xml={buildLogoSvg(isOnDark ? DARK_COLORS : colors)} width={size} height={size} />;
}
