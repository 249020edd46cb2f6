import type { PlanStep } from '@exerta/domain/schemas/plan';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const plans = pgTable('plans', {
  id: uuid().primaryKey(),
  title: text().notNull(),
  steps: jsonb().$type<PlanStep[]>().notNull(),
});

/** Who owns each plan. The key is an email address, because a buyer may sign up later. */
export const planGrants = pgTable(
  'plan_grants',
  {
    email: text().notNull(),
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    grantedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.planId] }), index().on(table.planId)],
);
