import { and, eq, isNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { verifyAccessToken } from './accessTokens.js';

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

export async function findUserBySubject(
  { database }: Context,
  authSubject: string
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.authSubject, authSubject), isNull(users.deletedAt)));
  return user;
}

async function authenticateUser(context: Context, authorization = ''): Promise<UserRow> {
  const accessToken = /^Bearer (.+)$/i.exec(authorization)?.[1];
  if (!accessToken)
    throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  const authSubject = await verifyAccessToken(context, accessToken);
  const user = await findUserBySubject(context, authSubject);
  if (!user) throw new ApiError('unauthorized', 'The subject of the access token has no account');
  return user;
}

/** Requires a bearer token on every route whose `config.access` is not `public`. */
export function registerAuthentication(app: FastifyInstance, context: Context): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    const { access = 'profile' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    request.user = await authenticateUser(context, request.headers.authorization);
    if (access === 'profile' && request.user.handle === null) {
      throw new ApiError('profile_required', 'Call PUT /me/profile first');
    }
    if (access === 'moderator' && !request.user.isModerator) {
      throw new ApiError('forbidden', 'This route requires the moderator role');
    }
  });
}
