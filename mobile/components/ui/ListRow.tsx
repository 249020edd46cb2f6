import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the chevron of a row with `onPress`; null removes it. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A row inside a card or a sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  accessory,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <View className="min-h-11 flex-row items-center gap-3">
      {icon && <IconTile icon={icon} color={isDestructive ? 'error' : iconColor} />}
      <View className="flex-1">
        <Text weight="semibold" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        accessory
      )}
    </View>
  );
  return onPress ? <Pressable onPress={() => onPress()}>{content}</Pressable> : content;
}
