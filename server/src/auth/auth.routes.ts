import type { RoutePlugin } from '../context.js';
import { noContentSchema } from '../shared/http/common.schemas.js';
import {
  authorizationGrantSchema,
  refreshTokenBodySchema,
  sessionTokensSchema,
} from './auth.schemas.js';
import { redeemAuthorizationCode } from './oidc/redeemAuthorizationCode.js';
import { issueSession, refreshSession, revokeSession } from './sessions.service.js';

export const authRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/auth/session',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'createSession',
        tags: ['Auth'],
        summary: 'Exchange an authorization code for a session',
        body: authorizationGrantSchema,
        response: { 200: sessionTokensSchema },
      },
    },
    async (request) => {
      const authSubject = await redeemAuthorizationCode(context, request, request.body);
      return issueSession(context, { authSubject });
    }
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'refreshSession',
        tags: ['Auth'],
        summary: 'Rotate the refresh token and issue an access token',
        body: refreshTokenBodySchema,
        response: { 200: sessionTokensSchema },
      },
    },
    (request) => refreshSession(context, request.body.refreshToken)
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'deleteSession',
        tags: ['Auth'],
        summary: 'End the session of one device',
        body: refreshTokenBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await revokeSession(context, request.body.refreshToken);
      return reply.status(204).send();
    }
  );
};
