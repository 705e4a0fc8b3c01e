import { PLANS } from '../src/billing/plans.js';
import type { ReceiptVerifier } from '../src/billing/ReceiptVerifier.js';
import { ApiError } from '../src/shared/errors/ApiError.js';
import { addMilliseconds, MS_PER_DAY } from '../src/shared/time.js';

const RECEIPT_PATTERN = /^fake:(builder|master):([\w-]{1,64}):(\d{1,13})$/;
const SUBSCRIPTION_PERIOD_MS = 30 * MS_PER_DAY;

/**
 * Accepts the receipts of the app's fake billing service,
 * `fake:PLAN:SUBSCRIPTION_ID:PURCHASE_EPOCH_MS`, each valid for 30 days from its purchase time.
 */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    async verifyReceipt(receipt, userId) {
      const [, planId, subscriptionId, purchaseEpochMs] = RECEIPT_PATTERN.exec(receipt) ?? [];
      const productId = Object.values(PLANS).find((plan) => plan.id === planId)?.productId;
      if (!productId)
        throw new ApiError('receipt_invalid', `receipt does not match ${RECEIPT_PATTERN}`);
      const purchasedAt = new Date(Number(purchaseEpochMs));
      return {
        id: receipt,
        subscriptionId,
        userId,
        productId,
        purchasedAt,
        expiresAt: addMilliseconds(purchasedAt, SUBSCRIPTION_PERIOD_MS),
        gracePeriodExpiresAt: null,
        isRevoked: false,
        signedAt: purchasedAt,
      };
    },
    async verifyNotification() {
      throw new ApiError('receipt_invalid', 'The fake store sends no notifications');
    },
  };
}
