import { MINUTE_MS } from '@exerta/domain/clock';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { fetchTodayNudges, SENT_NUDGES_KEY } from '@/api/nudges';
import { enqueueNudge, getNudgeStatus, type NudgeStatus } from '@/store/outbox/nudgeMutations';

import { useAccount } from './useAccount';
import { useToday } from './useClock';
import { useOutboxItems } from './useOutbox';

/** Returns the status of today's nudge to `toId`. */
export function useNudgeStatus(toId: string): NudgeStatus {
  const { api } = useAccount();
  const localDate = useToday();
  const outboxItems = useOutboxItems();
  const { data: sentNudges = [] } = useQuery({
    queryKey: SENT_NUDGES_KEY,
    queryFn: () => fetchTodayNudges(api),
    // Every row of a list uses this query, and scrolling must not refetch it.
    staleTime: MINUTE_MS,
  });
  return getNudgeStatus({ toId, localDate }, sentNudges, outboxItems);
}

export function useEnqueueNudge(): UseMutationResult<void, Error, PublicUser> {
  const account = useAccount();
  return useMutation({
    // Calls run one at a time, so the second tap of a double tap finds the first nudge.
    scope: { id: 'nudge' },
    mutationFn: (receiver) => enqueueNudge(account, receiver),
  });
}
