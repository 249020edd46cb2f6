import type {
  Challenge,
  ChallengeCreate,
  ChallengeListQuery,
  ChallengeStatus,
  Participant,
} from '@exerta/domain/schemas/challenge';
import type { Page } from '@exerta/domain/schemas/common';

import type { ApiClient } from './client';
import type { Cursor } from './paging';

export const CHALLENGE_KEYS = {
  lists: ['challenges', 'list'],
  getList: (status: ChallengeStatus) => ['challenges', 'list', status],
  getDetail: (challengeId: string) => ['challenges', 'detail', challengeId],
  getParticipants: (challengeId: string) => ['challenges', 'participants', challengeId],
} as const;

export async function fetchChallenges(
  api: ApiClient,
  params: Partial<ChallengeListQuery>,
): Promise<Page<Challenge>> {
  return (await api.get<Page<Challenge>>('/challenges', { params })).data;
}

export async function fetchChallenge(api: ApiClient, challengeId: string): Promise<Challenge> {
  return (await api.get<Challenge>(`/challenges/${challengeId}`)).data;
}

export async function fetchParticipants(
  api: ApiClient,
  challengeId: string,
  cursor: Cursor,
): Promise<Page<Participant>> {
  return (await api.get<Page<Participant>>(getEntriesUrl(challengeId), { params: { cursor } }))
    .data;
}

/** Returns the stored challenge, unchanged, when `fields.id` exists. */
export async function createChallenge(api: ApiClient, fields: ChallengeCreate): Promise<Challenge> {
  return (await api.post<Challenge>('/challenges', fields)).data;
}

export async function deleteChallenge(api: ApiClient, challengeId: string): Promise<void> {
  await api.delete(`/challenges/${challengeId}`);
}

export async function joinChallenge(api: ApiClient, challengeId: string): Promise<void> {
  await api.post(getEntriesUrl(challengeId));
}

export async function leaveChallenge(api: ApiClient, challengeId: string): Promise<void> {
  await api.delete(getEntriesUrl(challengeId));
}

function getEntriesUrl(challengeId: string): string {
  return `/challenges/${challengeId}/entries`;
}
