import type { Nudge, NudgeCreate, TodayNudges } from '@exerta/domain/schemas/nudge';

import type { ApiClient } from './client';

export const SENT_NUDGES_KEY = ['nudges'] as const;

export async function fetchTodayNudges(api: ApiClient): Promise<Nudge[]> {
  return (await api.get<TodayNudges>('/nudges/today')).data.nudges;
}

export async function sendNudge(api: ApiClient, nudge: NudgeCreate): Promise<void> {
  await api.post('/nudges', nudge);
}
