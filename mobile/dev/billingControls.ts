/** The part of the preview controls that steers the fake BillingService. */
export interface BillingControls {
  /** `unavailable` sells nothing, like Android. `unreachable` rejects every store request. */
  storeStatus: 'available' | 'unavailable' | 'unreachable';
  /** Changing it to `succeed` also approves a purchase that is pending. */
  purchaseOutcome: 'succeed' | 'cancel' | 'fail' | 'pending';
  /** The store account's subscription. A purchase sets it; null simulates its end. */
  storeSubscription: { id: string; planId: string; purchasedAtMs: number } | null;
}

export const DEFAULT_BILLING_CONTROLS: BillingControls = {
  storeStatus: 'available',
  purchaseOutcome: 'succeed',
  storeSubscription: null,
};
