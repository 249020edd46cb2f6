import { leaderboardQuerySchema, leaderboardSchema } from '@exerta/domain/schemas/leaderboard';

import type { ServerContext } from '../context';
import type { App } from '../http/routes';
import { getLocalDate } from '../timeZone';
import { prepareLeaderboard } from './queries';

export function registerLeaderboardRoutes(app: App, { db, clock }: ServerContext): void {
  const readers = {
    friends: prepareLeaderboard(db, 'friends'),
    global: prepareLeaderboard(db, 'global'),
  };

  app.get(
    '/leaderboard',
    { schema: { querystring: leaderboardQuerySchema, response: { 200: leaderboardSchema } } },
    ({ user, query }) =>
      readers[query.scope](user.id, getLocalDate(clock.now(), user.timeZone), query),
  );
}
