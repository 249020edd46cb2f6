import { randomUUID } from 'node:crypto';

import { formatInstant } from '@exerta/domain/clock';
import type {
  Plan,
  PlanGrant,
  PlanInput,
  PlanStep,
  PlanStepInput,
} from '@exerta/domain/schemas/plan';
import { and, eq } from 'drizzle-orm';

import { planGrants, plans } from './tables';
import type { Database } from '../db/connection';
import { getOnlyRow } from '../db/rows';
import { createNotFoundError } from '../http/errors';

/** Creates the plan or replaces its content. Its grants stay. */
export async function savePlan(
  db: Database,
  planId: string,
  { title, steps }: PlanInput,
): Promise<{ plan: Plan; isNew: boolean }> {
  const [storedPlan] = await db.select().from(plans).where(eq(plans.id, planId));
  const plan = { id: planId, title, steps: assignStepIds(steps, storedPlan?.steps ?? []) };
  await db.insert(plans).values(plan).onConflictDoUpdate({ target: plans.id, set: plan });
  return { plan, isNew: !storedPlan };
}

/** Grants the plan once. Repeating it returns the stored grant with `isNew` false. */
export async function grantPlan(
  db: Database,
  planId: string,
  email: string,
  now: number,
): Promise<{ grant: PlanGrant; isNew: boolean }> {
  if ((await db.$count(plans, eq(plans.id, planId))) === 0) throw createNotFoundError('plan');
  const [grant] = await db
    .insert(planGrants)
    .values({ planId, email, grantedAt: formatInstant(now) })
    .onConflictDoNothing()
    .returning();
  if (grant) return { grant, isNew: true };

  const storedGrants = await db
    .select()
    .from(planGrants)
    .where(and(eq(planGrants.email, email), eq(planGrants.planId, planId)));
  return { grant: getOnlyRow(storedGrants), isNew: false };
}

/**
 * Workouts refer to steps by ID, so a step without `id` takes that of the first stored step that
 * has the same name and is not yet taken.
 */
function assignStepIds(steps: PlanStepInput[], storedSteps: PlanStep[]): PlanStep[] {
  const takenIds = new Set(steps.map((step) => step.id));
  return steps.map((step) => {
    const storedStep = storedSteps.find(({ id, name }) => name === step.name && !takenIds.has(id));
    const id = step.id ?? storedStep?.id ?? randomUUID();
    takenIds.add(id);
    return { ...step, id };
  });
}
