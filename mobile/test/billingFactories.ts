import type { Account, PlanId } from '~/store/api';

import { createAccount, createPlan } from './factories';
import { createFakeServices, type FakeServices } from './fakeServices';

const PAID_FEATURES = { quotaPeriod: 'month', hasAr: true, hasExport: true } as const;

const PLANS = {
  free: createPlan(),
  builder: createPlan({
    ...PAID_FEATURES,
    id: 'builder',
    modelLimit: 8,
    productId: 'builder.monthly',
  }),
  master: createPlan({
    ...PAID_FEATURES,
    id: 'master',
    modelLimit: 15,
    productId: 'master.monthly',
  }),
};

/** A value for the `storeSubscription` control. It expires at 2026-01-31T00:00:00.000Z. */
export const BUILDER_SUBSCRIPTION = {
  id: 'subscription-1',
  planId: 'builder',
  purchasedAtMs: Date.parse('2026-01-01T00:00:00.000Z'),
};

export function createPlanAccount(planId: PlanId, overrides?: Partial<Account>): Account {
  return createAccount({ plan: PLANS[planId], ...overrides });
}

/** Grants the plan that a fake receipt names. */
export function stubPurchaseRoute({ server }: FakeServices) {
  server.stubRoute('POST /billing/purchases', ({ body }) => {
    const account = createPlanAccount(
      (body as { receipt: string }).receipt.split(':')[1] as PlanId
    );
    server.stubRoute('GET /me', account);
    return account;
  });
}

export function createBillingServices(planId: PlanId = 'free', overrides?: Partial<Account>) {
  const services = createFakeServices({ account: createPlanAccount(planId, overrides) });
  services.server.stubRoute('GET /plans', { items: Object.values(PLANS) });
  stubPurchaseRoute(services);
  return services;
}
