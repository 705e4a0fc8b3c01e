import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { z } from 'zod';

import type { Config } from '../../shared/config/config.js';
import { ApiError } from '../../shared/errors/ApiError.js';
import type { ReceiptVerifier, StoreTransaction } from '../ReceiptVerifier.js';
import {
  notificationPayloadSchema,
  renewalPayloadSchema,
  type TransactionPayload,
  transactionPayloadSchema,
} from './appStore.schemas.js';
import { verifySignedData } from './signedData.js';

/** Returns null for a purchase that was made without a user id as its `appAccountToken`. */
function mapTransaction(payload: TransactionPayload): StoreTransaction | null {
  if (!payload.appAccountToken) return null;
  return {
    id: `${payload.environment}:${payload.transactionId}`,
    subscriptionId: `${payload.environment}:${payload.originalTransactionId}`,
    userId: payload.appAccountToken,
    productId: payload.productId,
    purchasedAt: payload.purchaseDate,
    expiresAt: payload.expiresDate,
    gracePeriodExpiresAt: null,
    isRevoked: payload.revocationDate !== undefined || payload.isUpgraded,
    signedAt: payload.signedDate,
  };
}

/** Verifies StoreKit 2 signed transactions and App Store Server Notifications V2, offline. */
export function createAppStoreVerifier(config: Config): ReceiptVerifier {
  const rootPath = config.APP_STORE_ROOT_CERTIFICATE_PATH;
  const root = rootPath ? new X509Certificate(readFileSync(rootPath)) : null;

  async function verifyPayload<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    if (!root) throw new ApiError('receipt_invalid', 'APP_STORE_ROOT_CERTIFICATE_PATH is not set');
    try {
      return schema.parse(await verifySignedData(jws, root));
    } catch (error) {
      // Verification does no I/O, so every failure is caused by the input.
      throw new ApiError('receipt_invalid', `The signed data is invalid. ${String(error)}`);
    }
  }

  async function verifyTransaction(jws: string): Promise<StoreTransaction | null> {
    const payload = await verifyPayload(jws, transactionPayloadSchema);
    if (payload.bundleId !== config.APPLICATION_ID)
      throw new ApiError('receipt_invalid', `bundleId ${payload.bundleId} is not APPLICATION_ID`);
    if (!config.APP_STORE_ENVIRONMENTS.some((name) => name === payload.environment)) {
      throw new ApiError(
        'receipt_invalid',
        `environment ${payload.environment} is not in APP_STORE_ENVIRONMENTS`
      );
    }
    return mapTransaction(payload);
  }

  return {
    async verifyReceipt(receipt, userId) {
      const transaction = await verifyTransaction(receipt);
      if (!transaction) throw new ApiError('receipt_invalid', 'appAccountToken is missing');
      if (transaction.userId !== userId)
        throw new ApiError('purchase_in_use', 'appAccountToken is the id of another user');
      return transaction;
    },

    // Every notification type carries the transaction's whole state, so the type is not read.
    async verifyNotification(signedPayload) {
      const { data } = await verifyPayload(signedPayload, notificationPayloadSchema);
      if (!data?.signedTransactionInfo) return null;
      const transaction = await verifyTransaction(data.signedTransactionInfo);
      if (!transaction || !data.signedRenewalInfo) return transaction;
      const renewal = await verifyPayload(data.signedRenewalInfo, renewalPayloadSchema);
      return { ...transaction, gracePeriodExpiresAt: renewal.gracePeriodExpiresDate ?? null };
    },
  };
}
