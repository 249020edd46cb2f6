import { comparePoints, type PointsComparison } from '@exerta/domain/leaderboardScore';
import type {
  Leaderboard,
  LeaderboardEntry,
  LeaderboardScope,
} from '@exerta/domain/schemas/leaderboard';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchLeaderboard } from '@/api/leaderboard';
import { CURSOR_PAGING } from '@/api/paging';
import { getDeviceDate } from '@/helper/dates';

import { buildListState, type ListState } from './queryState';
import { useAccount } from './useAccount';
import { useCurrentMinute } from './useClock';
import { useRecentActivity } from './useWorkouts';

interface LeaderboardState {
  list: ListState<LeaderboardEntry>;
  /** Undefined until today's ranking has loaded. */
  firstPage: Leaderboard | undefined;
}

/** Returns today's ranking. A cached ranking of an earlier date counts as not loaded. */
export function useLeaderboard(scope: LeaderboardScope): LeaderboardState {
  const { api } = useAccount();
  const currentMinute = useCurrentMinute();
  const query = useInfiniteQuery({
    queryKey: ['leaderboard', scope],
    queryFn: ({ pageParam }) => fetchLeaderboard(api, scope, pageParam),
    ...CURSOR_PAGING,
  });
  const { data, refetch } = query;
  const isExpired = data?.pages.some((page) => page.localDate < getDeviceDate(currentMinute));

  // Repeats each minute, because the phone can reach midnight before the server does.
  useEffect(() => {
    if (isExpired) void refetch({ cancelRefetch: false });
  }, [isExpired, currentMinute, refetch]);

  if (isExpired) {
    return {
      list: { ...buildListState<LeaderboardEntry>(query, undefined), hasNextPage: false },
      firstPage: undefined,
    };
  }
  const entries = data?.pages.flatMap((page) => page.items);
  return { list: buildListState(query, entries), firstPage: data?.pages[0] };
}

/** Returns undefined until both `leaderboard` and the user's workouts have loaded. */
export function usePointsComparison(
  leaderboard: Leaderboard | undefined,
): PointsComparison | undefined {
  const { data: activity } = useRecentActivity();
  if (!leaderboard || !activity) return undefined;
  const workouts = activity.workouts.filter(({ localDate }) => localDate === leaderboard.localDate);
  return comparePoints(workouts, leaderboard.currentUser.effortPoints);
}
