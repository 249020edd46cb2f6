import {
  calculateProgressFraction,
  formatMinEffort,
  formatRemainingMinutes,
  formatTimeLeft,
  getWholeMinutes,
} from '@exerta/domain/challenges/display';
import { hasEnded } from '@exerta/domain/challenges/schedule';
import { formatNumber } from '@exerta/domain/format';
import type { Challenge } from '@exerta/domain/schemas/challenge';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute } from '@/hooks/useClock';

/** Shows the user's progress or, before they join, the target. */
export function ChallengeHero({ challenge }: { challenge: Challenge }): ReactNode {
  const now = useCurrentMinute();
  const { entry } = challenge;
  const target = formatNumber(challenge.targetMinutes);
  const unit = `min ${formatMinEffort(challenge.minEffort)}`;
  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="section" color="white" className="max-w-full">
          {challenge.title}
        </Text>
        <Tag label={formatTimeLeft(challenge, now)} color="white" />
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="hero" color="white">
          {entry ? formatNumber(getWholeMinutes(entry.progressSec)) : target}
        </Text>
        <Text color="white">{entry ? `of ${target} ${unit}` : unit}</Text>
      </View>
      {entry && (
        <ProgressBar
          label="Your progress"
          fraction={calculateProgressFraction(challenge, entry.progressSec)}
          color="heroAccent"
        />
      )}
      {entry?.completedAt && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="trophy" size={16} color="heroAccent" />
          <Text weight="semibold" color="white">
            Challenge complete
          </Text>
        </View>
      )}
      {entry && !entry.completedAt && (
        <Text variant="label" weight="medium" color="white">
          {hasEnded(challenge, now)
            ? 'Time ran out on this one'
            : formatRemainingMinutes(challenge, entry.progressSec)}
        </Text>
      )}
    </HeroCard>
  );
}
