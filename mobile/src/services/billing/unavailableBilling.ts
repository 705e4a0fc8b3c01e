import type { BillingServices } from './BillingService';

/** Sells nothing. A plan bought on another device still applies, because the account holds it. */
export const unavailableBilling: BillingServices = {
  billing: {
    getPlans: async () => [],
    async purchase(planId) {
      throw new Error(`planId ${planId} cannot be purchased on this platform`);
    },
    restore: async () => 'completed',
    manageUrl: () => null,
    currentEntitlement: async () => null,
  },
  entitlementEvents: { subscribe: () => () => {} },
};
