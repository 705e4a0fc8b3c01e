import type { Entitlement } from '~/services/billing/BillingService';
import { isHigherPlan } from '~/utils/billing/isHigherPlan';

import { recordStoreFailure } from './recordStoreFailure';
import { api, type PlanId, toApiError } from '../api';
import { selectAccount } from '../sessionSlice';
import { fetchAccount } from '../sessionThunks';
import type { AppThunk } from '../types';

/**
 * - `unconfirmed`: the store has the payment, but the request to the server failed.
 * - `rejected`: the server did not grant the receipt's plan.
 * - `inUse`: another account made the purchase.
 */
type SubmissionOutcome = 'active' | 'unconfirmed' | 'rejected' | 'inUse';

export type PurchaseOutcome = SubmissionOutcome | 'cancelled' | 'pending' | 'failed';

export type RestoreOutcome = SubmissionOutcome | 'cancelled' | 'notFound' | 'failed';

/** The response updates the stored account, whose plan must reach `minPlanId` to be `active`. */
const submitEntitlement =
  (entitlement: Entitlement, minPlanId: PlanId = 'builder'): AppThunk<Promise<SubmissionOutcome>> =>
  async (dispatch, _getState, { crashReporting }) => {
    const body = { receipt: entitlement.receipt };
    const { data: account, error } = await dispatch(
      api.endpoints.submitPurchase.initiate({ body }, { track: false })
    );
    if (account) {
      await entitlement.finishTransaction().catch(crashReporting.reportError);
      return isHigherPlan(minPlanId, account.plan.id) ? 'rejected' : 'active';
    }
    switch (toApiError(error).code) {
      case 'purchase_in_use':
        return 'inUse';
      case 'receipt_invalid':
        return 'rejected';
      default:
        return 'unconfirmed';
    }
  };

export const purchasePlan =
  (planId: PlanId): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, _getState, { billing, crashReporting }) => {
    try {
      const result = await billing.purchase(planId);
      return result.status === 'purchased'
        ? await dispatch(submitEntitlement(result.entitlement, planId))
        : result.status;
    } catch (error) {
      recordStoreFailure(crashReporting, 'purchase', error);
      return 'failed';
    }
  };

/**
 * Submits the store's entitlement unless the account already reflects it. The store is the durable
 * record of a payment, so the app persists no receipt. Resolves to null without an entitlement.
 */
export const syncEntitlement =
  (): AppThunk<Promise<SubmissionOutcome | null>> =>
  async (dispatch, getState, { billing, crashReporting }) => {
    const entitlement = await billing.currentEntitlement().catch(crashReporting.reportError);
    const account = selectAccount(getState());
    if (!entitlement || !account) {
      return null;
    }
    // Every purchase, renewal and upgrade has a new expiry time.
    if (account.planExpiresAt && Date.parse(account.planExpiresAt) === entitlement.expiresAtMs) {
      await entitlement.finishTransaction().catch(crashReporting.reportError);
      return 'active';
    }
    return dispatch(submitEntitlement(entitlement));
  };

export const restorePurchases =
  (): AppThunk<Promise<RestoreOutcome>> =>
  async (dispatch, _getState, { billing, crashReporting }) => {
    try {
      if ((await billing.restore()) === 'cancelled') {
        return 'cancelled';
      }
      const entitlement = await billing.currentEntitlement();
      if (entitlement) {
        return await dispatch(submitEntitlement(entitlement));
      }
      // The account can have a plan that was bought with another store account.
      const { plan } = await dispatch(fetchAccount());
      return plan.id === 'free' ? 'notFound' : 'active';
    } catch (error) {
      recordStoreFailure(crashReporting, 'restore', error);
      return 'failed';
    }
  };
