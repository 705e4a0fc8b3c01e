import { z } from 'zod';

import { accountSchema } from '../accounts/accounts.schemas.js';
import { getAccount } from '../accounts/accounts.service.js';
import type { RoutePlugin } from '../context.js';
import { handleStoreNotification, submitPurchase } from './billing.service.js';
import { PLANS } from './plans.js';
import { planDefinitionSchema } from './plans.schemas.js';

/** A notification nests two signed objects, and each of the three has a certificate chain. */
const signedDataSchema = z.string().max(100_000);

export const billingRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/plans',
    {
      config: { access: 'account' },
      schema: {
        operationId: 'listPlans',
        tags: ['Billing'],
        summary: 'List the plans, lowest first',
        response: { 200: z.object({ items: z.array(planDefinitionSchema) }) },
      },
    },
    () => ({ items: Object.values(PLANS) })
  );

  app.post(
    '/billing/purchases',
    {
      config: { access: 'account', rateLimit: 'purchase' },
      schema: {
        operationId: 'submitPurchase',
        tags: ['Billing'],
        summary: 'Verify a new or restored purchase and update the plan',
        body: z.object({ receipt: signedDataSchema.describe('A StoreKit 2 signed transaction') }),
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const user = await submitPurchase(context, request.user.id, request.body.receipt);
      return getAccount(context, user);
    }
  );

  app.post(
    '/billing/app-store/notifications',
    {
      config: { access: 'public' },
      schema: { hide: true, body: z.object({ signedPayload: signedDataSchema }) },
    },
    async (request, reply) => {
      await handleStoreNotification(context, request.body.signedPayload);
      return reply.status(204).send();
    }
  );
};
