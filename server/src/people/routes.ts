import { createPageSchema, idParamsSchema, pageQuerySchema } from '@exerta/domain/schemas/common';
import {
  blockSchema,
  followListQuerySchema,
  followSchema,
  peopleSearchQuerySchema,
  personProfileSchema,
  personSchema,
} from '@exerta/domain/schemas/people';
import { publicUserSchema } from '@exerta/domain/schemas/publicUser';

import type { ServerContext } from '../context';
import { blockPerson, listBlockedPeople, unblockPerson } from './blocks';
import { followPerson, listFollows, unfollowPerson } from './follows';
import { getPersonProfile } from './queries';
import { searchPeople } from './search';
import { NO_CONTENT_RESPONSE, type App } from '../http/routes';

const PERSON_PAGE_RESPONSE = { 200: createPageSchema(personSchema) };

export function registerPeopleRoutes(app: App, { db, clock }: ServerContext): void {
  app.get(
    '/users',
    { schema: { querystring: peopleSearchQuerySchema, response: PERSON_PAGE_RESPONSE } },
    ({ user, query }) => searchPeople(db, user.id, query),
  );

  app.get(
    '/users/:id',
    { schema: { params: idParamsSchema, response: { 200: personProfileSchema } } },
    ({ user, params }) => getPersonProfile(db, user.id, params.id),
  );

  app.get(
    '/follows',
    { schema: { querystring: followListQuerySchema, response: PERSON_PAGE_RESPONSE } },
    ({ user, query }) => listFollows(db, user.id, query),
  );

  app.post(
    '/follows',
    { schema: { body: followSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, body }, reply) => {
      await followPerson(db, user.id, body.followeeId, clock.now());
      return reply.status(204).send();
    },
  );

  app.delete(
    '/follows/:followeeId',
    { schema: { params: followSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, params }, reply) => {
      await unfollowPerson(db, user.id, params.followeeId);
      return reply.status(204).send();
    },
  );

  app.get(
    '/blocks',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(publicUserSchema) },
      },
    },
    ({ user, query }) => listBlockedPeople(db, user.id, query),
  );

  app.post(
    '/blocks',
    { schema: { body: blockSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, body }, reply) => {
      await blockPerson(db, user.id, body.blockedId, clock.now());
      return reply.status(204).send();
    },
  );

  app.delete(
    '/blocks/:blockedId',
    { schema: { params: blockSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, params }, reply) => {
      await unblockPerson(db, user.id, params.blockedId);
      return reply.status(204).send();
    },
  );
}
