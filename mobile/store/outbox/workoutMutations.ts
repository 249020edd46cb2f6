import type { Workout, WorkoutUpdate } from '@exerta/domain/schemas/workout';
import type { WorkoutUpload } from '@exerta/domain/schemas/workoutUpload';
import { deriveWorkout } from '@exerta/domain/workout/deriveWorkout';

import { ignoreNotFound, UserFacingError } from '@/api/errors';
import { deleteWorkout, updateWorkout, uploadWorkout } from '@/api/workouts';
import { getDeviceDate } from '@/helper/dates';

import type { Account } from '../account';
import {
  isTimelineSynced,
  markTimelineSynced,
  readTimeline,
  removeTimeline,
  writeTimeline,
} from '../timelineStorage';
import { applyToCachedPosts } from './postCache';
import { applyToCachedWorkouts } from './workoutCache';

/** An upload without its timeline, which is too large for an outbox item. */
type UploadFields = Omit<WorkoutUpload, 'samples' | 'laps' | 'pauses' | 'targets'>;

export type WorkoutMutation = { resource: 'workout'; workoutId: string } & (
  | { action: 'create'; workout: Workout; fields: UploadFields }
  | { action: 'update'; update: WorkoutUpdate }
  | { action: 'delete' }
);

/** True for a workout that this phone has queued or recently uploaded. */
export async function isWorkoutSaved(
  { outbox, storage }: Account,
  workoutId: string,
): Promise<boolean> {
  return (
    outbox.items.some((item) => item.entityId === workoutId) || isTimelineSynced(storage, workoutId)
  );
}

/** Resolves once the workout is stored on the phone. Saving the same `upload.id` again is harmless. */
export async function enqueueWorkoutCreate(
  account: Account,
  upload: WorkoutUpload,
): Promise<Workout> {
  const { workout, timeline } = deriveWorkout(upload, {
    userId: account.userId,
    localDate: getDeviceDate(upload.startedAt),
    localHour: new Date(upload.startedAt).getHours(),
  });
  if (await isWorkoutSaved(account, workout.id)) return workout;

  const { samples, laps, pauses, targets, ...fields } = upload;
  try {
    await writeTimeline(account.storage, workout.id, timeline);
    await account.outbox.enqueueMutation({
      mutation: { resource: 'workout', action: 'create', workoutId: workout.id, workout, fields },
      description: `Workout “${workout.title}”`,
      entityId: workout.id,
      isCreate: true,
      parentIds: [],
    });
  } catch (error) {
    // Without an outbox item, nothing would ever evict the chunks that were written.
    await removeTimeline(account.storage, workout.id);
    throw error;
  }
  return workout;
}

export function enqueueWorkoutUpdate(
  { outbox }: Account,
  workout: Workout,
  update: WorkoutUpdate,
): Promise<void> {
  return outbox.enqueueMutation({
    mutation: { resource: 'workout', action: 'update', workoutId: workout.id, update },
    description: `Changes to “${workout.title}”`,
    entityId: workout.id,
    isCreate: false,
    parentIds: [],
  });
}

export function enqueueWorkoutDelete({ outbox }: Account, workout: Workout): Promise<void> {
  return outbox.enqueueDelete({
    mutation: { resource: 'workout', action: 'delete', workoutId: workout.id },
    description: `Deleting “${workout.title}”`,
    entityId: workout.id,
    parentIds: [],
  });
}

export async function sendWorkoutMutation(
  account: Account,
  mutation: WorkoutMutation,
): Promise<void> {
  const { api, storage, queryClient } = account;
  switch (mutation.action) {
    case 'create':
      await sendWorkout(account, mutation.fields);
      break;
    case 'update':
      await updateWorkout(api, mutation.workoutId, mutation.update);
      break;
    case 'delete':
      await deleteWorkout(api, mutation.workoutId).catch(ignoreNotFound);
      await removeTimeline(storage, mutation.workoutId);
      break;
  }
  await applyToCachedWorkouts(queryClient, mutation);
  await applyToCachedPosts(queryClient, mutation);
}

export async function discardWorkoutMutation(
  { storage }: Account,
  mutation: WorkoutMutation,
): Promise<void> {
  if (mutation.action === 'create') await removeTimeline(storage, mutation.workoutId);
}

async function sendWorkout(
  { api, storage, services }: Account,
  fields: UploadFields,
): Promise<void> {
  const timeline = fields.source === 'manual' ? {} : await readTimeline(storage, fields.id);
  if (!timeline) throw new UserFacingError('This recording could not be read from your phone.');
  await uploadWorkout(api, services.network, { ...fields, ...timeline });
  await markTimelineSynced(storage, {
    workoutId: fields.id,
    sampleCount: fields.durationSec,
    storedAt: services.clock.now(),
  });
}
