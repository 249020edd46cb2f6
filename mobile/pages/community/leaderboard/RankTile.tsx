import { formatNumber, MISSING_VALUE } from '@exerta/domain/format';
import { calculateRankFraction, formatRank } from '@exerta/domain/rank';
import type { Leaderboard } from '@exerta/domain/schemas/leaderboard';
import type { ReactNode } from 'react';

import { RingTile } from '@/components/RingTile';
import { useLeaderboard, usePointsComparison } from '@/hooks/useLeaderboard';
import { useOpenTab } from '@/navigation/useOpenTab';

interface RankContent {
  fraction: number;
  value: string;
  label: string;
}

export function RankTile(): ReactNode {
  const openTab = useOpenTab();
  const { list, firstPage } = useLeaderboard('friends');
  const isSynced = usePointsComparison(firstPage)?.isSynced ?? true;
  const content = firstPage
    ? describeRank(firstPage, isSynced)
    : describeMissingRank(list.error ? 'Rank didn’t load' : 'Rank today');
  return (
    <RingTile
      icon="trophy"
      color="zone1"
      {...content}
      onPress={() => openTab({ screen: 'Community', params: { section: 'leaderboard' } })}
    />
  );
}

function describeRank(
  { currentUser: { rank }, followingCount }: Leaderboard,
  isSynced: boolean,
): RankContent {
  if (!isSynced) return describeMissingRank('Rank after sync');
  if (rank === null) return describeMissingRank('No rank yet');
  const participantCount = followingCount + 1;
  return {
    fraction: calculateRankFraction(rank, participantCount),
    value: formatRank(rank),
    label: followingCount === 0 ? 'Rank today' : `of ${formatNumber(participantCount)} today`,
  };
}

function describeMissingRank(label: string): RankContent {
  return { fraction: 0, value: MISSING_VALUE, label };
}
