import type { Page } from '@exerta/domain/schemas/common';
import type { Plan } from '@exerta/domain/schemas/plan';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';

import { CURSOR_PAGING } from '@/api/paging';
import { fetchPlan, fetchPlans, PLAN_KEYS } from '@/api/plans';

import { buildListState, type ListState, type QueryState } from './queryState';
import { useAccount } from './useAccount';

export function usePlans(): ListState<Plan> {
  const { api, queryClient } = useAccount();
  const query = useInfiniteQuery({
    queryKey: PLAN_KEYS.list,
    async queryFn({ pageParam }) {
      const page = await fetchPlans(api, pageParam);
      // Lets every listed plan open offline.
      for (const plan of page.items) queryClient.setQueryData(PLAN_KEYS.getDetail(plan.id), plan);
      return page;
    },
    select: flattenPages,
    ...CURSOR_PAGING,
  });
  return buildListState(query, query.data);
}

export function usePlan(planId: string): QueryState<Plan> {
  const { api } = useAccount();
  return useQuery({ queryKey: PLAN_KEYS.getDetail(planId), queryFn: () => fetchPlan(api, planId) });
}

function flattenPages({ pages }: InfiniteData<Page<Plan>>): Plan[] {
  return pages.flatMap((page) => page.items);
}
