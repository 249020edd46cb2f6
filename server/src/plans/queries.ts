import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import type { Plan } from '@exerta/domain/schemas/plan';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { planGrants, plans } from './tables';
import { users } from '../account/tables';
import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';
import { buildPage, isOlderThanCursor } from '../http/pagination';

export async function listPlans(
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Plan>> {
  const isAfterCursor = isOlderThanCursor(planGrants.grantedAt, planGrants.planId, cursor);
  const rows = await findOwnedPlans(db, userId, isAfterCursor, limit + 1);
  return buildPage(rows, limit, (plan) => [plan.grantedAt, plan.id]);
}

export async function getPlan(db: Database, userId: string, planId: string): Promise<Plan> {
  const [plan] = await findOwnedPlans(db, userId, eq(plans.id, planId), 1);
  if (!plan) throw createNotFoundError('plan');
  return plan;
}

/** Returns `planStepId` when it names a step of a plan that the user owns, and null otherwise. */
export async function resolvePlanStepId(
  db: Database,
  userId: string,
  planStepId: string | null,
): Promise<string | null> {
  if (planStepId === null) return null;
  const hasStep = sql`${plans.steps} @> ${JSON.stringify([{ id: planStepId }])}`;
  const [plan] = await findOwnedPlans(db, userId, hasStep, 1);
  return plan ? planStepId : null;
}

/** Returns the user's plans that match `condition`, most recently granted first. */
function findOwnedPlans(
  db: Database,
  userId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<(Plan & { grantedAt: string })[]> {
  return db
    .select({ ...getTableColumns(plans), grantedAt: planGrants.grantedAt })
    .from(users)
    .innerJoin(planGrants, eq(planGrants.email, users.email))
    .innerJoin(plans, eq(plans.id, planGrants.planId))
    .where(and(eq(users.id, userId), condition))
    .orderBy(desc(planGrants.grantedAt), desc(planGrants.planId))
    .limit(limit);
}
