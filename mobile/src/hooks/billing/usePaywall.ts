import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useUpgradeEffect } from '~/hooks/billing/useUpgradeEffect';
import { useAccount } from '~/hooks/useAccount';
import { useIsOnline } from '~/hooks/useIsOnline';
import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import type { StorePlan } from '~/services/billing/BillingService';
import { type ListPlansApiResponse, type PlanId, useListPlansQuery } from '~/store/api';
import { useGetStorePlansQuery } from '~/store/billing/billingApi';
import { type PurchaseOutcome, purchasePlan, syncEntitlement } from '~/store/billing/billingThunks';
import { useAppDispatch } from '~/store/hooks';

export type StoreStatus = 'loading' | 'available' | 'unavailable' | 'unreachable' | 'offline';

export interface Paywall {
  plansQuery: QueryState<ListPlansApiResponse>;
  storeStatus: StoreStatus;
  getPrice: (planId: PlanId) => string | null;
  refreshPrices: () => void;
  currentPlanId: PlanId;
  selectedPlanId: PlanId;
  selectPlan: (planId: PlanId) => void;
  isPurchasing: boolean;
  /** Of the last attempt. */
  outcome: PurchaseOutcome | null;
  /** After the `unconfirmed` outcome it resubmits the paid purchase instead of starting another. */
  startPurchase: () => Promise<void>;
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
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const currentPlanId = useAccount().plan.id;
  const plansQuery = useQueryState(useListPlansQuery());
  const pricesQuery = useQueryState(useGetStorePlansQuery());
  const [chosenPlanId, selectPlan] = useState<PlanId | null>(null);
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const selectedPlanId = chosenPlanId ?? (currentPlanId === 'free' ? 'builder' : 'master');

  // A user who has already paid must not be asked to pay again.
  useEffect(() => {
    void dispatch(syncEntitlement());
  }, [dispatch]);

  useUpgradeEffect(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  async function startPurchase(): Promise<void> {
    setIsPurchasing(true);
    if (outcome === 'unconfirmed') {
      setOutcome(await dispatch(syncEntitlement()));
    } else {
      setOutcome(null);
      setOutcome(await dispatch(purchasePlan(selectedPlanId)));
    }
    setIsPurchasing(false);
  }

  return {
    plansQuery,
    storeStatus: getStoreStatus(pricesQuery, isOnline),
    getPrice: (planId) => pricesQuery.data?.find(({ id }) => id === planId)?.price ?? null,
    refreshPrices: pricesQuery.refresh,
    currentPlanId,
    selectedPlanId,
    selectPlan,
    isPurchasing,
    outcome,
    startPurchase,
  };
}
