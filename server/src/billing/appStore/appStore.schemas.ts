import { z } from 'zod';

// The fields that the server reads from the App Store's signed payloads:
// https://developer.apple.com/documentation/appstoreservernotifications

const epochMsSchema = z.number().transform((epochMs) => new Date(epochMs));

/** `JWSTransactionDecodedPayload` of an auto-renewable subscription. */
export const transactionPayloadSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  appAccountToken: z.guid().toLowerCase().optional(),
  purchaseDate: epochMsSchema,
  expiresDate: epochMsSchema,
  revocationDate: epochMsSchema.optional(),
  isUpgraded: z.boolean().default(false),
  signedDate: epochMsSchema,
});

/** `JWSRenewalInfoDecodedPayload`. */
export const renewalPayloadSchema = z.object({ gracePeriodExpiresDate: epochMsSchema.optional() });

/** `responseBodyV2DecodedPayload`. Test and summary notifications carry no transaction. */
export const notificationPayloadSchema = z.object({
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

export type TransactionPayload = z.infer<typeof transactionPayloadSchema>;
