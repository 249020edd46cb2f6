import type { Page } from '@exerta/domain/schemas/common';
import type { Plan } from '@exerta/domain/schemas/plan';

import type { ApiClient } from './client';
import type { Cursor } from './paging';

export const PLAN_KEYS = {
  list: ['plans', 'list'],
  getDetail: (planId: string) => ['plans', 'detail', planId],
} as const;

export async function fetchPlans(api: ApiClient, cursor: Cursor): Promise<Page<Plan>> {
  return (await api.get<Page<Plan>>('/plans', { params: { cursor } })).data;
}

export async function fetchPlan(api: ApiClient, planId: string): Promise<Plan> {
  return (await api.get<Plan>(`/plans/${planId}`)).data;
}
