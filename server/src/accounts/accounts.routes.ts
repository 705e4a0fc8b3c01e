import type { RoutePlugin } from '../context.js';
import { noContentSchema } from '../shared/http/common.schemas.js';
import { deleteAccount } from './accountDeletion.service.js';
import { accountSchema } from './accounts.schemas.js';
import { getAccount } from './accounts.service.js';

export const accountsRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        operationId: 'getAccount',
        tags: ['Accounts'],
        summary: 'Get the signed-in account with its plan, quota and profile',
        response: { 200: accountSchema },
      },
    },
    (request) => getAccount(context, request.user)
  );

  app.delete(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        operationId: 'deleteAccount',
        tags: ['Accounts'],
        summary: 'Delete the account and sign out every device',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(context, request.user);
      return reply.status(204).send();
    }
  );
};
