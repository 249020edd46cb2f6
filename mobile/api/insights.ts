import type { LocalDate } from '@exerta/domain/localDate';
import type { Page } from '@exerta/domain/schemas/common';
import type { Insight, InsightDetail } from '@exerta/domain/schemas/insight';

import type { ApiClient } from './client';
import type { Cursor } from './paging';

export const INSIGHT_KEYS = {
  list: ['insights', 'list'],
  getDetail: (weekStart: LocalDate) => ['insights', 'detail', weekStart],
} as const;

export async function fetchInsights(api: ApiClient, cursor: Cursor): Promise<Page<Insight>> {
  return (await api.get<Page<Insight>>('/insights', { params: { cursor } })).data;
}

export async function fetchInsight(api: ApiClient, weekStart: LocalDate): Promise<InsightDetail> {
  return (await api.get<InsightDetail>(`/insights/${weekStart}`)).data;
}

export async function markInsightRead(api: ApiClient, weekStart: LocalDate): Promise<void> {
  await api.put(`/insights/${weekStart}/read`, {});
}
