import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { errors, type Provider } from 'oidc-provider';

import type { Context } from '../../context.js';
import { createLogin, verifyCredentials } from '../logins.service.js';
import { getSignInPath } from '../oidc/oidcClient.js';
import { createFieldError, createFormErrorHandler } from './formErrors.js';
import { accountFormSchema, signInFormSchema } from './forms.schemas.js';
import { resetRequestPageRoutes } from './passwordResetPages.routes.js';

/** Records the login and redirects to the provider, which then redirects to the app. */
async function finishInteraction(
  provider: Provider,
  reply: FastifyReply,
  authSubject: string
): Promise<FastifyReply> {
  const resumeUrl = await provider.interactionResult(reply.request.raw, reply.raw, {
    login: { accountId: authSubject, remember: false },
  });
  return reply.redirect(resumeUrl, 303);
}

/** Registered under an interaction's path, to which the provider scopes its SameSite cookie. */
export const signInPageRoutes: FastifyPluginAsyncZod<{
  context: Context;
  provider: Provider;
}> = async (app, { context, provider }) => {
  app.addHook('onRequest', async (request, reply) => {
    try {
      const { uid } = await provider.interactionDetails(request.raw, reply.raw);
      reply.locals = { signInPath: getSignInPath(uid) };
    } catch (error) {
      if (!(error instanceof errors.SessionNotFound)) throw error;
      return reply.status(400).view('auth/signInExpired');
    }
  });

  app.get('/', (_request, reply) => reply.viewAsync('auth/signIn'));

  app.post(
    '/',
    {
      config: { rateLimit: 'signInByAddress' },
      schema: { body: signInFormSchema },
      errorHandler: createFormErrorHandler('auth/signIn'),
    },
    async ({ body }, reply) => {
      const authSubject = await verifyCredentials(context, body);
      if (!authSubject) throw createFieldError('password', 'That email and password do not match.');
      return finishInteraction(provider, reply, authSubject);
    }
  );

  app.get('/create-account', (_request, reply) => reply.viewAsync('auth/createAccount'));

  app.post(
    '/create-account',
    {
      config: { rateLimit: 'accountCreation' },
      schema: { body: accountFormSchema },
      errorHandler: createFormErrorHandler('auth/createAccount'),
    },
    async ({ body }, reply) => {
      const user = await createLogin(context, body);
      // A form that is submitted twice signs in to the account that the first request created.
      const authSubject = user?.authSubject ?? (await verifyCredentials(context, body));
      if (!authSubject)
        throw createFieldError('email', 'This email already has an account. Sign in instead.');
      return finishInteraction(provider, reply, authSubject);
    }
  );

  await app.register(resetRequestPageRoutes, { context });
};
