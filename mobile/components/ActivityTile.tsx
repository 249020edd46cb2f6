import type { ActivityType } from '@exerta/domain/activity';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACTIVITY_ICONS } from '@/constants/activityIcons';
import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ActivityIconProps {
  type: ActivityType;
  size?: number;
  color?: ColorName;
}

export function ActivityIcon({
  type,
  size = 24,
  color = 'primaryText',
}: ActivityIconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={ACTIVITY_ICONS[type]}
      size={size}
      color={colors[color]}
    />
  );
}

export function ActivityTile({ type }: { type: ActivityType }): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-tile bg-primaryText/[0.16]">
      <ActivityIcon type={type} />
    </View>
  );
}
