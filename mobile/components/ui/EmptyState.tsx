import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <IconTile icon={icon} color={iconColor} size={72} />
      <Text role="heading" variant="section" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 px-8" />}
    </View>
  );
}
