import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/useAccount';

/** Returns a mutation that takes a user ID, and stays pending until the screens show its result. */
export function useRelationshipChange(
  sendChange: (api: ApiClient, userId: string) => Promise<void>,
): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useAccount();
  const { showError } = useToast();
  return useMutation({
    mutationFn: (userId) => sendChange(api, userId),
    // People, posts, comments and the leaderboard all depend on follows and blocks.
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => showError(error),
  });
}
