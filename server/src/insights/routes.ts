import { createPageSchema, pageQuerySchema } from '@exerta/domain/schemas/common';
import {
  insightDetailSchema,
  insightParamsSchema,
  insightSchema,
} from '@exerta/domain/schemas/insight';

import type { ServerContext } from '../context';
import { getInsight, listInsights, markInsightRead } from './queries';
import { NO_CONTENT_RESPONSE, type App } from '../http/routes';

export function registerInsightRoutes(app: App, { db }: ServerContext): void {
  app.get(
    '/insights',
    {
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(insightSchema) } },
    },
    ({ user, query }) => listInsights(db, user, query),
  );

  app.get(
    '/insights/:weekStart',
    { schema: { params: insightParamsSchema, response: { 200: insightDetailSchema } } },
    ({ user, params }) => getInsight(db, user, params.weekStart),
  );

  app.put(
    '/insights/:weekStart/read',
    { schema: { params: insightParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, params }, reply) => {
      await markInsightRead(db, user.id, params.weekStart);
      return reply.status(204).send();
    },
  );
}
