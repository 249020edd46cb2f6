import { errorSchema } from '@exerta/domain/schemas/common';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { App } from './routes';

const SECURITY_BY_ACCESS = {
  public: [],
  user: [{ userToken: [] }],
  admin: [{ adminToken: [] }],
};

/** Describes the routes that are registered afterwards, with their access and error body. */
export async function registerOpenApi(app: App): Promise<void> {
  const bearerScheme = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Exerta API', version: '1' },
      components: { securitySchemes: { userToken: bearerScheme, adminToken: bearerScheme } },
    },
    transform: ({ schema = {}, ...input }) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...schema,
          security: SECURITY_BY_ACCESS[input.route.config?.access ?? 'user'],
          response: schema.response && { ...schema.response, default: errorSchema },
        },
      }),
  });
}
