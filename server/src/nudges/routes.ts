import { nudgeCreateSchema, nudgeSchema, todayNudgesSchema } from '@exerta/domain/schemas/nudge';

import type { ServerContext } from '../context';
import type { App } from '../http/routes';
import { getLocalDate } from '../timeZone';
import { listSentNudges, sendNudge } from './queries';

export function registerNudgeRoutes(app: App, { db, clock }: ServerContext): void {
  app.post(
    '/nudges',
    { schema: { body: nudgeCreateSchema, response: { 200: nudgeSchema, 201: nudgeSchema } } },
    async ({ user, body }, reply) => {
      const { nudge, isNew } = await sendNudge(db, user, body, clock.now());
      return reply.status(isNew ? 201 : 200).send(nudge);
    },
  );

  app.get(
    '/nudges/today',
    { schema: { response: { 200: todayNudgesSchema } } },
    async ({ user }) => ({
      nudges: await listSentNudges(db, user.id, getLocalDate(clock.now(), user.timeZone)),
    }),
  );
}
