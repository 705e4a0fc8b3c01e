/** One paid period of a subscription, as the store described it at `signedAt`. */
export interface StoreTransaction {
  id: string;
  /** Shared by the first purchase and all its renewals, upgrades and downgrades. */
  subscriptionId: string;
  userId: string;
  productId: string;
  purchasedAt: Date;
  expiresAt: Date;
  /** Set when a renewal failed and the store extends access while it retries the payment. */
  gracePeriodExpiresAt: Date | null;
  /** True after a refund, or after an upgrade replaced the transaction. */
  isRevoked: boolean;
  signedAt: Date;
}

/** Both methods throw `receipt_invalid` unless the store issued the evidence for this app. */
export interface ReceiptVerifier {
  /** Throws `purchase_in_use` when the purchase was made for an account other than `userId`. */
  verifyReceipt(receipt: string, userId: string): Promise<StoreTransaction>;
  /** Returns null for a notification that concerns no account's subscription. */
  verifyNotification(signedPayload: string): Promise<StoreTransaction | null>;
}
