import type { Page } from '@exerta/domain/schemas/common';
import type { FollowDirection, Person, PersonProfile } from '@exerta/domain/schemas/people';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';

import type { ApiClient } from './client';
import type { Cursor } from './paging';

export const PEOPLE_KEYS = {
  blocked: ['people', 'blocked'],
  getSearch: (query: string) => ['people', 'search', query],
  getFollows: (direction: FollowDirection) => ['people', direction],
  getProfile: (userId: string) => ['people', 'profile', userId],
} as const;

export async function searchPeople(
  api: ApiClient,
  query: string,
  cursor: Cursor,
): Promise<Page<Person>> {
  return (await api.get<Page<Person>>('/users', { params: { query, cursor } })).data;
}

export async function fetchPersonProfile(api: ApiClient, userId: string): Promise<PersonProfile> {
  return (await api.get<PersonProfile>(`/users/${userId}`)).data;
}

export async function fetchFollows(
  api: ApiClient,
  direction: FollowDirection,
  cursor: Cursor,
): Promise<Page<Person>> {
  return (await api.get<Page<Person>>('/follows', { params: { direction, cursor } })).data;
}

export async function fetchBlockedPeople(
  api: ApiClient,
  cursor: Cursor,
): Promise<Page<PublicUser>> {
  return (await api.get<Page<PublicUser>>('/blocks', { params: { cursor } })).data;
}

export async function followPerson(api: ApiClient, followeeId: string): Promise<void> {
  await api.post('/follows', { followeeId });
}

export async function unfollowPerson(api: ApiClient, followeeId: string): Promise<void> {
  await api.delete(`/follows/${followeeId}`);
}

export async function blockPerson(api: ApiClient, blockedId: string): Promise<void> {
  await api.post('/blocks', { blockedId });
}

export async function unblockPerson(api: ApiClient, blockedId: string): Promise<void> {
  await api.delete(`/blocks/${blockedId}`);
}
