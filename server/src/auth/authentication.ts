import { and, eq, isNull, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { importVerificationKey, verifyAccessToken } from './accessTokens.js';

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

/** Returns a prepared query for the undeleted user with an `authSubject`. Every request runs it. */
export function prepareUserLookup({
  database,
}: Context): (authSubject: string) => Promise<UserRow | undefined> {
  const query = database
    .select()
    .from(users)
    .where(and(eq(users.authSubject, sql.placeholder('authSubject')), isNull(users.deletedAt)))
    .prepare('find_user_by_subject');
  return async (authSubject) => (await query.execute({ authSubject })).at(0);
}

function parseBearerToken(authorization = ''): string {
  const accessToken = /^Bearer (.+)$/i.exec(authorization)?.[1];
  if (!accessToken)
    throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return accessToken;
}

/** Requires a bearer token on every route whose `config.access` is not `public`. */
export async function registerAuthentication(
  app: FastifyInstance,
  context: Context
): Promise<void> {
  const verificationKey = await importVerificationKey(context);
  const findUser = prepareUserLookup(context);

  app.decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    const { access = 'profile' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const accessToken = parseBearerToken(request.headers.authorization);
    const user = await findUser(await verifyAccessToken(context, accessToken, verificationKey));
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
