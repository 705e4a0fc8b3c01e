import type { PlanId } from '~/store/api';

const PLAN_RANKS: Record<PlanId, number> = { free: 0, builder: 1, master: 2 };

export function isHigherPlan(planId: PlanId, otherPlanId: PlanId): boolean {
  return PLAN_RANKS[planId] > PLAN_RANKS[otherPlanId];
}
