import { and, eq, isNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { createAccessTokenVerifier } from './accessTokens.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The default, `profile`, is a user who has completed Profile setup. */
    access?: 'public' | 'account' | 'profile' | 'moderator';
  }

  interface FastifyRequest {
    /** The signed-in user. Not set on public routes. */
    user: UserRow;
  }
}

const queryActiveUser = defineQuery(
  (database, { authSubject }: Placeholders<{ authSubject: string }>) =>
    database
      .select()
      .from(users)
      .where(and(eq(users.authSubject, authSubject), isNull(users.deletedAt)))
);

/** Returns undefined when `authSubject` is unknown or its account is deleted. */
export async function findActiveUser(
  { database }: Context,
  authSubject: string
): Promise<UserRow | undefined> {
  return (await queryActiveUser(database, { authSubject })).at(0);
}

function parseBearerToken(authorization = ''): string {
  const accessToken = /^Bearer (.+)$/i.exec(authorization)?.[1];
  if (!accessToken)
    throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return accessToken;
}

/** Requires a bearer token on every route whose `config.access` is not `public`. */
export function registerAuthentication(app: FastifyInstance, context: Context): void {
  const verifyAccessToken = createAccessTokenVerifier(context);

  app.decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    const { access = 'profile' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const accessToken = parseBearerToken(request.headers.authorization);
    const user = await findActiveUser(context, verifyAccessToken(accessToken));
    if (!user) throw new ApiError('unauthorized', 'The subject of the access token has no account');
    request.user = user;
    if (access === 'profile' && request.user.handle === null) {
      throw new ApiError('profile_required', 'Call PUT /me/profile first');
    }
    if (access === 'moderator' && !request.user.isModerator) {
      throw new ApiError('forbidden', 'This route requires the moderator role');
    }
  });
}
