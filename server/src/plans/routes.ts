import { createPageSchema, idParamsSchema, pageQuerySchema } from '@exerta/domain/schemas/common';
import {
  planGrantInputSchema,
  planGrantSchema,
  planInputSchema,
  planSchema,
} from '@exerta/domain/schemas/plan';

import type { ServerContext } from '../context';
import { grantPlan, savePlan } from './mutations';
import { getPlan, listPlans } from './queries';
import type { App } from '../http/routes';

export function registerPlanRoutes(app: App, { db, clock }: ServerContext): void {
  app.get(
    '/plans',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(planSchema) } } },
    ({ user, query }) => listPlans(db, user.id, query),
  );

  app.get(
    '/plans/:id',
    { schema: { params: idParamsSchema, response: { 200: planSchema } } },
    ({ user, params }) => getPlan(db, user.id, params.id),
  );

  app.put(
    '/admin/plans/:id',
    {
      config: { access: 'admin' },
      schema: {
        params: idParamsSchema,
        body: planInputSchema,
        response: { 200: planSchema, 201: planSchema },
      },
    },
    async ({ params, body }, reply) => {
      const { plan, isNew } = await savePlan(db, params.id, body);
      return reply.status(isNew ? 201 : 200).send(plan);
    },
  );

  app.post(
    '/admin/plans/:id/grants',
    {
      config: { access: 'admin' },
      schema: {
        params: idParamsSchema,
        body: planGrantInputSchema,
        response: { 200: planGrantSchema, 201: planGrantSchema },
      },
    },
    async ({ params, body }, reply) => {
      const { grant, isNew } = await grantPlan(db, params.id, body.email, clock.now());
      return reply.status(isNew ? 201 : 200).send(grant);
    },
  );
}
