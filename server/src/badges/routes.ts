import { badgeSchema } from '@exerta/domain/schemas/badge';
import { createPageSchema } from '@exerta/domain/schemas/common';

import type { ServerContext } from '../context';
import { buildBadges, getBadgeState } from './queries';
import type { App } from '../http/routes';

export function registerBadgeRoutes(app: App, { db }: ServerContext): void {
  app.get(
    '/badges',
    { schema: { response: { 200: createPageSchema(badgeSchema) } } },
    async ({ user }) => ({
      items: buildBadges(await getBadgeState(db, user.id), user.units),
      nextCursor: null,
    }),
  );
}
