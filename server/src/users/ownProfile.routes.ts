import { z } from 'zod';

import { accountSchema } from '../accounts/accounts.schemas.js';
import { getAccount } from '../accounts/accounts.service.js';
import type { RoutePlugin } from '../context.js';
import { binaryBodySchema } from '../shared/http/common.schemas.js';
import { saveAvatar, setAvatarKey } from './avatars.service.js';
import { checkHandle, saveProfile } from './ownProfile.service.js';
import { handleAvailabilitySchema, profileUpdateSchema } from './users.schemas.js';

const MAX_AVATAR_BYTES = 5 * 1024 * 1024;

/** These routes serve Profile setup, so they accept a user who has no profile yet. */
export const ownProfileRoutes: RoutePlugin = async (app, { context }) => {
  app.put(
    '/me/profile',
    {
      config: { access: 'account' },
      schema: {
        operationId: 'saveProfile',
        tags: ['Users'],
        summary: "Create or update the user's profile",
        body: profileUpdateSchema,
        response: { 200: accountSchema },
      },
    },
    async ({ user, body }) => getAccount(context, await saveProfile(context, user, body))
  );

  app.put(
    '/me/avatar',
    {
      config: { access: 'account', rateLimit: 'upload' },
      bodyLimit: MAX_AVATAR_BYTES,
      schema: {
        operationId: 'uploadAvatar',
        tags: ['Users'],
        summary: "Replace the user's avatar with a JPEG",
        consumes: ['application/octet-stream'],
        body: binaryBodySchema,
        response: { 200: accountSchema },
      },
    },
    async ({ user, body }) => getAccount(context, await saveAvatar(context, user.id, body))
  );

  app.delete(
    '/me/avatar',
    {
      config: { access: 'account' },
      schema: {
        operationId: 'deleteAvatar',
        tags: ['Users'],
        summary: "Remove the user's avatar",
        response: { 200: accountSchema },
      },
    },
    async ({ user }) => getAccount(context, await setAvatarKey(context, user.id, null))
  );

  app.get(
    '/handles/availability',
    {
      config: { access: 'account' },
      schema: {
        operationId: 'checkHandle',
        tags: ['Users'],
        summary: 'Normalize a typed handle and report whether the user can take it',
        querystring: z.object({ handle: z.string() }),
        response: { 200: handleAvailabilitySchema },
      },
    },
    ({ user, query }) => checkHandle(context, user, query.handle)
  );
};
