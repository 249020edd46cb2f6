import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BadgeMedal } from '@/components/BadgeMedal';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useBadges } from '@/hooks/useBadges';

const MEDAL_COUNT = 5;

/** The latest medals, followed by those closest to being earned. Opens Badges. */
export function BadgesCard(): ReactNode {
  const navigation = useNavigation();
  const { data: badges } = useBadges();
  const countText = badges ? `${badges.earned.length} of ${badges.totalCount} earned` : 'See all';
  return (
    <Pressable aria-label={`Badges: ${countText}`} onPress={() => navigation.navigate('Badges')}>
      <Card
        title="Badges"
        accessory={
          <View className="flex-row items-center gap-1">
            <Text variant="compactLabel" color="muted">
              {countText}
            </Text>
            <Icon name="chevron-forward" size={18} color="muted" />
          </View>
        }>
        {badges && (
          <View className="flex-row justify-between">
            {[...badges.earned, ...badges.locked]
              .slice(0, MEDAL_COUNT)
              .map(({ code, earnedAt }) => (
                <BadgeMedal key={code} code={code} isLocked={earnedAt === null} size={54} />
              ))}
          </View>
        )}
      </Card>
    </Pressable>
  );
}
