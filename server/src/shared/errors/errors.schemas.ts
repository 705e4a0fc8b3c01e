import { z } from 'zod';

import { type ErrorCode, STATUS_BY_ERROR_CODE } from './ApiError.js';

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    receivedBytes: z.int().optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ErrorResponse' });
