import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, TINT_OPACITIES, type ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title?: string;
  message: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

/** A lasting notice inside a screen. */
export function Banner({
  icon,
  title,
  message,
  color = 'warning',
  action,
}: BannerProps): ReactNode {
  const backgroundColor = applyOpacity(useThemeColors()[color], TINT_OPACITIES.banner);
  return (
    <View
      className="min-h-11 flex-row items-center gap-3 rounded-2xl px-4"
      style={{ backgroundColor }}>
      <Icon name={icon} color={color} />
      <View accessible role="alert" aria-live="polite" className="flex-1 py-2.5">
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text variant="label">{message}</Text>
      </View>
      {action && (
        <Pressable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center">
          <Text variant="label" weight="bold" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
