import { localDateSchema, type Page } from '@exerta/domain/schemas/common';
import type { SharedWorkoutDetail } from '@exerta/domain/schemas/sharedWorkout';
import type { Timeline } from '@exerta/domain/schemas/timeline';
import {
  workoutSchema,
  type RecentActivity,
  type Workout,
  type WorkoutDetail,
  type WorkoutListQuery,
  type WorkoutUpdate,
} from '@exerta/domain/schemas/workout';
import type { WorkoutUpload } from '@exerta/domain/schemas/workoutUpload';
import { z } from 'zod';

import type { Network } from '@/services/network';

import { postUpload, type ApiClient } from './client';

export type WorkoutFilter = Pick<WorkoutListQuery, 'type' | 'startDate' | 'endDate'>;

export const workoutPageSchema = z.object({
  items: z.array(workoutSchema),
  nextCursor: z.string().nullable(),
  /** The date at which the next page continues. Local changes to `items` do not move it. */
  cursorDate: localDateSchema.nullable(),
});
export type WorkoutPage = z.infer<typeof workoutPageSchema>;

export const WORKOUT_KEYS = {
  all: ['workouts'],
  lists: ['workouts', 'list'],
  recent: ['workouts', 'recent'],
  getList: (filter: WorkoutFilter) => ['workouts', 'list', filter],
  getSummary: (workoutId: string) => ['workouts', 'summary', workoutId],
  getTimeline: (workoutId: string) => ['timelines', workoutId],
  getShared: (workoutId: string) => ['shared-workouts', workoutId],
} as const;

export async function fetchWorkouts(
  api: ApiClient,
  params: Partial<WorkoutListQuery>,
): Promise<WorkoutPage> {
  const { data: page } = await api.get<Page<Workout>>('/workouts', { params });
  const lastDate = page.items.at(-1)?.localDate ?? null;
  return { ...page, cursorDate: page.nextCursor === null ? null : lastDate };
}

export async function fetchRecentActivity(api: ApiClient): Promise<RecentActivity> {
  return (await api.get<RecentActivity>('/workouts/recent')).data;
}

export async function fetchWorkoutSummary(api: ApiClient, workoutId: string): Promise<Workout> {
  return (await api.get<Workout>(`/workouts/${workoutId}/summary`)).data;
}

export async function fetchTimeline(api: ApiClient, workoutId: string): Promise<Timeline> {
  const { data } = await api.get<WorkoutDetail>(`/workouts/${workoutId}`);
  return { samples: data.samples, laps: data.laps, pauses: data.pauses, targets: data.targets };
}

export async function fetchSharedWorkout(
  api: ApiClient,
  workoutId: string,
): Promise<SharedWorkoutDetail> {
  return (await api.get<SharedWorkoutDetail>(`/workouts/${workoutId}`)).data;
}

export async function uploadWorkout(
  api: ApiClient,
  network: Network,
  upload: WorkoutUpload,
): Promise<Workout> {
  const body = network.createGzipBody(JSON.stringify(upload));
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  const responseBody = await postUpload(api, '/workouts', body, headers);
  // The phone's copy may be evicted after this, so a 200 from a proxy must not pass for the server's.
  return workoutSchema.parse(responseBody);
}

export async function updateWorkout(
  api: ApiClient,
  workoutId: string,
  update: WorkoutUpdate,
): Promise<void> {
  await api.patch(`/workouts/${workoutId}`, update);
}

export async function deleteWorkout(api: ApiClient, workoutId: string): Promise<void> {
  await api.delete(`/workouts/${workoutId}`);
}
