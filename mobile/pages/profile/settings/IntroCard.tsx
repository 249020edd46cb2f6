import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface IntroCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a settings screen, above its fields. */
export function IntroCard({ icon, title, message }: IntroCardProps): ReactNode {
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color="heroAccent" />
        <Text role="heading" variant="section" color="white" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="white">{message}</Text>
    </HeroCard>
  );
}
