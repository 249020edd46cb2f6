import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

/** Replaces `MonitorCard` while no monitor is paired. */
export function MonitorIntroCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <IconTile icon="heart" color="heroAccent" size={56} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading" color="white">
            {title}
          </Text>
          <Text variant="label" color="white">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </HeroCard>
  );
}
