import { badgeSchema } from '@exerta/domain/schemas/badge';
import { createPageSchema } from '@exerta/domain/schemas/common';

import type { ServerContext } from '../context';
import { buildBadges, prepareBadgeStateQuery } from './queries';
import type { App } from '../http/routes';

export function registerBadgeRoutes(app: App, { db }: ServerContext): void {
  const getBadgeState = prepareBadgeStateQuery(db);

  app.get(
    '/badges',
    { schema: { response: { 200: createPageSchema(badgeSchema) } } },
    async ({ user }) => ({
      items: buildBadges(await getBadgeState(user.id), user.units),
      nextCursor: null,
    }),
  );
}
