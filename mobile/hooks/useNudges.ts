import { MINUTE_MS } from '@exerta/domain/clock';
import type { Nudge } from '@exerta/domain/schemas/nudge';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { fetchTodayNudges, SENT_NUDGES_KEY } from '@/api/nudges';
import { enqueueNudge } from '@/store/outbox/nudgeMutations';

import { useAccount } from './useAccount';
import { useToday } from './useClock';
import { useOutboxItems, type SyncStatus } from './useOutbox';

export type NudgeStatus = 'available' | SyncStatus;

/** Returns the state of today's nudge to `receiverId`. */
export function useNudgeStatus(receiverId: string): NudgeStatus {
  const { api } = useAccount();
  const today = useToday();
  const outboxItems = useOutboxItems();
  const { data: sentNudges } = useQuery({
    queryKey: SENT_NUDGES_KEY,
    queryFn: () => fetchTodayNudges(api),
    // Every row of a list uses this query, and scrolling must not refetch it.
    staleTime: MINUTE_MS,
  });

  function isTodayNudge({ toId, localDate }: Pick<Nudge, 'toId' | 'localDate'>): boolean {
    return toId === receiverId && localDate === today;
  }

  if (sentNudges?.some(isTodayNudge)) return 'synced';
  const outboxItem = outboxItems.find(
    ({ mutation }) => mutation.resource === 'nudge' && isTodayNudge(mutation),
  );
  if (!outboxItem) return 'available';
  return outboxItem.failureMessage === null ? 'pending' : 'failed';
}

export function useEnqueueNudge(): UseMutationResult<void, Error, PublicUser> {
  const account = useAccount();
  return useMutation({ mutationFn: (receiver) => enqueueNudge(account, receiver) });
}
