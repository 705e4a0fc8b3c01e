import type { UserRow } from '../shared/database/tables/users.js';
import type { PlanDefinition, PlanId } from './plans.schemas.js';

export const PLANS: Record<PlanId, PlanDefinition> = {
  free: {
    id: 'free',
    modelLimit: 3,
    quotaPeriod: 'lifetime',
    minPhotoCount: 2,
    maxPhotoCount: 2,
    meshQuality: 'standard',
    hasAr: false,
    hasExport: false,
    hasPriority: false,
    badge: 'none',
    productId: null,
  },
  builder: {
    id: 'builder',
    modelLimit: 8,
    quotaPeriod: 'month',
    minPhotoCount: 2,
    maxPhotoCount: 3,
    meshQuality: 'high',
    hasAr: true,
    hasExport: true,
    hasPriority: false,
    badge: 'none',
    productId: 'com.brickorbit.app.builder.monthly',
  },
  master: {
    id: 'master',
    modelLimit: 15,
    quotaPeriod: 'month',
    minPhotoCount: 2,
    maxPhotoCount: 4,
    meshQuality: 'max',
    hasAr: true,
    hasExport: true,
    hasPriority: true,
    badge: 'master',
    productId: 'com.brickorbit.app.master.monthly',
  },
};

/** Returns the user's purchased plan until it expires, and the free plan from then on. */
export function getActivePlan(
  user: Pick<UserRow, 'plan' | 'planExpiresAt'>,
  currentTime: Date
): PlanDefinition {
  const isActive = user.planExpiresAt !== null && user.planExpiresAt > currentTime;
  return isActive ? PLANS[user.plan] : PLANS.free;
}
