import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, TINT_OPACITIES, type ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  /** A text color, which also tints the background. */
  color?: ColorName;
  icon?: IconName;
  size?: 'regular' | 'small';
}

/** A short status that is not a control. */
export function Tag({ label, color = 'text', icon, size = 'regular' }: TagProps): ReactNode {
  const colors = useThemeColors();
  const isSmall = size === 'small';
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full ${isSmall ? 'px-2 py-0.5' : 'px-2.5 py-[5px]'}`}
      style={{ backgroundColor: applyOpacity(colors[color], TINT_OPACITIES.tag) }}>
      {icon && <Icon name={icon} size={isSmall ? 12 : 14} color={color} />}
      <Text variant={isSmall ? 'caption' : 'compactLabel'} weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}
