import { useEffect, useState } from 'react';

import type { PlanId } from '~/store/api';
import { type PurchaseOutcome, purchasePlan, syncEntitlement } from '~/store/billing/billingThunks';
import { useAppDispatch } from '~/store/hooks';

export interface Purchase {
  /** No payment may start while `checking` for a subscription that the store already has. */
  purchaseStatus: 'checking' | 'idle' | 'running';
  /** Of the last attempt, or before one, of the store's existing subscription. */
  outcome: PurchaseOutcome | null;
  startPurchase: (planId: PlanId) => Promise<void>;
  /** Resubmits a paid purchase after the `unconfirmed` outcome. */
  activatePlan: () => Promise<void>;
}

type PurchaseState = Pick<Purchase, 'purchaseStatus' | 'outcome'>;

export function usePurchase(): Purchase {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<PurchaseState>({ purchaseStatus: 'checking', outcome: null });

  useEffect(() => {
    void dispatch(syncEntitlement()).then((outcome) =>
      setState({ purchaseStatus: 'idle', outcome })
    );
  }, [dispatch]);

  async function startPurchase(planId: PlanId): Promise<void> {
    setState({ purchaseStatus: 'running', outcome: null });
    const outcome = await dispatch(purchasePlan(planId));
    setState({ purchaseStatus: 'idle', outcome });
  }

  async function activatePlan(): Promise<void> {
    setState({ purchaseStatus: 'running', outcome: 'unconfirmed' });
    const outcome = await dispatch(syncEntitlement());
    // The store can list a new purchase late, which must not lead back to Subscribe.
    setState({ purchaseStatus: 'idle', outcome: outcome ?? 'unconfirmed' });
  }

  return { ...state, startPurchase, activatePlan };
}
