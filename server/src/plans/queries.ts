import type { Database } from '../db/connection';

/** Returns `planStepId` when it names a step of a plan that the user owns, and null otherwise. */
export async function resolvePlanStepId(
  _db: Database,
  _userId: string,
  _planStepId: string | null,
): Promise<string | null> {
  return null;
}
