import { userSchema, userUpdateSchema } from '@exerta/domain/schemas/account';

import type { ServerContext } from '../context';
import { deleteAccount } from './deletion';
import { getUser, updateUser } from './queries';
import { NO_CONTENT_RESPONSE, type App } from '../http/routes';

export function registerAccountRoutes(app: App, { db, clock }: ServerContext): void {
  app.get('/me', { schema: { response: { 200: userSchema } } }, ({ user }) =>
    getUser(db, user.id, clock.now()),
  );

  app.patch(
    '/me',
    { schema: { body: userUpdateSchema, response: { 200: userSchema } } },
    async ({ user, body }) => {
      await updateUser(db, user.id, body, clock.now());
      return getUser(db, user.id, clock.now());
    },
  );

  app.delete('/me', { schema: { response: NO_CONTENT_RESPONSE } }, async ({ user }, reply) => {
    await deleteAccount(db, user.id);
    return reply.status(204).send();
  });
}
