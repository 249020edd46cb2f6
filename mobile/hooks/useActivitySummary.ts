import { summarizeActivity, type ActivitySummary } from '@exerta/domain/recentActivity';
import { useMemo } from 'react';

import type { QueryState } from './queryState';
import { useToday } from './useClock';
import { useRecentActivity } from './useWorkouts';

/** Returns today's and this week's figures and the streak, including workouts in the outbox. */
export function useActivitySummary(): QueryState<ActivitySummary> {
  const today = useToday();
  const { data, error, refetch } = useRecentActivity();
  const summary = useMemo(() => data && summarizeActivity(data, today), [data, today]);
  return { data: summary, error, refetch };
}
