import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  FONT_FAMILIES,
  TEXT_STYLES,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Gives digits equal widths, for a figure that changes on screen. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useThemeColors();
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = TEXT_STYLES[variant];
  const themeStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontSize,
    lineHeight,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
  };
  return <NativeText maxFontSizeMultiplier={maxScale} style={[themeStyle, style]} {...props} />;
}
