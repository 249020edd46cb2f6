import type { SharedWorkoutDetail } from '@exerta/domain/schemas/sharedWorkout';

import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';

export async function getSharedWorkout(
  _db: Database,
  _viewerId: string,
  _workoutId: string,
): Promise<SharedWorkoutDetail> {
  throw createNotFoundError('workout');
}
