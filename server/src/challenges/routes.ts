import {
  challengeCreateSchema,
  challengeEntrySchema,
  challengeListQuerySchema,
  challengeSchema,
  participantSchema,
} from '@exerta/domain/schemas/challenge';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@exerta/domain/schemas/common';

import type { ServerContext } from '../context';
import { joinChallenge, leaveChallenge } from './entries';
import { createChallenge, deleteChallenge } from './mutations';
import { listParticipants } from './participants';
import { getChallenge, listChallenges } from './queries';
import { NO_CONTENT_RESPONSE, type App } from '../http/routes';
import { saveTombstone } from '../tombstones/queries';

export function registerChallengeRoutes(app: App, { db, clock }: ServerContext): void {
  app.get(
    '/challenges',
    {
      schema: {
        querystring: challengeListQuerySchema,
        response: { 200: createPageSchema(challengeSchema) },
      },
    },
    ({ user, query }) => listChallenges(db, user, query, clock.now()),
  );

  app.post(
    '/challenges',
    {
      schema: {
        body: challengeCreateSchema,
        response: { 200: challengeSchema, 201: challengeSchema },
      },
    },
    async ({ user, body }, reply) => {
      const { challenge, isNew } = await createChallenge(db, user.id, body, clock.now());
      return reply.status(isNew ? 201 : 200).send(challenge);
    },
  );

  app.get(
    '/challenges/:id',
    { schema: { params: idParamsSchema, response: { 200: challengeSchema } } },
    ({ user, params }) => getChallenge(db, user, params.id),
  );

  app.delete(
    '/challenges/:id',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, params }, reply) => {
      await saveTombstone(db, user.id, params.id);
      await deleteChallenge(db, user.id, params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/challenges/:id/entries',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(participantSchema) },
      },
    },
    async ({ user, params, query }) => {
      const challenge = await getChallenge(db, user, params.id);
      return listParticipants(db, user.id, challenge.id, query);
    },
  );

  app.post(
    '/challenges/:id/entries',
    {
      schema: {
        params: idParamsSchema,
        response: { 200: challengeEntrySchema, 201: challengeEntrySchema },
      },
    },
    async ({ user, params }, reply) => {
      const { entry, isNew } = await joinChallenge(db, user.id, params.id, clock.now());
      return reply.status(isNew ? 201 : 200).send(entry);
    },
  );

  app.delete(
    '/challenges/:id/entries',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, params }, reply) => {
      await leaveChallenge(db, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
