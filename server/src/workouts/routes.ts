import { MEGABYTE } from '@exerta/domain/byteSize';
import { createPageSchema, idParamsSchema } from '@exerta/domain/schemas/common';
import { sharedWorkoutDetailSchema } from '@exerta/domain/schemas/sharedWorkout';
import {
  recentActivitySchema,
  workoutDetailSchema,
  workoutListQuerySchema,
  workoutSchema,
  workoutUpdateSchema,
} from '@exerta/domain/schemas/workout';
import { workoutUploadSchema } from '@exerta/domain/schemas/workoutUpload';

import type { ServerContext } from '../context';
import { deleteWorkout, saveWorkout, updateWorkout } from './mutations';
import { findOwnWorkout, getOwnWorkout, getRecentActivity, listWorkouts } from './queries';
import { getTimeline } from './timelines';
import { NO_CONTENT_RESPONSE, type App } from '../http/routes';
import { getSharedWorkout } from '../posts/sharedWorkouts';
import { getLocalDate } from '../timeZone';
import { saveTombstone } from '../tombstones/queries';

export function registerWorkoutRoutes(app: App, { db, clock }: ServerContext): void {
  app.post(
    '/workouts',
    {
      bodyLimit: 16 * MEGABYTE,
      decompress: { requestEncodings: ['gzip', 'identity'] },
      schema: { body: workoutUploadSchema, response: { 200: workoutSchema, 201: workoutSchema } },
    },
    async ({ user, body }, reply) => {
      const { workout, isNew } = await saveWorkout(db, user.id, body, clock.now());
      return reply.status(isNew ? 201 : 200).send(workout);
    },
  );

  app.get(
    '/workouts',
    {
      schema: {
        querystring: workoutListQuerySchema,
        response: { 200: createPageSchema(workoutSchema) },
      },
    },
    ({ user, query }) => listWorkouts(db, user.id, query),
  );

  app.get('/workouts/recent', { schema: { response: { 200: recentActivitySchema } } }, ({ user }) =>
    getRecentActivity(db, user.id, getLocalDate(clock.now(), user.timeZone)),
  );

  app.get(
    '/workouts/:id',
    {
      compress: { encodings: ['gzip'] },
      schema: {
        params: idParamsSchema,
        response: { 200: workoutDetailSchema.or(sharedWorkoutDetailSchema) },
      },
    },
    async ({ user, params }) => {
      const workout = await findOwnWorkout(db, user.id, params.id);
      if (!workout) return getSharedWorkout(db, user.id, params.id);
      return { ...workout, ...(await getTimeline(db, workout.id)) };
    },
  );

  app.get(
    '/workouts/:id/summary',
    { schema: { params: idParamsSchema, response: { 200: workoutSchema } } },
    ({ user, params }) => getOwnWorkout(db, user.id, params.id),
  );

  app.patch(
    '/workouts/:id',
    {
      schema: {
        params: idParamsSchema,
        body: workoutUpdateSchema,
        response: { 200: workoutSchema },
      },
    },
    ({ user, params, body }) => updateWorkout(db, user.id, params.id, body),
  );

  app.delete(
    '/workouts/:id',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, params }, reply) => {
      await saveTombstone(db, user.id, params.id);
      await deleteWorkout(db, user.id, params.id, clock.now());
      return reply.status(204).send();
    },
  );
}
