import { z } from 'zod';

import type { RoutePlugin } from '../../context.js';
import {
  findResetEmail,
  requestPasswordReset,
  RESET_LIFETIME_MINUTES,
  resetPassword,
} from '../passwordReset.service.js';
import { createFormErrorHandler } from './formErrors.js';
import { newPasswordFormSchema, resetRequestFormSchema } from './forms.schemas.js';

const resetParamsSchema = z.object({ resetToken: z.string() });

export const resetRequestPageRoutes: RoutePlugin = async (app, { context }) => {
  app.get('/forgot-password', (_request, reply) => reply.viewAsync('auth/forgotPassword'));

  app.post(
    '/forgot-password',
    {
      config: { rateLimit: 'passwordResetByAddress' },
      schema: { body: resetRequestFormSchema },
      errorHandler: createFormErrorHandler('auth/forgotPassword'),
    },
    async ({ body: { email } }, reply) => {
      await requestPasswordReset(context, email);
      return reply.viewAsync('auth/resetRequested', {
        email,
        lifetimeMinutes: RESET_LIFETIME_MINUTES,
      });
    }
  );
};

export const newPasswordPageRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/reset-password/:resetToken',
    { schema: { params: resetParamsSchema } },
    async ({ params }, reply) => {
      const email = await findResetEmail(context, params.resetToken);
      if (!email) return reply.status(410).viewAsync('auth/resetExpired');
      return reply.viewAsync('auth/newPassword', { email });
    }
  );

  app.post(
    '/reset-password/:resetToken',
    {
      config: { rateLimit: 'passwordResetByAddress' },
      schema: { params: resetParamsSchema, body: newPasswordFormSchema },
      errorHandler: createFormErrorHandler('auth/newPassword'),
    },
    async ({ params, body }, reply) => {
      const isReset = await resetPassword(context, params.resetToken, body.password);
      if (!isReset) return reply.status(410).viewAsync('auth/resetExpired');
      return reply.viewAsync('auth/passwordChanged');
    }
  );
};
