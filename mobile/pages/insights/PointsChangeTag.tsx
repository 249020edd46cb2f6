import { formatNumber } from '@exerta/domain/format';
import { calculateDisplayedDeltaPct } from '@exerta/domain/insights/changes';
import type { Insight } from '@exerta/domain/schemas/insight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

/** More points are not always better, so the tag has no color of approval. */
export function PointsChangeTag({
  insight,
  isOnHero = false,
}: {
  insight: Insight;
  isOnHero?: boolean;
}): ReactNode {
  const deltaPct = calculateDisplayedDeltaPct(insight);
  if (deltaPct === null) return null;
  const icon = deltaPct > 0 ? 'arrow-up' : 'arrow-down';
  const content =
    deltaPct === 0
      ? { label: 'Level' }
      : ({ icon, label: `${formatNumber(Math.abs(deltaPct))}%` } as const);
  return (
    <View accessible role="img" aria-label={describePointsChange(insight)} className="gap-0.5">
      <View className="self-end">
        <Tag color={isOnHero ? 'white' : 'muted'} {...content} />
      </View>
      {isOnHero && (
        <Text variant="caption" weight="medium" color="white">
          on the week before
        </Text>
      )}
    </View>
  );
}

/** Returns the change as screen readers announce it. */
export function describePointsChange(insight: Insight): string | undefined {
  const deltaPct = calculateDisplayedDeltaPct(insight);
  if (deltaPct === null) return undefined;
  if (deltaPct === 0) return 'Level on the week before';
  return `${deltaPct > 0 ? 'Up' : 'Down'} ${Math.abs(deltaPct)}% on the week before`;
}
