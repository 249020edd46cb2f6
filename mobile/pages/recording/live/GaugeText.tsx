import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { TEXT_STYLES, type TextVariant } from '@/constants/theme';

/** Text that follows the size of its gauge, but is never smaller than a label. */
export function GaugeText({
  variant,
  scale,
  ...props
}: TextProps & { variant: TextVariant; scale: number }): ReactNode {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const textScale = Math.max(scale, TEXT_STYLES.label.fontSize / fontSize);
  return (
    <Text
      variant={variant}
      isTabular
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }}
      {...props}
    />
  );
}
