import type { Badge } from '@exerta/domain/schemas/badge';
import type { Page } from '@exerta/domain/schemas/common';

import type { ApiClient } from './client';

export const BADGES_KEY = ['badges'] as const;

export async function fetchBadges(api: ApiClient): Promise<Badge[]> {
  return (await api.get<Page<Badge>>('/badges')).data.items;
}
