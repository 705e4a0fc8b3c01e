import type { Account, ListPlansApiResponse, PlanDefinition } from '~/store/api';

import type { BillingService, BillingServices, Entitlement } from './BillingService';
import type {
  AppStoreModule,
  AppStoreTransaction,
} from '../../../modules/app-store/AppStore.types';
import type { ApiClient } from '../api/ApiClient';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function createAppStoreBilling(appStore: AppStoreModule, api: ApiClient): BillingServices {
  async function fetchPlans(): Promise<PlanDefinition[]> {
    const { items } = (await api.sendRequest({ url: '/plans' })) as ListPlansApiResponse;
    return items;
  }

  function toEntitlement({ jws, expiresAtMs }: AppStoreTransaction): Entitlement {
    return {
      receipt: jws,
      expiresAtMs,
      // Includes the earlier renewals that this transaction supersedes.
      finishTransaction: () => appStore.finishTransactions(expiresAtMs),
    };
  }

  const billing: BillingService = {
    async getPlans() {
      const plans = await fetchPlans();
      const products = await appStore.getProducts(plans.flatMap((plan) => plan.productId ?? []));
      return plans.map(({ id, productId }) => ({
        id,
        price: products.find((product) => product.id === productId)?.displayPrice ?? null,
      }));
    },

    async purchase(planId) {
      // These requests also prevent a payment while the server or the session is unusable.
      const [account, plans] = await Promise.all([
        api.sendRequest({ url: '/me' }) as Promise<Account>,
        fetchPlans(),
      ]);
      const productId = plans.find((plan) => plan.id === planId)?.productId;
      if (!productId) {
        throw new Error(`planId ${planId} has no App Store product`);
      }
      // StoreKit can answer a purchase with an expired transaction that was never finished.
      await appStore.finishTransactions(Date.now());
      const result = await appStore.purchaseProduct(productId, account.id);
      return result.status === 'purchased'
        ? { status: 'purchased', entitlement: toEntitlement(result.transaction) }
        : result;
    },

    restore: async () => ((await appStore.syncTransactions()) ? 'completed' : 'cancelled'),

    manageUrl: () => SUBSCRIPTIONS_URL,

    async currentEntitlement() {
      const transactions = await appStore.getCurrentEntitlements();
      const [latest] = transactions.sort((first, second) => second.expiresAtMs - first.expiresAtMs);
      return latest ? toEntitlement(latest) : null;
    },
  };

  return {
    billing,
    entitlementEvents: {
      subscribe(listener) {
        const subscription = appStore.addListener('onTransactionUpdate', listener);
        return () => subscription.remove();
      },
    },
  };
}
