import { calculateProgressFraction, formatProgress } from '@exerta/domain/challenges/display';
import type { Challenge, Participant } from '@exerta/domain/schemas/challenge';
import { getZone } from '@exerta/domain/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getZoneColor } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';

interface ParticipantRowProps {
  challenge: Challenge;
  participant: Participant;
}

export function ParticipantRow({ challenge, participant }: ParticipantRowProps): ReactNode {
  const navigation = useNavigation();
  const { user, progressSec, completedAt } = participant;
  const name = user.id === useAccount().userId ? 'You' : user.displayName;
  const progressText = formatProgress(challenge, progressSec);
  return (
    <Pressable
      aria-label={`${name}, ${progressText}`}
      onPress={() => navigation.navigate('Person', { userId: user.id })}
      className="flex-row items-center gap-3 rounded-card bg-card px-[18px] py-3.5">
      <Avatar user={user} size={44} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-1">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {completedAt && <Icon name="checkmark-circle" size={16} color="success" />}
          <Text variant="label" color={completedAt ? 'success' : 'muted'}>
            {progressText}
          </Text>
        </View>
        <ProgressBar
          label={name}
          fraction={calculateProgressFraction(challenge, progressSec)}
          color={getZoneColor(getZone(challenge.minEffort))}
          height={8}
        />
      </View>
    </Pressable>
  );
}
