import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { users, type UserRow } from '../account/tables';
import type { ServerContext } from '../context';
import { authTokens } from './tables';
import { calculateSha256 } from './tokens';
import { prepareQuery } from '../db/preparedQuery';
import { createNotFoundError, createUnauthorizedError } from '../http/errors';
import type { App } from '../http/routes';

export type RequestUser = Pick<UserRow, 'id' | 'timeZone' | 'units'>;

interface RequestSession {
  tokenHash: string;
  user: RequestUser;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The default is `user`. */
    access?: 'public' | 'user' | 'admin';
  }

  interface FastifyRequest {
    session: RequestSession | null;
    /** The signed-in user. Reading it without one refuses the request with 401. */
    readonly user: RequestUser;
  }
}

const selectSession = prepareQuery('select_session', (db) =>
  db
    .select({
      tokenHash: authTokens.tokenHash,
      user: { id: users.id, timeZone: users.timeZone, units: users.units },
    })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(eq(authTokens.tokenHash, sql.placeholder('tokenHash'))),
);

export function registerAccessControl(app: App, { db, config }: ServerContext): void {
  app.decorateRequest('session', null);
  app.decorateRequest('user', {
    getter() {
      return getSession(this).user;
    },
  });

  app.addHook('onRequest', async (request) => {
    const tokenHash = hashBearerToken(request);
    if (tokenHash === null) return;
    const [session] = await selectSession(db, { tokenHash });
    request.session = session ?? null;
  });

  // Runs after the rate limiter, so refused requests count, and before the body is read.
  app.addHook('preParsing', async (request) => {
    const { access = 'user' } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    if (access === 'admin') assertAdmin(request, config.ADMIN_TOKEN);
    else if (!request.session) throw createUnauthorizedError();
  });
}

export function getSession({ session }: Pick<FastifyRequest, 'session'>): RequestSession {
  if (!session) throw createUnauthorizedError();
  return session;
}

// Comparing hashes keeps the comparison time independent of the token's content.
function assertAdmin(request: FastifyRequest, adminToken: string | undefined): void {
  if (adminToken === undefined) throw createNotFoundError('page');
  if (hashBearerToken(request) !== calculateSha256(adminToken)) throw createUnauthorizedError();
}

function hashBearerToken(request: FastifyRequest): string | null {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  return token === undefined ? null : calculateSha256(token);
}
