import { groupBadges, type BadgeGroups } from '@exerta/domain/badgeGroups';
import { useQuery } from '@tanstack/react-query';

import { BADGES_KEY, fetchBadges } from '@/api/badges';

import type { QueryState } from './queryState';
import { useAccount } from './useAccount';

export function useBadges(): QueryState<BadgeGroups> {
  const { api } = useAccount();
  return useQuery({ queryKey: BADGES_KEY, queryFn: () => fetchBadges(api), select: groupBadges });
}
