import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { issueSession } from '../../src/auth/sessions.service.js';
import { planIdSchema } from '../../src/billing/plans.schemas.js';
import { users } from '../../src/shared/database/tables/users.js';
import { idParamsSchema } from '../../src/shared/http/common.schemas.js';
import { profileUpdateSchema } from '../../src/users/users.schemas.js';
import {
  DEV_PASSWORD,
  getDevEmail,
  getPlanColumns,
  getUser,
  insertDevUser,
  setModelsUsed,
} from '../devUsers.js';
import { generatorSettingsSchema } from '../fakeGenerator.js';
import type { DevRoutePlugin } from './DevRoutePlugin.js';

const allowanceShape = { plan: planIdSchema, modelsUsed: z.int().min(0) };

const newUserSchema = z
  .object({
    ...profileUpdateSchema.shape,
    ...allowanceShape,
    isModerator: z.boolean(),
    hasProfile: z.boolean(),
    generator: generatorSettingsSchema,
  })
  .partial();

const userChangesSchema = z.object({ ...allowanceShape, planExpiresAt: z.coerce.date() }).partial();

export const devUsersRoutes: DevRoutePlugin = async (app, { context, generator }) => {
  app.post('/users', { schema: { body: newUserSchema } }, async ({ body }) => {
    const { hasProfile = true, modelsUsed, generator: generatorSettings, ...values } = body;
    const name = `user_${randomBytes(6).toString('hex')}`;
    const email = getDevEmail(values.handle ?? name);
    const defaultProfile = hasProfile && { handle: name, displayName: 'Sample User' };
    const user = await insertDevUser(context, email, { ...defaultProfile, ...values });
    if (modelsUsed) await setModelsUsed(context, user, modelsUsed);
    if (generatorSettings) generator.configureUser(user.id, generatorSettings);
    const { id, handle, displayName } = user;
    return {
      id,
      handle,
      displayName,
      email,
      password: DEV_PASSWORD,
      ...(await issueSession(context, user)),
    };
  });

  app.patch(
    '/users/:id',
    { schema: { params: idParamsSchema, body: userChangesSchema } },
    async ({ params, body }, reply) => {
      const { plan, planExpiresAt, modelsUsed } = body;
      const isUser = eq(users.id, params.id);
      if (plan) await context.database.update(users).set(getPlanColumns(plan)).where(isUser);
      if (planExpiresAt) await context.database.update(users).set({ planExpiresAt }).where(isUser);
      const user = await getUser(context, params.id);
      if (modelsUsed !== undefined) await setModelsUsed(context, user, modelsUsed);
      return reply.status(204).send();
    }
  );

  app.put(
    '/users/:id/generator',
    { schema: { params: idParamsSchema, body: generatorSettingsSchema } },
    async ({ params, body }, reply) => {
      generator.configureUser(params.id, body);
      return reply.status(204).send();
    }
  );
};
