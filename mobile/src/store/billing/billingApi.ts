import type { Services } from '~/services/Services';
import type { StorePlan } from '~/services/billing/BillingService';

import { recordStoreFailure } from './recordStoreFailure';
import { api } from '../api';

export const { useGetStorePlansQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getStorePlans: build.query<StorePlan[], void>({
      async queryFn(_argument, { extra }) {
        const { billing, crashReporting } = extra as Services;
        try {
          return { data: await billing.getPlans() };
        } catch (error) {
          return { error: recordStoreFailure(crashReporting, 'getPlans', error) };
        }
      },
    }),
  }),
});
