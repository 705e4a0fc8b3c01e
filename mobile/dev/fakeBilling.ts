import { randomUUID } from 'expo-crypto';

import type {
  BillingService,
  BillingServices,
  Entitlement,
  StorePlan,
} from '~/services/billing/BillingService';

import type { BillingControls } from './billingControls';
import {
  getPreviewControls,
  setPreviewControls,
  subscribeToPreviewControls,
} from './previewControls';

type Subscription = NonNullable<BillingControls['storeSubscription']>;

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

const STORE_PLANS: StorePlan[] = [
  { id: 'free', price: null },
  { id: 'builder', price: '$4.99' },
  { id: 'master', price: '$9.99' },
];

/** The receipt's format and period are those of server/dev/fakeReceiptVerifier.ts. */
function toEntitlement({ id, planId, purchasedAtMs }: Subscription): Entitlement {
  return {
    receipt: `fake:${planId}:${id}:${purchasedAtMs}`,
    expiresAtMs: purchasedAtMs + SUBSCRIPTION_PERIOD_MS,
    finishTransaction: async () => {},
  };
}

function saveSubscription(planId: string): Subscription {
  // An upgrade keeps the subscription's id.
  const id = getPreviewControls().storeSubscription?.id ?? randomUUID();
  const storeSubscription = { id, planId, purchasedAtMs: Date.now() };
  setPreviewControls({ storeSubscription });
  return storeSubscription;
}

function assertStoreReachable(): void {
  const { isOnline, storeStatus } = getPreviewControls();
  if (!isOnline || storeStatus === 'unreachable') {
    throw new Error(
      `The fake store is unreachable: isOnline=${isOnline}, storeStatus=${storeStatus}`
    );
  }
}

const isStoreUnavailable = (): boolean => getPreviewControls().storeStatus === 'unavailable';

/** `manageUrl` is the support page of the server at `apiUrl`. */
export function createFakeBilling(apiUrl: string): BillingServices {
  let pendingPlanId: string | null = null;

  const billing: BillingService = {
    async getPlans() {
      if (isStoreUnavailable()) {
        return [];
      }
      assertStoreReachable();
      return STORE_PLANS;
    },

    async purchase(planId) {
      assertStoreReachable();
      const { purchaseOutcome } = getPreviewControls();
      pendingPlanId = purchaseOutcome === 'pending' ? planId : null;
      switch (purchaseOutcome) {
        case 'succeed':
          return { status: 'purchased', entitlement: toEntitlement(saveSubscription(planId)) };
        case 'cancel':
          return { status: 'cancelled' };
        case 'pending':
          return { status: 'pending' };
        case 'fail':
          throw new Error('The purchaseOutcome control is "fail"');
      }
    },

    async restore() {
      assertStoreReachable();
      return 'completed';
    },

    manageUrl: () => (isStoreUnavailable() ? null : `${apiUrl}/support`),

    async currentEntitlement() {
      const { storeSubscription } = getPreviewControls();
      return storeSubscription && toEntitlement(storeSubscription);
    },
  };

  return {
    billing,
    entitlementEvents: {
      subscribe: (listener) =>
        subscribeToPreviewControls(({ purchaseOutcome }) => {
          const planId = pendingPlanId;
          if (planId !== null && purchaseOutcome === 'succeed') {
            pendingPlanId = null;
            saveSubscription(planId);
            listener();
          }
        }),
    },
  };
}
