import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccount } from '~/hooks/useAccount';
import type { PlanId } from '~/store/api';
import { isHigherPlan } from '~/utils/billing/isHigherPlan';

/** Calls `onUpgrade` when the account moves to a higher plan, whatever caused it. */
export function useUpgradeEffect(onUpgrade: (planId: PlanId) => void): void {
  const planId = useAccount().plan.id;
  const previousPlanIdRef = useRef(planId);
  const handleUpgrade = useEffectEvent(onUpgrade);

  useEffect(() => {
    if (isHigherPlan(planId, previousPlanIdRef.current)) {
      handleUpgrade(planId);
    }
    previousPlanIdRef.current = planId;
  }, [planId]);
}
