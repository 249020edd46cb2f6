import { calculateProgressFraction, formatGoal } from '@exerta/domain/challenges/display';
import { canLeave } from '@exerta/domain/challenges/schedule';
import type { Challenge } from '@exerta/domain/schemas/challenge';
import { getZone } from '@exerta/domain/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { getZoneColor, getZoneTextColor } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useClock';

import { formatStatus } from './challengeDates';
import { JoinButton } from './JoinButton';
import { LeaveIconButton } from './LeaveButton';

interface ChallengeCardProps {
  challenge: Challenge;
  isLeaveOffered?: boolean;
}

/** Shows the progress of a joined challenge, and Join on any other. */
export function ChallengeCard({
  challenge,
  isLeaveOffered = false,
}: ChallengeCardProps): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const statusText = formatStatus(challenge, now);
  const hasLeaveButton = isLeaveOffered && canLeave(challenge, now);
  const { id, title, creator, entry } = challenge;
  const zone = getZone(challenge.minEffort);
  const isCompleted = Boolean(entry?.completedAt);
  return (
    <View className="flex-row items-center gap-2 rounded-card bg-card pr-[18px]">
      <Pressable
        aria-label={`${title}, ${formatGoal(challenge)}, ${statusText}`}
        onPress={() => navigation.navigate('Challenge', { challengeId: id })}
        className="flex-1 gap-2.5 py-4 pl-[18px]">
        <View className={`flex-row items-center gap-3 ${hasLeaveButton ? 'pr-8' : ''}`}>
          <IconTile icon={isCompleted ? 'trophy' : 'ribbon'} color={getZoneTextColor(zone)} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="label" color="muted">
              {formatGoal(challenge)}
            </Text>
            {!entry && (
              <Text variant="label" color="muted">
                {statusText}
              </Text>
            )}
            {!entry && creator && (
              <Text variant="label" weight="semibold" color="primaryText" numberOfLines={1}>
                By {creator.displayName}
              </Text>
            )}
          </View>
        </View>
        {entry && (
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <ProgressBar
                label={title}
                fraction={calculateProgressFraction(challenge, entry.progressSec)}
                color={getZoneColor(zone)}
              />
            </View>
            {isCompleted ? (
              <Tag label={statusText} icon="checkmark" color="success" size="small" />
            ) : (
              <Text variant="label" color="muted">
                {statusText}
              </Text>
            )}
          </View>
        )}
      </Pressable>
      {/* A list recycles this card, and the key keeps a pending request from moving with it. */}
      {!entry && <JoinButton key={id} challenge={challenge} size="small" />}
      {hasLeaveButton && <LeaveIconButton key={id} challenge={challenge} />}
    </View>
  );
}
