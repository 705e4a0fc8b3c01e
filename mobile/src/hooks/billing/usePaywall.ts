import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type Purchase, usePurchase } from '~/hooks/billing/usePurchase';
import { useUpgradeEffect } from '~/hooks/billing/useUpgradeEffect';
import { useAccount } from '~/hooks/useAccount';
import { useIsOnline } from '~/hooks/useIsOnline';
import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import type { StorePlan } from '~/services/billing/BillingService';
import { type ListPlansApiResponse, type PlanId, useListPlansQuery } from '~/store/api';
import { useGetStorePlansQuery } from '~/store/billing/billingApi';

export type StoreStatus = 'loading' | 'available' | 'unavailable' | 'unreachable' | 'offline';

export interface Paywall extends Purchase {
  plansQuery: QueryState<ListPlansApiResponse>;
  storeStatus: StoreStatus;
  getPrice: (planId: PlanId) => string | null;
  refreshPrices: () => void;
  currentPlanId: PlanId;
  selectedPlanId: PlanId;
  selectPlan: (planId: PlanId) => void;
}

function getStoreStatus({ data, error }: QueryState<StorePlan[]>, isOnline: boolean): StoreStatus {
  if (data?.every(({ price }) => price === null)) {
    return 'unavailable';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (data) {
    return 'available';
  }
  return error ? 'unreachable' : 'loading';
}

/** Closes the screen once the account has a higher plan, also after a restore or an approval. */
export function usePaywall(): Paywall {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const currentPlanId = useAccount().plan.id;
  const plansQuery = useQueryState(useListPlansQuery());
  const pricesQuery = useQueryState(useGetStorePlansQuery());
  const [chosenPlanId, selectPlan] = useState<PlanId | null>(null);
  const selectedPlanId = chosenPlanId ?? (currentPlanId === 'free' ? 'builder' : 'master');
  const purchase = usePurchase();

  useUpgradeEffect(() => navigation.goBack());

  return {
    ...purchase,
    plansQuery,
    storeStatus: getStoreStatus(pricesQuery, isOnline),
    getPrice: (planId) => pricesQuery.data?.find(({ id }) => id === planId)?.price ?? null,
    refreshPrices: pricesQuery.refresh,
    currentPlanId,
    selectedPlanId,
    selectPlan,
  };
}
