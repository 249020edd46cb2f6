import { leaderboardQuerySchema, leaderboardSchema } from '@exerta/domain/schemas/leaderboard';

import type { ServerContext } from '../context';
import type { App } from '../http/routes';
import { getLocalDate } from '../timeZone';
import { getLeaderboard } from './queries';

export function registerLeaderboardRoutes(app: App, { db, clock }: ServerContext): void {
  app.get(
    '/leaderboard',
    { schema: { querystring: leaderboardQuerySchema, response: { 200: leaderboardSchema } } },
    ({ user, query }) =>
      getLeaderboard(db, user.id, getLocalDate(clock.now(), user.timeZone), query),
  );
}
