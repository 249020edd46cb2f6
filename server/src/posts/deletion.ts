import type { Database } from '../db/connection';

export async function deleteWorkoutPosts(
  _transaction: Database,
  _workoutId: string,
): Promise<void> {}

export async function deleteUserContent(_transaction: Database, _userId: string): Promise<void> {}
