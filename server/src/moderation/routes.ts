import { createPageSchema, idParamsSchema, pageQuerySchema } from '@exerta/domain/schemas/common';
import { contentReportSchema, newContentReportSchema } from '@exerta/domain/schemas/contentReport';

import { createReport, dismissReport, listReports } from './reports';
import type { ServerContext } from '../context';
import { NO_CONTENT_RESPONSE, type App } from '../http/routes';
import { deleteComment } from '../posts/comments';
import { deletePost } from '../posts/deletion';

const ADMIN_DELETIONS = {
  '/admin/reports/:id': dismissReport,
  '/admin/posts/:id': deletePost,
  '/admin/comments/:id': deleteComment,
};

export function registerModerationRoutes(app: App, context: ServerContext): void {
  const { db, clock } = context;

  app.post(
    '/reports',
    { schema: { body: newContentReportSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, body }, reply) => {
      await createReport(db, user.id, body, clock.now());
      return reply.status(204).send();
    },
  );

  app.get(
    '/admin/reports',
    {
      config: { access: 'admin' },
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(contentReportSchema) },
      },
    },
    ({ query }) => listReports(context, query),
  );

  for (const [url, deleteEntity] of Object.entries(ADMIN_DELETIONS)) {
    app.delete(
      url,
      {
        config: { access: 'admin' },
        schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
      },
      async ({ params }, reply) => {
        await deleteEntity(db, params.id);
        return reply.status(204).send();
      },
    );
  }
}
