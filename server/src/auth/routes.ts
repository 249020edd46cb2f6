import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordSignInSchema,
  sessionSchema,
} from '@exerta/domain/schemas/auth';

import type { ServerContext } from '../context';
import { getSession } from './accessControl';
import { signInWithCode, signInWithPassword } from './signIn';
import { sendSignInCode } from './signInCodes';
import { revokeToken } from './tokens';
import { NO_CONTENT_RESPONSE, type App } from '../http/routes';

export function registerAuthRoutes(app: App, context: ServerContext): void {
  const { db, clock } = context;

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { body: codeRequestSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ body }, reply) => {
      await sendSignInCode(context, body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: { body: codeVerificationSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => signInWithCode(db, body, clock.now()),
  );

  app.post(
    '/auth/password',
    {
      config: { access: 'public' },
      schema: { body: passwordSignInSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => signInWithPassword(db, body, clock.now()),
  );

  app.delete(
    '/auth/token',
    { schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { user, tokenHash } = getSession(request);
      await revokeToken(db, user.id, tokenHash);
      return reply.status(204).send();
    },
  );
}
