import type {
  Challenge,
  ChallengeCreate,
  ChallengeStatus,
  Participant,
} from '@exerta/domain/schemas/challenge';
import type { Page } from '@exerta/domain/schemas/common';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  CHALLENGE_KEYS,
  createChallenge,
  deleteChallenge,
  fetchChallenge,
  fetchChallenges,
  fetchParticipants,
  joinChallenge,
  leaveChallenge,
} from '@/api/challenges';
import type { ApiClient } from '@/api/client';
import { getStatusCode } from '@/api/errors';
import { CURSOR_PAGING } from '@/api/paging';

import { buildListState, type ListState, type QueryState } from './queryState';
import { useAccount } from './useAccount';

/** The app sorts the current challenges itself, so it requests the largest page. */
const CURRENT_PAGE_SIZE = 100;

const FORM_FIELD_NAMES = ['title', 'minEffort', 'targetMinutes', 'startsAt', 'endsAt'] as const;

export function useChallengeList(status: ChallengeStatus): ListState<Challenge> {
  const { api } = useAccount();
  const limit = status === 'current' ? CURRENT_PAGE_SIZE : undefined;
  const query = useInfiniteQuery({
    queryKey: CHALLENGE_KEYS.getList(status),
    queryFn: ({ pageParam }) => fetchChallenges(api, { status, limit, cursor: pageParam }),
    ...CURSOR_PAGING,
  });
  return buildListState(
    query,
    query.data?.pages.flatMap((page) => page.items),
  );
}

/** Starts from the list that the challenge was opened from, so it also opens offline. */
export function useChallenge(challengeId: string): QueryState<Challenge> {
  const { api, queryClient } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: CHALLENGE_KEYS.getDetail(challengeId),
    queryFn: () => fetchChallenge(api, challengeId),
    initialData: () => findListedChallenge(queryClient, challengeId),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return { data: getStatusCode(error) === 404 ? undefined : data, error, refetch };
}

export function useParticipants(challengeId: string): ListState<Participant> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: CHALLENGE_KEYS.getParticipants(challengeId),
    queryFn: ({ pageParam }) => fetchParticipants(api, challengeId, pageParam),
    ...CURSOR_PAGING,
  });
  return buildListState(
    query,
    query.data?.pages.flatMap((page) => page.items),
  );
}

/** Creates a challenge and joins it. It is safe to repeat with the same `id`. */
export function useCreateChallenge(): UseMutationResult<void, Error, ChallengeCreate> {
  return useChallengeMutation(async (api, fields: ChallengeCreate) => {
    const challenge = await createChallenge(api, fields);
    // A failed attempt can have stored the challenge before the user edited the form again.
    if (FORM_FIELD_NAMES.some((name) => challenge[name] !== fields[name])) {
      await deleteChallenge(api, fields.id);
      await createChallenge(api, fields);
    }
    await joinChallenge(api, fields.id);
  });
}

export function useDeleteChallenge(): UseMutationResult<void, Error, string> {
  return useChallengeMutation(deleteChallenge);
}

export function useJoinChallenge(): UseMutationResult<void, Error, string> {
  return useChallengeMutation(joinChallenge);
}

export function useLeaveChallenge(): UseMutationResult<void, Error, string> {
  return useChallengeMutation(leaveChallenge);
}

function useChallengeMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    // Badges and weekly reports also derive from entries.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

function findListedChallenge(queryClient: QueryClient, challengeId: string): Challenge | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Challenge>>>({
      queryKey: CHALLENGE_KEYS.lists,
      type: 'active',
    })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === challengeId);
}
