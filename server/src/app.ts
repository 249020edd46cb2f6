import { KILOBYTE } from '@exerta/domain/byteSize';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { fastify } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { registerAccountRoutes } from './account/routes';
import { registerAccountDeletionPage } from './accountDeletionPage';
import { registerAccessControl } from './auth/accessControl';
import { registerAuthRoutes } from './auth/routes';
import { registerBadgeRoutes } from './badges/routes';
import { registerChallengeRoutes } from './challenges/routes';
import type { ServerContext } from './context';
import { handleError } from './http/errorHandler';
import { ApiError, createNotFoundError } from './http/errors';
import { registerJsonParser } from './http/jsonParser';
import { registerOpenApi } from './http/openApi';
import type { App } from './http/routes';
import { compileSerializer } from './http/serialization';
import { registerSystemRoutes } from './http/systemRoutes';
import { compileValidator } from './http/validation';
import { registerInsightRoutes } from './insights/routes';
import { registerLeaderboardRoutes } from './leaderboard/routes';
import { registerMediaRoutes } from './media/routes';
import { registerModerationRoutes } from './moderation/routes';
import { registerNudgeRoutes } from './nudges/routes';
import { registerPeopleRoutes } from './people/routes';
import { registerPlanRoutes } from './plans/routes';
import { registerPostRoutes } from './posts/routes';
import { registerWorkoutRoutes } from './workouts/routes';

export async function createApp(context: ServerContext): Promise<App> {
  const { config, logger } = context;
  const app = fastify({
    loggerInstance: logger,
    // Trusts the nearest hop only; a client can forge earlier X-Forwarded-For entries.
    trustProxy: (_address, hopIndex) => config.TRUST_PROXY && hopIndex === 0,
    bodyLimit: 64 * KILOBYTE,
    frameworkErrors: handleError,
    // Serves a request that arrives on an open connection during shutdown.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  registerJsonParser(app);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('page');
  });

  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  // Only workouts are large enough to gain from compression; their routes turn it on.
  await app.register(compress, { global: false });
  await registerOpenApi(app);
  registerAccessControl(app, context);
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    keyGenerator: (request) => request.session?.user.id ?? request.ip,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError(429, 'rate_limited', `The limit is ${max} requests a minute. Try again soon.`),
  });

  registerSystemRoutes(app, context);
  registerAuthRoutes(app, context);
  registerAccountRoutes(app, context);
  await registerAccountDeletionPage(app);
  registerWorkoutRoutes(app, context);
  registerInsightRoutes(app, context);
  registerPlanRoutes(app, context);
  registerPostRoutes(app, context);
  await registerMediaRoutes(app, context);
  registerModerationRoutes(app, context);
  registerPeopleRoutes(app, context);
  registerNudgeRoutes(app, context);
  registerLeaderboardRoutes(app, context);
  registerChallengeRoutes(app, context);
  registerBadgeRoutes(app, context);
  return app;
}
