import { MINUTE_MS } from '@exerta/domain/clock';
import type { Page } from '@exerta/domain/schemas/common';
import type { FollowDirection, Person, PersonProfile } from '@exerta/domain/schemas/people';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import { CURSOR_PAGING } from '@/api/paging';
import {
  fetchBlockedPeople,
  fetchFollows,
  fetchPersonProfile,
  PEOPLE_KEYS,
  searchPeople,
} from '@/api/people';

import { buildListState, type ListState, type QueryState } from './queryState';
import { useAccount } from './useAccount';

export function usePeopleSearch(searchText: string): ListState<Person> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: PEOPLE_KEYS.getSearch(searchText),
    queryFn: ({ pageParam }) => searchPeople(api, searchText, pageParam),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
    meta: { isPersisted: false },
  });
  return flattenPages(query);
}

export function useFollows(direction: FollowDirection): ListState<Person> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: PEOPLE_KEYS.getFollows(direction),
    queryFn: ({ pageParam }) => fetchFollows(api, direction, pageParam),
    ...CURSOR_PAGING,
  });
  return flattenPages(query);
}

export function useBlockedPeople(): ListState<PublicUser> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: PEOPLE_KEYS.blocked,
    queryFn: ({ pageParam }) => fetchBlockedPeople(api, pageParam),
    ...CURSOR_PAGING,
  });
  return flattenPages(query);
}

/** `data` is null after a block or the deletion of the account. */
export function usePersonProfile(userId: string): QueryState<PersonProfile | null> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PEOPLE_KEYS.getProfile(userId),
    queryFn: async () => (await fetchPersonProfile(api, userId).catch(ignoreNotFound)) ?? null,
  });
}

function flattenPages<Item>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
): ListState<Item> {
  const items = query.data?.pages.flatMap((page) => page.items);
  return buildListState(query, items);
}
