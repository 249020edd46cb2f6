import { formatNumber } from '@exerta/domain/format';
import { calculateDisplayedDeltaPct } from '@exerta/domain/insights/changes';
import type { Insight } from '@exerta/domain/schemas/insight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';

/** More points are not always better, so the tag has no color of approval. */
export function PointsChangeTag({
  insight,
  isOnHero = false,
}: {
  insight: Insight;
  isOnHero?: boolean;
}): ReactNode {
  const deltaPct = calculateDisplayedDeltaPct(insight);
  const color = isOnHero ? 'white' : 'muted';
  if (deltaPct === null) return null;
  if (deltaPct === 0)
    return <Tag color={color} label={isOnHero ? 'Same as prior week' : 'Level'} />;

  const percent = `${formatNumber(Math.abs(deltaPct))}%`;
  return (
    <View accessible role="img" aria-label={describePointsChange(insight)}>
      <Tag
        color={color}
        icon={deltaPct > 0 ? 'arrow-up' : 'arrow-down'}
        label={isOnHero ? `${percent} on prior week` : percent}
      />
    </View>
  );
}

/** Returns the change as screen readers announce it. */
export function describePointsChange(insight: Insight): string | undefined {
  const deltaPct = calculateDisplayedDeltaPct(insight);
  if (!deltaPct) return undefined;
  return `${deltaPct > 0 ? 'Up' : 'Down'} ${Math.abs(deltaPct)}% on the week before`;
}
