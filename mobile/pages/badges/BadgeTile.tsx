import type { Badge } from '@exerta/domain/schemas/badge';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BadgeMedal } from '@/components/BadgeMedal';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatRelativeDate, getDeviceDate } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';

export function BadgeTile({ badge }: { badge: Badge }): ReactNode {
  const today = useToday();
  const { code, name, rule, earnedAt, progress } = badge;
  const earnedDate = earnedAt && formatRelativeDate(getDeviceDate(earnedAt), today);
  const status = progress ? `Locked: ${progress.text}` : `Earned: ${earnedDate}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}. ${rule}. ${status}`}
      className="grow items-center gap-2 rounded-card bg-card px-3 py-4">
      <BadgeMedal code={code} isLocked={earnedAt === null} size={80} />
      <View className="grow">
        <Text weight="semibold" className="text-center">
          {name}
        </Text>
        <Text variant="label" color="muted" className="text-center">
          {rule}
        </Text>
      </View>
      {earnedDate && <Tag label={earnedDate} icon="checkmark" color="success" size="small" />}
      {progress && (
        <View className="gap-1.5 self-stretch">
          <ProgressBar label={name} fraction={progress.fraction} height={6} />
          <Text variant="caption" color="muted" className="text-center">
            {progress.text}
          </Text>
        </View>
      )}
    </View>
  );
}
