import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

import { StartWorkoutButton } from '../recording/StartWorkoutButton';

export function FirstWorkoutCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <HeroCard>
      <View className="flex-row items-center gap-4">
        <Text role="heading" variant="figure" color="white" className="flex-1">
          Ready for your first workout?
        </Text>
        <Logo size={68} isOnDark />
      </View>
      <Text color="white" className="mb-1">
        Any activity counts. A heart rate monitor shows your effort live, and you can start without
        one.
      </Text>
      <StartWorkoutButton variant="hero" />
      <Pressable
        onPress={() => navigation.navigate('ManualLog')}
        className="-mb-2 min-h-11 items-center justify-center">
        <Text weight="semibold" color="heroAccent">
          Log one you’ve already done
        </Text>
      </Pressable>
    </HeroCard>
  );
}
