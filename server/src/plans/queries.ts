import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import type { Plan } from '@exerta/domain/schemas/plan';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { planGrants, plans } from './tables';
import { users } from '../account/tables';
import type { Database } from '../db/connection';
import { prepareQuery, type PreparedQuery } from '../db/preparedQuery';
import { createNotFoundError } from '../http/errors';
import {
  buildPage,
  getPageValues,
  isBelowCursor,
  NEWEST_FIRST,
  ROW_LIMIT,
} from '../http/pagination';

/** Prepares the query for the user's plans that match `condition`, most recently granted first. */
function prepareOwnedPlans(
  name: string,
  condition: SQL,
): PreparedQuery<Plan & { grantedAt: string }> {
  return prepareQuery(name, (db) =>
    db
      .select({ ...getTableColumns(plans), grantedAt: planGrants.grantedAt })
      .from(users)
      .innerJoin(planGrants, eq(planGrants.email, users.email))
      .innerJoin(plans, eq(plans.id, planGrants.planId))
      .where(and(eq(users.id, sql.placeholder('userId')), condition))
      .orderBy(desc(planGrants.grantedAt), desc(planGrants.planId))
      .limit(ROW_LIMIT),
  );
}

const selectPlans = prepareOwnedPlans(
  'select_plans',
  isBelowCursor(planGrants.grantedAt, planGrants.planId),
);
const selectPlan = prepareOwnedPlans('select_plan', eq(plans.id, sql.placeholder('planId')));
const selectPlanWithSteps = prepareOwnedPlans(
  'select_plan_with_steps',
  sql`${plans.steps} @> ${sql.placeholder('steps')}`,
);

export async function listPlans(
  db: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<Plan>> {
  const rows = await selectPlans(db, { userId, ...getPageValues(query, NEWEST_FIRST) });
  return buildPage(rows, query.limit, (plan) => [plan.grantedAt, plan.id]);
}

export async function getPlan(db: Database, userId: string, planId: string): Promise<Plan> {
  const [plan] = await selectPlan(db, { userId, planId, rowLimit: 1 });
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
  const steps = JSON.stringify([{ id: planStepId }]);
  const [plan] = await selectPlanWithSteps(db, { userId, steps, rowLimit: 1 });
  return plan ? planStepId : null;
}
