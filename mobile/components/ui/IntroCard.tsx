import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from './HeroCard';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface IntroCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a screen, above its fields or rows. */
export function IntroCard({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<IntroCardProps>): ReactNode {
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color="heroAccent" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="section" color="white">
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
