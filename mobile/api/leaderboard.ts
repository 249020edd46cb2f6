import type { Leaderboard, LeaderboardScope } from '@exerta/domain/schemas/leaderboard';

import type { ApiClient } from './client';
import type { Cursor } from './paging';

export async function fetchLeaderboard(
  api: ApiClient,
  scope: LeaderboardScope,
  cursor: Cursor,
): Promise<Leaderboard> {
  return (await api.get<Leaderboard>('/leaderboard', { params: { scope, cursor } })).data;
}
