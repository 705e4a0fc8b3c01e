import type { PlanId } from '~/store/api';

export interface StorePlan {
  id: PlanId;
  /** The localised monthly price, or null when this device cannot buy the plan. */
  price: string | null;
}

/** An active subscription of the device's store account. Only the server turns it into a plan. */
export interface Entitlement {
  /** The body of `POST /billing/purchases`. */
  receipt: string;
  /** Milliseconds since the Unix epoch. */
  expiresAtMs: number;
  /** Reports delivery to the store. Call it once the server has the receipt. Idempotent. */
  finishTransaction(): Promise<void>;
}

/** `pending` awaits an approval outside the app, such as Ask to Buy. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };

/** The store's billing. A method rejects when the store fails or cannot be reached. */
export interface BillingService {
  /** Prices only: `GET /plans` defines what each plan includes. */
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Reloads `currentEntitlement` from the store, which can prompt for its credentials. */
  restore(): Promise<'completed' | 'cancelled'>;
  /** The store's subscription page, or null when this device has none. */
  manageUrl(): string | null;
  /** Shows no prompt. */
  currentEntitlement(): Promise<Entitlement | null>;
}

/** Signals that `currentEntitlement` changed outside a call to `purchase`. */
export interface EntitlementEvents {
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface BillingServices {
  billing: BillingService;
  entitlementEvents: EntitlementEvents;
}
