import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IntroCard } from '@/components/ui/IntroCard';
import { ListRow } from '@/components/ui/ListRow';
import { useUser } from '@/hooks/useUser';

export function NoPlansGuide(): ReactNode {
  const navigation = useNavigation();
  const { email } = useUser();
  return (
    <View className="gap-3">
      <IntroCard
        icon="clipboard"
        title="No plans yet"
        message="A plan gives you a target effort for each exercise."
      />
      <Card title="How plans work">
        <ListRow
          icon="globe"
          iconColor="zone1Text"
          title="Bought on the Exerta website"
          subtitle={`With ${email}`}
        />
        <ListRow
          icon="phone-portrait"
          iconColor="violetText"
          title="Linked to your account"
          subtitle="They appear here after you sign in"
        />
        <ListRow
          icon="pulse"
          iconColor="zone4Text"
          title="Guided step by step"
          subtitle="See and hear if you’re on target"
        />
      </Card>
      <Button label="Train without a plan" onPress={() => navigation.navigate('StartWorkout')} />
    </View>
  );
}
