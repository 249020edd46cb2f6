import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, type ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'primaryText', size = 44 }: IconTileProps): ReactNode {
  const backgroundColor = applyOpacity(useThemeColors()[color], 0.16);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.32, backgroundColor }}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
